import { productsOf, type SkinContext } from '@dewprint/core/context';
import {
  DEFAULT_PROFILE,
  PROFILE_KEY,
  type ProfileRecord,
  type RecordKind,
  type RecordsByKind,
} from '@dewprint/core/records';
import type { Report } from '@dewprint/core/report';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { useToday } from '#app/hooks/useToday.ts';
import { requiredContext } from '#app/lib/requiredContext.ts';
import type { QueuedWrite } from './Outbox.ts';
import type { RecordStore, SyncStatus } from './RecordStore.ts';

export const [RecordStoreContext, useRecordStore] = requiredContext<RecordStore>('RecordStore');

/** Renders again only when `read` gives another object. */
function useFromStore<Value>(read: (store: RecordStore) => Value): Value {
  const store = useRecordStore();
  return useStore(store.status, () => read(store));
}

/** In no particular order. The array stays the same until one of its records changes. */
export function useRecords<Kind extends RecordKind>(kind: Kind): readonly RecordsByKind[Kind][] {
  return useFromStore((store) => store.list(kind));
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  key: string | null | undefined,
): RecordsByKind[Kind] | undefined {
  return useFromStore((store) => (typeof key === 'string' ? store.get(kind, key) : undefined));
}

export function useProfile(): ProfileRecord | undefined {
  return useRecord('profile', PROFILE_KEY);
}

export function useReport(scanId: string): Report | undefined {
  const store = useRecordStore();
  const scan = useRecord('scans', scanId);
  return useMemo(() => scan && store.readReport(scan.id), [store, scan]);
}

export function useQueuedWrite(kind: RecordKind, key: string): QueuedWrite | undefined {
  return useFromStore((store) => store.queuedWrite(kind, key));
}

export function useSyncStatus(): SyncStatus {
  return useStore(useRecordStore().status);
}

/** Otherwise a write is sent within a moment, and marking it as unsent would only flicker. */
export function useIsSyncHeldUp(): boolean {
  const hasFailed = useStore(useRecordStore().status, ({ failure }) => failure !== null);
  return !useIsConnected() || hasFailed;
}

export function useSkinContext(): SkinContext {
  const today = useToday();
  const profile = useProfile() ?? DEFAULT_PROFILE;
  const scans = useRecords('scans');
  const steps = useRecords('steps');
  const checks = useRecords('checks');
  const journal = useRecords('journal');
  const products = useMemo(() => productsOf(scans), [scans]);
  return useMemo(
    () => ({ today, profile, products, steps, checks, journal }),
    [today, profile, products, steps, checks, journal],
  );
}
