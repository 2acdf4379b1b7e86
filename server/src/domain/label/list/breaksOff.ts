import { identify } from '@dewprint/core/ingredients';
import { lexicon } from '../vocabulary/lexicon.ts';
import { wordsOf } from '../vocabulary/words.ts';
import type { FoundList } from './findList.ts';

const TRAILS_OFF = /^[ ,]{0,2}(?:\.{3}|etc\b|(?:and|see|read|show) more)/i;
/** The "All" of Allantoin reads as prose, and so falls outside the list. */
const ONE_MORE_WORD = /^, ?\p{L}+$/u;

function isStartOfName(fragment: string): boolean {
  const { names, nameWords } = lexicon();
  const words = wordsOf(fragment);
  const letters = words.join('');
  if (!letters || names.has(letters)) return false;

  // A name that lacks only its last letter is identified too, as a slip.
  const endsInHalfWord = /\p{L}$/u.test(fragment) && !nameWords.has(words.at(-1) ?? '');
  if (identify(fragment) && !endsInHalfWord) return false;
  return [...names.keys()].some((name) => name.startsWith(letters));
}

/** Whether a typed list ends in "…" or the like, or the text stops in the middle of a name. */
export function breaksOff({ items, end }: FoundList, text: string): boolean {
  const rest = text.slice(end);
  if (!rest) return isStartOfName(items.at(-1)?.text ?? '');
  return TRAILS_OFF.test(rest) || (ONE_MORE_WORD.test(rest) && isStartOfName(rest));
}
