import { LIKELY } from '#server/domain/reader/ratings.ts';
import type { Line } from '#server/domain/reader/types.ts';
import { identify } from '@dewprint/core/ingredients';
import { isKnownName } from '../list/judge.ts';
import { ENDS_IN_FREE, FREE_CLAIM } from '../list/markers.ts';
import { isBlurred, printOf } from '../mending/letters.ts';
import { isUsualLast, PERFUME_WORDS, resemblesAvoidedName } from '../vocabulary/avoided.ts';
import { guide } from '../vocabulary/guide.ts';
import { lexicon } from '../vocabulary/lexicon.ts';
import { wordsOf, type WordClass } from '../vocabulary/words.ts';
import { isLegible, LETTERS_BESIDE_LIST, looksLikeMore, rowsOf, type Reading } from './reading.ts';

const FINISHING: WordClass[] = ['form', 'ester', 'polymer', 'number'];
const AWAITING_FORM: WordClass[] = ['species', 'part'];
const LIKELY_COMMA = 0.2;
/** A row this much narrower than the widest would have had room for another name. */
const SHORT_ROW = 0.7;
/** A row this much lower than the one above has lost its lower part. */
const SLICED_ROW = 0.8;
const SAME_SIZE = 0.3;

const endsAsUsual = ({ list }: Reading) =>
  list.items.slice(-3).some(({ text }) => isUsualLast(text));

function endsInFullRow(rows: Line[]): boolean {
  const widths = rows.map(({ box }) => box.right - box.left);
  return (widths.at(-1) ?? 0) > SHORT_ROW * Math.max(...widths);
}

/** The reader often takes a comma at the end of a row for a full stop, but then it hesitates. */
function mayEndInComma(rows: Line[]): boolean {
  const mark = rows.at(-1)?.glyphs.findLast(({ char }) => char !== ' ');
  const comma = mark?.alternatives.find(({ char }) => char === ',');
  return mark?.char === '.' && (comma?.probability ?? 0) >= LIKELY_COMMA && endsInFullRow(rows);
}

/** A full row that stops at "Rosa Canina Fruit" has lost the rest of the name. */
function endsInHalfName(reading: Reading): boolean {
  const name = reading.list.items.at(-1)?.text ?? '';
  const lastClass = lexicon().nameWords.get(wordsOf(name).at(-1) ?? '')?.class;
  if (!lastClass || FINISHING.includes(lastClass)) return false;
  if (AWAITING_FORM.includes(lastClass) && endsInFullRow(rowsOf(reading))) return true;
  return !isKnownName(name);
}

/** Whether the photo ends under the last row, and that row could have had another after it. */
function isCutBelow(reading: Reading, hasFullStop: boolean): boolean {
  const rows = rowsOf(reading);
  const [above, last] = [rows.at(-2), rows.at(-1)];
  if (!last?.edgeBelow) return false;
  if (last.height < SLICED_ROW * (above?.height ?? 0)) return true;
  // The edge takes the tails off commas, so a full stop alone proves little.
  const hasLostCommas = !/[,·•]/.test(last.text) && /\p{L}{3}\. ?\p{L}{3}/u.test(last.text);
  return endsInFullRow(rows) && !(hasFullStop && !hasLostCommas && endsAsUsual(reading));
}

/** Whether print that could not be read stands where a full last row would go on. */
function runsIntoUnreadRow(reading: Reading, lines: Line[]): boolean {
  const rows = rowsOf(reading);
  const last = rows.at(-1);
  const next = last && lines[lines.indexOf(last) + 1];
  if (!next || isLegible(next) || !endsInFullRow(rows)) return false;
  return (
    Math.abs(next.height - last.height) < SAME_SIZE * last.height &&
    Math.abs(next.box.left - last.box.left) < last.height &&
    next.box.top < last.box.bottom + last.height / 2
  );
}

/** Whether what comes straight after the list could be a name that was not taken for one. */
function hasNameInTail({ passages, letters, list }: Reading, end: number): boolean {
  const [token] = passages.find(({ from }) => from >= end)?.tokens ?? [];
  const print = printOf(letters, end, end + 2 * LETTERS_BESIDE_LIST);
  const [words = ''] = /\p{L}[\p{L} -]*/u.exec(print) ?? [];
  const isWholeWord = Boolean(token && letters[token.end]?.gap);
  if (isWholeWord && PERFUME_WORDS.includes(token?.proseWord ?? '')) {
    return (
      !FREE_CLAIM.test(print) && !list.items.some(({ text }) => identify(text)?.kind === 'perfume')
    );
  }
  if (token?.proseWord && !token.mending && (isWholeWord || token.proseWord.length > 2))
    return false;
  if (/^(?:no|[0o] ?%)/i.test(print) || ENDS_IN_FREE.test(words) || isKnownName(words))
    return false;

  const isBrokenOff = print.startsWith(`${words}\n`) && words.endsWith('-');
  const [lastWord = ''] = /^\p{L}{4,}(?=\.\s*\n)/u.exec(print) ?? [];
  return (
    resemblesAvoidedName(words) ||
    (isBrokenOff && guide.listLikeness(words) >= LIKELY) ||
    isBlurred(letters.slice(end, end + lastWord.length))
  );
}

/** `lines` are all that the reader found, legible or not. */
export function lacksEnd(reading: Reading, lines: Line[]): boolean {
  const { list, listed, passages, letters } = reading;
  const { from = 0, to = 0 } = listed.at(-1) ?? {};
  const end = passages.findLast(({ isName, start }) => isName && start < list.end)?.to ?? to;
  const [marks = ''] = (letters[end]?.gap ?? '').split('\n');
  const hasFullStop = marks.includes('.');
  if (isCutBelow(reading, hasFullStop) || hasNameInTail(reading, to)) return true;
  if (hasFullStop) return mayEndInComma(rowsOf(reading));
  const leadsOn = /[·•]/.test(letters[from]?.gap ?? '') ? /[-·•/]/ : /[-,&/]/;
  return (
    endsInHalfName(reading) ||
    leadsOn.test(marks) ||
    runsIntoUnreadRow(reading, lines) ||
    looksLikeMore(reading, end, end + LETTERS_BESIDE_LIST)
  );
}
