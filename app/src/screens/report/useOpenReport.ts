import { checkAvoidances } from '@dewprint/core/avoidance';
import { DEFAULT_PROFILE } from '@dewprint/core/records';
import { useMemo } from 'react';
import { useSuspectMarks } from '#app/journal/useSuspectMarks.ts';
import { useProfile, useRecord, useReport } from '#app/store/records/index.ts';

/** A stored report, with what today's profile and journal make of its list. */
export function useOpenReport(scanId: string) {
  const scan = useRecord('scans', scanId);
  const report = useReport(scanId);
  const profile = useProfile() ?? DEFAULT_PROFILE;
  const names = useMemo(() => report?.ingredients.map(({ name }) => name) ?? [], [report]);
  const suspects = useSuspectMarks(names);
  const avoidance = useMemo(
    () => report && checkAvoidances(names, profile.avoidances, report.read),
    [report, names, profile],
  );
  return scan && report && avoidance && { scan, report, profile, avoidance, suspects };
}

export type OpenReport = NonNullable<ReturnType<typeof useOpenReport>>;
