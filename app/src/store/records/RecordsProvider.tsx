import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useApi } from '#app/api/useApi.ts';
import { useOnForeground } from '#app/hooks/useOnForeground.ts';
import { useServices } from '#app/services/index.ts';
import { RecordStoreContext } from './hooks.ts';
import { openRecords } from './openRecords.ts';
import type { RecordStore } from './RecordStore.ts';
import { startSyncLoop, type SyncLoop } from './syncLoop.ts';

/** Opens an account's store for the screens inside, and keeps it in sync. */
export function RecordsProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const { storage, now, newId } = useServices();
  const api = useApi();
  const [opened, setOpened] = useState<{ userId: string; store: RecordStore }>();

  useEffect(() => {
    const opening = openRecords(storage, userId, {
      sync: (request) => api.sync(request),
      now,
      newId,
    });
    void opening.then((store) => setOpened({ userId, store }));
    return () => void opening.then((store) => store.close());
  }, [storage, userId, api, now, newId]);

  if (opened?.userId !== userId) return null;
  return <SyncedRecords store={opened.store}>{children}</SyncedRecords>;
}

function SyncedRecords({ store, children }: PropsWithChildren<{ store: RecordStore }>) {
  const { network } = useServices();
  const loop = useRef<SyncLoop>(null);

  useEffect(() => {
    const { wake, stop } = (loop.current = startSyncLoop(store));
    const unsubscribe = network.subscribe(() => {
      if (network.isConnected()) wake();
    });
    return () => {
      unsubscribe();
      stop();
    };
  }, [store, network]);
  useOnForeground(() => loop.current?.wake());

  return <RecordStoreContext value={store}>{children}</RecordStoreContext>;
}
