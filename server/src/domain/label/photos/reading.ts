import type { Line } from '#server/domain/reader/types.ts';
import type { Span } from '../list/cuts.ts';
import { findList, type FoundList } from '../list/findList.ts';
import type { Item } from '../list/runs.ts';
import { printOf } from '../mending/letters.ts';
import { mendLines, type Transcript } from '../mending/mendLines.ts';
import { guide } from '../vocabulary/guide.ts';
import { lettersOf } from '../vocabulary/words.ts';

/** A transcript and the list found in it. */
export interface Reading extends Transcript {
  list: FoundList;
  /** The passages that the list's items come from. */
  listed: Transcript['passages'];
}

const SPECK = { glyphs: 8, confidence: 0.6 };
const LONGEST_SCRAP = 3;
export const LETTERS_BESIDE_LIST = 20;
const MUCH_LIKE_A_LIST = 0.7;

export const isLegible = ({ read, glyphs, confidence }: Line): boolean =>
  read === 'whole' && (glyphs.length > SPECK.glyphs || confidence >= SPECK.confidence);

const isScrap = ({ text, verdict }: Item) =>
  verdict !== 'name' && lettersOf(text).length <= LONGEST_SCRAP;

export const intersects = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export function readLines(lines: Line[]): Reading {
  const transcript = mendLines(lines.filter(isLegible));
  const found = findList(transcript.text);
  const names = transcript.passages.filter(({ isName }) => isName);
  const items = found.items.filter(
    (item) => !isScrap(item) && names.some((name) => intersects(name, item)),
  );
  const listed = names.filter((name) => items.some((item) => intersects(name, item)));
  const whole = { start: listed[0]?.start ?? 0, end: listed.at(-1)?.end ?? 0 };
  const noise = found.items.filter((item) => !items.includes(item) && intersects(item, whole));
  return {
    ...transcript,
    list: { ...found, items, skipped: [...found.skipped, ...noise] },
    listed,
  };
}

/** The lines on which the list is printed. */
export function rowsOf({ listed, letters, lines }: Reading): Line[] {
  const places = new Set(
    listed.flatMap(({ from, to }) => letters.slice(from, to).map(({ place }) => place)),
  );
  return lines.filter((_, place) => places.has(place));
}

/** Whether unplaced letters beside the list look like more of it. */
export function looksLikeMore({ passages, letters }: Reading, from: number, to: number): boolean {
  const unplaced = passages
    .flatMap(({ tokens }) => tokens)
    .filter(({ kind, start, end }) => kind === 'noise' && start < to && end > from)
    .map(({ start, end }) => printOf(letters, Math.max(start, from), Math.min(end, to)))
    .join('');
  return (
    unplaced.length >= LETTERS_BESIDE_LIST / 2 && guide.listLikeness(unplaced) >= MUCH_LIKE_A_LIST
  );
}
