import { onceFor } from '@dewprint/core/caching';
import { ingredientKey } from '@dewprint/core/ingredients';

/** Two reads of one label seldom agree on every name. */
const SAME_FORMULA_OVERLAP = 0.9;

export const keysOf = onceFor((names: readonly string[]) => new Set(names.map(ingredientKey)));

export function isSameFormula(names: readonly string[], otherNames: readonly string[]): boolean {
  const keys = keysOf(names);
  const otherKeys = keysOf(otherNames);
  const needed = SAME_FORMULA_OVERLAP * Math.max(keys.size, otherKeys.size);
  if (Math.min(keys.size, otherKeys.size) < needed) return false;
  return [...keys].filter((key) => otherKeys.has(key)).length >= needed;
}
