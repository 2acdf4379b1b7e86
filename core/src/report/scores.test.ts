import { expect, it } from 'vitest';
import { bandOf, overallScore, shareOfOverall, SUB_SCORE_KEYS } from './scores.ts';

const scored = (...scores: (number | null)[]) =>
  SUB_SCORE_KEYS.map((key, index) => ({ key, score: scores[index] ?? null }));

it('takes the weighted mean, rounding a half up', () => {
  expect(overallScore(scored(100, 50, 80, 60, 40, 20, 0))).toBe(57);
  expect(overallScore(scored(70, 69))).toBe(70);
});

it('shares out the weight of what was not assessed', () => {
  const four = scored(100, 0, 100, 100);
  expect(overallScore(four)).toBe(71);
  expect(shareOfOverall(four, 'irritation')).toBe(29);
  expect(overallScore(scored())).toBe(0);
});

it('puts each score in its band', () => {
  expect([0, 39, 40, 69, 70, 100].map(bandOf).join()).toBe('poor,poor,mixed,mixed,good,good');
});
