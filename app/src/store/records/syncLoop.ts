import { isInProgress } from '@dewprint/core/records';
import type { RecordStore } from './RecordStore.ts';

/** Long enough for a run of ticks to share a request. */
const AFTER_WRITE_MS = 300;
const WHILE_SCANNING_MS = 1_500;
const WHILE_IDLE_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

/** Doubles up to a ceiling, and varies, so that phones don't all return at once after an outage. */
function retryDelay(failures: number): number {
  const longest = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return (longest * (1 + Math.random())) / 2;
}

export interface SyncLoop {
  /** Syncs now and forgets past failures: for a new connection or a return to the app. */
  wake: () => void;
  stop: () => void;
}

export function startSyncLoop(store: RecordStore): SyncLoop {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;

  const cancel = () => {
    clearTimeout(timer);
    dueAt = Infinity;
  };
  // A failure reaches the screens, and this loop, through the store's status.
  const sync = () => void store.syncNow().catch(() => {});

  function nextDelay(unsent: number): number {
    if (failures) return retryDelay(failures);
    if (unsent) return AFTER_WRITE_MS;
    return store.list('scans').some(isInProgress) ? WHILE_SCANNING_MS : WHILE_IDLE_MS;
  }

  function syncWithin(delay: number): void {
    if (Date.now() + delay >= dueAt) return;
    cancel();
    dueAt = Date.now() + delay;
    timer = setTimeout(sync, delay);
  }

  const unsubscribe = store.status.subscribe(({ isSyncing, failure, unsent }, before) => {
    if (isSyncing) return cancel();
    if (before.isSyncing) failures = failure ? failures + 1 : 0;
    syncWithin(nextDelay(unsent));
  });

  sync();
  return {
    wake: () => {
      failures = 0;
      sync();
    },
    stop: () => {
      unsubscribe();
      cancel();
      store.stopSyncing();
    },
  };
}
