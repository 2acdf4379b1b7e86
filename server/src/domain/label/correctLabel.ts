import type { RebuildRequest } from '@dewprint/core/api';
import { ingredientKey } from '@dewprint/core/ingredients';
import { MAX_LISTED_INGREDIENTS } from '@dewprint/core/records';
import { splitIntoPieces } from './list/pieces.ts';
import { strengthOf, tidyName } from './list/printedName.ts';
import { tidyText } from './list/tidyText.ts';
import type { Label, ListedIngredient } from './types.ts';

/** Someone who adds "Limonene, Linalool" in one row means two ingredients. */
function namesInRow(row: string): string[] {
  const pieces = splitIntoPieces(tidyText(row));
  const isSeveral = pieces.length > 1 && pieces.slice(1).every(({ lead }) => lead === 'comma');
  return isSeveral ? pieces.map(({ text }) => tidyName(text)) : [row];
}

function correctIngredients(before: ListedIngredient[], rows: string[]): ListedIngredient[] {
  const byName = new Map(before.map((ingredient) => [ingredient.name, ingredient]));
  const byKey = new Map(before.map((ingredient) => [ingredientKey(ingredient.name), ingredient]));
  const names = new Set(rows.flatMap((row) => (byName.has(row) ? row : namesInRow(row))));
  return [...names].slice(0, MAX_LISTED_INGREDIENTS).map((name) => {
    const { mayContain = false, drugActive = false } = byKey.get(ingredientKey(name)) ?? {};
    const strength = strengthOf(name);
    return byName.get(name) ?? { name, doubtful: false, mayContain, drugActive, strength };
  });
}

/** Applies a user's corrections. Only their word that the list is whole ends a partial read. */
export function correctLabel(label: Label, change: RebuildRequest): Label {
  const corrected: Label = {
    ...label,
    ingredients: change.ingredients
      ? correctIngredients(label.ingredients, change.ingredients)
      : label.ingredients,
    category: change.category ?? label.category,
    container: change.container === undefined ? label.container : change.container,
  };
  if (!change.complete) return corrected;
  const ingredients = corrected.ingredients.map((listed) => ({ ...listed, doubtful: false }));
  return { ...corrected, ingredients, read: 'complete', gaps: [] };
}
