import { memoised } from '@dewprint/core/caching';
import { identify, type Identity } from '@dewprint/core/ingredients';
import { LIKELY } from '#server/domain/reader/ratings.ts';
import { guide } from '../vocabulary/guide.ts';
import { lexicon } from '../vocabulary/lexicon.ts';
import { canCloseName, wordsOf } from '../vocabulary/words.ts';

export type Verdict = 'name' | 'unknown' | 'prose';

const PROSE_SHARE = 0.4;
const NAME_SHARE = 0.66;
const MOST_WORDS_OF_UNKNOWN_NAME = 9;
const SHORTEST_TECHNICAL_WORD = 6;

const outsideBrackets = (text: string) => text.replace(/[([][^()[\]]{0,160}[)\]]/g, ' ');

/** Looking up noise is slow, since the catalogue then searches for a slip of the pen. */
function identifyIfLikely(text: string): Identity | null {
  const isSpelt = wordsOf(outsideBrackets(text)).every(
    (word) => /^\d/.test(word) || lexicon().nameWords.has(word),
  );
  return isSpelt || guide.listLikeness(text) >= LIKELY ? identify(text) : null;
}

/** Whether a piece of text reads as an ingredient's name, as ordinary language, or as neither. */
export const judge = memoised((text): Verdict => {
  const { nameWords, proseWords } = lexicon();
  const words = wordsOf(outsideBrackets(text)).filter((word) => !/^\d/.test(word));
  const inNames = words.filter((word) => nameWords.has(word)).length;
  const inProse = words.filter((word) => proseWords.has(word) && !nameWords.has(word)).length;
  const isWordy = inProse > 0 && inProse >= PROSE_SHARE * words.length;

  if (isWordy && inProse > 1) return 'prose';
  if (identifyIfLikely(text)) return 'name';
  if (isWordy) return 'prose';
  if (inNames < NAME_SHARE * words.length) {
    return words.length > MOST_WORDS_OF_UNKNOWN_NAME ? 'prose' : 'unknown';
  }
  const last = nameWords.get(words.at(-1) ?? '');
  return last && canCloseName(last, words.length) ? 'name' : 'unknown';
});

/** Whether it has a word that only ingredients use. */
export function hasTechnicalWord(text: string): boolean {
  const { nameWords, proseWords } = lexicon();
  return wordsOf(text).some(
    (word) =>
      word.length >= SHORTEST_TECHNICAL_WORD && nameWords.has(word) && !proseWords.has(word),
  );
}

/** A plant as a list prints it, with its species and its form: Rosa Canina Fruit Oil. */
export function isBotanicalName(text: string): boolean {
  const classes = wordsOf(text).map((word) => lexicon().nameWords.get(word)?.class);
  return classes.includes('species') && classes.includes('form');
}

/** A quick test of whether more than one name could be in it. */
export const mayRunOn = memoised((text): boolean => {
  const words = wordsOf(outsideBrackets(text));
  if (words.filter((word) => lexicon().nameWords.has(word)).length < 2 && !hasTechnicalWord(text))
    return false;
  if (words.length > MOST_WORDS_OF_UNKNOWN_NAME || !identifyIfLikely(text)) return true;
  return words.some((_, count) => lexicon().names.has(words.slice(0, count).join('')));
});

/** Listed in the catalogue or the vocabulary, and not merely well formed. */
export const isKnownName = memoised(
  (text): boolean =>
    lexicon().names.has(wordsOf(text).join('')) || identifyIfLikely(text)?.general === false,
);
