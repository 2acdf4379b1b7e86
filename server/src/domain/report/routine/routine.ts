import type { Product, SkinContext } from '@dewprint/core/context';
import type { Slot } from '@dewprint/core/records';
import { currentSteps, type Step } from '@dewprint/core/routine';
import { foldText } from '@dewprint/core/text';
import { ACTIVES, sourcesOf, type Active } from '../formula/actives.ts';
import { membersOf, type Formula } from '../formula/formula.ts';
import { readFormula } from '../formula/readFormula.ts';
import { categoryIn, ingredientsIn, soundsPrescribed } from './freeText.ts';

/** A product as the routine's rules see it. */
export interface Usage {
  formula: Formula;
  /** The strong actives that stay on the skin, and scrubs. */
  actives: Active[];
}

export interface KnownStep extends Step, Usage {
  product: Product | null;
  prescribed: boolean;
}

export type Routine = readonly KnownStep[];

export const usageOf = (formula: Formula): Usage => ({
  formula,
  actives: ACTIVES.filter((active) => {
    // A wash is too brief to clash, but a peel or mask is not.
    const tooBrief = formula.category === 'cleanser' && formula.rinseOff && active !== 'scrub';
    return !tooBrief && sourcesOf(formula, active).length > 0;
  }),
});

export function usageOfProduct(product: Omit<Product, 'id'>): Usage {
  const ingredients = product.ingredients.map((name) => ({
    name,
    doubtful: false,
    mayContain: false,
    drugActive: false,
    strength: null,
  }));
  const category =
    product.category === 'other' ? categoryIn(foldText(product.productName)) : product.category;
  return usageOf(readFormula({ ...product, category, ingredients, prose: '' }));
}

export const usageOfName = (name: string): Usage =>
  usageOfProduct({
    productName: name,
    category: 'other',
    read: 'partial',
    ingredients: ingredientsIn(foldText(name)),
  });

/** The user's current steps, by slot and in order, with what is known of each. */
export function readRoutine({ steps, products, today }: SkinContext): Routine {
  const productsById = new Map(products.map((product) => [product.id, product]));
  return currentSteps(steps, today).map((step) => {
    const product = productsById.get(step.scanId ?? '') ?? null;
    const usage = product ? usageOfProduct(product) : usageOfName(step.name);
    const prescribed =
      soundsPrescribed(foldText(`${step.name} ${step.note}`)) ||
      membersOf(usage.formula, 'medicine').length > 0;
    return { ...step, ...usage, product, prescribed };
  });
}

/** Evening and night steps are on the skin together until morning. */
export const stepsWornWith = (routine: Routine, slot: Slot): KnownStep[] =>
  routine.filter((step) => (step.slot === 'morning') === (slot === 'morning'));
