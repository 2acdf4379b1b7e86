import type { Area } from '#app/app/routes.ts';
import { CoachScreen } from './CoachScreen.tsx';

export type CoachRoutes = { Coach: undefined };

export const coachArea: Area = { screens: { Coach: CoachScreen } };
