import { memoised } from '../caching/index.ts';
import { identify } from '../ingredients/identify.ts';
import {
  isUsualName,
  nearNames,
  searchableIngredients,
  slipsAllowedIn,
} from '../ingredients/names.ts';
import { plantsIn } from '../ingredients/plants.ts';
import { keyOf, keyOfName, numbersOf, tidy } from '../ingredients/spelling.ts';
import { respellingsOf } from '../ingredients/vocabulary.ts';
import {
  concernNames,
  concernsCalled,
  ingredientConcern,
  plantConcern,
  type Concern,
} from './concerns.ts';
import { listingOf, spacedOut } from './listing.ts';
import { isPreparation } from './members.ts';

/** One thing that a tag names. "Parabens & sulfates" has two. */
export interface Term {
  text: string;
  /** False when nothing is known by this name, so that finding none of it proves little. */
  isKnown: boolean;
  concerns: readonly Concern[];
  /** For an unknown term, the known name that it nearly spells. */
  guess: { name: string; concerns: readonly Concern[] } | null;
}

const LEADING_WORDS =
  /^((i am|im|i|no|non|not|avoid|without|any|anything|all|with|containing|added|free (of|from)|(allergic|allergy|sensitive|sensitivity|reacts?) to|oxidized|hydroperoxides? of)[ -]+)+/;
const TRAILING_WORDS =
  /([ ,(-]+(free|allerg(y|ies|ic)|sensitiv(e|ity)|intolerance|derivatives?|derived|based|ingredients?|products?|compounds?|family|oxidized|hydroperoxides?|impurity|pet|aq|etc|and|its)\b[).!]*)+$/;
const SEPARATOR = /(?:,(?!\d)|[/;&+()]| and | or )+/;

const withoutPadding = (text: string) =>
  text
    .trim()
    .replace(LEADING_WORDS, '')
    .replace(TRAILING_WORDS, '')
    .replace(/\bvit\b\.? ?|\bvit(?=[a-ek]\d*$)/, 'vitamin ')
    .replace(/^b(?=\d+$)/, 'vitamin b');

/** Whole words of a standard name, such as "salicylic" or "isopropyl". */
function isPartOfKnownName(text: string): boolean {
  const words = spacedOut(text);
  return searchableIngredients().some(
    (name) => `${name.spaced} `.includes(words) && isUsualName(name),
  );
}

function guessAt(text: string, slips: number): Term['guess'] {
  const key = keyOf(text);
  const nearest = nearNames(concernNames(), key, slips).find(
    (name) => numbersOf(name.key) === numbersOf(key),
  );
  if (nearest) return { name: nearest.name, concerns: concernsCalled(nearest.key) };
  const mended = respellingsOf(text).length ? identify(text) : null;
  return mended && { name: mended.inci, concerns: [ingredientConcern(mended.inci)] };
}

/** "Lavender oil" means any lavender, although the catalogue takes it for the usual species. */
function plantsBehind(text: string, concerns: readonly Concern[]): Concern[] {
  const isOneIngredient = concerns.every(({ kind }) => kind === 'ingredient');
  return isOneIngredient && isPreparation(listingOf(text))
    ? plantsIn(text).map((plant) => ({ ...plantConcern(plant), samples: () => [] }))
    : [];
}

function knownTerm(text: string, concerns: readonly Concern[]): Term {
  return {
    text,
    isKnown: true,
    concerns: [...concerns, ...plantsBehind(text, concerns)],
    guess: null,
  };
}

function listedTerm(typed: string): Term | null {
  for (const text of [typed.trim(), withoutPadding(typed)]) {
    const concerns = concernsCalled(keyOf(text));
    if (concerns.length) return knownTerm(text, concerns);
  }
  return null;
}

function unlistedTerm(typed: string): Term {
  const text = withoutPadding(typed);
  if (isPartOfKnownName(text)) return knownTerm(text, []);
  const singular = text.replace(/s$/, '');
  if (isPartOfKnownName(singular)) return knownTerm(singular, []);
  const identity = identify(text);
  const isAsTyped =
    identity && (keyOfName(identity.inci) === keyOf(text) || !respellingsOf(text).length);
  if (!isAsTyped)
    return {
      text,
      isKnown: false,
      concerns: [],
      guess: guessAt(text, slipsAllowedIn(keyOf(text))),
    };
  const term = knownTerm(text, [ingredientConcern(identity.inci)]);
  // A valid name that nearly spells a listed one may be either, so it flags only itself.
  const guess = identity.general && guessAt(text, 1);
  return guess ? { ...term, isKnown: false, guess: { ...guess, concerns: [] } } : term;
}

/** A term in the user's own capitals, where they can be found. */
export function asTyped({ text }: Term, tag: string): string {
  const at = tag.toLowerCase().indexOf(text);
  return at < 0 ? text : tag.slice(at, at + text.length);
}

/** What a tag names, however it was typed. */
export const readTag = memoised((tag): readonly Term[] => {
  const text = tidy(tag);
  const listed = listedTerm(text);
  if (listed) return [listed];
  const identity = identify(text);
  const isOneName =
    identity && (identity.inci.includes('/') || /\) ?[a-z]|oil\/extract/.test(text));
  const parts = isOneName ? [tidy(identity.inci)] : withoutPadding(text).split(SEPARATOR);
  const terms = parts.filter(keyOf).map((part) => listedTerm(part) ?? unlistedTerm(part));
  return terms.length ? terms : [{ text: tag, isKnown: false, concerns: [], guess: null }];
});

/** All that a tag names or nearly spells. */
export const concernsOf = (tag: string): Concern[] =>
  readTag(tag).flatMap(({ concerns, guess }) => [...concerns, ...(guess?.concerns ?? [])]);
