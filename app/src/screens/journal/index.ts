import type { Day } from '@dewprint/core/calendar';
import type { EntryKind } from '@dewprint/core/records';
import type { Area } from '#app/app/routes.ts';
import { JournalUpkeep } from '#app/journal/JournalUpkeep.ts';
import { EntryScreen } from './entry/EntryScreen.tsx';
import { EntryFormScreen } from './form/EntryFormScreen.tsx';
import { SummaryScreen } from './SummaryScreen.tsx';
import { ComparePhotosScreen } from './photos/ComparePhotosScreen.tsx';
import { PhotoScreen } from './photos/PhotoScreen.tsx';

export { DayCheckIn } from './DayCheckIn.tsx';
export { JournalScreen } from './JournalScreen.tsx';

export type JournalRoutes = {
  /** Edits an entry or, without an id, starts one from the other values. */
  EntryForm: { entryId?: string; kind?: EntryKind; date?: Day; scanId?: string } | undefined;
  Entry: { entryId: string };
  EntryPhoto: { entryId: string; photoId: string };
  ComparePhotos: { photoId: string } | undefined;
  JournalSummary: undefined;
};

export const journalArea: Area = {
  screens: {
    EntryForm: EntryFormScreen,
    Entry: EntryScreen,
    EntryPhoto: PhotoScreen,
    ComparePhotos: ComparePhotosScreen,
    JournalSummary: SummaryScreen,
  },
  Upkeep: JournalUpkeep,
};
