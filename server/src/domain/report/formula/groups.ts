import { sourcesOf } from './actives.ts';
import {
  belongsTo,
  holdersOf,
  holds,
  isAboveTrace,
  isMain,
  membersOf,
  type Component,
  type Formula,
} from './formula.ts';

export const isScent = (component: Component): boolean =>
  holds(component, 'fragrance', 'essentialOil');

export const scentsOf = (formula: Formula): Component[] => formula.components.filter(isScent);

/** The parts of a name such as "Adipic Acid/Diethylene Glycol Copolymer" are used up in making it. */
const isOnlyMadeFromBanned = (component: Component): boolean =>
  component.name.includes('/') && !belongsTo(component, 'banned');

/** Medicines are kept out of cosmetics too, but call for other advice. */
export const bannedIn = (formula: Formula): Component[] =>
  holdersOf(formula, 'banned').filter((it) => !holds(it, 'medicine') && !isOnlyMadeFromBanned(it));

export const isKnownAllergen = ({ identity }: Component): boolean =>
  identity?.allergen === 'moderate' || identity?.allergen === 'high';

export const isLeadingAllergen = ({ identity }: Component): boolean =>
  identity?.allergen === 'high';

/** Ratings come from undiluted ingredients, so they say nothing of a trace. */
export const mayClogPores = (component: Component): boolean =>
  !!component.identity?.comedogenic && isAboveTrace(component);

export const isStripping = (component: Component): boolean =>
  belongsTo(component, 'dryingAlcohol', 'harshSurfactant') && isAboveTrace(component);

export const isAlkali = ({ identity }: Component): boolean =>
  identity?.inci === 'Potassium Hydroxide' || identity?.inci === 'Sodium Hydroxide';

/** Includes soap that is listed as its makings: fatty acids and an alkali. */
export function strongCleansersOf(formula: Formula): Component[] {
  const listed = membersOf(formula, 'harshSurfactant').filter(isAboveTrace);
  const acids = formula.components.filter((it) => it.identity?.kind === 'fattyAcid' && isMain(it));
  const alkalis = formula.components.filter((it) => isAlkali(it) && isAboveTrace(it));
  const makesSoap = formula.category === 'cleanser' && acids.length > 0 && alkalis.length > 0;
  return makesSoap ? [...listed, ...acids, ...alkalis] : listed;
}

export const sunSensitisersOf = (formula: Formula): Component[] => [
  ...sourcesOf(formula, 'retinoid'),
  ...sourcesOf(formula, 'acid').filter((acid) => belongsTo(acid, 'sunSensitising')),
];

export function sunFiltersOf(formula: Formula) {
  const all = membersOf(formula, 'uvFilter').filter(({ mayContain }) => !mayContain);
  return {
    all,
    coversUva: all.some((filter) => belongsTo(filter, 'uvaFilter')),
    coversUvb: all.some((filter) => belongsTo(filter, 'uvbFilter')),
  };
}
