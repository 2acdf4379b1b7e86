import type { RebuildRequest } from '@dewprint/core/api';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '#app/api/useApi.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { useToday } from './useToday.ts';

/** Has the server build a scan's report again. Unsent writes go first, so that they count. */
export function useRebuild(scanId: string, onSuccess: () => void) {
  const api = useApi();
  const store = useRecordStore();
  const today = useToday();
  return useMutation({
    mutationFn: async (change: Omit<RebuildRequest, 'today'>) => {
      await store.syncNow();
      store.receiveScan(await api.scans.rebuild(scanId, { ...change, today }));
    },
    onSuccess,
  });
}
