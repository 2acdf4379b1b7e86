import { identify, type Family } from '@dewprint/core/ingredients';
import type { Category } from '@dewprint/core/records';
import { defaultProductName } from '@dewprint/core/titles';
import { ABSENCE, ENDS_IN_FREE, HEADING, NEGATION, OTHER_SECTION } from '../list/markers.ts';
import type { ListedIngredient } from '../types.ts';
import { categoryOfName } from './category.ts';

export const LONGEST_TITLE = 70;
const MOST_TITLE_WORDS = 10;
const TITLE_LINES = 3;
const SENTENCE_OPENER =
  /^(?:this|our|an?|it|helps?|apply|use|do|for|with|leaves?|suitable|purpose|massage|contains|try|also|follow|then|after|before|step|discover|pair)\b/i;
const BARE_CLAIM = /(?:comedogenic|tested|hypoallergenic|unscented|vegan|recommended)$|^o ?%/i;

const NOTABLE_FAMILIES: Family[] = [
  'retinoid',
  'acneActive',
  'vitaminC',
  'brightening',
  'barrierLipid',
  'soothing',
];
const LONGEST_NOTABLE_NAME = 24;

export const couldBeTitle = (line: string): boolean =>
  /\p{L}{3}/u.test(line) &&
  line.length <= LONGEST_TITLE &&
  line.split(' ').length <= MOST_TITLE_WORDS &&
  !SENTENCE_OPENER.test(line) &&
  !ENDS_IN_FREE.test(line) &&
  !BARE_CLAIM.test(line) &&
  [HEADING, OTHER_SECTION, ABSENCE].every((marker) => line.search(marker) < 0) &&
  line.search(NEGATION) !== 0;

/** A line above the list that names a kind of product, or else a first line in title case. */
export function findTypedName(textAboveList: string): string | null {
  const lines = textAboveList.split('\n', TITLE_LINES).map((line) =>
    line
      .replace(/^(?:product(?: name)?|name) ?: ?/i, '')
      .replace(/: ?$/, '')
      .trim(),
  );
  const isTitleCase = (line: string) => /^[\p{Lu}\d]\S* (?:.* )?[\p{Lu}\d]\S*$/u.test(line);
  const titles = lines.filter((line) => couldBeTitle(line) && !line.endsWith('.'));
  return (
    titles.find(categoryOfName) ??
    titles.find((line) => line === lines[0] && isTitleCase(line)) ??
    null
  );
}

/** "Serum with Niacinamide": enough to tell it from the user's other scans until they rename it. */
export function defaultName(category: Category, ingredients: ListedIngredient[]): string {
  const notable = ingredients
    .map(({ name }) => identify(name))
    .find(
      (identity) =>
        identity &&
        identity.inci.length <= LONGEST_NOTABLE_NAME &&
        !identity.families.some((family) => family === 'botanical' || family === 'beeProduct') &&
        identity.families.some((family) => NOTABLE_FAMILIES.includes(family)),
    );
  return defaultProductName(category, notable?.inci);
}
