import { catalogue, identify, lazy, type Family } from '@dewprint/core/ingredients';
import { distance } from 'fastest-levenshtein';
import { isKnownName } from '../list/judge.ts';
import { printOf } from '../mending/letters.ts';
import { guide } from '../vocabulary/guide.ts';
import { canOpenName, lettersOf, type WordClass } from '../vocabulary/words.ts';
import { rowsOf, type Reading } from './reading.ts';

const LETTERS_BESIDE_LIST = 20;
const MUCH_LIKE_A_LIST = 0.7;
const WATER = /^(?:\w+ed )?(?:aqua|water)/i;
/** Nearly every formula starts with one of these. */
const USUAL_FIRST =
  /aqua|^(?:\w+ed )?water|^alcohol|petrolatum|paraffin|mineral oil|butane|talc|aloe|siloxane|cyclomethicone|palmate|tallowate/i;
const USUAL_LAST: Family[] = [
  'preservative',
  'fragrance',
  'fragranceAllergen',
  'colourant',
  'vitaminE',
];
const FINISHING: WordClass[] = ['form', 'ester', 'polymer', 'number'];
const COMMON = 0.02;
/** A row this much narrower than the widest would have had room for another name. */
const SHORT_ROW = 0.7;
/** A row this much lower than the one above has lost its lower part. */
const SLICED_ROW = 0.8;

const isUsualLast = (name: string) =>
  identify(name)?.families.some((family) => USUAL_LAST.includes(family));

/** Whether unplaced letters beside the list look like more of it. */
function looksLikeMore({ passages, letters }: Reading, from: number, to: number): boolean {
  const unplaced = passages
    .flatMap(({ tokens }) => tokens)
    .filter(({ kind, start, end }) => kind === 'noise' && start < to && end > from)
    .map(({ start, end }) => printOf(letters, Math.max(start, from), Math.min(end, to)))
    .join('');
  return (
    unplaced.length >= LETTERS_BESIDE_LIST / 2 && guide.listLikeness(unplaced) >= MUCH_LIKE_A_LIST
  );
}

export function lacksStart(reading: Reading): boolean {
  const { list, listed, letters } = reading;
  const from = listed[0]?.from ?? 0;
  const marks = letters[from]?.gap ?? '';
  if (from > 0 && /^[^:]*, ?$/.test(marks)) return true;
  const firstWord = listed[0]?.tokens[0]?.word;
  if (firstWord && !canOpenName(firstWord) && !isKnownName(list.items[0]?.text ?? '')) return true;
  if (list.headings[0] || marks.includes(':')) return false;
  const usualFirst = rowsOf(reading)[0]?.edgeAbove ? WATER : USUAL_FIRST;
  return (
    !usualFirst.test(list.items[0]?.text ?? '') ||
    looksLikeMore(reading, from - LETTERS_BESIDE_LIST, from)
  );
}

/** Whether the photo ends under the last row, and that row could have had another after it. */
function isCutBelow(reading: Reading, hasFullStop: boolean): boolean {
  const rows = rowsOf(reading);
  const [above, last] = [rows.at(-2), rows.at(-1)];
  if (!last?.edgeBelow) return false;
  if (last.height < SLICED_ROW * (above?.height ?? 0)) return true;
  const widths = rows.map(({ box }) => box.right - box.left);
  if ((widths.at(-1) ?? 0) <= SHORT_ROW * Math.max(...widths)) return false;
  // A comma is often read as a full stop, so the formula has to look finished as well.
  const endsAsUsual = reading.list.items.slice(-3).some(({ text }) => isUsualLast(text));
  return !(hasFullStop && endsAsUsual);
}

/** The scents and preservatives with which lists usually end. */
const usualLastNames = lazy(() =>
  catalogue()
    .filter(({ inci, commonness }) => commonness >= COMMON && isUsualLast(inci) && !/\d/.test(inci))
    .map(({ inci }) => lettersOf(inci)),
);

/** Whether what comes straight after the list could be its last name, garbled. */
function hasGarbledTail({ text, listed, passages }: Reading): boolean {
  const end = listed.at(-1)?.end ?? 0;
  const next = passages.find(({ start }) => start >= end);
  if (next?.tokens[0]?.proseWord && !next.tokens[0].mending) return false;
  const tail = /\p{L}[\p{L} -]*/u.exec(text.slice(end, end + 2 * LETTERS_BESIDE_LIST))?.[0] ?? '';
  const letters = lettersOf(tail);
  return (
    !isKnownName(tail) &&
    usualLastNames().some((name) => distance(name, letters) * 2 <= name.length)
  );
}

export function lacksEnd(reading: Reading): boolean {
  const { from = 0, to = 0, tokens = [] } = reading.listed.at(-1) ?? {};
  const end =
    reading.passages.findLast((passage) => passage.isName && passage.start < reading.list.end)
      ?.to ?? to;
  const [marks = ''] = (reading.letters[end]?.gap ?? '').split('\n');
  const hasFullStop = marks.includes('.');
  if (isCutBelow(reading, hasFullStop) || hasGarbledTail(reading)) return true;
  if (hasFullStop) return false;
  const leadsOn = /[·•]/.test(reading.letters[from]?.gap ?? '') ? /[-·•/]/ : /[-,&/]/;
  const isFinished =
    isKnownName(reading.list.items.at(-1)?.text ?? '') ||
    FINISHING.includes(tokens.at(-1)?.word?.class ?? 'number');
  return (
    !isFinished || leadsOn.test(marks) || looksLikeMore(reading, end, end + LETTERS_BESIDE_LIST)
  );
}
