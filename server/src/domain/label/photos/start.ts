import { isInFamilies } from '@dewprint/core/ingredients';
import { isKnownName } from '../list/judge.ts';
import { isHeadingWord } from '../mending/tokens.ts';
import { canOpenName } from '../vocabulary/words.ts';
import { hasRoomForRow } from './holes.ts';
import { LETTERS_BESIDE_LIST, looksLikeMore, rowsOf, type Reading } from './reading.ts';

const WATER = /^(?:\w+ed )?(?:aqua|water)/i;
/** Nearly every formula starts with one of these. */
const USUAL_FIRST =
  /aqua|^(?:\w+ed )?water|alcohol denat|petrolatum|paraffin|^mineral oil|butane|talc|aloe|siloxane|cyclomethicone|palmate|tallowate/i;
const SHORTEST_NAME = 4;

function opensWithHalfName({ listed, list }: Reading): boolean {
  const word = listed[0]?.tokens[0]?.word;
  if (!word || canOpenName(word)) return false;
  return word.class === 'species' || !isKnownName(list.items[0]?.text ?? '');
}

/** Whether a heading or a colon leads to the first name, with nothing unexplained between. */
function isIntroduced({ passages, letters, list }: Reading, from: number): boolean {
  if (letters[from]?.gap.includes(':')) return true;
  const before = passages.flatMap(({ tokens }) => tokens).filter(({ end }) => end <= from);
  const unexplained = before
    .slice(before.findLastIndex(isHeadingWord) + 1)
    .flatMap(({ proseWord, start, end }) => (proseWord ? [] : letters.slice(start, end)))
    .filter(({ char }) => /\p{L}/u.test(char));
  return Boolean(list.headings[0]) && unexplained.length < SHORTEST_NAME;
}

/** Under a heading, a blank row is mere layout, unless the formula lacks what it is made in. */
function lacksRowUnderHeading(reading: Reading, from: number): boolean {
  const { lines, letters, list } = reading;
  const heading = lines[letters[from - 1]?.place ?? -1];
  const [first, second] = rowsOf(reading);
  if (!heading || !first || !second || list.headings[0] === 'active') return false;
  const isBase = isInFamilies(list.items[0]?.text ?? '', ['botanical', 'oil']);
  const hasBase = isBase || list.items.some(({ text }) => USUAL_FIRST.test(text));
  return !hasBase && hasRoomForRow(heading, first, second);
}

export function lacksStart(reading: Reading): boolean {
  const { list, listed, letters } = reading;
  const from = listed[0]?.from ?? 0;
  const followsComma = from > 0 && /^[^:]*, ?$/.test(letters[from]?.gap ?? '');
  const first = list.items[0]?.text ?? '';
  if (list.headings[0] && WATER.test(first)) return false;
  if (followsComma || opensWithHalfName(reading)) return true;
  if (isIntroduced(reading, from)) return lacksRowUnderHeading(reading, from);
  const usualFirst = rowsOf(reading)[0]?.edgeAbove ? WATER : USUAL_FIRST;
  return !usualFirst.test(first) || looksLikeMore(reading, from - LETTERS_BESIDE_LIST, from);
}
