import type { Day } from '@dewprint/core/calendar';
import { lastTickedDays, namesById, type ProductNames } from '@dewprint/core/insights';
import type { Scan } from '@dewprint/core/records';
import { compareText } from '@dewprint/core/text';
import { useMemo } from 'react';
import { useRecords, useSkinContext } from '#app/store/records/index.ts';

export function useProductNames(): ProductNames {
  const scans = useRecords('scans');
  return useMemo(() => namesById(scans), [scans]);
}

/** The last ticked up to `date` come first, then the newest scans, whose `tickedOn` is empty. */
export function useProductChoices(date: Day): { scan: Scan; tickedOn: Day }[] {
  const context = useSkinContext();
  const scans = useRecords('scans');
  return useMemo(() => {
    const lastTicked = lastTickedDays(context, date);
    return scans
      .filter(({ summary }) => summary)
      .map((scan) => ({ scan, tickedOn: lastTicked.get(scan.id) ?? '' }))
      .sort(
        (a, b) =>
          compareText(b.tickedOn, a.tickedOn) || compareText(b.scan.createdAt, a.scan.createdAt),
      );
  }, [context, scans, date]);
}
