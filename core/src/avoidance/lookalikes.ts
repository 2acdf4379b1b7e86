import { distance } from 'fastest-levenshtein';
import { lazy, memoised } from '../caching/index.ts';
import { identify } from '../ingredients/identify.ts';
import {
  nearNames,
  searchable,
  searchableIngredients,
  slipsAllowedIn,
  type Searchable,
} from '../ingredients/names.ts';
import { plants } from '../ingredients/plants.ts';
import { keyOf, keyOfName, outsideBrackets, tidy, wordsOf } from '../ingredients/spelling.ts';
import { isListedWord } from '../ingredients/vocabulary.ts';

const SHORTEST_FRAGMENT = 5;
const MISREAD_SHARE = 1 / 3;
const MOST_WORDS_IN_PLANT_NAME = 3;

function isWithin(edits: number, key: string, name: string): boolean {
  return Math.abs(key.length - name.length) <= edits && distance(key, name) <= edits;
}

/** Whether a key could be a name misread, cut short or run into its neighbour. */
function resembles(key: string, name: string): boolean {
  const shorter = key.length < name.length ? key : name;
  const longer = shorter === key ? name : key;
  if (isWithin(Math.max(1, longer.length * MISREAD_SHARE), key, name)) return true;
  if (shorter.length < SHORTEST_FRAGMENT) return false;
  const edits = (shorter.length * MISREAD_SHARE) / 2;
  return (
    longer.includes(shorter) ||
    (key[0] === name[0] && isWithin(edits, shorter, longer.slice(0, shorter.length))) ||
    (key.endsWith(name.slice(-2)) && isWithin(edits, shorter, longer.slice(-shorter.length)))
  );
}

const plantNames = lazy(() =>
  plants().flatMap(({ latin, otherLatin, common }) =>
    [latin, ...otherLatin, ...common].map((name) => searchable(name, latin)),
  ),
);

/** The plants whose names a text's first words nearly spell, in the same preparation. */
function plantsResembling(text: string, candidates: readonly Searchable[]): string[] {
  const words = wordsOf(text).slice(0, MOST_WORDS_IN_PLANT_NAME);
  const starts = words.map((_word, at) => words.slice(0, at + 1).join(''));
  const preparation = text.endsWith('oil') ? 'Oil' : 'Extract';
  return candidates
    .filter(({ key }) => starts.some((start) => isWithin(slipsAllowedIn(key), start, key)))
    .map(({ meaning }) => `${meaning} ${preparation}`);
}

/** A slip can leave a name that still has a valid form, as a misread species does. */
function lookalikesOfValidName(text: string): string[] {
  const words = wordsOf(text);
  if (words.every(isListedWord)) return [];
  const ingredients = nearNames(searchableIngredients(), keyOf(text), 1);
  const genus = ` ${words[0]} `;
  const sameGenus = plantNames().filter(({ spaced }) => spaced.startsWith(genus));
  return [...ingredients.map(({ meaning }) => meaning), ...plantsResembling(text, sameGenus)];
}

/** The known names that a printed one could be a misreading of. */
export const lookalikesOf = memoised((printedName): readonly string[] => {
  const identity = identify(printedName);
  if (identity && !identity.general) return [];
  const text = outsideBrackets(tidy(printedName));
  if (identity) return lookalikesOfValidName(text);
  const keys = [...new Set([keyOf(text), keyOfName(printedName)])];
  const ingredients = searchableIngredients()
    .filter((name) => keys.some((key) => resembles(key, name.key)))
    .map(({ meaning }) => meaning);
  return [...new Set([...ingredients, ...plantsResembling(text, plantNames())])];
});
