import { describe, expect, it } from 'vitest';
import { describeLine } from './describeLine.ts';
import { fillVacancies } from './fillVacancies.ts';
import { buildPyramid } from './image/pyramid.ts';
import { turnedView } from './image/view.ts';
import { range } from './numbers.ts';
import { FIND_LISTS, READ_THE_REST } from './planReads.ts';
import { Reading } from './Reading.ts';

const [SIDE, PITCH] = [600, 30];
const isInk = (x, y) => x > 100 && x < 500 && x % 8 < 3 && Math.abs((y % PITCH) - 13) < 8;
const values = Uint8Array.from(range(SIDE * SIDE), (at) =>
  isInk(at % SIDE, Math.floor(at / SIDE)) ? 0 : 200,
);
const view = turnedView(buildPyramid({ width: SIDE, height: SIDE, values }), 0);

const trackOf = (row, { left = 100, right = 500, height = 24 } = {}) => ({
  height,
  points: [left, right].map((x) => ({ x, y: (row + 0.5) * PITCH })),
});
const glyphsOf = (text, probability = 1, xOf = (at) => 10 * at) =>
  [...text].map((char, at) => ({
    char,
    probability,
    alternatives: [],
    missedBefore: [],
    x: xOf(at),
    y: 0,
  }));
const guide = {
  listLikeness: (text) => Number(text.startsWith('list')),
  proseLikeness: (text) => Number(text === 'prose'),
};

/** A recogniser for which each row says one of these words. */
function rowsSaying(words: string) {
  const texts = words.split(' ');
  const recognise = async (_, track) =>
    glyphsOf(texts[Math.floor(track.points[0].y / PITCH)] ?? '');
  return { tasks: { recognise }, tracks: texts.map((_, row) => trackOf(row)) };
}
const linesOf = (reading) => reading.blocks().flatMap(({ lines }) => lines);
const extentsOf = (reading) =>
  linesOf(reading)
    .map(({ read }) => read)
    .join(' ');

describe('choosing what to read', () => {
  it('reads a list and its neighbours whole, over one odd line, and only samples the rest', async () => {
    const { tasks, tracks } = rowsSaying('x x x x list list x list x x x x x');
    const reading = new Reading(tasks, guide, view, tracks);
    await reading.follow(...FIND_LISTS);
    expect(extentsOf(reading)).toBe(
      'sample none sample whole whole whole whole whole whole sample sample none sample',
    );
  });

  it('reads useful prose and the largest print', async () => {
    const { tasks, tracks } = rowsSaying('prose prose x x x x');
    const reading = new Reading(tasks, guide, view, tracks.with(5, trackOf(5, { height: 34 })));
    await reading.follow(...READ_THE_REST);
    expect(extentsOf(reading)).toBe('whole whole whole none sample whole');
  });

  it.each([
    [0.95, 'list, read wider'],
    [0.5, 'list, read whole'],
  ])('keeps the surer of two readings of a doubtful line', async (widerProbability, kept) => {
    const recognise = async (_, __, extent) =>
      glyphsOf(`list, read ${extent}`, extent === 'wider' ? widerProbability : 0.7);
    const reading = new Reading({ recognise }, guide, view, [trackOf(3)]);
    await reading.follow(...READ_THE_REST);
    expect(linesOf(reading)).toMatchObject([{ text: kept }]);
  });
});

it('recovers the rows of a list that the detector dropped', async () => {
  const { tasks, tracks } = rowsSaying('x list1 list2 list3 list4 list5 list6 list7');
  const reading = new Reading(
    tasks,
    guide,
    view,
    [0, 1, 2, 3, 5].map((row) => tracks[row]),
  );
  await reading.follow(...FIND_LISTS);
  await fillVacancies(tasks, reading);
  expect(
    linesOf(reading)
      .map(({ text }) => text)
      .join(' '),
  ).toBe('x list1 list2 list3 list4 list5 list6 list7');
});

describe('a line', () => {
  const TEXT = 'AquaGlycerinDimethiconePanthenol';
  const lineOf = (track, glyphs = glyphsOf(TEXT)) =>
    describeLine(view, { track, glyphs, read: 'whole' });

  it('tells where it meets the edge of the photo', () => {
    expect(lineOf(trackOf(5))).toMatchObject({
      start: 'clear',
      end: 'clear',
      edgeAbove: false,
      edgeBelow: false,
    });
    expect(lineOf(trackOf(0, { left: 5 }))).toMatchObject({
      start: 'edge',
      end: 'clear',
      edgeAbove: true,
    });
    expect(lineOf(trackOf(19, { right: 595 }))).toMatchObject({ end: 'edge', edgeBelow: true });
  });

  it('tells letters that curl away from the wide spaces of justified text', () => {
    const roundBottle = glyphsOf(TEXT, 1, (at) => 300 * Math.sin(at / 22));
    const justified = glyphsOf(TEXT, 1, (at) => 10 * at + (at > 11 ? 400 : 0));
    expect(lineOf(trackOf(5), roundBottle)).toMatchObject({ start: 'clear', end: 'curled' });
    expect(lineOf(trackOf(5), justified)).toMatchObject({ start: 'clear', end: 'clear' });
  });
});
