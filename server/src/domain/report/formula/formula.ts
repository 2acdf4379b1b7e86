import { listingOf } from '@dewprint/core/avoidance';
import type { Family, Identity } from '@dewprint/core/ingredients';
import type { Category, ReadState } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import type { ListedIngredient } from '#server/domain/label/types.ts';

/** Roughly how much of an ingredient there is. `trace` is about 1% or less. */
export type Amount = 'main' | 'middle' | 'unknown' | 'trace';

/** A listed ingredient, with what it is and roughly how much of it there is. */
export interface Component extends ListedIngredient {
  identity: Identity | null;
  families: readonly Family[];
  amount: Amount;
}

export interface Formula {
  components: readonly Component[];
  category: Category;
  read: ReadState;
  rinseOff: boolean;
  /** False for an eye cream, a lip balm or a body lotion. */
  wholeFace: boolean;
  /** Sold as sun protection. A filter alone may be a pigment, or there to protect the formula. */
  sunscreen: boolean;
}

const AMOUNT_WEIGHTS: Record<Amount, number> = { main: 1, middle: 0.6, unknown: 0.45, trace: 0.2 };
const TOLERABLE_UNKNOWN_SHARE = 0.2;
const NAMES_IN_A_SENTENCE = 2;
const ASIDES = /\([^()]*\)|\b\d[\d.,]{0,5} ?%|\*/g;

export const belongsTo = (component: Component, ...families: Family[]): boolean =>
  families.some((family) => component.families.includes(family));

export const membersOf = (formula: Formula, ...families: Family[]): Component[] =>
  formula.components.filter((component) => belongsTo(component, ...families));

/** Also counts what an item holds beside itself, as in "Aloe Extract (Methylparaben)". */
export function holds({ name }: Component, ...families: Family[]): boolean {
  const held = listingOf(name).families;
  return families.some((family) => held.has(family));
}

export const holdersOf = (formula: Formula, ...families: Family[]): Component[] =>
  formula.components.filter((component) => holds(component, ...families));

export const unidentifiedIn = ({ components }: Formula): Component[] =>
  components.filter(({ identity }) => !identity);

export const isMostlyIdentified = (formula: Formula): boolean =>
  unidentifiedIn(formula).length <= TOLERABLE_UNKNOWN_SHARE * formula.components.length;

/** Only such a list earns points for what it leaves out. */
export const isWellUnderstood = (formula: Formula): boolean =>
  formula.read === 'complete' && isMostlyIdentified(formula);

export const isAboveTrace = ({ amount }: Component): boolean => amount !== 'trace';

export const isMain = ({ amount }: Component): boolean => amount === 'main';

export const weightOf = ({ amount }: Component): number => AMOUNT_WEIGHTS[amount];

export const namesOf = (components: readonly Component[]): string[] => [
  ...new Set(components.map(({ name }) => name)),
];

/** As printed but for brackets and strength, or the standard name where that is easier to read. */
function shortNameOf({ name, identity }: Component): string {
  const bare = name.replace(ASIDES, ' ').replace(/\s+/g, ' ').trim();
  const isAwkward = /[/\\]/.test(bare) || bare === bare.toUpperCase();
  const [, ...others] = listingOf(name).identities;
  if (others.some(({ allergen }) => allergen !== 'none')) return name;
  // Without its own stop, Alcohol Denat. can end a sentence.
  return (identity && isAwkward ? identity.inci : bare || name).replace(/\.$/, '');
}

/** "Parfum, Linalool and 3 more". A last name is no longer than "1 more", so it is given. */
export function inWords(components: readonly Component[]): string {
  const names = [...new Set(components.map(shortNameOf))];
  return names.length > NAMES_IN_A_SENTENCE + 1
    ? listOf(names, NAMES_IN_A_SENTENCE)
    : listOf(names);
}
