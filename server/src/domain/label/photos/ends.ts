import { identify, type Family } from '@dewprint/core/ingredients';
import { isKnownName } from '../list/judge.ts';
import { printOf } from '../mending/letters.ts';
import { guide } from '../vocabulary/guide.ts';
import type { WordClass } from '../vocabulary/words.ts';
import { rowsOf, type Reading } from './reading.ts';

const LETTERS_BESIDE_LIST = 20;
const MUCH_LIKE_A_LIST = 0.7;
const WATER = /^(?:\w+ed )?(?:aqua|water)/i;
/** Nearly every formula starts with one of these. */
const USUAL_FIRST = /aqua|water|^alcohol|petrolatum|paraffin|mineral oil|butane|talc|aloe|siloxane|cyclomethicone|palmate|tallowate/i;
const USUAL_LAST: Family[] = ['preservative', 'fragrance', 'fragranceAllergen', 'colourant', 'vitaminE'];
const UNFINISHED: WordClass[] = ['genus', 'species', 'plant', 'part', 'cation', 'radical', 'acidic'];
/** A row this much narrower than the widest would have had room for another name. */
const SHORT_ROW = 0.7;
/** A row this much lower than the one above has lost its lower part. */
const SLICED_ROW = 0.8;

/** Whether unplaced letters beside the list look like more of it. */
function looksLikeMore({ passages, letters }: Reading, from: number, to: number): boolean {
  const unplaced = passages
    .flatMap(({ tokens }) => tokens)
    .filter(({ kind, start, end }) => kind === 'noise' && start < to && end > from)
    .map(({ start, end }) => printOf(letters, Math.max(start, from), Math.min(end, to)))
    .join('');
  return unplaced.length >= LETTERS_BESIDE_LIST / 2 && guide.listLikeness(unplaced) >= MUCH_LIKE_A_LIST;
}

export function lacksStart(reading: Reading): boolean {
  const { list, listed, letters } = reading;
  const from = listed[0]?.from ?? 0;
  const marks = letters[from]?.gap ?? '';
  if (from > 0 && /^[^:]*, ?$/.test(marks)) return true;
  if (list.headings[0] || marks.includes(':')) return false;
  const usualFirst = rowsOf(reading)[0]?.edgeAbove ? WATER : USUAL_FIRST;
  return !usualFirst.test(list.items[0]?.text ?? '') || looksLikeMore(reading, from - LETTERS_BESIDE_LIST, from);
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
  const endsAsUsual = reading.list.items.slice(-3).some(({ text }) => identify(text)?.families.some((family) => USUAL_LAST.includes(family)));
  return !(hasFullStop && endsAsUsual);
}

export function lacksEnd(reading: Reading): boolean {
  const { to = 0, tokens = [] } = reading.listed.at(-1) ?? {};
  const [marks = ''] = (reading.letters[to]?.gap ?? '').split('\n');
  const hasFullStop = marks.includes('.');
  if (isCutBelow(reading, hasFullStop)) return true;
  const stopsMidName = UNFINISHED.includes(tokens.at(-1)?.word?.class ?? 'substance') && !isKnownName(reading.list.items.at(-1)?.text ?? '');
  return !hasFullStop && (stopsMidName || /[,&]/.test(marks) || looksLikeMore(reading, to, to + LETTERS_BESIDE_LIST));
}
