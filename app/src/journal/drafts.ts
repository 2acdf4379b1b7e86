import { journalEntrySchema } from '@dewprint/core/records';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecordStore } from '#app/store/records/index.ts';

const NEW_ENTRY = 'new';

/** What the form edits. */
export const entryFieldsSchema = z
  .object(journalEntrySchema.shape)
  .omit({ id: true, formerProducts: true, createdAt: true, updatedAt: true });

const draftSchema = entryFieldsSchema.extend({
  /** The id for the photo that is being picked, set aside before the picker opens. */
  pickingId: z.string().optional(),
});
const draftsSchema = z.record(z.string(), draftSchema);

export type EntryFields = z.infer<typeof entryFieldsSchema>;
export type Draft = z.infer<typeof draftSchema>;

const useStoredDrafts = () => useLocalValue('journalDrafts', draftsSchema);

/** The unsaved changes to an entry or, without an id, the unfinished new one. */
export function useDraft(entryId = NEW_ENTRY) {
  const [drafts, setDrafts] = useStoredDrafts();
  const { [entryId]: draft, ...others } = drafts ?? {};
  const setDraft = (next: Draft | null) =>
    setDrafts(next ? { ...others, [entryId]: next } : others);
  return [draft, setDraft] as const;
}

export function useAllDrafts(): (Draft & { entryId?: string })[] {
  const [drafts] = useStoredDrafts();
  return Object.entries(drafts ?? {}).map(([key, draft]) => ({
    ...draft,
    entryId: key === NEW_ENTRY ? undefined : key,
  }));
}

/** At launch, when no form is open, forgets the drafts of entries that another phone deleted. */
export function useDropOrphanedDrafts(): void {
  const store = useRecordStore();
  const [drafts, setDrafts] = useStoredDrafts();
  const drop = useEffectEvent(() => {
    const all = Object.entries(drafts ?? {});
    const live = all.filter(([key]) => key === NEW_ENTRY || store.get('journal', key));
    if (live.length < all.length) trySaving(() => setDrafts(Object.fromEntries(live)));
  });
  useEffect(() => drop(), []);
}
