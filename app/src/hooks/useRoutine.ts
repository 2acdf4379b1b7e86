import type { Slot } from '@dewprint/core/records';
import { MAX_STEPS_IN_SLOT, stepsInSlot, type Step } from '@dewprint/core/routine';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecords, useRecordStore } from '#app/store/records/index.ts';
import { useRoutineDay } from './useToday.ts';

/** The routine as it stands, and a way to save what one of core's edits returns. */
export function useRoutine() {
  const store = useRecordStore();
  const steps = useRecords('steps');
  const today = useRoutineDay();
  const inSlot = (slot: Slot) => stepsInSlot(steps, slot, today);
  return {
    steps,
    today,
    inSlot,
    whyFull: (slot: Slot) =>
      inSlot(slot).length < MAX_STEPS_IN_SLOT
        ? null
        : `Your ${slot} routine is full: it holds up to ${MAX_STEPS_IN_SLOT} steps`,
    save: (changed: readonly Step[]) =>
      trySaving(() => changed.forEach((step) => store.save('steps', step))),
  };
}
