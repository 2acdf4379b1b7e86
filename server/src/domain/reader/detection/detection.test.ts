import { describe, expect, it } from 'vitest';
import { buildPyramid } from '../image/pyramid.ts';
import { drawRegion, RADIANS, turnedView, wholePage } from '../image/view.ts';
import { assembleLines } from '../layout/assembleLines.ts';
import { lengthOf, yAt } from '../layout/track.ts';
import { mapCores } from './coreMap.ts';
import { findRing } from './findRing.ts';
import { outlinesOf } from './outlines.ts';
import { printDirections } from './printDirections.ts';
import { printedRegion } from './printedRegion.ts';
import { traceCores } from './traceCores.ts';

const SIDE = 256;
const paint = (shade, width = SIDE) =>
  Array.from({ length: width * SIDE }, (_, at) =>
    shade((at % width) + 0.5, Math.floor(at / width) + 0.5),
  );
const viewOf = (shade, width = SIDE) =>
  turnedView(
    buildPyramid({ width, height: SIDE, values: Uint8Array.from(paint(shade, width)) }),
    0,
  );

/** A map with cores four pixels thick wherever `distance` is nought. */
const mapOf = (distance, region = { left: 0, top: 0, right: SIDE, bottom: SIDE }) => ({
  width: SIDE,
  height: SIDE,
  values: Float32Array.from(
    paint((x, y) => Math.min(1, Math.max(0, 2.5 - Math.abs(distance(x, y))))),
  ),
  region,
});
const rowsAt = (degrees) => (x, y) =>
  ((1000 + y * Math.cos(degrees * RADIANS) - x * Math.sin(degrees * RADIANS)) % 16) - 8;

describe('tracing', () => {
  it('follows a curved core onto the page', () => {
    const curve = (x) => 100 + (x - 128) ** 2 / 600;
    const region = { left: 1000, top: 0, right: 1000 + 2 * SIDE, bottom: 2 * SIDE };
    const [track, ...others] = traceCores(mapOf((x, y) => y - curve(x), region));
    expect(others).toEqual([]);
    expect(track.height).toBeCloseTo(20, 0);
    for (const x of [10, 128, 240]) expect(yAt(track, 1000 + 2 * x) / 2).toBeCloseTo(curve(x), 0);
  });

  it('keeps two lines apart where their cores touch', () => {
    const touching = (x, y) =>
      Math.min(Math.abs(y - 50), Math.abs(y - 62), Math.hypot(x - 128, (y - 56) / 4));
    const lines = assembleLines(traceCores(mapOf(touching))).filter((line) => lengthOf(line) > 250);
    expect(lines.map((line) => Math.round(yAt(line, 128)))).toEqual([50, 62]);
  });
});

describe('the direction of print', () => {
  it.each([
    [0, 0],
    [5, 0],
    [30, 30],
    [-55, -55],
    [87, 90],
    [-88, 90],
  ])('at %i degrees is taken as %i', (degrees, expected) => {
    const [found] = printDirections(outlinesOf(mapOf(rowsAt(degrees))));
    expect(Math.abs(found - expected)).toBeLessThanOrEqual(1);
  });

  it('is not a blend of two panels that run different ways', () => {
    const panels = (x, y) => rowsAt(x < 160 ? 0 : 45)(x, y);
    expect(printDirections(outlinesOf(mapOf(panels)))).toEqual([0, 45]);
  });
});

describe('a ring', () => {
  it('is found with its seam where no print runs', () => {
    const circles = (x, y) => {
      const isInGap = y > 140 && Math.abs(x - 120) < 15;
      return isInGap ? 9 : Math.abs(Math.hypot(x - 120, y - 140) - 80) - 10;
    };
    const { centre, radius, seam } = findRing(outlinesOf(mapOf(circles)));
    expect(Math.hypot(centre.x - 120, centre.y - 140)).toBeLessThan(1);
    expect(radius).toBeGreaterThan(95);
    expect(Math.abs(seam / RADIANS - 90)).toBeLessThan(10);
  });

  it.each([
    ['straight', rowsAt(20)],
    ['bent round a bottle', (x, y) => rowsAt(0)(x, y + (x - 128) ** 2 / 500)],
  ])('is not seen in print that is %s', (_, rows) => {
    expect(findRing(outlinesOf(mapOf(rows)))).toBeNull();
  });
});

it('leaves plain surroundings and the edge of the pack out of the printed region', () => {
  const isPrint = (x, y) => x > 120 && x < 200 && y > 80 && y < 160;
  const ground = (x) => (x < 35 ? 20 : 200);
  const view = viewOf((x, y) => (isPrint(x, y) ? 150 + 50 * Math.sin(x) * Math.sin(y) : ground(x)));
  const { left, top, right, bottom } = printedRegion(view);
  for (const margin of [120 - left, 80 - top, right - 200, bottom - 160]) {
    expect(margin).toBeGreaterThan(5);
    expect(margin).toBeLessThan(35);
  }
});

it.each([SIDE, 9 * SIDE])('joins the tiles of a map %i wide without a seam', async (width) => {
  const view = viewOf((x, y) => (x * 7 + y * 13) % 200, width);
  const detect = async (...input) => drawRegion(...input);
  const map = await mapCores({ detect }, view, wholePage(view), width * SIDE);
  expect(map.values.findIndex((value, at) => Math.round(value) !== view.photo[0].values[at])).toBe(
    -1,
  );
});
