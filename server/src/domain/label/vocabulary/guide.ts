import { lazy } from '@dewprint/core/caching';
import type { Guide } from '#server/domain/reader/types.ts';
import { HEADING_WORDS, USEFUL_WORDS } from './data/prose.ts';
import { lexicon } from './lexicon.ts';
import { lettersOf, wordsOf } from './words.ts';

const GRAM = 5;
/** Short words hold no gram of their own, so they are counted together with the next. */
const JOINING_WORDS = ['and', 'for', 'with', 'the', 'skin', 'face'];

const SHORT_CLAIM = /\b(?:no|non|free|skin|spf|acne|wash|face|oil)\b|\b0 ?%/i;

function gramsOf(texts: string[]): Set<string> {
  const grams = new Set<string>();
  for (const text of texts) {
    for (let at = 0; at + GRAM <= text.length; at++) grams.add(text.slice(at, at + GRAM));
  }
  return grams;
}

/** The share of the letters that lie within one of the grams. */
function coverage(text: string, grams: Set<string>): number {
  const letters = lettersOf(text);
  let covered = 0;
  let coveredTo = 0;
  for (let at = 0; at + GRAM <= letters.length; at++) {
    if (!grams.has(letters.slice(at, at + GRAM))) continue;
    covered += at + GRAM - Math.max(at, coveredTo);
    coveredTo = at + GRAM;
  }
  return letters ? covered / letters.length : 0;
}

const listGrams = lazy(() =>
  gramsOf([
    ...lexicon().examples.map(({ spelling }) => lettersOf(spelling)),
    ...wordsOf(HEADING_WORDS),
  ]),
);

const proseGrams = lazy(() => {
  const phrases = wordsOf(USEFUL_WORDS).flatMap((word) =>
    JOINING_WORDS.map((joining) => joining + word),
  );
  return gramsOf([...phrases, ...wordsOf(USEFUL_WORDS).map((word) => `${word}free`)]);
});

/** Tells the reader which lines are worth reading in full. */
export const guide: Guide = {
  listLikeness: (text) => coverage(text, listGrams()),
  proseLikeness: (text) => (SHORT_CLAIM.test(text) ? 1 : coverage(text, proseGrams())),
};
