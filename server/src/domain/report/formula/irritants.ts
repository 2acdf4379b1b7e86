import { onceFor } from '@dewprint/core/caching';
import type { Level } from '@dewprint/core/ingredients';
import { sourcesOf } from './actives.ts';
import {
  belongsTo,
  isAboveTrace,
  isMain,
  membersOf,
  weightOf,
  type Component,
  type Formula,
} from './formula.ts';
import { isLeadingAllergen, scentsOf, strongCleansersOf } from './groups.ts';
import { taperedSum } from '../taper.ts';

/** A group of ingredients that can irritate, and what it costs skin of medium sensitivity. */
export interface Irritant {
  label: string;
  /** Completes "X may cause …". */
  causes: string;
  points: number;
  /** It takes oil or water from the skin, which dry skin feels more. */
  dries: boolean;
  from: Component[];
}

interface IrritantRule extends Pick<Irritant, 'label' | 'causes'> {
  find: (formula: Formula) => Component[];
  cost: (component: Component, formula: Formula) => number;
  dries?: true;
  /** Its cost is already that of a wash. */
  actsInAWash?: true;
}

const RINSE_OFF_SHARE = 0.55;
/** Further members of a group add this share of their cost. */
const FURTHER_MEMBER_SHARE = 0.25;
const PEEL_PERCENT = { aha: 20, bha: 5 };
/** A peel does its work before it is rinsed, so rinsing takes nothing off this. */
const PEEL_POINTS = 58;
const STING_POINTS: Record<Level, number> = { none: 0, low: 0, moderate: 11, high: 20 };

export function isPeelStrength(component: Component, { components }: Formula): boolean {
  const { strength } = component;
  if (belongsTo(component, 'bha')) return (strength ?? 0) >= PEEL_PERCENT.bha;
  if (!belongsTo(component, 'aha')) return false;
  if (strength !== null) return strength >= PEEL_PERCENT.aha;
  const [first, second] = components;
  return first === component && isMain(component) && second?.identity?.kind === 'water';
}

/** Points rise from `least` to `most` at `fullPercent`, and are `usual` without a strength. */
const byStrength =
  (fullPercent: number, [least, usual, most]: [number, number, number]) =>
  ({ strength }: Component): number =>
    strength === null ? usual : least + (most - least) * Math.min(1, strength / fullPercent);

function acidCost(acid: Component, formula: Formula): number {
  if (isPeelStrength(acid, formula)) return PEEL_POINTS / (formula.rinseOff ? RINSE_OFF_SHARE : 1);
  return belongsTo(acid, 'bha')
    ? byStrength(PEEL_PERCENT.bha, [6, 14 * weightOf(acid), 26])(acid)
    : byStrength(PEEL_PERCENT.aha, [8, 20 * weightOf(acid), 40])(acid);
}

function retinoidCost(retinoid: Component): number {
  if (belongsTo(retinoid, 'prescription')) return 32;
  const fullPercent = retinoid.identity?.inci === 'Retinal' ? 0.2 : 1;
  return byStrength(fullPercent, [17, 21, 30])(retinoid);
}

const RULES: IrritantRule[] = [
  {
    label: 'Retinoid',
    causes: 'dryness and redness',
    find: (formula) => sourcesOf(formula, 'retinoid'),
    cost: retinoidCost,
    dries: true,
  },
  {
    label: 'Exfoliating acids',
    causes: 'stinging',
    find: (formula) => sourcesOf(formula, 'acid'),
    cost: acidCost,
    dries: true,
  },
  {
    label: 'Benzoyl peroxide',
    causes: 'dryness and redness',
    find: (formula) => sourcesOf(formula, 'benzoylPeroxide'),
    cost: byStrength(10, [20, 23, 32]),
    dries: true,
  },
  {
    label: 'Pure vitamin C',
    causes: 'stinging',
    find: (formula) => sourcesOf(formula, 'vitaminC'),
    cost: byStrength(25, [8, 13, 20]),
  },
  {
    label: 'Strong cleansing agents',
    causes: 'dryness and tightness',
    find: strongCleansersOf,
    cost: (it) => (it.identity?.irritant === 'high' ? 22 : 13) * weightOf(it),
    dries: true,
    actsInAWash: true,
  },
  {
    label: 'Drying alcohol',
    causes: 'dryness and tightness',
    find: (formula) => membersOf(formula, 'dryingAlcohol').filter(isAboveTrace),
    cost: (it) => (isMain(it) ? 17 : 6),
    dries: true,
  },
  {
    label: 'Scrub particles',
    causes: 'soreness',
    find: (formula) => sourcesOf(formula, 'scrub'),
    cost: (it) => 12 * weightOf(it),
    actsInAWash: true,
  },
  {
    label: 'Fragrance',
    causes: 'irritation',
    find: scentsOf,
    cost: (it) => (isMain(it) ? 22 : 17),
  },
  {
    label: 'Cooling or warming agents',
    causes: 'stinging',
    find: (formula) => membersOf(formula, 'cooling'),
    cost: (it) => (isAboveTrace(it) ? 12 : 8),
  },
  {
    label: 'Common allergens',
    causes: 'a rash',
    find: ({ components }) => components.filter(isLeadingAllergen),
    cost: () => 12,
  },
  {
    label: 'Chemical UV filters',
    causes: 'stinging',
    find: (formula) => membersOf(formula, 'organicFilter').filter(isAboveTrace),
    // The newer, larger filters have next to no reports against them.
    cost: ({ identity }) => (identity?.allergen === 'none' ? 0 : 3),
  },
  {
    label: 'Fragrant plant extracts',
    causes: 'mild irritation',
    find: (formula) => membersOf(formula, 'fragrantPlant'),
    cost: (it) => 6 * weightOf(it),
  },
  {
    label: 'Stronger ingredients',
    causes: 'stinging',
    find: ({ components }) => components.filter((it) => isAboveTrace(it) && !belongsTo(it, 'aha')),
    cost: (it) => STING_POINTS[it.identity?.irritant ?? 'none'] * weightOf(it),
  },
];

/** Each ingredient counts once, under the first rule that finds it. */
export const findIrritants = onceFor((formula: Formula): readonly Irritant[] => {
  const counted = new Set<Component>();
  return RULES.flatMap(({ label, causes, find, cost, dries = false, actsInAWash }) => {
    const from = find(formula).filter((it) => !counted.has(it) && cost(it, formula) > 0);
    const [worst, ...others] = from.map((it) => cost(it, formula)).sort((a, b) => b - a);
    if (worst === undefined) return [];
    for (const component of from) counted.add(component);
    const exposure = formula.rinseOff && !actsInAWash ? RINSE_OFF_SHARE : 1;
    const points = (worst + FURTHER_MEMBER_SHARE * taperedSum(others)) * exposure;
    return { label, causes, points, dries, from };
  });
});
