import type { Line } from '#server/domain/reader/types.ts';
import { rowsOf, type Reading } from './reading.ts';

/** In steps from one row to the next. */
const ROOM_FOR_A_ROW = 1.7;

/** The step down from one row to the next, where the shorter has its middle. */
function stepBetween(upper: Line, lower: Line): number {
  const { glyphs } = upper.glyphs.length < lower.glyphs.length ? upper : lower;
  const x = glyphs[Math.floor(glyphs.length / 2)]?.x ?? 0;
  const heightAt = (row: Line) =>
    row.glyphs.reduce((a, b) => (Math.abs(a.x - x) <= Math.abs(b.x - x) ? a : b)).y;
  return heightAt(lower) - heightAt(upper);
}

/** Whether a row would fit between the upper two, to judge by the step between the lower two. */
export const hasRoomForRow = (upper: Line, middle: Line, lower: Line): boolean =>
  stepBetween(upper, middle) >
  ROOM_FOR_A_ROW * Math.max(stepBetween(middle, lower), middle.height / 2);

/** Glare can hide a whole row, which leaves no text to doubt, only a double step. */
export function lacksRow(reading: Reading, sheet: Line[]): boolean {
  const { lines, letters, listed, list } = reading;
  const openers = list.items.filter(({ lead }) => lead !== 'comma');
  const opensPart = (row: Line) =>
    listed.some(
      (name) =>
        lines[letters[name.from]?.place ?? -1] === row &&
        openers.some(({ end }) => end === name.end),
    );
  const rows = rowsOf(reading).filter((row) => sheet.includes(row));
  const steps = rows.flatMap((row, index) => {
    const above = rows[index - 1];
    return above && !opensPart(row) ? stepBetween(above, row) : [];
  });
  const downwards = steps.filter((step) => step > (rows[0]?.height ?? 0) / 2).sort((a, b) => a - b);
  const usual = downwards[Math.floor((downwards.length - 1) / 2)] ?? Infinity;
  return steps.some((step) => step > ROOM_FOR_A_ROW * usual);
}

/** Two commas with room for a name between them, and no name. */
export function hasHole({ text, glyphs, height }: Line): boolean {
  return [...text.matchAll(/[,·•] *[,·•]/g)].some(
    ({ index, 0: marks }) =>
      (glyphs[index + marks.length - 1]?.x ?? 0) - (glyphs[index]?.x ?? 0) > height,
  );
}
