import { gatherLinks, type LinksOf } from '@dewprint/core/history';
import { DEFAULT_PROFILE } from '@dewprint/core/records';
import { useMemo } from 'react';
import { useRoutineDay } from '#app/hooks/useToday.ts';
import { useProfile, useRecords } from '#app/store/records/index.ts';

export const useAvoidances = (): readonly string[] => (useProfile() ?? DEFAULT_PROFILE).avoidances;

export function useLinks(): LinksOf {
  const steps = useRecords('steps');
  const journal = useRecords('journal');
  const today = useRoutineDay();
  return useMemo(() => gatherLinks(steps, journal, today), [steps, journal, today]);
}
