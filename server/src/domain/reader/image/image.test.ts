import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeGrey } from './decodeGrey.ts';
import { buildPyramid } from './pyramid.ts';
import { sharpnessOf } from './sharpness.ts';
import { drawRegion, isOnPhoto, locator, turnedView, unrolledView, wholePage } from './view.ts';

const photoOf = (width, values) =>
  buildPyramid({ width, height: values.length / width, values: Uint8Array.from(values) });
const stripes = (shade) =>
  photoOf(
    128,
    Array.from({ length: 128 * 128 }, (_, at) => shade(at % 128)),
  );

it('tells red print from a black ground', async () => {
  const red = sharp({ create: { width: 8, height: 4, channels: 3, background: 'red' } });
  const { width, height, values } = await decodeGrey(await red.jpeg().toBuffer());
  expect([width, height]).toEqual([8, 4]);
  expect(values[0]).toBeCloseTo(76, -1);
});

describe('a view', () => {
  it.each([
    [0, [10, 20, 30, 40, 50, 60]],
    [90, [30, 60, 20, 50, 10, 40]],
    [180, [60, 50, 40, 30, 20, 10]],
    [270, [40, 10, 50, 20, 60, 30]],
  ])('undoes a turn of %i degrees', (turn, expected) => {
    const view = turnedView(photoOf(3, [10, 20, 30, 40, 50, 60]), turn);
    const { values } = drawRegion(
      view,
      wholePage(view),
      Math.round(view.width),
      Math.round(view.height),
    );
    expect([...values].map(Math.round)).toEqual(expected);
  });

  it('averages fine strokes when it draws small', () => {
    const view = turnedView(
      stripes((x) => (x % 4 ? 200 : 0)),
      0,
    );
    expect(new Set(drawRegion(view, wholePage(view), 20, 20).values)).toEqual(new Set([150]));
  });

  it('knows that the corners of a tilted page are off the photo', () => {
    const view = turnedView(
      stripes(() => 0),
      45,
    );
    expect(isOnPhoto(view, { x: 5, y: 5 })).toBe(false);
    expect(isOnPhoto(view, { x: view.width / 2, y: 5 })).toBe(true);
  });

  it('unrolls a lid clockwise from its rim, or anticlockwise from its centre', () => {
    const view = unrolledView(
      stripes(() => 0),
      { centre: { x: 64, y: 64 }, radius: 50, seam: 0 },
    );
    expect(locator(view)(view.width / 4, 10)).toEqual({ x: 64, y: 104 });
    expect(locator({ ...view, turn: 180 })(view.width / 4, 10)).toEqual({ x: 64, y: 54 });
  });
});

it('rates crisp edges as sharp whatever their contrast', () => {
  expect(sharpnessOf(stripes((x) => (x % 40 < 20 ? 100 : 130)))).toBe(1);
  expect(sharpnessOf(stripes((x) => 128 + 120 * Math.sin(x / 6)))).toBeLessThan(0.3);
  expect(sharpnessOf(stripes(() => 128))).toBe(0);
});
