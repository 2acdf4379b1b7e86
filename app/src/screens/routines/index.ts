import type { Slot } from '@dewprint/core/records';
import type { Area } from '#app/app/routes.ts';

export { RoutinesScreen } from './RoutinesScreen.tsx';

export type RoutinesRoutes = { RoutineEditor: { slot: Slot } };

export const routinesArea: Area = { screens: {} };
