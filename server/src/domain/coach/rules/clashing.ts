import { ACTIVE_NAMES, ACTIVES } from '../../report/formula/actives.ts';
import { suitableSlots } from '../../report/routine/bestSlot.ts';
import { clashesIn, isDoubling, type Clash } from '../../report/routine/clashes.ts';
import type { KnownStep, Routine } from '../../report/routine/routine.ts';
import { removing, swapping, type Advice, type Situation } from '../advice.ts';

const SORE_DAYS_TO_ACT_ON = 2;

const seriousClashes = (routine: Routine, step: KnownStep, slot = step.slot): Clash[] =>
  clashesIn(routine, step, slot).filter(({ serious }) => serious);

/** Prescriptions first, then the better-proven active, then the step that is in a fitting slot. */
function inOrderOfKeeping(routine: Routine): KnownStep[] {
  const proof = ({ actives }: KnownStep) => ACTIVES.findIndex((it) => actives.includes(it));
  const misplaced = (step: KnownStep) =>
    step.slot === 'morning' && !suitableSlots(routine, step, step.name).includes('morning');
  return routine
    .filter(({ actives }) => actives.length)
    .sort(
      (a, b) =>
        Number(b.prescribed) - Number(a.prescribed) ||
        proof(a) - proof(b) ||
        Number(misplaced(a)) - Number(misplaced(b)),
    );
}

function explain(clash: Clash, { person }: Situation): string {
  const { active, meets, step, effect } = clash;
  const meeting = isDoubling(clash)
    ? `It doubles the ${ACTIVE_NAMES[active]} in ${step.name}, and two ${effect}.`
    : `Its ${ACTIVE_NAMES[active]} meets the ${ACTIVE_NAMES[meets]} in ${step.name}, and together they ${effect}.`;
  const trouble = person.recent.soreness ?? person.recent.drySpells;
  return trouble ? `${meeting} ${trouble.fact}.` : meeting;
}

/** Keeps each strong active unless it clashes with one already kept; then it moves or goes. */
export function clashingActives(situation: Situation): Advice[] {
  const { routine } = situation;
  const kept: KnownStep[] = [];
  const advice: Advice[] = [];
  for (const step of inOrderOfKeeping(routine)) {
    const [clash] = seriousClashes(kept, step);
    if (!clash || step.prescribed) {
      kept.push(step);
      continue;
    }
    if (clash.step.name === step.name) {
      const reason = `It is in your ${clash.step.slot} routine too, and once a day is usually enough, with less irritation.`;
      advice.push(removing(step, reason));
      continue;
    }
    const reason = explain(clash, situation);
    const slot = suitableSlots(routine, step, step.name).find(
      (each) => !seriousClashes([...routine, ...kept], step, each).length,
    );
    if (slot) kept.push({ ...step, slot });
    advice.push(
      slot
        ? swapping(routine, step, slot, reason)
        : removing(step, `${reason} To keep both, use them on different days.`),
    );
  }
  return advice;
}

export function exfoliatingSoreSkin({ routine, person }: Situation): Advice[] {
  const { soreness } = person.recent;
  if (!soreness || soreness.count < SORE_DAYS_TO_ACT_ON) return [];
  return routine
    .filter(({ actives }) => actives.includes('acid') || actives.includes('scrub'))
    .map((step) =>
      removing(step, `${soreness.fact}. Exfoliating keeps skin sore, so rest it until it settles.`),
    );
}
