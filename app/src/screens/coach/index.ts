import type { Area } from '#app/app/routes.ts';

export type CoachRoutes = { Coach: undefined };

export const coachArea: Area = { screens: {} };
