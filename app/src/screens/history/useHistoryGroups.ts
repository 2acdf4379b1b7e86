import {
  browseScans,
  passesFilters,
  screenScan,
  searchScans,
  sortScans,
  withDoubts,
  type Filters,
  type Hit,
  type ScanIndex,
  type Sort,
} from '@dewprint/core/history';
import type { Scan } from '@dewprint/core/records';
import { useCallback, useMemo } from 'react';
import { useAvoidances } from '#app/history/hooks.ts';
import { useScanIndex } from '#app/history/useScanIndex.ts';
import { useSlicedMap } from '#app/history/useSlicedMap.ts';
import { useRecords } from '#app/store/records/index.ts';

const NO_SCANS: readonly Scan[] = [];

/** Checking a whole history for avoidances takes longer than a frame, so it is done in slices. */
function useFilteredScans(filters: Filters, sort: Sort) {
  const all = useRecords('scans');
  const avoidances = useAvoidances();
  const sorted = useMemo(() => sortScans(all, sort), [all, sort]);
  const ifPassing = useCallback(
    (scan: Scan) => (passesFilters(scan, filters, avoidances) ? scan : null),
    [avoidances, filters],
  );
  const isSlow = filters.avoided !== null;
  const { isDone, results } = useSlicedMap(isSlow ? sorted : NO_SCANS, ifPassing);
  const scans = useMemo(
    () => (isSlow ? (results ?? []) : sorted.map(ifPassing)).filter((scan) => scan !== null),
    [ifPassing, isSlow, results, sorted],
  );
  return { scans, isDone };
}

/** While the index is being built, a keystroke searches what it has and does not wait for the rest. */
function searchIndexed(index: ScanIndex, isWhole: boolean, scans: readonly Scan[], query: string) {
  return searchScans(index, isWhole ? scans : scans.filter((scan) => index.has(scan)), query);
}

/** What History lists. While `isBusy`, more may follow, so an empty list means nothing yet. */
export function useHistoryGroups(query: string, filters: Filters, sort: Sort) {
  const filtered = useFilteredScans(filters, sort);
  const { scans } = filtered;
  const { index, isWhole } = useScanIndex();

  const found = useMemo(
    () => (query ? searchIndexed(index, isWhole, scans, query) : null),
    [index, isWhole, query, scans],
  );
  const namesIngredient = found?.namesIngredient ?? false;
  const screen = useCallback((scan: Scan) => screenScan(scan, [query]), [query]);
  const screening = useSlicedMap(namesIngredient ? scans : NO_SCANS, screen);
  const screened = namesIngredient && screening.isDone ? screening.results : undefined;

  const browsed = useMemo(() => browseScans(scans, sort), [scans, sort]);
  const searched = useMemo(() => {
    const doubtful = screened?.filter((hit): hit is Hit => hit?.doubt !== undefined);
    const groups = found?.groups ?? [];
    return doubtful ? withDoubts(groups, doubtful) : groups;
  }, [found, screened]);

  return {
    groups: query ? searched : browsed,
    namesIngredient,
    isBusy: !filtered.isDone || !screening.isDone || (query !== '' && !isWhole),
  };
}
