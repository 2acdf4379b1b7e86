import type { Day } from '../calendar/index.ts';
import type { Slot } from '../records/index.ts';
import { stepsInSlot, type Step } from './schedule.ts';

// Each edit returns just the steps that it changes, in the order in which to save them.

export interface Place {
  slot: Slot;
  /** Null, or a step that is not in the slot, means last. */
  beforeStepId?: string | null;
}

type StepContent = Pick<Step, 'name' | 'note' | 'scanId'>;

/** Puts a step at a place in its own slot or another. It stays the same step, ticks and all. */
export function moveStep(steps: readonly Step[], step: Step, place: Place, today: Day): Step[] {
  const { slot, beforeStepId } = place;
  const others = stepsInSlot(steps, slot, today).filter(({ id }) => id !== step.id);
  const index = others.findIndex(({ id }) => id === beforeStepId);
  const earlier = index < 0 ? others : others.slice(0, index);

  let order = (earlier.at(-1)?.order ?? -1) + 1;
  const changed = [{ ...step, slot, order }];
  for (const later of others.slice(earlier.length)) {
    if (later.order > order) break;
    order += 1;
    changed.push({ ...later, order });
  }
  return changed;
}

export function addStep(
  steps: readonly Step[],
  added: Place & Pick<Step, 'id' | 'name'> & Partial<StepContent>,
  today: Day,
): Step[] {
  const { id, slot, name, note = '', scanId = null } = added;
  const step = { id, slot, order: 0, name, note, scanId, createdOn: today, endedOn: null };
  return moveStep(steps, step, added, today);
}

/** The step leaves the routine from today, and still counts on the days before. */
export const endStep = (step: Step, today: Day): Step[] => [{ ...step, endedOn: today }];

/** Another product starts a new step, under `spareId`, so that past ticks stay with the old one. */
export function editStep(
  steps: readonly Step[],
  step: Step,
  { spareId, slot, ...content }: StepContent & { slot: Slot; spareId: string },
  today: Day,
): Step[] {
  const isSameProduct = content.scanId === step.scanId;
  const edited = { ...step, ...content, ...(!isSameProduct && { id: spareId, createdOn: today }) };
  const placed = slot === step.slot ? [edited] : moveStep(steps, edited, { slot }, today);
  return isSameProduct ? placed : [...placed, ...endStep(step, today)];
}
