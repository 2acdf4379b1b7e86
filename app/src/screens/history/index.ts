import type { Area } from '#app/app/routes.ts';

export { HistoryScreen } from './HistoryScreen.tsx';

export type HistoryRoutes = { Compare: { scanIds: string[] } };

export const historyArea: Area = { screens: {} };
