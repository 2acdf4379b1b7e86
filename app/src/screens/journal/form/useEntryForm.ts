import { MAX_ENTRY_PRODUCTS, type JournalEntry } from '@dewprint/core/records';
import { useState } from 'react';
import { useToday } from '#app/hooks/useToday.ts';
import { entryFieldsSchema, useDraft, type Draft, type EntryFields } from '#app/journal/drafts.ts';
import { usePhotoQueue } from '#app/journal/waitingPhotos.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useServices } from '#app/services/index.ts';
import { useRecord, useRecordStore } from '#app/store/records/index.ts';
import type { JournalRoutes } from '../index.ts';

const FIRST_SEVERITY = 2;

/** The form keeps what it hides, in case the kind is changed back. Only what it shows is saved. */
function shownFields({ pickingId, ...fields }: Draft): EntryFields {
  return fields.kind === 'goodDay'
    ? { ...fields, severity: null, symptoms: [], areas: [] }
    : { ...fields, severity: fields.severity ?? FIRST_SEVERITY };
}

/** An entry's fields, kept as a draft from the first change until they are saved or discarded. */
export function useEntryForm({ entryId, kind, date, scanId }: JournalRoutes['EntryForm'] = {}) {
  const store = useRecordStore();
  const { newId, now } = useServices();
  const today = useToday();
  const photoQueue = usePhotoQueue();
  const saved = useRecord('journal', entryId);
  const [draft, setDraft] = useDraft(entryId);

  const startFrom = (base?: Draft | JournalEntry): EntryFields =>
    entryFieldsSchema.parse({
      ...base,
      kind: kind ?? base?.kind ?? 'goodDay',
      date: date ?? base?.date ?? today,
      scanIds: [...new Set((base?.scanIds ?? []).concat(scanId ?? []))].slice(-MAX_ENTRY_PRODUCTS),
    });
  const [values, setValues] = useState<Draft>(() => ({ ...draft, ...startFrom(draft ?? saved) }));
  const [isResumed, setResumed] = useState(draft !== undefined);
  // Chosen once, so that a second tap on Save writes the same entry.
  const [fresh] = useState(() => ({ id: newId(), createdAt: now().toISOString() }));
  const fields = shownFields(values);

  return {
    saved,
    fields,
    isResumed,
    pickingId: values.pickingId,
    change: (changed: Partial<Draft>) => {
      const next = { ...values, ...changed };
      setValues(next);
      const isUntouched = JSON.stringify(next) === JSON.stringify(startFrom(saved));
      trySaving(() => setDraft(isUntouched ? null : next));
    },
    discard: () => {
      if (!trySaving(() => setDraft(null))) return;
      setValues(startFrom(saved));
      setResumed(false);
    },
    /** Gives the entry's id, or null on failure. One that was deleted meanwhile is saved anew. */
    save: (): string | null => {
      const entry = { ...(saved ?? fresh), ...fields };
      const isSaved = trySaving(() => {
        if (!saved) photoQueue.put(entry.photoIds);
        store.save('journal', entry);
        setDraft(null);
      });
      return isSaved ? entry.id : null;
    },
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
