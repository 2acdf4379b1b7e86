import type { Day } from '../calendar/index.ts';
import { SLOTS, type RoutineStep, type Slot } from '../records/index.ts';

/** A routine step, stamped or not. */
export type Step = Omit<RoutineStep, 'updatedAt'>;

export const SLOT_TITLES: Record<Slot, string> = {
  morning: 'Morning',
  evening: 'Evening',
  night: 'Night',
};

export const MAX_STEPS_IN_SLOT = 20;

const hasEnded = ({ endedOn }: Step, day: Day): boolean => endedOn !== null && endedOn <= day;

export const isScheduled = (step: Step, day: Day): boolean =>
  step.createdOn <= day && !hasEnded(step, day);

/** Two phones can give two steps one place; the id then orders them alike on both. */
const inRoutineOrder = (a: Step, b: Step): number =>
  SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot) || a.order - b.order || (a.id < b.id ? -1 : 1);

/** The steps scheduled on a day, by slot and then in order. */
export const stepsOn = <Stored extends Step>(steps: readonly Stored[], day: Day): Stored[] =>
  steps.filter((step) => isScheduled(step, day)).sort(inRoutineOrder);

/** A slot as the editor shows it. That includes a step added where it was already tomorrow. */
export const stepsInSlot = <Stored extends Step>(
  steps: readonly Stored[],
  slot: Slot,
  today: Day,
): Stored[] =>
  steps.filter((step) => step.slot === slot && !hasEnded(step, today)).sort(inRoutineOrder);

/** The whole routine as the editor shows it, by slot and then in order. */
export const currentSteps = <Stored extends Step>(steps: readonly Stored[], today: Day): Stored[] =>
  SLOTS.flatMap((slot) => stepsInSlot(steps, slot, today));
