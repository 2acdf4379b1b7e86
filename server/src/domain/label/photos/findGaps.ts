import type { Line } from '#server/domain/reader/types.ts';
import { GAPS } from '../advice.ts';
import type { Span } from '../list/cuts.ts';
import { ANOTHER_SCRIPT, printOf } from '../mending/letters.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { hasIllegibleName } from './doubts.ts';
import { lacksEnd } from './end.ts';
import { hasHole, lacksRow } from './holes.ts';
import { intersects, rowsOf, type Reading } from './reading.ts';
import { findLostSide } from './sides.ts';
import { lacksStart } from './start.ts';

const UNEXPLAINED_LETTERS = 4;
const LONGEST_TRANSLATION = 40;

/** A plant's name in another script, which has lost one of its brackets. */
function isTranslation(piece: Span, { passages, letters }: Reading): boolean {
  const index = passages.findIndex((passage) => intersects(passage, piece));
  const { from = 0, to = 0 } = passages[index] ?? {};
  const print = printOf(letters, from, to);
  return (
    passages[index - 1]?.tokens.at(-1)?.word?.class === 'form' &&
    [from, to].some((at) => /[()]/.test(letters[at]?.gap ?? '')) &&
    print.length <= LONGEST_TRANSLATION &&
    !print.includes(',') &&
    ANOTHER_SCRIPT.test(print)
  );
}

/** What the photos show to be missing from the list: a sentence each. */
export function findGaps(reading: Reading, sheets: Line[][]): string[] {
  const unexplained = reading.list.skipped
    .filter((piece) => !isTranslation(piece, reading))
    .map(({ text }) => text);
  const rows = rowsOf(reading);
  const lostSide = findLostSide(reading);
  return [
    lacksStart(reading) && GAPS.start,
    lacksEnd(reading, sheets.flat()) && GAPS.end,
    lostSide === 'edge' && GAPS.side,
    lostSide === 'curled' && GAPS.wrapped,
    sheets.filter((sheet) => sheet.some((line) => rows.includes(line))).length > 1 && GAPS.unjoined,
    sheets.some((sheet) => lacksRow(reading, sheet)) && GAPS.missedLine,
    lettersOf(unexplained.join('')).length >= UNEXPLAINED_LETTERS && GAPS.skipped,
    (hasIllegibleName(reading) || rows.some(hasHole)) && GAPS.illegible,
  ].filter((gap) => gap !== false);
}
