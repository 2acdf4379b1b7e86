import type { JournalEntry } from '@dewprint/core/records';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { z } from 'zod';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { showSnackbar, useOverlays } from '#app/store/overlays.ts';
import { useRecords, useRecordStore } from '#app/store/records/index.ts';
import { useDraft } from './drafts.ts';

const DELETED = 'Entry deleted';
const heldSchema = z.string();

/**
 * A deletion that reaches the server is final and takes the photos with it, so it is held back on
 * this phone for as long as Undo is on offer.
 */
const useHeldDeletion = () => useLocalValue('journalDeletion', heldSchema);

/** The entries to show, in no particular order. */
export function useEntries(): readonly JournalEntry[] {
  const entries = useRecords('journal');
  const [heldId] = useHeldDeletion();
  return useMemo(
    () => (heldId ? entries.filter(({ id }) => id !== heldId) : entries),
    [entries, heldId],
  );
}

export function useDeleteEntry(): (entryId: string) => void {
  const store = useRecordStore();
  const [heldId, hold] = useHeldDeletion();
  return (entryId) => {
    if (heldId && heldId !== entryId) store.remove('journal', heldId);
    showSnackbar(DELETED, { label: 'Undo', onPress: () => trySaving(() => hold(null)) });
    hold(entryId);
  };
}

/** Carries out a held deletion once its Undo has gone, which may be at the next launch. */
export function useFinishDeletion(): void {
  const store = useRecordStore();
  const [heldId, hold] = useHeldDeletion();
  const [, setDraft] = useDraft(heldId ?? undefined);
  const canUndo = useOverlays(({ snackbar }) => snackbar?.message === DELETED);
  const finish = useEffectEvent((entryId: string) => {
    trySaving(() => {
      store.remove('journal', entryId);
      setDraft(null);
    });
    trySaving(() => hold(null));
  });
  useEffect(() => {
    if (heldId && !canUndo) finish(heldId);
  }, [heldId, canUndo]);
}
