import type { Day } from '../calendar/index.ts';
import type { CoachSuggestion } from '../records/index.ts';
import {
  addStep,
  currentSteps,
  endStep,
  MAX_STEPS_IN_SLOT,
  moveStep,
  stepsInSlot,
  type Step,
} from '../routine/index.ts';
import { foldText } from '../text/index.ts';

/** A suggestion, stamped or not. */
export type Suggestion = Omit<CoachSuggestion, 'updatedAt'>;

type Acceptance =
  /** The steps to save before marking the suggestion accepted: none, if it is already applied. */
  { applies: true; changed: Step[] } | { applies: false; reason: string };

const applies = (changed: Step[]): Acceptance => ({ applies: true, changed });

const movedOn = (what: string): Acceptance => ({
  applies: false,
  reason: `Your routine has moved on: ${what}.`,
});

function acceptNewStep(suggestion: Suggestion, steps: readonly Step[], today: Day): Acceptance {
  const { id, slot, scanId, beforeStepId } = suggestion;
  const name = suggestion.name ?? suggestion.text;
  const isThere = stepsInSlot(steps, slot, today).some(
    (step) => foldText(step.name) === foldText(name) || (!!scanId && step.scanId === scanId),
  );
  if (isThere) return movedOn(`${name} is already in your ${slot} routine`);
  return applies(addStep(steps, { id, slot, name, scanId, beforeStepId }, today));
}

/** What accepting a suggestion does to the routine as it stands now. */
export function acceptSuggestion(
  suggestion: Suggestion,
  steps: readonly Step[],
  today: Day,
): Acceptance {
  const { action, status, slot, stepId, beforeStepId } = suggestion;
  if (status === 'dismissed') return movedOn('that suggestion has been dismissed');
  // A new step takes its suggestion's id, so two phones that both accept it make one step.
  if (status === 'accepted' || steps.some(({ id }) => id === suggestion.id)) return applies([]);
  const needsRoom = action === 'add' || action === 'swapSlot';
  if (needsRoom && stepsInSlot(steps, slot, today).length >= MAX_STEPS_IN_SLOT) {
    return { applies: false, reason: `Your ${slot} routine is full. Remove a step to make room.` };
  }
  if (action === 'add') return acceptNewStep(suggestion, steps, today);

  const current = currentSteps(steps, today);
  const step = current.find(({ id }) => id === stepId);
  if (!step) return movedOn('that step is no longer in it');
  if (action === 'swapSlot' && step.slot === slot) {
    return movedOn(`${step.name} is already in your ${slot} routine`);
  }
  if (action !== 'swapSlot' && step.slot !== slot) {
    return movedOn(`${step.name} is now in your ${step.slot} routine`);
  }
  if (action === 'remove') return applies(endStep(step, today));

  const placeIsGone =
    beforeStepId && !current.some((it) => it.id === beforeStepId && it.slot === slot);
  if (action === 'reorder' && placeIsGone) return movedOn(`your ${slot} steps have changed`);
  return applies(moveStep(steps, step, { slot, beforeStepId }, today));
}
