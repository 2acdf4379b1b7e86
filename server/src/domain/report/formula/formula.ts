import { familiesOf, identify, type Family, type Identity } from '@dewprint/core/ingredients';
import type { Category, ReadState } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import type { Label, ListedIngredient } from '#server/domain/label/types.ts';
import { foldProse, phrase } from '../prose.ts';
import { withAdvertisedStrengths } from './advertisedStrengths.ts';
import { AMOUNT_WEIGHTS, withAmounts, type Amount } from './amounts.ts';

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
  /** Sold as sun protection. A filter alone may be a pigment, or there to protect the formula. */
  sunscreen: boolean;
}

const NAMES_IN_A_SENTENCE = 2;
const ASIDES = /\([^()]*\)|\b\d[\d.,]{0,5} ?%|\*/g;
const LEFT_ON = phrase('leave (on|in)\\b(?! for| \\d)|(no|not|dont|without|no need to) rins');
const RINSED = phrase('rinse|wash off');
const NAMED_AS_A_WASH = phrase('shampoo|\\bscrub\\b|\\bwash\\b|shower');
const MISHAP = /\b(if|in case|should|accidental)\b|to remove/;
const STATES_SPF = phrase('(spf|fps|lsf) \\d');

export const belongsTo = (component: Component, ...families: Family[]): boolean =>
  families.some((family) => component.families.includes(family));

export const membersOf = (formula: Formula, ...families: Family[]): Component[] =>
  formula.components.filter((component) => belongsTo(component, ...families));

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
  return identity && isAwkward ? identity.inci : bare || name;
}

/** "Parfum, Linalool and 3 more". A last name is no longer than "1 more", so it is given. */
export function inWords(components: readonly Component[]): string {
  const names = [...new Set(components.map(shortNameOf))];
  return names.length > NAMES_IN_A_SENTENCE + 1
    ? listOf(names, NAMES_IN_A_SENTENCE)
    : listOf(names);
}

function isRinsedOff(category: Category, name: string, text: string): boolean {
  if (LEFT_ON.test(text)) return false;
  if (category !== 'treatment' && category !== 'other') return category === 'cleanser';
  // "If it gets into your eyes, rinse" is on every kind of product.
  const directions = text.split('.').filter((sentence) => !MISHAP.test(sentence));
  return NAMED_AS_A_WASH.test(name) || directions.some((sentence) => RINSED.test(sentence));
}

/** An acid that a product is named for is there to exfoliate, wherever the list puts it. */
function withNamesakeAcids(components: Component[], productName: string): Component[] {
  return components.map((component) => {
    const { identity, strength } = component;
    const isNamesake =
      belongsTo(component, 'aha', 'bha') &&
      !!identity &&
      productName.includes(foldProse(identity.inci));
    return isNamesake && strength === null ? { ...component, amount: 'main' } : component;
  });
}

export function readFormula(label: Omit<Label, 'gaps' | 'container'>): Formula {
  const { category, read } = label;
  const name = foldProse(label.productName);
  const text = `${name}.\n${foldProse(label.prose)}`;
  const identified = label.ingredients.map((listed) => ({
    ...listed,
    identity: identify(listed.name),
    families: familiesOf(listed.name),
  }));
  return {
    components: withNamesakeAcids(withAmounts(withAdvertisedStrengths(identified, text)), name),
    category,
    read,
    rinseOff: isRinsedOff(category, name, text),
    sunscreen: category === 'sunscreen' || STATES_SPF.test(name),
  };
}
