import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { range } from '../numbers.ts';
import { assembleLines } from './assembleLines.ts';
import { splitColumns } from './columns.ts';
import { groupBlocks } from './groupBlocks.ts';
import { joinFragments } from './joinFragments.ts';
import { between, endOf, fitTrack, lengthOf, startOf, yAt } from './track.ts';
import { vacantRows } from './vacantRows.ts';

const bent = (left, right, yOf, height = 20) =>
  fitTrack(
    range(right - left + 1).map((step) => ({ x: left + step, y: yOf(left + step) })),
    height,
  );
const line = (left, right, y, height = 20) => bent(left, right, () => y, height);
const column = (left, right, top, rows) =>
  range(rows).map((row) => line(left, right, top + 25 * row));
const spanOf = (track) => [startOf(track).x, endOf(track).x, startOf(track).y].map(Math.round);

describe('joining fragments', () => {
  it('closes a gap in each of two lines that curve past each other’s level', () => {
    const curve = (top) => (x) => top + (x - 300) ** 2 / 1200;
    const pieces = [
      bent(0, 90, curve(0)),
      bent(110, 600, curve(0)),
      bent(0, 480, curve(25)),
      bent(500, 600, curve(25)),
    ];
    const lines = joinFragments(pieces);
    expect(lines.map(lengthOf)).toEqual([600, 600]);
    for (const x of [0, 300, 600]) expect(yAt(lines[1], x) - yAt(lines[0], x)).toBeCloseTo(25, 0);
  });

  it('closes a wide gap only in justified text', () => {
    const words = [line(0, 150, 25), line(280, 400, 25)];
    expect(joinFragments(words)).toHaveLength(2);
    expect(joinFragments([line(0, 400, 0), ...words]).map(spanOf)).toEqual([
      [0, 400, 0],
      [0, 400, 25],
    ]);
  });

  it('leaves columns under a shared heading, and larger print, apart', () => {
    const page = [
      line(0, 620, 0),
      ...column(0, 300, 25, 3),
      ...column(320, 620, 25, 3),
      line(640, 760, 50, 50),
    ];
    expect(joinFragments(page)).toEqual(page);
  });
});

describe('splitting columns', () => {
  const partedAt = (gapOf) => (track) => [
    between(track, 0, gapOf(track)),
    between(track, gapOf(track) + 20, 600),
  ];

  it('cuts where the gaps of many rows line up', () => {
    const blocks = groupBlocks(
      splitColumns(
        column(0, 600, 0, 5),
        partedAt(() => 290),
      ),
    );
    expect(blocks.map((block) => [block.length, ...spanOf(block[0])])).toEqual([
      [5, 0, 290, 0],
      [5, 310, 600, 0],
    ]);
  });

  it('leaves gaps that wander', () => {
    const lines = column(0, 600, 0, 8);
    expect(
      splitColumns(
        lines,
        partedAt((track) => 200 + startOf(track).y),
      ),
    ).toEqual(lines);
  });
});

describe('reading order', () => {
  it('runs down one column and then the next, however the lines were found', () => {
    const blocks = [
      [line(0, 700, 0, 30)],
      column(0, 300, 110, 4),
      column(400, 700, 100, 5),
      [line(0, 700, 400)],
    ];
    const lines = blocks.flat();
    const anyOrder = fc.shuffledSubarray(lines, { minLength: lines.length });
    fc.assert(
      fc.property(anyOrder, (shuffled) => {
        expect(groupBlocks(shuffled)).toEqual(blocks);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('keeps a one-word line between two long ones', () => {
    const lines = [line(0, 800, 0), line(0, 30, 25), line(0, 800, 50)];
    expect(groupBlocks(lines)).toEqual([lines]);
  });
});

describe('a second look', () => {
  const earlier = [line(0, 400, 0), line(0, 250, 25)];

  it('adds lines, completes others and keeps the rest as they are', () => {
    const lines = assembleLines([line(3, 404, 1), line(200, 400, 25), line(0, 90, 50)], earlier);
    expect(lines[0]).toBe(earlier[0]);
    expect(lines.map(spanOf)).toEqual([
      [0, 400, 0],
      [0, 400, 25],
      [0, 90, 50],
    ]);
  });

  it('does not let a speck displace a line', () => {
    expect(assembleLines([line(100, 120, 8, 5)], earlier)).toEqual(earlier);
  });
});

it('finds the free rows around a list, a skipped row and the rest of a short one', () => {
  const list = [
    line(0, 400, 25),
    line(0, 400, 50),
    line(0, 400, 75),
    line(0, 400, 125),
    line(0, 100, 150),
  ];
  const places = vacantRows(list, [line(0, 400, 0), ...list]).map(({ place }) => spanOf(place));
  expect(places).toEqual([
    [0, 400, 100],
    [118, 400, 150],
    [0, 100, 175],
  ]);
});
