import type { Line, LineEnd } from '#server/domain/reader/types.ts';
import { identify } from '@dewprint/core/ingredients';
import { DIVIDES_NAMES } from '../mending/gaps.ts';
import { printOf } from '../mending/letters.ts';
import { guide, LIKELY } from '../vocabulary/guide.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { rowsOf, type Reading } from './reading.ts';

const LETTERS_BESIDE_LIST = 20;
/** Nearly every formula starts with one of these. */
const USUAL_FIRST =
  /aqua|water|^alcohol|petrolatum|paraffin|mineral oil|butane|talc|aloe|siloxane|cyclomethicone|palmate|tallowate/i;
const BROKEN_SHARE = 0.3;
const BROKEN_SHARE_WITHOUT_CAUSE = 0.5;
const SEVERAL_LETTERS = 3;
/** A row this much narrower than the widest would have had room for another name. */
const SHORT_ROW = 0.7;
/** A row this much lower than the one above has lost its lower part. */
const SLICED_ROW = 0.8;
/** In steps from one row to the next. */
const ROOM_FOR_A_ROW = 1.7;

/** Whether unplaced letters beside the list look like more of it. */
function looksLikeMore({ passages, letters }: Reading, from: number, to: number): boolean {
  const unplaced = passages
    .flatMap(({ tokens }) => tokens)
    .filter(({ kind, start, end }) => kind === 'noise' && start < to && end > from)
    .map(({ start, end }) => printOf(letters, Math.max(start, from), Math.min(end, to)))
    .join('');
  return unplaced.length >= LETTERS_BESIDE_LIST / 2 && guide.listLikeness(unplaced) >= LIKELY;
}

export function lacksStart(reading: Reading): boolean {
  const { list, listed, letters } = reading;
  const from = listed[0]?.from ?? 0;
  if (from > 0 && /, ?$/.test(letters[from]?.gap ?? '')) return true;
  if (list.headings[0] || letters[from]?.gap.includes(':')) return false;
  return (
    !USUAL_FIRST.test(list.items[0]?.text ?? '') ||
    looksLikeMore(reading, from - LETTERS_BESIDE_LIST, from)
  );
}

export function lacksEnd(reading: Reading): boolean {
  const to = reading.listed.at(-1)?.to ?? 0;
  const [closingMarks = ''] = (reading.letters[to]?.gap ?? '').split('\n');
  const rows = rowsOf(reading);
  const widths = rows.map(({ box }) => box.right - box.left);
  const isFullRow = (widths.at(-1) ?? 0) > SHORT_ROW * Math.max(...widths);
  const [above, last] = [rows.at(-2), rows.at(-1)];
  if (last?.edgeBelow && last.height < SLICED_ROW * (above?.height ?? 0)) return true;
  if (closingMarks.includes('.')) return false;
  return (
    (isFullRow && Boolean(last?.edgeBelow)) ||
    closingMarks.includes(',') ||
    looksLikeMore(reading, to, to + LETTERS_BESIDE_LIST)
  );
}

/**
 * The state of the name in which a row gives way to the next: `broken` where it is unrecognised or
 * lacks several letters, `chipped` where it lacks a letter or its comma.
 */
function joinAt(
  { passages, letters, text }: Reading,
  rowStart: number,
): 'whole' | 'chipped' | 'broken' {
  const touching = passages.filter(({ from, to }) => from <= rowStart && to >= rowStart);
  const tokens = touching
    .flatMap((passage) => passage.tokens)
    .filter(({ start, end }) => start <= rowStart && end >= rowStart);
  const supplied = Math.max(
    ...tokens.map(({ word, start, end }) => lettersOf(word?.text ?? '').length - (end - start)),
  );
  const isUnplaced = tokens.some(({ kind }) => kind === 'strange' || kind === 'noise');
  const isUnrecognised = touching.some(
    ({ isName, start, end }) => isName && !identify(text.slice(start, end)),
  );
  if (isUnplaced || isUnrecognised || supplied >= SEVERAL_LETTERS) return 'broken';
  const lacksComma = touching.length > 1 && !DIVIDES_NAMES.test(letters[rowStart]?.gap ?? '');
  return supplied > 0 || lacksComma ? 'chipped' : 'whole';
}

/**
 * How the rows lose their ends, if they do. A tight crop touches the edge as well, but only a cut
 * damages the names that run from one row to the next.
 */
export function findLostSide(reading: Reading): Exclude<LineEnd, 'clear'> | null {
  const { letters, lines } = reading;
  const rows = rowsOf(reading);
  const joins = rows.slice(1).map((row) =>
    joinAt(
      reading,
      letters.findIndex(({ place }) => lines[place] === row),
    ),
  );
  const broken = joins.filter((join) => join === 'broken').length;
  const damaged = joins.filter((join) => join !== 'whole').length;
  const ending = (how: LineEnd) =>
    rows.filter(({ start, end }) => start === how || end === how).length;

  const harmAtEdge = ending('edge') * 2 >= rows.length ? damaged + broken : broken;
  if (ending('edge') && harmAtEdge >= BROKEN_SHARE * joins.length) return 'edge';
  const share = ending('curled') > 1 ? BROKEN_SHARE : BROKEN_SHARE_WITHOUT_CAUSE;
  return broken > 1 && broken >= share * joins.length ? 'curled' : null;
}

/** The step down from one row to the next, where the shorter has its middle. */
function stepBetween(upper: Line, lower: Line): number {
  const { glyphs } = upper.glyphs.length < lower.glyphs.length ? upper : lower;
  const x = glyphs[Math.floor(glyphs.length / 2)]?.x ?? 0;
  const heightAt = (row: Line) =>
    row.glyphs.reduce((a, b) => (Math.abs(a.x - x) <= Math.abs(b.x - x) ? a : b)).y;
  return heightAt(lower) - heightAt(upper);
}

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
