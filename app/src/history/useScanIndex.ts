import { ScanIndex } from '@dewprint/core/history';
import type { Scan } from '@dewprint/core/records';
import { useCallback, useMemo } from 'react';
import { useRecords, useRecordStore, type RecordStore } from '#app/store/records/index.ts';
import { useSlicedMap } from './useSlicedMap.ts';

/** So few new scans are indexed on the spot by the search that meets them. */
const SMALL_BACKLOG = 10;

const indexes = new WeakMap<RecordStore, ScanIndex>();

function indexOf(store: RecordStore): ScanIndex {
  const index = indexes.get(store) ?? new ScanIndex();
  indexes.set(store, index);
  return index;
}

/** The account's search index, or null while it is being built between frames. */
export function useScanIndex(): ScanIndex | null {
  const index = indexOf(useRecordStore());
  const scans = useRecords('scans');
  const backlog = useMemo(() => scans.filter((scan) => !index.has(scan)), [index, scans]);
  const add = useCallback((scan: Scan) => index.add(scan), [index]);
  const { isDone } = useSlicedMap(backlog, add);
  return isDone || backlog.length <= SMALL_BACKLOG ? index : null;
}
