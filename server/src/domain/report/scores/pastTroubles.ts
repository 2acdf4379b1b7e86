import { JOURNAL_DAYS, type Product } from '@dewprint/core/context';
import { ingredientKey } from '@dewprint/core/ingredients';
import { listOf } from '@dewprint/core/text';
import { isStrongActive } from '../formula/actives.ts';
import { inWords, namesOf, type Component, type Formula } from '../formula/formula.ts';
import { isKnownAllergen } from '../formula/groups.ts';
import { findIrritants } from '../formula/irritants.ts';
import { isSameFormula, keysOf } from '../formula/sameFormula.ts';
import type { Person } from '../person/person.ts';
import { taperedSum } from '../taper.ts';
import { about, type Finding } from './tally.ts';

const REACTION_POINTS = -45;
/** Spots in the first weeks of a retinoid or an acid may be purging, which passes. */
const BREAKOUT_POINTS = { usual: -20, maybePurging: -8 };
/** Sharing an ingredient that is in more products than this says nothing by itself. */
const UNCOMMON = 0.05;

const linkedTo = (trouble: string, products: readonly Product[]): string =>
  `You linked a ${trouble} to ${listOf([...new Set(products.map((it) => it.productName))], 2)}`;

function sameAs({ components }: Formula, products: readonly Product[]): Product[] {
  const names = namesOf(components);
  return products.filter(({ ingredients }) => isSameFormula(names, ingredients));
}

export function reactedToItFinding(formula: Formula, { recent }: Person): Finding | null {
  const same = sameAs(formula, recent.reactedTo);
  if (!same.length) return null;
  return {
    label: 'The formula that you reacted to',
    points: REACTION_POINTS,
    says: 'you linked a recent reaction to this formula',
    because: linkedTo('reaction', same),
  };
}

function sharedIngredientsFinding(formula: Formula, { recent }: Person): Finding | null {
  const irritating = new Set(findIrritants(formula).flatMap(({ from }) => from));
  function suspicion(component: Component): number {
    if (irritating.has(component) || isKnownAllergen(component)) return 11;
    const { allergen = 'none', commonness = 0 } = component.identity ?? {};
    return (commonness < UNCOMMON ? 3 : 0) + (allergen === 'low' ? 1 : 0);
  }

  function productsWith({ name }: Component): Product[] {
    const key = ingredientKey(name);
    return recent.reactedTo.filter(({ ingredients }) => keysOf(ingredients).has(key));
  }

  const shared = formula.components
    .filter((it) => suspicion(it) > 1 && productsWith(it).length)
    .sort((a, b) => suspicion(b) - suspicion(a));
  return about(shared, (from) => ({
    label: 'Shared with a product that you reacted to',
    points: -taperedSum(from.map(suspicion)),
    says: `it shares ${inWords(from)} with a product that you linked to a reaction`,
    because: linkedTo('reaction', from.flatMap(productsWith)),
  }));
}

/** What a formula has in common with the products that recent reactions were linked to. */
export function pastReactionFinding(formula: Formula, person: Person): Finding | null {
  const reacted = reactedToItFinding(formula, person);
  if (!reacted) return sharedIngredientsFinding(formula, person);
  const alert = `${reacted.because} in the last ${JOURNAL_DAYS} days, and this list matches it.`;
  return { ...reacted, alert };
}

export function pastBreakoutFinding(formula: Formula, { recent }: Person): Finding | null {
  const same = sameAs(formula, recent.brokeOutWith);
  if (!same.length) return null;
  return {
    label: 'The formula that you broke out with',
    points: BREAKOUT_POINTS[formula.components.some(isStrongActive) ? 'maybePurging' : 'usual'],
    says: 'you linked a recent breakout to this formula',
    because: linkedTo('breakout', same),
    headline: true,
  };
}
