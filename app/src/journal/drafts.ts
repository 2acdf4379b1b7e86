import { journalEntrySchema } from '@dewprint/core/records';
import { z } from 'zod';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';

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
