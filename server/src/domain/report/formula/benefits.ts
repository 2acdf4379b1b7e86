import { onceFor } from '@dewprint/core/caching';
import type { Family } from '@dewprint/core/ingredients';
import type { Goal } from '@dewprint/core/records';
import type { Evidence } from '@dewprint/core/report';
import { explain } from '#server/domain/ingredients/index.ts';
import { taperedSum } from '../taper.ts';
import { actsAs } from './actives.ts';
import {
  belongsTo,
  isAboveTrace,
  isMain,
  weightOf,
  type Component,
  type Formula,
} from './formula.ts';

export type Benefit = Goal | 'soothing' | 'exfoliation' | 'antioxidant' | 'oilControl';

interface Support {
  /** `unproven` is enough of something that has only limited evidence. */
  level: 'good' | 'unproven' | 'slight' | 'none';
  /** The chief ingredients behind it, the most useful first. */
  from: Component[];
  /** A clause on what holds them back, apart from their amount and evidence. */
  hindrance: string | null;
}

const EVIDENCE_WEIGHTS: Record<Evidence, number> = { strong: 1.2, moderate: 1, limited: 0.4 };
const UNSTUDIED_WEIGHT = 0.2;
const GOOD_SUPPORT = 0.6;
const PLAUSIBLE_SUPPORT = 0.35;
const MARGINAL_WORTH = 0.02;
const SOLVENT_SHARE = 0.25;
/** Thin esters and alkanes, which help a product spread and barely slow the loss of water. */
const SPREADING_AGENTS =
  /^(Di)?(isopropyl|ethylhexyl|isononyl|isodecyl|caprylyl) |(dec|alk)ane$|benzoate$/i;
const MOST_NAMED = 3;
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
  if (belongsTo(component, 'exfoliant')) return 0;
  const { kind, inci = '' } = component.identity ?? {};
  if (kind === 'glycol' || (kind === 'emollient' && SPREADING_AGENTS.test(inci))) {
    return doseOf(component) * SOLVENT_SHARE;
  }
  if (belongsTo(component, 'humectant', 'occlusive', 'oil')) return doseOf(component);
  return belongsTo(component, 'emollient') ? doseOf(component) * GOOD_SUPPORT : 0;
}

/** Niacinamide is best proven for tone and the barrier. For the rest it only lends a hand. */
const withNiacinamideAt =
  (share: number, worth: (component: Component) => number) => (component: Component) =>
    worth(component) * (belongsTo(component, 'vitaminB3') ? share : 1);

const againstAgeing = withNiacinamideAt(0.7, proven('antiAging', 'vitaminC', 'aha'));

/** Plumping and antioxidants prove nothing against ageing, but keep the claim from being false. */
const atTheMargin = (component: Component): number =>
  belongsTo(component, 'hyaluronic', 'antioxidant') ? MARGINAL_WORTH : 0;

const WORTH: Record<Benefit, (component: Component) => number> = {
  hydration: moisture,
  barrier: proven('barrierLipid', 'occlusive', 'vitaminB3', 'vitaminB5'),
  brightening: proven('brightening', 'vitaminC', 'aha'),
  'anti-aging': (it) => againstAgeing(it) || atTheMargin(it),
  acne: withNiacinamideAt(0.4, proven('acneActive')),
  soothing: proven('soothing'),
  exfoliation: (it) => (actsAs(it, 'scrub') ? weightOf(it) : proven('exfoliant')(it)),
  antioxidant: (it) => (belongsTo(it, 'antioxidant') ? weightOf(it) : 0),
  oilControl: (it) => (belongsTo(it, 'absorbent') ? weightOf(it) : proven('vitaminB3', 'bha')(it)),
};

const dries = (component: Component): boolean =>
  isMain(component) &&
  (belongsTo(component, 'dryingAlcohol', 'benzoylPeroxide') ||
    actsAs(component, 'acid') ||
    component.identity?.kind === 'clay');

const unsettles = (component: Component): boolean =>
  dries(component) || actsAs(component, 'retinoid');

const UNDONE_BY: Partial<Record<Benefit, (component: Component) => boolean>> = {
  hydration: dries,
  barrier: unsettles,
  soothing: unsettles,
};

/** Why the right ingredients would do little in this formula, if so. */
function hindranceTo(formula: Formula, benefit: Benefit): string | null {
  if (formula.rinseOff && !SURVIVES_RINSING.includes(benefit)) return 'it is soon rinsed off';
  const undoes = UNDONE_BY[benefit];
  return undoes && formula.components.some(undoes) ? 'other ingredients work against that' : null;
}

function worthOf(component: Component, formula: Formula, benefit: Benefit): number {
  if (!belongsTo(component, 'uvFilter')) return WORTH[benefit](component);
  const preventsIt = benefit === 'anti-aging' || benefit === 'brightening';
  const blocksUva =
    formula.sunscreen && belongsTo(component, 'uvaFilter') && isAboveTrace(component);
  return preventsIt && blocksUva ? 1 : 0;
}

function weighSupport(formula: Formula, benefit: Benefit): Support {
  const useful = formula.components
    .map((component) => ({ component, worth: worthOf(component, formula, benefit) }))
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth);
  const hindrance = hindranceTo(formula, benefit);
  const total = taperedSum(useful.map(({ worth }) => worth));
  const named = (some: typeof useful) =>
    some.slice(0, MOST_NAMED).map(({ component }) => component);
  // No number of traces or barely studied ingredients adds up to proof, or shares the credit.
  const telling = useful.filter(({ worth }) => worth > EVIDENCE_WEIGHTS.limited);
  if (total >= GOOD_SUPPORT && telling.length && !hindrance) {
    return { level: 'good', from: named(telling), hindrance };
  }
  const from = named(useful);
  if (!from[0]) return { level: 'none', from, hindrance };
  const isPlausible = total >= PLAUSIBLE_SUPPORT && isUseful(from[0]) && !hindrance;
  return { level: isPlausible ? 'unproven' : 'slight', from, hindrance };
}

const weighedFor = onceFor<Formula, Partial<Record<Benefit, Support>>>(() => ({}));

/** How well a formula backs a goal or a promise on its label. */
export const supportFor = (formula: Formula, benefit: Benefit): Support =>
  (weighedFor(formula)[benefit] ??= weighSupport(formula, benefit));
