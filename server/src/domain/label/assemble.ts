import { ingredientKey, isInFamilies } from '@dewprint/core/ingredients';
import { MAX_LISTED_INGREDIENTS } from '@dewprint/core/records';
import { GAPS } from './advice.ts';
import type { FoundList } from './list/findList.ts';
import { strengthOf } from './list/printedName.ts';
import type { Item } from './list/runs.ts';
import { findCategory } from './pack/category.ts';
import { findContainer } from './pack/container.ts';
import { defaultName } from './pack/productName.ts';
import type { Label } from './types.ts';

interface Findings {
  printedName: string | null;
  gaps: string[];
  isDoubtful: (item: Item) => boolean;
}

/** A scent or preservative printed outside the list, and in no claim, has strayed from it. */
function hasStrayName(list: FoundList): boolean {
  const listed = new Set(list.items.map(({ text }) => ingredientKey(text)));
  return list.unlistedNames.some(
    ({ text }) =>
      !listed.has(ingredientKey(text)) && isInFamilies(text, ['fragrance', 'preservative']),
  );
}

/** What the wording alone shows to be missing. */
function gapsInWording(list: FoundList): string[] {
  const { headings, items, isSeveral } = list;
  const hasFullList = headings.includes('full') || headings.includes('inactive');
  const others = items.filter(({ drugActive }) => !drugActive);
  const isWholeProduct = items.some(({ text }) => strengthOf(text) === 100);
  return [
    headings.includes('key') && !hasFullList && GAPS.keyOnly,
    headings.includes('active') &&
      !hasFullList &&
      others.length < 2 &&
      !isWholeProduct &&
      GAPS.activesOnly,
    headings[0] === 'inactive' && GAPS.inactivesOnly,
    headings[0] === 'mayContain' && GAPS.start,
    hasStrayName(list) && GAPS.stray,
    isSeveral && GAPS.several,
    items.length > MAX_LISTED_INGREDIENTS && GAPS.tooLong,
  ].filter((gap) => gap !== false);
}

export function assembleLabel(list: FoundList, findings: Findings): Label {
  const ingredients = list.items.slice(0, MAX_LISTED_INGREDIENTS).map((item) => ({
    name: item.text,
    doubtful: findings.isDoubtful(item),
    mayContain: item.mayContain,
    drugActive: item.drugActive,
    strength: strengthOf(item.text),
  }));
  const gaps = [...new Set([...gapsInWording(list), ...findings.gaps])];
  const category = findCategory(findings.printedName, list.prose, ingredients);
  return {
    ingredients,
    read: gaps.length ? 'partial' : 'complete',
    gaps,
    prose: list.prose,
    productName: findings.printedName ?? defaultName(category, ingredients),
    category,
    container: findContainer(list.prose),
  };
}
