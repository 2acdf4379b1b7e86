import type { Scan } from '@dewprint/core/records';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { toggled } from '#app/lib/toggled.ts';

/** The ids of the ticked scans, in the order of ticking; null unless the user is selecting. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    ids,
    start: useCallback(() => setIds(new Set()), []),
    end: () => setIds(null),
    toggle: useCallback(
      ({ id }: Scan) => setIds((ticked) => new Set(toggled([...(ticked ?? [])], id))),
      [],
    ),
  };
}
