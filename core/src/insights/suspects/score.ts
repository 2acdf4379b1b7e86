import type { Identity, Level } from '../../ingredients/index.ts';
import { sum } from '../lists.ts';
import type { Trial } from './evidence.ts';

/** How much likelier an ingredient is to be a culprit, before the journal is read. */
const ALLERGEN_ODDS: Record<Level, number> = { none: 1, low: 6, moderate: 15, high: 25 };
const IRRITANT_ODDS: Record<Level, number> = { none: 1, low: 1.5, moderate: 4, high: 8 };

/** One brand's products share rare ingredients, so no coincidence is taken to be rarer than this. */
const LEAST_COINCIDENCE = 0.04;
/** The chance that a culprit goes unnoticed in a product that is used for weeks. */
const UNNOTICED = { leaveOn: 0.05, rinseOff: 0.15 };
/** Each day of use leaves this much of the doubt that it was too little to tell. */
const DOUBT_KEPT_DAILY = 0.6;

function chanceUnnoticed({ product, daysUsed }: Trial): number {
  const least = product.category === 'cleanser' ? UNNOTICED.rinseOff : UNNOTICED.leaveOn;
  return Math.max(least, DOUBT_KEPT_DAILY ** daysUsed);
}

/**
 * The log odds that an ingredient is the culprit, up to a constant that all ingredients share,
 * from the blamed and the tolerated products that contain it. A blamed product without it costs
 * only the chance of a wrong blame, which is how a culprit survives one.
 */
export function scoreIngredient(
  identity: Identity | null,
  blamed: readonly Trial[],
  tolerated: readonly Trial[],
): number {
  const { allergen = 'none', irritant = 'none', commonness = 0 } = identity ?? {};
  const coincidence = Math.min(1, commonness + LEAST_COINCIDENCE);
  const odds = [
    Math.max(ALLERGEN_ODDS[allergen], IRRITANT_ODDS[irritant]),
    ...blamed.map(({ blame }) => 1 + blame / (1 - blame) / coincidence),
    ...tolerated.map(chanceUnnoticed),
  ];
  return sum(odds.map(Math.log));
}
