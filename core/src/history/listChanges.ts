import { distance } from 'fastest-levenshtein';
import { identify, ingredientKey } from '../ingredients/index.ts';
import { wordsOf } from './words.ts';

/** Retinol and Retinal are both real, but a photo can turn one into the other. */
const EDITS_BETWEEN_LOOKALIKES = 2;
/** In the same place in the list, blurred print can go further: Silica to Mica. */
const EDITS_IN_PLACE = 6;
const SURELY_MISSPELT = 0.25;
const PERHAPS_MISSPELT = 0.5;

/** A name that one list has and the other lacks. */
export interface Difference {
  name: string;
  /** False where a misreading could explain it. */
  certain: boolean;
  /** The key of the last name before it that both lists have. */
  place: string;
}

interface Stray {
  name: string;
  place: string;
}

const lettersOf = (name: string): string => wordsOf(name).join('');
const editsBetween = (a: string, b: string): number => distance(lettersOf(a), lettersOf(b));

/** One of the two is no known name, and is the other with at most this share of its letters wrong. */
const isMisspelling = (a: string, b: string, share: number): boolean =>
  !(identify(a) && identify(b)) && editsBetween(a, b) <= Math.max(a.length, b.length) * share;

/** What a lost word or a lost comma leaves. */
const isPartOf = (part: string, whole: string): boolean =>
  wordsOf(part).every((word) => lettersOf(whole).includes(word));

/** Whether an item of another list may be this name, misspelt or run into its neighbour. */
export const mayBeMisreadAs = (name: string, item: string): boolean =>
  isMisspelling(name, item, PERHAPS_MISSPELT) || (!identify(item) && isPartOf(name, item));

function couldBeOneName({ name, place }: Stray, other: Stray): boolean {
  const edits = editsBetween(name, other.name);
  if (place !== other.place) return edits <= EDITS_BETWEEN_LOOKALIKES;
  return (
    edits <= EDITS_IN_PLACE ||
    !identify(other.name) ||
    isPartOf(name, other.name) ||
    isPartOf(other.name, name)
  );
}

function straysOf(names: readonly string[], otherNames: readonly string[]): Stray[] {
  const otherKeys = new Set(otherNames.map(ingredientKey));
  const strays: Stray[] = [];
  let place = '';
  for (const name of new Set(names)) {
    if (otherKeys.has(ingredientKey(name))) place = ingredientKey(name);
    else strays.push({ name, place });
  }
  return strays;
}

const differencesOf = (strays: Stray[], others: Stray[]): Difference[] =>
  strays
    .filter(({ name }) => !others.some((other) => isMisspelling(name, other.name, SURELY_MISSPELT)))
    .map((stray) => ({
      ...stray,
      certain: !!identify(stray.name) && !others.some((other) => couldBeOneName(stray, other)),
    }));

/** What came and went between two lists. Synonyms, order and plain misspellings don't count. */
export function listChanges(older: readonly string[], newer: readonly string[]) {
  const onlyOlder = straysOf(older, newer);
  const onlyNewer = straysOf(newer, older);
  return {
    added: differencesOf(onlyNewer, onlyOlder),
    removed: differencesOf(onlyOlder, onlyNewer),
  };
}
