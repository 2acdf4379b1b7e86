import type { Formula } from '../formula/formula.ts';
import { foldProse } from '../prose.ts';
import { findFreeFrom } from './findFreeFrom.ts';
import type { JudgedClaim } from './judgement.ts';
import { findPromises } from './promises.ts';

/** Finds the claims in the text around a list, and holds each against the formula. */
export function judgeClaims(prose: string, formula: Formula): JudgedClaim[] {
  const folded = foldProse(prose);
  return [...findFreeFrom(folded), ...findPromises(folded)].map(({ text, judge }) => ({
    text,
    ...judge(formula),
  }));
}
