import { FAMILY_PATTERNS } from './data/familyPatterns.ts';
import type { Family } from './families.ts';
import { ORIGIN_FAMILIES, plantsIn } from './plants.ts';
import { wordsOf } from './spelling.ts';

/** As in "Coco-Glucoside (sulfate-free)". */
const FREE_OF = /\b\w+ free\b/g;

/** The families that a tidy name shows by its letters, or by the plants that it mentions. */
export function familiesByName(text: string): Family[] {
  const spaced = wordsOf(text).join(' ').replace(FREE_OF, '');
  const byPattern = FAMILY_PATTERNS.filter(
    ({ forms, except }) => forms.some((form) => form.test(spaced)) && !except?.test(spaced),
  ).map(({ family }) => family);
  const byPlant = plantsIn(text).flatMap(({ families }) =>
    families.filter((family) => ORIGIN_FAMILIES.includes(family)),
  );
  return [...byPattern, ...byPlant];
}
