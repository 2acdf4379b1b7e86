import type { Line } from '#server/domain/reader/types.ts';
import { GAPS } from '../advice.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { certaintyOf } from './doubts.ts';
import { lacksEnd, lacksStart } from './ends.ts';
import { lacksRow } from './missingRow.ts';
import { findLostSide } from './sides.ts';
import { rowsOf, type Reading } from './reading.ts';

const UNEXPLAINED_LETTERS = 4;

/** What the photos show to be missing from the list: a sentence each. */
export function findGaps(reading: Reading, sheets: Line[][]): string[] {
  const { items, skipped } = reading.list;
  const rows = rowsOf(reading);
  const lostSide = findLostSide(reading);
  return [
    lacksStart(reading) && GAPS.start,
    lacksEnd(reading) && GAPS.end,
    lostSide === 'edge' && GAPS.side,
    lostSide === 'curled' && GAPS.wrapped,
    sheets.filter((sheet) => sheet.some((line) => rows.includes(line))).length > 1 && GAPS.unjoined,
    sheets.some((sheet) => lacksRow(reading, sheet)) && GAPS.missedLine,
    lettersOf(skipped.map(({ text }) => text).join('')).length >= UNEXPLAINED_LETTERS &&
      GAPS.skipped,
    items.some((item) => certaintyOf(item, reading) === 'illegible') && GAPS.illegible,
  ].filter((gap) => gap !== false);
}
