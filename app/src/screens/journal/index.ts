import type { Area } from '#app/app/routes.ts';

export { JournalScreen } from './JournalScreen.tsx';

export type JournalRoutes = {
  EntryForm: { entryId?: string } | undefined;
  Entry: { entryId: string };
};

export const journalArea: Area = { screens: {} };
