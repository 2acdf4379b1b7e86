import type { LineEnd } from '#server/domain/reader/types.ts';
import { identify } from '@dewprint/core/ingredients';
import { DIVIDES_NAMES } from '../mending/gapCosts.ts';
import { lettersOf } from '../vocabulary/words.ts';
import { rowsOf, type Reading } from './reading.ts';

/** Of the joins between rows, where the reader saw the print leave its sight and where it did not. */
const BROKEN_SHARE = 0.3;
const BROKEN_SHARE_WITHOUT_CAUSE = 0.5;
const SEVERAL_LETTERS = 3;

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
