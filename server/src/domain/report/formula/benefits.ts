import type { Family } from '@dewprint/core/ingredients';
import type { Goal } from '@dewprint/core/records';
import type { Evidence } from '@dewprint/core/report';
import { explain } from '#server/domain/ingredients/index.ts';
import { taperedSum } from '../taper.ts';
import { actsAs } from './actives.ts';
import { belongsTo, isAboveTrace, weightOf, type Component, type Formula } from './formula.ts';

export type Benefit = Goal | 'soothing' | 'exfoliation' | 'antioxidant' | 'oilControl';

export interface Support {
  level: 'good' | 'slight' | 'none';
  /** The ingredients behind it, the most useful first. */
  from: Component[];
}

const EVIDENCE_WEIGHTS: Record<Evidence, number> = { strong: 1.2, moderate: 1, limited: 0.4 };
const UNSTUDIED_WEIGHT = 0.2;
const GOOD_SUPPORT = 0.6;
const SLIGHT_SUPPORT = 0.05;
const RINSE_OFF_SHARE = 0.35;
/** These work within the minute that a wash stays on. */
const SURVIVES_RINSING: Benefit[] = ['acne', 'exfoliation', 'oilControl'];

const worksInTraces = (component: Component): boolean =>
  actsAs(component, 'retinoid') || belongsTo(component, 'peptide', 'ceramide', 'hyaluronic');

/** There is enough of it to do its job. */
export const isUseful = (component: Component): boolean =>
  isAboveTrace(component) || worksInTraces(component);

const doseOf = (component: Component): number =>
  worksInTraces(component) ? Math.max(GOOD_SUPPORT, weightOf(component)) : weightOf(component);

/** How much to expect of an ingredient, from its amount and the evidence for it. */
export function promiseOf(component: Component): number {
  const { evidence } = explain(component.identity);
  const onlySetsPh = belongsTo(component, 'aha') && !actsAs(component, 'acid');
  if (onlySetsPh) return 0;
  return doseOf(component) * (evidence ? EVIDENCE_WEIGHTS[evidence] : UNSTUDIED_WEIGHT);
}

const proven =
  (...families: Family[]) =>
  (component: Component) =>
    belongsTo(component, ...families) ? promiseOf(component) : 0;

function moisture(component: Component): number {
  const mostlyForTexture =
    component.identity?.kind === 'glycol' || !belongsTo(component, 'humectant', 'occlusive', 'oil');
  if (!belongsTo(component, 'humectant', 'occlusive', 'emollient')) return 0;
  return doseOf(component) * (mostlyForTexture ? 0.5 : 1);
}

const WORTH: Record<Benefit, (component: Component) => number> = {
  hydration: moisture,
  barrier: proven('barrierLipid', 'occlusive', 'vitaminB3', 'vitaminB5'),
  brightening: proven('brightening', 'vitaminC', 'aha'),
  'anti-aging': proven('antiAging', 'vitaminC', 'aha'),
  acne: proven('acneActive'),
  soothing: proven('soothing'),
  exfoliation: (it) => (actsAs(it, 'scrub') ? weightOf(it) : proven('exfoliant')(it)),
  antioxidant: proven('antioxidant'),
  oilControl: (it) => (belongsTo(it, 'absorbent') ? weightOf(it) : proven('vitaminB3', 'bha')(it)),
};

function worthOf(component: Component, formula: Formula, benefit: Benefit): number {
  const preventsSunDamage =
    formula.sunscreen && belongsTo(component, 'uvFilter') && isAboveTrace(component);
  if (preventsSunDamage) return benefit === 'anti-aging' || benefit === 'brightening' ? 1 : 0;
  const share = formula.rinseOff && !SURVIVES_RINSING.includes(benefit) ? RINSE_OFF_SHARE : 1;
  return WORTH[benefit](component) * share;
}

/** How well a formula backs a goal or a promise on its label. */
export function supportFor(formula: Formula, benefit: Benefit): Support {
  const useful = formula.components
    .map((component) => ({ component, worth: worthOf(component, formula, benefit) }))
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth);
  const total = taperedSum(useful.map(({ worth }) => worth));
  const from = useful.map(({ component }) => component);
  if (total >= GOOD_SUPPORT) return { level: 'good', from };
  return total >= SLIGHT_SUPPORT ? { level: 'slight', from } : { level: 'none', from: [] };
}
