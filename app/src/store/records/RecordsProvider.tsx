import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useApi } from '#app/api/useApi.ts';
import { FailureView } from '#app/components/state/FailureView.tsx';
import { useOnForeground } from '#app/hooks/useOnForeground.ts';
import { useServices } from '#app/services/index.ts';
import { NewerFormatError } from './format.ts';
import { RecordStoreContext } from './hooks.ts';
import { openRecords } from './openRecords.ts';
import type { RecordStore } from './RecordStore.ts';
import { startSyncLoop, type SyncLoop } from './syncLoop.ts';

const UNOPENED = 'Your data could not be opened';

/** Opens an account's store for the screens inside, and keeps it in sync. */
export function RecordsProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const { storage, now, newId } = useServices();
  const api = useApi();
  const {
    data: store,
    error,
    refetch,
  } = useQuery({
    queryKey: ['records', userId],
    queryFn: () =>
      openRecords(storage, userId, { sync: (request) => api.sync(request), now, newId }),
    staleTime: 'static',
    gcTime: 0,
  });

  if (store) return <SyncedRecords store={store}>{children}</SyncedRecords>;
  return (
    error && (
      <FailureView
        error={error instanceof NewerFormatError ? error : new Error(UNOPENED)}
        detail="What you have saved is still on this phone."
        onRetry={() => void refetch()}
      />
    )
  );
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
