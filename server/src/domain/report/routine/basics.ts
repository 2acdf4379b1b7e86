import type { Goal, Slot } from '@dewprint/core/records';
import { supportFor } from '../formula/benefits.ts';
import type { Routine, Usage } from './routine.ts';

/** The three things that every routine needs. */
export const BASICS = ['sunscreen', 'moisturiser', 'cleanser'] as const;
export type Basic = (typeof BASICS)[number];

export function serves({ formula }: Usage, basic: Basic): boolean {
  if (!formula.wholeFace) return false;
  if (basic === 'sunscreen') return formula.sunscreen;
  return formula.category === (basic === 'moisturiser' ? 'moisturizer' : 'cleanser');
}

const countsIn = (slot: Slot, basic: Basic): boolean => basic !== 'sunscreen' || slot === 'morning';

export const lacks = (routine: Routine, basic: Basic): boolean =>
  !routine.some((step) => serves(step, basic) && countsIn(step.slot, basic));

export function helpsWith(usage: Usage, goal: Goal): boolean {
  const moisturises = (goal === 'hydration' || goal === 'barrier') && serves(usage, 'moisturiser');
  return moisturises || supportFor(usage.formula, goal).level === 'good';
}

export const worksOn = (routine: Routine, goal: Goal): boolean =>
  routine.some((step) => helpsWith(step, goal));
