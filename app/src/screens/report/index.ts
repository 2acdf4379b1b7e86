import type { Area } from '#app/app/routes.ts';

export type ReportRoutes = {
  Report: { scanId: string };
  Ingredient: { scanId: string; index: number };
};

export const reportArea: Area = { screens: {} };
