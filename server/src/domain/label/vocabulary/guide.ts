import { lazy } from '@dewprint/core/ingredients';
import type { Guide } from '#server/domain/reader/types.ts';
import { FUNCTION_WORDS, HEADING_WORDS } from './data/prose.ts';
import { lexicon } from './lexicon.ts';
import { lettersOf, wordsOf } from './words.ts';

const LIST_GRAM = 5;
const PROSE_GRAM = 4;

function gramsOf(texts: string[], size: number): Set<string> {
  const grams = new Set<string>();
  for (const text of texts) {
    for (let at = 0; at + size <= text.length; at++) grams.add(text.slice(at, at + size));
  }
  return grams;
}

/** The share of the letters that lie within one of the grams. */
function coverage(text: string, grams: Set<string>, size: number): number {
  const letters = lettersOf(text);
  let covered = 0;
  let coveredTo = 0;
  for (let at = 0; at + size <= letters.length; at++) {
    if (!grams.has(letters.slice(at, at + size))) continue;
    covered += at + size - Math.max(at, coveredTo);
    coveredTo = at + size;
  }
  return letters ? covered / letters.length : 0;
}

const listGrams = lazy(() =>
  gramsOf(
    [...lexicon().examples.map(({ spelling }) => lettersOf(spelling)), ...wordsOf(HEADING_WORDS)],
    LIST_GRAM,
  ),
);

const proseGrams = lazy(() => {
  const short = wordsOf(FUNCTION_WORDS);
  const pairs = short.flatMap((word) => [`${word}the`, `and${word}`]);
  return gramsOf([...lexicon().proseWords, ...pairs], PROSE_GRAM);
});

/** Tells the reader which lines are worth reading in full. */
export const guide: Guide = {
  listLikeness: (text) => coverage(text, listGrams(), LIST_GRAM),
  proseLikeness: (text) => coverage(text, proseGrams(), PROSE_GRAM),
};
