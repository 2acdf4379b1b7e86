import type { Goal } from '@dewprint/core/records';
import { isRaised } from '../../report/person/person.ts';
import { helpsWith, worksOn } from '../../report/routine/basics.ts';
import { bestSlot } from '../../report/routine/bestSlot.ts';
import { adding, type Advice, type Candidate, type Situation } from '../advice.ts';
import { findCandidate, type ProductKind } from '../candidates.ts';

const BREAKOUTS_TO_TREAT = 3;

const NIACINAMIDE: ProductKind = ['Niacinamide serum', 'Niacinamide'];
/** A moisturiser or a sunscreen serves the other goals. */
const GOAL_KINDS = {
  acne: [
    ['Salicylic acid treatment', 'Salicylic Acid'],
    ['Treatment with azelaic acid', 'Azelaic Acid'],
  ],
  brightening: [NIACINAMIDE, ['Serum with alpha-arbutin', 'Alpha-Arbutin']],
  'anti-aging': [NIACINAMIDE],
} satisfies Partial<Record<Goal, ProductKind[]>>;

export function unservedGoals(situation: Situation): Advice[] {
  const { routine, person } = situation;
  const { reactions, soreness, drySpells, breakouts } = person.recent;
  // Unsettled skin is no time to start something new.
  if (reactions || soreness || !routine.length) return [];
  const takesStrongActive =
    !drySpells && !isRaised(person.reactivity) && routine.every(({ actives }) => !actives.length);
  const treatments = routine.filter(({ formula }) => !formula.sunscreen);

  function addFor(goal: keyof typeof GOAL_KINDS, fact: string | false): Advice[] {
    // A prescription may well be for this already.
    if (!fact || worksOn(treatments, goal) || routine.some((step) => step.prescribed)) return [];
    const fits = (it: Candidate) =>
      helpsWith(it, goal) &&
      it.formula.wholeFace &&
      !it.formula.sunscreen &&
      !it.formula.rinseOff &&
      !it.actives.includes('retinoid') &&
      (takesStrongActive || !it.actives.length);
    const candidate = findCandidate(situation, fits, GOAL_KINDS[goal]);
    if (!candidate) return [];
    const slot = bestSlot(routine, candidate, candidate.name);
    const reason = `${fact}, and no step of yours is known to treat that.`;
    return [adding(routine, { topic: goal, slot, reason }, candidate)];
  }

  const has = (goal: Goal) => person.profile.goals.includes(goal);
  const frequentBreakouts = !!breakouts && breakouts.count >= BREAKOUTS_TO_TREAT && breakouts.fact;
  // One new treatment at a time, so that a reaction can be traced.
  return [
    ...addFor('acne', frequentBreakouts || (has('acne') && 'You want to clear acne')),
    ...addFor('brightening', has('brightening') && 'You want a more even tone'),
    ...addFor('anti-aging', has('anti-aging') && 'You want to soften signs of ageing'),
  ].slice(0, 1);
}
