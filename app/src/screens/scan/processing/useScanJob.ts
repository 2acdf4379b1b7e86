import { isInProgress } from '@dewprint/core/records';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '#app/api/useApi.ts';
import { useToday } from '#app/hooks/useToday.ts';
import { useRecordStore, useSyncStatus } from '#app/store/records/index.ts';
import { usePhotoDraft } from '../usePhotoDraft.ts';

export interface ScanJob {
  scanId: string;
  /** What to send first. Without it, the screen only follows the scan. */
  start?: 'photos' | 'morePhotos' | 'retry';
}

/** Most scans are ready within a second or two, so polling starts fast and then eases off. */
const pollDelay = (polls: number) => Math.min(2000, 100 + 25 * polls);

/** Sends a scan, then follows it on the server until it is ready or has failed. */
export function useScanJob({ scanId, start }: ScanJob) {
  const api = useApi();
  const store = useRecordStore();
  const today = useToday();
  const { unsent } = useSyncStatus();
  const photoDraft = usePhotoDraft(start === 'morePhotos' ? scanId : undefined);
  const [uploaded, setUploaded] = useState(0);
  const [aborter] = useState(() => new AbortController());

  const sending = useMutation({
    mutationFn: async (what: ScanJob['start']) => {
      if (!what) return;
      // The report is built from the server's copy of the profile, routine and journal.
      if (unsent > 0) await store.syncNow();
      const transfer = { signal: aborter.signal, onProgress: setUploaded };
      if (what === 'retry') return api.scans.retry(scanId, today);
      const photos = await photoDraft.uris();
      if (what === 'photos') await api.scans.create(scanId, { photos }, today, transfer);
      else await api.scans.addPhotos(scanId, photos, today, transfer);
      await photoDraft.remove(photoDraft.names);
    },
  });
  const { mutate: send } = sending;
  useEffect(() => send(start), [send, start]);

  const following = useQuery({
    queryKey: ['scanJob', scanId, sending.submittedAt],
    enabled: sending.isSuccess,
    gcTime: 0,
    retry: 2,
    queryFn: async () => {
      const scan = await api.scans.get(scanId, aborter.signal);
      store.receiveScan(scan);
      return scan;
    },
    refetchInterval: ({ state }) =>
      !state.error && !!state.data && isInProgress(state.data) && pollDelay(state.dataUpdateCount),
  });

  const hasPhotos = start !== undefined && (sending.variables ?? start) !== 'retry';
  return {
    scan: following.data,
    uploaded,
    isUploading: hasPhotos && (sending.isIdle || sending.isPending),
    error: sending.error ?? (following.isFetching ? null : following.error),
    retry: () => {
      if (sending.isError) send(sending.variables);
      else if (following.isError) void following.refetch();
      else send('retry');
    },
    cancel: async () => {
      if (aborter.signal.aborted) return;
      aborter.abort();
      // A cancelled id is spent, so what is left of a draft needs another.
      if (start === 'photos') photoDraft.renew();
      await api.scans.cancel(scanId);
      await store.syncNow();
    },
  };
}
