import { acceptSuggestion, openSuggestions } from '@dewprint/core/coach';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '#app/api/useApi.ts';
import { useRoutineDay } from '#app/hooks/useToday.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecords, useRecordStore } from '#app/store/records/index.ts';

export interface Answer {
  id: string;
  status: 'accepted' | 'dismissed';
}

export function useCoach() {
  const api = useApi();
  const store = useRecordStore();
  const today = useRoutineDay();

  const review = useQuery({
    queryKey: ['coach'],
    queryFn: async () => {
      // The first sync sends the routine to review, and the second fetches the suggestions.
      await store.syncNow();
      const suggestions = await api.coach(today);
      await store.syncNow();
      return suggestions;
    },
    gcTime: 0,
  });

  /** Returns why the suggestion no longer applies, if it does not. */
  async function record({ id, status }: Answer): Promise<string | null> {
    // Another phone may have changed the routine, or answered already.
    if (status === 'accepted') await store.syncNow();
    const suggestion = store.get('suggestions', id);
    if (!suggestion) return 'Your routine has moved on, and no longer needs that change.';
    if (suggestion.status !== 'open') return null;
    if (status === 'accepted') {
      const acceptance = acceptSuggestion(suggestion, store.list('steps'), today);
      if (!acceptance.applies) return acceptance.reason;
      for (const step of acceptance.changed) store.save('steps', step);
      showSnackbar(`Your ${suggestion.slot} routine is updated`);
    }
    store.save('suggestions', { ...suggestion, status });
    return null;
  }

  const answering = useMutation({
    mutationFn: record,
    onSuccess: (movedOn) => {
      if (movedOn || !openSuggestions(store.list('suggestions')).length) void review.refetch();
    },
  });

  // An answered one keeps its place, so that a double tap cannot land on the next.
  const stored = useRecords('suggestions');
  const suggestions = (review.data ?? []).flatMap(({ id }) => stored.filter((it) => it.id === id));
  return { review, answering, suggestions };
}
