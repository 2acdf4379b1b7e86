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
const LEFT_ON = phrase('leave (on|in)\\b(?! for| \\d)|(no|not|dont|without|no need to) rins');
const RINSED = phrase('rinse|wash off|shampoo|\\bscrub\\b|(body|face|hand) wash|shower gel');
const EYE_WARNING =
  /(eyes|contact|irritation)[^.]{0,80}(\.\s?(rinse with water to remove|if)[^.]*)?/g;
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

/** "Parfum, Linalool and 3 more". A last name is no longer than "1 more", so it is given. */
export function inWords(components: readonly Component[]): string {
  const names = namesOf(components);
  return names.length > NAMES_IN_A_SENTENCE + 1
    ? listOf(names, NAMES_IN_A_SENTENCE)
    : listOf(names);
}

function isRinsedOff(category: Category, text: string): boolean {
  if (LEFT_ON.test(text)) return false;
  if (category === 'cleanser') return true;
  const couldBeEither = category === 'treatment' || category === 'other';
  return couldBeEither && RINSED.test(text.replace(EYE_WARNING, ''));
}

export function readFormula(label: Omit<Label, 'gaps' | 'container'>): Formula {
  const { category, read, productName } = label;
  const text = foldProse(`${productName}.\n${label.prose}`);
  const identified = label.ingredients.map((listed) => ({
    ...listed,
    identity: identify(listed.name),
    families: familiesOf(listed.name),
  }));
  return {
    components: withAmounts(withAdvertisedStrengths(identified, text)),
    category,
    read,
    rinseOff: isRinsedOff(category, text),
    sunscreen: category === 'sunscreen' || STATES_SPF.test(foldProse(productName)),
  };
}
