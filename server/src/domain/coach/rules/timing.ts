import { lacks, serves } from '../../report/routine/basics.ts';
import { afterDark } from '../../report/routine/bestSlot.ts';
import { removing, swapping, type Advice, type Situation } from '../advice.ts';

export function sunscreenAfterDark({ routine }: Situation): Advice[] {
  const late = routine.filter((step) => serves(step, 'sunscreen') && step.slot !== 'morning');
  return late.map((step, index) => {
    const reason = `It is in your ${step.slot} routine, where sunscreen has nothing to do`;
    return index === 0 && lacks(routine, 'sunscreen')
      ? swapping(routine, step, 'morning', `${reason}, and your mornings have none.`)
      : removing(step, `${reason}.`);
  });
}

export function retinoidByDay({ routine }: Situation): Advice[] {
  const retinoids = routine.filter(({ actives }) => actives.includes('retinoid'));
  const [step] = retinoids;
  // Two retinoids are a clash, and one of them has to go first.
  if (retinoids.length > 1 || step?.slot !== 'morning' || step.formula.sunscreen) return [];
  const reason =
    'You use it in the morning, but daylight breaks retinoids down and they make skin burn more easily.';
  return [swapping(routine, step, afterDark(routine), reason)];
}
