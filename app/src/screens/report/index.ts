import type { SubScoreKey } from '@dewprint/core/report';
import type { Area } from '#app/app/routes.ts';
import { IngredientScreen } from './ingredient/IngredientScreen.tsx';
import { ReportScreen } from './ReportScreen.tsx';
import { SubScoreScreen } from './subScore/SubScoreScreen.tsx';

export type ReportRoutes = {
  Report: { scanId: string };
  SubScore: { scanId: string; key: SubScoreKey };
  Ingredient: { scanId: string; index: number };
};

export const reportArea: Area = {
  screens: { Report: ReportScreen, SubScore: SubScoreScreen, Ingredient: IngredientScreen },
};
