import type { Slot } from '@dewprint/core/records';
import type { Area } from '#app/app/routes.ts';
import { ReminderSchedule } from '#app/reminders/index.ts';
import { RoutineEditorScreen } from './RoutineEditorScreen.tsx';
import { StepFormScreen } from './StepFormScreen.tsx';

export { RoutinesScreen } from './RoutinesScreen.tsx';

export type RoutinesRoutes = {
  RoutineEditor: { slot: Slot };
  /** Without `stepId` it adds a step. */
  StepForm: { slot: Slot; stepId?: string };
};

export const routinesArea: Area = {
  screens: { RoutineEditor: RoutineEditorScreen, StepForm: StepFormScreen },
  Upkeep: ReminderSchedule,
};
