import { sumOf } from '@dewprint/core/lists';
import type { Slot } from '@dewprint/core/records';
import { foldText } from '@dewprint/core/text';
import { isAboveTrace, membersOf } from '../formula/formula.ts';
import { clashesIn } from './clashes.ts';
import { stepsWornWith, type Routine, type Usage } from './routine.ts';

const FOR_NIGHT = /night\b|\bsleep|\bpm\b|\bnuit\b/;
const FOR_DAY = /\bday\b|morning|\bam\b|\bjour\b/;

/** Evening, unless the user keeps their after-dark steps under night. */
export function afterDark(routine: Routine): Slot {
  const uses = (slot: Slot) => routine.some((step) => step.slot === slot);
  return uses('night') && !uses('evening') ? 'night' : 'evening';
}

/** The slots in which a product can be used, the more usual first. */
export function suitableSlots(routine: Routine, usage: Usage, name: string): [Slot, ...Slot[]] {
  const { formula, actives } = usage;
  const late = afterDark(routine);
  if (formula.sunscreen) return ['morning'];
  const reactsWithSun = !formula.rinseOff && membersOf(formula, 'phototoxic').some(isAboveTrace);
  if (actives.includes('retinoid') || reactsWithSun || FOR_NIGHT.test(foldText(name)))
    return [late];
  if (actives.includes('acid')) {
    return membersOf(formula, 'aha').some(isAboveTrace) ? [late] : [late, 'morning'];
  }
  if (actives.includes('vitaminC') || FOR_DAY.test(foldText(name))) return ['morning', late];

  const hasOneLikeIt = (slot: Slot) =>
    stepsWornWith(routine, slot).some((step) => step.formula.category === formula.category);
  return hasOneLikeIt(late) && !hasOneLikeIt('morning') ? ['morning', late] : [late, 'morning'];
}

/** The suitable slot in which the product clashes least. */
export function bestSlot(routine: Routine, usage: Usage, name: string): Slot {
  const friction = (slot: Slot) =>
    sumOf(clashesIn(routine, usage, slot), ({ serious }) => (serious ? 3 : 1));
  return suitableSlots(routine, usage, name).reduce((best, slot) =>
    friction(slot) < friction(best) ? slot : best,
  );
}
