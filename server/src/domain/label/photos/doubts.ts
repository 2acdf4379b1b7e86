import { identify } from '@dewprint/core/ingredients';
import type { Span } from '../list/cuts.ts';
import { isKnownName, judge } from '../list/judge.ts';
import { isReadClearly } from '../mending/letters.ts';
import type { Token } from '../mending/tokens.ts';
import { guide, LIKELY } from '../vocabulary/guide.ts';
import { overlaps, type Reading } from './reading.ts';

/**
 * `sure`: read as it stands, or nearly. `check`: probably right, and worth a glance.
 * `illegible`: it could be something else altogether.
 */
type Certainty = 'sure' | 'check' | 'illegible';

/** Mending costs: about two blind guesses, and about one in every four letters. */
const HEAVY_MENDING = 10;
const GUESSWORK_PER_LETTER = 1.1;
const CLEAR_LETTER = 0.8;
const BLURRED_NAME = 0.72;
const SHORTEST_NEW_WORD = 7;

export function certaintyOf(
  name: Span & { text: string },
  { passages, letters }: Reading,
): Certainty {
  const tokens = passages
    .filter((passage) => passage.isName && overlaps(passage, name))
    .flatMap((passage) => passage.tokens)
    .filter(({ kind }) => kind !== 'gloss');
  const lettersIn = ({ start, end }: Token) => letters.slice(start, end);
  const read = tokens.flatMap(lettersIn);
  const mending = tokens.reduce((sum, token) => sum + token.mending, 0);
  const isBlurred =
    read.reduce((sum, { probability }) => sum + probability, 0) < BLURRED_NAME * read.length;
  const isKnown = isKnownName(name.text);
  if (mending > GUESSWORK_PER_LETTER * read.length + (isKnown ? vouchedFor(tokens) : 0))
    return 'illegible';
  if (isBlurred && (!isKnown || (mending > 0 && !vouchedFor(tokens)))) return 'illegible';
  if (isKnown) return mending > HEAVY_MENDING ? 'check' : 'sure';

  const isNewPartClear = tokens
    .filter(({ word }) => !word)
    .flatMap(lettersIn)
    .every(({ probability }) => probability >= CLEAR_LETTER);
  if (identify(name.text)) return isNewPartClear && mending <= HEAVY_MENDING ? 'sure' : 'check';
  const isOfPlant = tokens.at(-1)?.word?.text === 'extract';
  const isPlausible = (isOfPlant || isNewPartClear) && mending <= HEAVY_MENDING / 2;
  const isNewName =
    !mending &&
    tokens.some(({ word, start, end }) => !word && end - start >= SHORTEST_NEW_WORD) &&
    tokens.every(({ start, end }) => isReadClearly(letters, start, end)) &&
    guide.listLikeness(name.text) >= LIKELY;
  return isNewName || (isPlausible && judge(name.text) === 'name') ? 'check' : 'illegible';
}

/** The letters of a name's well-read words, which make a guess at its other words safer. */
const vouchedFor = (tokens: Token[]) =>
  tokens.reduce((sum, { mending, start, end }) => sum + (mending ? 0 : end - start), 0);

/** Looks at the print and not at the items, since a wrong guess may have repeated a name. */
export function hasIllegibleName(reading: Reading): boolean {
  const { list, listed, passages, text } = reading;
  const whole = { start: listed[0]?.start ?? 0, end: list.end };
  const unlisted = passages
    .filter((passage) => passage.isName && overlaps(passage, whole) && !listed.includes(passage))
    .map(({ start, end }) => ({ start, end, text: text.slice(start, end) }))
    .filter(({ start }) => text.endsWith(', ', start));
  return [...list.items, ...unlisted].some((name) => certaintyOf(name, reading) === 'illegible');
}
