import type { Area } from '#app/app/routes.ts';
import { HistoryUpkeep } from '#app/history/HistoryUpkeep.ts';
import { CompareScreen } from './compare/CompareScreen.tsx';
import { NewAvoidancesScreen } from './NewAvoidancesScreen.tsx';

export { HistoryScreen } from './HistoryScreen.tsx';

export type HistoryRoutes = {
  Compare: { scanIds: string[] };
  /** `tags` have just been saved to the profile. */
  NewAvoidances: { tags: string[] };
};

export const historyArea: Area = {
  screens: { Compare: CompareScreen, NewAvoidances: NewAvoidancesScreen },
  Upkeep: HistoryUpkeep,
};
