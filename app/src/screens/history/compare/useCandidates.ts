import { candidatesOf, isScored, type Candidate } from '@dewprint/core/history';
import type { SkinProfile } from '@dewprint/core/records';
import { useMemo } from 'react';
import { useLinks } from '#app/history/hooks.ts';
import { useSuspectMarks } from '#app/journal/useSuspectMarks.ts';
import { useRecords, useRecordStore } from '#app/store/records/index.ts';

/** Leaves out a scan that has been deleted meanwhile. */
export function useCandidates(scanIds: readonly string[], profile: SkinProfile): Candidate[] {
  const store = useRecordStore();
  const scans = useRecords('scans');
  const linksOf = useLinks();
  const chosen = useMemo(
    () => scanIds.flatMap((id) => scans.find((scan) => scan.id === id) ?? []).filter(isScored),
    [scanIds, scans],
  );
  const names = useMemo(() => chosen.flatMap(({ summary }) => summary.ingredients), [chosen]);
  const marks = useSuspectMarks(names);

  return useMemo(() => {
    const suspected = new Set(names.filter((_, index) => marks.has(index)));
    const products = chosen.flatMap((scan) => {
      const report = store.readReport(scan.id);
      const suspects = scan.summary.ingredients.filter((name) => suspected.has(name));
      return report ? { scan, report, suspects } : [];
    });
    return candidatesOf(products, { profile, scans, linksOf });
  }, [chosen, linksOf, marks, names, profile, scans, store]);
}
