import { lazy } from '@dewprint/core/caching';
import { catalogue, isInFamilies, type Family } from '@dewprint/core/ingredients';
import { distance } from 'fastest-levenshtein';
import { lettersOf } from './words.ts';

/** Missing or inventing one of these does the most harm, so they are held to stricter rules. */
const OFTEN_AVOIDED: Family[] = [
  'fragrance',
  'fragranceAllergen',
  'preservative',
  'lanolin',
  'retinoid',
  'sulfate',
];
const USUAL_LAST: Family[] = [
  'preservative',
  'fragrance',
  'fragranceAllergen',
  'colourant',
  'vitaminE',
];
const COMMON = 0.002;
const MOST_MISREAD = 6;
const SHORTEST_PART = 5;

/** The names of perfume that are also words of ordinary prose. */
export const PERFUME_WORDS = ['parfum', 'fragrance', 'perfume'];

export const isOftenAvoided = (name: string): boolean => isInFamilies(name, OFTEN_AVOIDED);

/** Scents, preservatives and colours are used sparingly, so they close most lists. */
export const isUsualLast = (name: string): boolean => isInFamilies(name, USUAL_LAST);

/** The letters of each common one. Plant oils are left out, since they all resemble each other. */
const avoidedNames = lazy(() => [
  ...PERFUME_WORDS,
  ...catalogue()
    .filter(
      ({ inci, commonness }) =>
        commonness >= COMMON && !/\d| Oil$| Extract$/.test(inci) && isOftenAvoided(inci),
    )
    .map(({ inci }) => lettersOf(inci)),
]);

export const isAvoidedWord = (word: string): boolean => avoidedNames().includes(word);

export function avoidedNamesIn(text: string): string[] {
  const letters = lettersOf(text);
  return avoidedNames().filter((name) => letters.includes(name));
}

/** Whether the letters are a good part of one. The last is ignored, as the first to be misread. */
export const isPartOfAvoidedName = (letters: string): boolean =>
  letters.length >= SHORTEST_PART &&
  avoidedNames().some(
    (name) => name.length > letters.length && name.includes(letters.slice(0, -1)),
  );

export const avoidedNamesNear = (letters: string, slips: number): string[] =>
  avoidedNames().filter((name) => distance(name, letters) <= Math.min(name.length / 2, slips));

/** Whether the text could be one of them with up to half of its letters misread. */
export const resemblesAvoidedName = (text: string): boolean =>
  avoidedNamesNear(lettersOf(text), MOST_MISREAD).length > 0;
