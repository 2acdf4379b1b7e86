import type { Identity, Level } from '../../ingredients/index.ts';
import { sum } from '../../lists/index.ts';
import type { Trial } from './evidence.ts';

/** How much likelier an ingredient is to be a culprit, before the journal is read. */
const ALLERGEN_ODDS: Record<Level, number> = { none: 1, low: 3, moderate: 5.5, high: 7.5 };
const IRRITANT_ODDS: Record<Level, number> = { none: 1, low: 1.3, moderate: 2.5, high: 4 };

/** One brand's products share rare ingredients, so no coincidence is taken to be rarer than this. */
const LEAST_COINCIDENCE = 0.025;
/** Few people are allergic to what few products hold. */
const chanceOfMeeting = (commonness: number): number => (commonness + 0.003) ** 0.85;

/** The chance that a culprit goes unnoticed in a product that is used for weeks. */
const UNNOTICED = { leaveOn: 0.05, rinseOff: 0.15 };
/** Each day of use leaves this much of the doubt that it was too little to tell. */
const DOUBT_KEPT_DAILY = 0.6;

function chanceUnnoticed({ product, daysUsed }: Trial): number {
  const least = product.category === 'cleanser' ? UNNOTICED.rinseOff : UNNOTICED.leaveOn;
  return Math.max(least, DOUBT_KEPT_DAILY ** daysUsed);
}

/** Both are logarithms. */
export interface Score {
  /** How much better it explains the products that hold it than coincidence does. */
  support: number;
  /** The odds that it is the culprit, up to a factor that all ingredients share. */
  score: number;
}

/**
 * Takes the blamed and the tolerated products that hold the ingredient. A blamed product without
 * it costs only the chance of a wrong blame, which is how a culprit survives one.
 */
export function scoreIngredient(
  identity: Identity | null,
  blamed: readonly Trial[],
  tolerated: readonly Trial[],
): Score {
  const { allergen = 'none', irritant = 'none', commonness = 0 } = identity ?? {};
  const coincidence = Math.min(1, commonness + LEAST_COINCIDENCE);
  const support = logOfProduct([
    Math.max(ALLERGEN_ODDS[allergen], IRRITANT_ODDS[irritant]),
    ...blamed.map(({ blame }) => blame / coincidence + 1 - blame),
    ...tolerated.map(chanceUnnoticed),
  ]);
  const wrongBlamesSpared = logOfProduct(blamed.map(({ blame }) => 1 / (1 - blame)));
  return { support, score: support + wrongBlamesSpared + Math.log(chanceOfMeeting(commonness)) };
}

const logOfProduct = (factors: number[]): number => sum(factors.map(Math.log));
