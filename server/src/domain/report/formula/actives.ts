import { belongsTo, isAboveTrace, isMain, type Component, type Formula } from './formula.ts';

/** The actives that are strong enough to clash with one another. */
export const ACTIVES = ['retinoid', 'benzoylPeroxide', 'acid', 'vitaminC', 'scrub'] as const;
export type Active = (typeof ACTIVES)[number];

export const ACTIVE_NAMES: Record<Active, string> = {
  retinoid: 'retinoid',
  benzoylPeroxide: 'benzoyl peroxide',
  acid: 'exfoliating acid',
  vitaminC: 'pure vitamin C',
  scrub: 'scrub',
};

/** Below the first few places, these are there to set the pH. */
const ALSO_ADJUSTS_PH = ['Lactic Acid', 'Malic Acid', 'Tartaric Acid'];

function isExfoliatingAcid(component: Component): boolean {
  if (!belongsTo(component, 'aha', 'bha')) return false;
  const adjustsPh = ALSO_ADJUSTS_PH.includes(component.identity?.inci ?? '');
  return adjustsPh ? isMain(component) : isAboveTrace(component);
}

const TESTS: Record<Active, (component: Component) => boolean> = {
  retinoid: (it) => belongsTo(it, 'retinoid') && !belongsTo(it, 'retinylEster'),
  benzoylPeroxide: (it) => belongsTo(it, 'benzoylPeroxide'),
  acid: isExfoliatingAcid,
  vitaminC: (it) => it.identity?.inci === 'Ascorbic Acid' && isMain(it),
  scrub: (it) => belongsTo(it, 'scrub') && isAboveTrace(it),
};

export const actsAs = (component: Component, active: Active): boolean => TESTS[active](component);

export const isStrongActive = (component: Component): boolean =>
  ACTIVES.some((active) => active !== 'scrub' && actsAs(component, active));

export const sourcesOf = (formula: Formula, active: Active): Component[] =>
  // In a cream that stays on, the same powders only give texture.
  active === 'scrub' && !formula.rinseOff ? [] : formula.components.filter(TESTS[active]);
