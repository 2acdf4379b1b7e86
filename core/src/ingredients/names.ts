import { distance } from 'fastest-levenshtein';
import { lazy, onceFor } from '../caching/index.ts';
import { catalogue } from './catalogue.ts';
import { keyOf, numbersOf, tidy, wordsOf } from './spelling.ts';
import type { Entry } from './types.ts';

const LETTERS_PER_SLIP = 5;
const MOST_SLIPS = 3;

/** A name made ready for searching. Names of one `meaning` are offered once. */
export interface Searchable {
  name: string;
  meaning: string;
  key: string;
  /** Its words, each after a space. */
  spaced: string;
}

export function searchable(name: string, meaning: string): Searchable {
  const text = tidy(name);
  return { name, meaning, key: keyOf(text), spaced: ` ${wordsOf(text).join(' ')}` };
}

export const isUsualName = ({ name, meaning }: Searchable): boolean =>
  name.toLowerCase() === meaning.toLowerCase();

export const searchableNamesOf = onceFor(({ inci, synonyms }: Entry) =>
  [inci, ...synonyms].map((name) => searchable(name, inci)),
);

export const searchableIngredients = lazy((): readonly Searchable[] =>
  catalogue().flatMap(searchableNamesOf),
);

export const slipsAllowedIn = (key: string): number =>
  Math.min(MOST_SLIPS, Math.floor((key.length + 1) / LETTERS_PER_SLIP));

/** The names within `slips` edits of a key, nearest first. */
export function nearNames<Name extends Searchable>(
  names: readonly Name[],
  key: string,
  slips: number,
): Name[] {
  // One slip cannot change both ends, and that is much cheaper to see than the distance.
  const sharesAnEnd = (other: string) => other[0] === key[0] || other.at(-1) === key.at(-1);
  return names
    .filter(
      (name) =>
        Math.abs(name.key.length - key.length) <= slips && (slips > 1 || sharesAnEnd(name.key)),
    )
    .map((name) => ({ name, edits: distance(name.key, key) }))
    .filter(({ edits }) => edits <= slips)
    .sort((a, b) => a.edits - b.edits)
    .map(({ name }) => name);
}

/** Completions of typed text: by a name's start, then a word's, then anywhere, then with a slip. */
export function complete<Name extends Searchable>(
  names: readonly Name[],
  typed: string,
  limit: number,
): Name[] {
  const { key, spaced } = searchable(typed, '');
  if (!key) return [];
  const slips = Math.min(2, slipsAllowedIn(key));
  const startsNearly = (name: Searchable) => {
    const start = name.key.slice(0, key.length);
    return (
      start[0] === key[0] && distance(start, key) <= slips && numbersOf(start) === numbersOf(key)
    );
  };
  const tests = [
    (name: Searchable) => name.key === key,
    (name: Searchable) => name.key.startsWith(key),
    (name: Searchable) => name.spaced.includes(spaced) && isUsualName(name),
    (name: Searchable) => slips > 0 && name.key.includes(key) && isUsualName(name),
  ];
  const exact = tests.flatMap((fits) => names.filter(fits));
  const found = new Map<string, Name>();
  for (const name of exact.length ? exact : names.filter(startsNearly)) {
    if (found.size < limit && !found.has(name.meaning)) found.set(name.meaning, name);
  }
  return [...found.values()];
}

export const suggestIngredients = (typed: string, limit: number): string[] =>
  complete(searchableIngredients(), typed, limit).map(({ name }) => name);
