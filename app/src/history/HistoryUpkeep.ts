import { screenScan, sortScans } from '@dewprint/core/history';
import type { Scan } from '@dewprint/core/records';
import { useCallback, useEffect, useMemo } from 'react';
import { useApi } from '#app/api/useApi.ts';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { usePhotoFolder } from '#app/hooks/usePhotoFolder.ts';
import { useRecords } from '#app/store/records/index.ts';
import { useAvoidances } from './hooks.ts';
import { eraseStrayThumbnails, fetchMissingThumbnails } from './thumbnails.ts';
import { useScanIndex } from './useScanIndex.ts';
import { useSlicedMap } from './useSlicedMap.ts';

/** Lets the first screen draw, and the pages of a first sync arrive, before any file work. */
const SETTLE_MS = 500;
const RETRY_MS = 60_000;
const FIRST_ROWS = 12;

/** Keeps a thumbnail on the phone for each scan with a photo, and for no other. */
function useThumbnailsAhead(): void {
  const api = useApi();
  const folder = usePhotoFolder();
  const scans = useRecords('scans');
  const isConnected = useIsConnected();

  useEffect(() => {
    const stopper = new AbortController();
    const round = { folder, scans, signal: stopper.signal };
    let timer = setTimeout(() => void catchUp(), SETTLE_MS);
    async function catchUp() {
      try {
        await eraseStrayThumbnails(round);
        if (isConnected) await fetchMissingThumbnails(round, (id) => api.scans.thumbnailSource(id));
      } catch {
        if (!round.signal.aborted) timer = setTimeout(() => void catchUp(), RETRY_MS);
      }
    }
    return () => {
      stopper.abort();
      clearTimeout(timer);
    };
  }, [api, folder, scans, isConnected]);
}

/** Avoidance checks are slow the first time and then remembered, so History's first rows go ahead. */
function useFirstRowsChecked(): void {
  const scans = useRecords('scans');
  const avoidances = useAvoidances();
  const first = useMemo(() => sortScans(scans, 'newest').slice(0, FIRST_ROWS), [scans]);
  const check = useCallback((scan: Scan) => screenScan(scan, avoidances), [avoidances]);
  useSlicedMap(first, check);
}

/** Readies History for a shop with no signal, whether or not its tab has been opened. */
export function HistoryUpkeep(): null {
  useThumbnailsAhead();
  useFirstRowsChecked();
  useScanIndex();
  return null;
}
