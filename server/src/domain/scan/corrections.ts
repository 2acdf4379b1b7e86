import type { RebuildRequest } from '@dewprint/core/api';
import { ingredientKey } from '@dewprint/core/ingredients';
import { MAX_LISTED_INGREDIENTS } from '@dewprint/core/records';
import { isDefaultProductName } from '@dewprint/core/titles';
import { correctLabel, type Label } from '../label/index.ts';
import type { Corrections } from './tables.ts';

const keysIn = ({ ingredients }: Label) => ingredients.map(({ name }) => ingredientKey(name));

/** Every name of a typed list is the user's own word, so a photo added later removes none. */
export const asTypedIn = (label: Label): Corrections => ({ added: keysIn(label) });

/** Makes a change to a label, and adds it to what the user has told us before. */
export function applyChange(label: Label, earlier: Corrections, change: RebuildRequest) {
  const corrected = correctLabel(label, change);
  const [before, after] = [keysIn(label), keysIn(corrected)];
  const { added = [], removed = [] } = earlier;
  const { category = earlier.category, container = earlier.container } = change;
  const corrections: Corrections = {
    category,
    container,
    added: after.filter((key) => added.includes(key) || !before.includes(key)),
    removed: [...removed, ...before]
      .filter((key) => !after.includes(key))
      .slice(-MAX_LISTED_INGREDIENTS),
  };
  return { label: corrected, corrections };
}

/**
 * Carries the user's corrections over to a new reading. A name that they removed comes back if it
 * is now read clearly, since hiding it could be a false all-clear.
 */
export function keepCorrections(fresh: Label, previous: Label, corrections: Corrections): Label {
  const { added = [], removed = [], category, container } = corrections;
  const ingredients = fresh.ingredients.filter(
    ({ name, doubtful }) => !doubtful || !removed.includes(ingredientKey(name)),
  );
  // An added name goes after the one that it followed before.
  let place = 0;
  for (const ingredient of previous.ingredients) {
    const key = ingredientKey(ingredient.name);
    const found = ingredients.findIndex(({ name }) => ingredientKey(name) === key);
    if (found >= 0) place = found + 1;
    else if (added.includes(key)) ingredients.splice(place++, 0, ingredient);
  }
  const lostItsName =
    isDefaultProductName(fresh.productName) && !isDefaultProductName(previous.productName);
  const { productName } = lostItsName ? previous : fresh;
  return correctLabel({ ...fresh, ingredients, productName }, { category, container });
}
