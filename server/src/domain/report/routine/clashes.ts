import type { Slot } from '@dewprint/core/records';
import type { Active } from '../formula/actives.ts';
import { stepsWornWith, type KnownStep, type Routine, type Usage } from './routine.ts';

interface ClashRule {
  pair: [Active, Active];
  /** Worth changing the routine for. */
  serious: boolean;
  /** Completes "Together they …". */
  effect: string;
}

export interface Clash extends Omit<ClashRule, 'pair'> {
  /** The product's own active, and the one that it meets in `step`. */
  active: Active;
  meets: Active;
  step: KnownStep;
}

const serious = (a: Active, b: Active, effect: string): ClashRule => ({
  pair: [a, b],
  serious: true,
  effect,
});
const mild = (a: Active, b: Active, effect: string) => ({
  ...serious(a, b, effect),
  serious: false,
});

const RULES: ClashRule[] = [
  serious('retinoid', 'retinoid', 'add irritation without adding results'),
  serious('acid', 'acid', 'can over-exfoliate'),
  serious('benzoylPeroxide', 'benzoylPeroxide', 'add dryness without adding results'),
  serious('retinoid', 'acid', 'often cause stinging and peeling'),
  serious('retinoid', 'benzoylPeroxide', 'are very drying, and some retinoids break down'),
  serious('acid', 'benzoylPeroxide', 'are very drying'),
  serious('benzoylPeroxide', 'vitaminC', 'waste the vitamin C, which the peroxide oxidises'),
  serious('scrub', 'acid', 'can over-exfoliate'),
  serious('scrub', 'scrub', 'can over-exfoliate'),
  serious('scrub', 'retinoid', 'can leave skin raw'),
  mild('vitaminC', 'vitaminC', 'do no more than one would'),
  mild('vitaminC', 'retinoid', 'can sting'),
  mild('vitaminC', 'acid', 'can sting'),
];

function worstClash({ actives }: Usage, step: KnownStep): Clash[] {
  for (const { pair, ...rule } of RULES) {
    const [a, b] = pair;
    if (actives.includes(a) && step.actives.includes(b)) {
      return [{ ...rule, active: a, meets: b, step }];
    }
    if (actives.includes(b) && step.actives.includes(a)) {
      return [{ ...rule, active: b, meets: a, step }];
    }
  }
  return [];
}

export const isDoubling = ({ active, meets }: Clash): boolean => active === meets;

/** What a product would meet in a slot. A doubled active counts at any time of day. */
export function clashesIn(routine: Routine, usage: Usage, slot: Slot): Clash[] {
  if (!usage.actives.length) return [];
  const together = new Set(stepsWornWith(routine, slot));
  return routine
    .filter((step) => step !== usage)
    .flatMap((step) => worstClash(usage, step))
    .filter((clash) => together.has(clash.step) || isDoubling(clash));
}
