import { SLOTS } from '@dewprint/core/records';
import type { KnownStep } from '../../report/routine/routine.ts';
import { inSlot, reordering, type Advice, type Situation } from '../advice.ts';
import { bestPlace, faultsByPlace, isOutOfOrder } from '../layering.ts';

function explain(first: KnownStep, second: KnownStep): string {
  const order = `You apply ${second.name} after ${first.name}`;
  if (second.formula.category === 'cleanser') return `${order}, which washes that step off again.`;
  return first.formula.sunscreen
    ? `${order}, and anything on top of sunscreen thins its protection.`
    : `${order}, and a thin product cannot sink in well through a cream.`;
}

/** The one move in a slot that puts the most pairs of steps right. */
function bestMove(steps: readonly KnownStep[]): Advice[] {
  const moves = steps.map((step, place) => {
    const others = steps.toSpliced(place, 1);
    const { faults, before } = bestPlace(others, step);
    return { step, place, before, gain: (faultsByPlace(others, step)[place] ?? 0) - faults };
  });
  // "Use the cleanser first" reads better than the same change said of the other step.
  const isCleanser = ({ step }: { step: KnownStep }) =>
    Number(step.formula.category === 'cleanser');
  const [move] = moves
    .filter(({ step, gain }) => gain > 0 && !step.prescribed)
    .sort((a, b) => b.gain - a.gain || isCleanser(b) - isCleanser(a));
  if (!move) return [];

  const { step, place, before } = move;
  const earlier = steps.slice(0, place).find((other) => isOutOfOrder(other, step));
  const later = steps.slice(place + 1).find((other) => isOutOfOrder(step, other));
  return [
    reordering(step, before, earlier ? explain(earlier, step) : explain(step, later ?? step)),
  ];
}

export const stepsOutOfOrder = ({ routine }: Situation): Advice[] =>
  SLOTS.flatMap((slot) => bestMove(inSlot(routine, slot)));
