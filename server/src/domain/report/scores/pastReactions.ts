import type { Product } from '@dewprint/core/context';
import { ingredientKey } from '@dewprint/core/ingredients';
import { listOf } from '@dewprint/core/text';
import { inWords, namesOf, type Component, type Formula } from '../formula/formula.ts';
import { isKnownAllergen } from '../formula/groups.ts';
import { JOURNAL_DAYS } from '../person/recentSkin.ts';
import { taperedSum } from '../taper.ts';
import type { Irritant } from '../formula/irritants.ts';
import { about, type Finding } from './tally.ts';

/** Two reads of one label seldom agree on every name. */
const SAME_FORMULA_OVERLAP = 0.9;
/** Sharing an ingredient that is in more products than this says nothing by itself. */
const UNCOMMON = 0.05;

const keysOf = (names: readonly string[]) => new Set(names.map(ingredientKey));

export function isSameFormula(names: readonly string[], otherNames: readonly string[]): boolean {
  const keys = keysOf(names);
  const otherKeys = keysOf(otherNames);
  const shared = [...keys].filter((key) => otherKeys.has(key)).length;
  return shared >= SAME_FORMULA_OVERLAP * Math.max(keys.size, otherKeys.size);
}

const linkedTo = (products: readonly Product[]): string =>
  `You linked a reaction to ${listOf([...new Set(products.map((it) => it.productName))], 2)}`;

/** What a formula has in common with the products that recent reactions were linked to. */
export function pastReactionFinding(
  formula: Formula,
  irritants: readonly Irritant[],
  reactedTo: readonly Product[],
): Finding | null {
  const names = namesOf(formula.components);
  const same = reactedTo.filter(({ ingredients }) => isSameFormula(names, ingredients));
  if (same.length) {
    return {
      label: 'The formula that you reacted to',
      points: -45,
      says: 'you linked a recent reaction to this formula',
      because: linkedTo(same),
      alert: `${linkedTo(same)} in the last ${JOURNAL_DAYS} days, and this list matches it.`,
    };
  }

  const irritating = new Set(irritants.flatMap(({ from }) => from));
  function suspicion(component: Component): number {
    if (irritating.has(component) || isKnownAllergen(component)) return 11;
    const { allergen = 'none', commonness = 0 } = component.identity ?? {};
    return (commonness < UNCOMMON ? 3 : 0) + (allergen === 'low' ? 1 : 0);
  }

  const lists = reactedTo.map((product) => ({ product, keys: keysOf(product.ingredients) }));
  const holdersOf = ({ name }: Component) =>
    lists.filter(({ keys }) => keys.has(ingredientKey(name))).map(({ product }) => product);
  const shared = formula.components
    .filter((it) => suspicion(it) > 1 && holdersOf(it).length)
    .sort((a, b) => suspicion(b) - suspicion(a));
  return about(shared, (from) => ({
    label: 'Shared with a product that you reacted to',
    points: -taperedSum(from.map(suspicion)),
    says: `it shares ${inWords(from)} with a product that you linked to a reaction`,
    because: linkedTo(from.flatMap(holdersOf)),
  }));
}
