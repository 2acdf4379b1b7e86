import { describe, expect, it } from 'vitest';
import { doubtOf, textOf } from '../glyphs.ts';
import { buildPyramid } from '../image/pyramid.ts';
import { turnedView } from '../image/view.ts';
import { boxAround, fitTrack } from '../layout/track.ts';
import { range } from '../numbers.ts';
import { decodeFrames } from './decodeFrames.ts';
import { evenLight } from './evenLight.ts';
import { fitToInk } from './fitToInk.ts';
import { extendToInk, splitAtGaps, trimToInk } from './inkAlong.ts';
import { spaceStrokes } from './spaceStrokes.ts';
import { straighten } from './straighten.ts';

const [WIDTH, HEIGHT] = [600, 150];

function viewOf(shade) {
  const values = Uint8Array.from(range(WIDTH * HEIGHT), (at) =>
    shade((at % WIDTH) + 0.5, Math.floor(at / WIDTH) + 0.5),
  );
  return turnedView(buildPyramid({ width: WIDTH, height: HEIGHT, values }), 0);
}

const strokes = (x, pitch = 8) => 130 + 90 * Math.cos((2 * Math.PI * x) / pitch);
const printedWhere = (isPrint) => viewOf((x, y) => (isPrint(x, y) ? strokes(x) : 220));
const level = (left, right, y, height = 30) => ({
  height,
  points: [
    { x: left, y },
    { x: right, y },
  ],
});
const stripOf = (shade) => straighten(viewOf(shade), level(0, WIDTH, 75), 32, 64);
const rowOf = ({ width, values }, row) => [...values.subarray(row * width, (row + 1) * width)];
const near = (value, within) => ({ asymmetricMatch: (other) => Math.abs(other - value) <= within });

it('lays a curved line flat', () => {
  const curve = (x) => 40 + (x - 300) ** 2 / 1200;
  const view = viewOf((x, y) => (Math.abs(y - curve(x)) < 5 ? 0 : 200));
  const strip = straighten(
    view,
    fitTrack(
      range(WIDTH).map((x) => ({ x, y: curve(x) })),
      30,
    ),
    30,
    30,
  );
  expect(Math.max(...rowOf(strip, 12), ...rowOf(strip, 17))).toBe(0);
  expect(Math.min(...rowOf(strip, 7), ...rowOf(strip, 22))).toBe(200);
});

describe('ink', () => {
  it.each([
    ['thin and low', 80, 20],
    ['thick and high', 71, 38],
  ])('corrects a track that is %s, between crowding lines', (_, y, height) => {
    const view = printedWhere((_, row) => (row + 19) % 28 < 20);
    const fitted = fitToInk(view, level(0, WIDTH, y, height));
    expect(boxAround([fitted])).toMatchObject({ top: near(62, 2.5), bottom: near(91, 2.5) });
  });

  const view = printedWhere((x, y) => Math.abs(y - 75) < 10 && x > 100 && (x < 400 || x > 430));

  it('leads to the ends of a line, and not into the next column', () => {
    const extended = extendToInk(view, level(150, 370, 75));
    expect(boxAround([extended])).toMatchObject({ left: near(90, 4), right: near(410, 4) });
  });

  it('shows wide gaps', () => {
    expect(splitAtGaps(view, level(110, 590, 75)).map((piece) => boxAround([piece]))).toMatchObject(
      [
        { left: near(110, 4), right: near(400, 4) },
        { left: near(438, 4), right: near(590, 4) },
      ],
    );
  });

  it('tells a printed row from a blank one', () => {
    const known = level(440, 590, 75);
    expect(boxAround([trimToInk(view, level(0, 300, 75), known)]).left).toEqual(near(100, 4));
    expect(trimToInk(view, level(0, 300, 110), known)).toBeNull();
  });
});

it('gives print under glare the contrast of print in shade', () => {
  const row = rowOf(
    evenLight(stripOf((x) => (x < 300 ? strokes(x) / 2 : 195 + strokes(x) / 4))),
    16,
  );
  const [shade, glare] = [row.slice(100, 400), row.slice(-400, -100)];
  expect(Math.min(...glare)).toBeCloseTo(Math.min(...shade), 1);
  expect(Math.max(...glare)).toBeCloseTo(Math.max(...shade), 1);
  expect(Math.max(...glare) - Math.min(...glare)).toBeGreaterThan(1);
});

it('gives narrow strokes as much room as wide ones', () => {
  const { pageX } = spaceStrokes(evenLight(stripOf((x) => strokes(x, x < 300 ? 4 : 8))), 1);
  const columnsOver = (left, right) => pageX.filter((x) => x >= left && x < right).length;
  expect(columnsOver(100, 140)).toEqual(near(85, 3));
  expect(columnsOver(400, 480)).toEqual(near(85, 3));
});

describe('decoding frames', () => {
  const ALPHABET = ['', 'l', 'L', 'e', 'é', 'c', ','];
  function decode(...frames) {
    const values = Float32Array.from(
      frames.flatMap((frame) => ALPHABET.map((char) => frame[char] ?? 0)),
    );
    return decodeFrames(
      { width: ALPHABET.length, height: frames.length, values },
      ALPHABET,
      (x) => ({ x, y: 0 }),
    );
  }

  it('doubles a letter only across a blank', () => {
    const glyphs = decode({ e: 1 }, { l: 1 }, { L: 1 }, { '': 1 }, { l: 1 });
    expect(textOf(glyphs)).toBe('ell');
    expect(glyphs.map(({ x }) => x)).toEqual([0, 1.5, 4]);
    expect(doubtOf(glyphs)).toBe(0);
  });

  it('adds up the forms of a letter and keeps its rivals', () => {
    expect(decode({ c: 0.375, e: 0.375, é: 0.25 })).toMatchObject([
      { char: 'e', probability: 0.625, alternatives: [{ char: 'c', probability: 0.375 }] },
    ]);
  });

  it('tells of a comma that lost to the blank, but not of a neighbour’s echo', () => {
    const [, second] = decode({ e: 1 }, { '': 0.5, ',': 0.25, e: 0.25 }, { c: 1 });
    expect(second.missedBefore).toEqual([{ char: ',', probability: 0.25 }]);
  });
});
