import { identify } from '@dewprint/core/ingredients';
import { lexicon } from '../vocabulary/lexicon.ts';
import { canCloseName, wordsOf } from '../vocabulary/words.ts';

export type Verdict = 'name' | 'unknown' | 'prose';

const PROSE_SHARE = 0.4;
const NAME_SHARE = 0.66;
const MOST_WORDS_OF_UNKNOWN_NAME = 9;

const outsideBrackets = (text: string) => text.replace(/[([][^()[\]]{0,160}[)\]]/g, ' ');

/** Whether a piece of text reads as an ingredient's name, as ordinary language, or as neither. */
export function judge(text: string): Verdict {
  const { nameWords, proseWords } = lexicon();
  const words = wordsOf(outsideBrackets(text)).filter((word) => !/^\d/.test(word));
  const inNames = words.filter((word) => nameWords.has(word)).length;
  const inProse = words.filter((word) => proseWords.has(word) && !nameWords.has(word)).length;
  const isWordy = inProse > 0 && inProse >= PROSE_SHARE * words.length;

  if (isWordy && inProse > 1) return 'prose';
  if (identify(text)) return 'name';
  if (isWordy) return 'prose';
  if (inNames < NAME_SHARE * words.length) {
    return words.length > MOST_WORDS_OF_UNKNOWN_NAME ? 'prose' : 'unknown';
  }
  const last = nameWords.get(words.at(-1) ?? '');
  return last && canCloseName(last, words.length) ? 'name' : 'unknown';
}

/** Listed in the catalogue or the vocabulary, and not merely well formed. */
export const isKnownName = (text: string): boolean =>
  lexicon().names.has(wordsOf(text).join('')) || identify(text)?.general === false;
