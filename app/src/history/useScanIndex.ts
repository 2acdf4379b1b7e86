import { ScanIndex, searchScans, sortScans } from '@dewprint/core/history';
import { useMemo } from 'react';
import { useRecords, useRecordStore, type RecordStore } from '#app/store/records/index.ts';
import { useSlicedMap } from './useSlicedMap.ts';

/** So few new scans are indexed on the spot by the search that meets them. */
const SMALL_BACKLOG = 10;
/** The ingredient tables are built on first use, which must not fall to a keystroke. */
const REHEARSED_QUERIES = ['fragrance', 'glycerine cream', 'shea buter', 'acid'];

const indexes = new WeakMap<RecordStore, ScanIndex>();
const run = (chore: () => unknown) => void chore();

function indexOf(store: RecordStore): ScanIndex {
  const index = indexes.get(store) ?? new ScanIndex();
  indexes.set(store, index);
  return index;
}

/** The account's search index. It is built between frames, the newest scans first. */
export function useScanIndex(): { index: ScanIndex; isWhole: boolean } {
  const index = indexOf(useRecordStore());
  const scans = useRecords('scans');
  const chores = useMemo(() => {
    const backlog = scans.filter((scan) => !index.has(scan));
    const isFirstBuild = backlog.length === scans.length;
    if (backlog.length <= (isFirstBuild ? 0 : SMALL_BACKLOG)) return [];
    return [
      ...sortScans(backlog, 'newest').map((scan) => () => index.add(scan)),
      ...REHEARSED_QUERIES.map((query) => () => searchScans(index, scans, query)),
    ];
  }, [index, scans]);
  return { index, isWhole: useSlicedMap(chores, run).isDone };
}
