import { lazy } from '@dewprint/core/caching';
import { lexicon } from '../vocabulary/lexicon.ts';
import { ALPHABET, codeOf } from './alphabet.ts';

const SIZE = ALPHABET.length;
const UNSEEN_COUNT = 0.2;
const GREATEST_LETTER_COST = 5;

/** How often each letter follows each pair of letters in the vocabulary's words. */
const letterCounts = lazy(() => {
  const triples = new Float32Array(SIZE ** 3).fill(UNSEEN_COUNT);
  const pairs = new Float32Array(SIZE ** 2).fill(UNSEEN_COUNT * SIZE);
  for (const word of lexicon().nameWords.keys()) {
    const codes = [...word].map(codeOf);
    codes.slice(2).forEach((code, index) => {
      const pair = (codes[index] ?? 0) * SIZE + (codes[index + 1] ?? 0);
      pairs[pair] = (pairs[pair] ?? 0) + 1;
      triples[pair * SIZE + code] = (triples[pair * SIZE + code] ?? 0) + 1;
    });
  }
  return { triples, pairs };
});

/** Low where three letters in a row look like chemistry or Latin: it tells new words from noise. */
export function costOfStrangeLetter(first: number, second: number, third: number): number {
  const { triples, pairs } = letterCounts();
  const pair = first * SIZE + second;
  const chance = (triples[pair * SIZE + third] ?? 0) / (pairs[pair] ?? 1);
  return Math.min(GREATEST_LETTER_COST, -Math.log(chance));
}
