import type { Line } from '#server/domain/reader/types.ts';
import { GAPS } from '../advice.ts';
import { ANOTHER_SCRIPT } from '../mending/letters.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { hasIllegibleName } from './doubts.ts';
import { lacksEnd, lacksStart } from './ends.ts';
import { hasHole, lacksRow } from './holes.ts';
import { findLostSide } from './sides.ts';
import { rowsOf, type Reading } from './reading.ts';

const UNEXPLAINED_LETTERS = 4;

/** A name in another script, which has lost its opening bracket. */
const isTranslation = (text: string) => text.endsWith(')') && ANOTHER_SCRIPT.test(text);

/** What the photos show to be missing from the list: a sentence each. */
export function findGaps(reading: Reading, sheets: Line[][]): string[] {
  const unexplained = reading.list.skipped
    .map(({ text }) => text)
    .filter((text) => !isTranslation(text));
  const rows = rowsOf(reading);
  const lostSide = findLostSide(reading);
  return [
    lacksStart(reading) && GAPS.start,
    lacksEnd(reading) && GAPS.end,
    lostSide === 'edge' && GAPS.side,
    lostSide === 'curled' && GAPS.wrapped,
    sheets.filter((sheet) => sheet.some((line) => rows.includes(line))).length > 1 && GAPS.unjoined,
    sheets.some((sheet) => lacksRow(reading, sheet)) && GAPS.missedLine,
    lettersOf(unexplained.join('')).length >= UNEXPLAINED_LETTERS && GAPS.skipped,
    (hasIllegibleName(reading) || rows.some(hasHole)) && GAPS.illegible,
  ].filter((gap) => gap !== false);
}
