import type { SkinContext } from '../../context/index.ts';
import { identify } from '../../ingredients/index.ts';
import { plainName, reputationOf } from '../ingredientNames.ts';
import type { Pattern } from '../patterns/findPatterns.ts';
import { trialsOf } from './evidence.ts';
import type { Suspect } from './findSuspects.ts';

export interface Tolerated {
  /** Most used first. */
  products: { scanId: string; daysUsed: number }[];
  /** Their ingredients, with those known to trouble some skin first. */
  ingredients: string[];
}

export const TOLERATED_AFTER_DAYS = 7;

/** What was used for a week or more with no linked reaction, and is under no other suspicion. */
export function findTolerated(
  context: SkinContext,
  suspects: readonly Suspect[],
  patterns: readonly Pattern[],
): Tolerated {
  const trials = trialsOf(context)
    .tolerated.filter(({ daysUsed }) => daysUsed >= TOLERATED_AFTER_DAYS)
    .filter(({ product }) => !patterns.some(({ scanId }) => scanId === product.id))
    .sort((a, b) => b.daysUsed - a.daysUsed);
  const names = new Map(trials.flatMap((trial) => [...trial.names]));
  for (const { key } of suspects) names.delete(key);
  const rank = (name: string) => Number(!reputationOf(identify(name)));
  return {
    products: trials.map(({ product, daysUsed }) => ({ scanId: product.id, daysUsed })),
    ingredients: [...names.values()].sort((a, b) => rank(a) - rank(b)).map(plainName),
  };
}
