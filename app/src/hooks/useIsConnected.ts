import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '#app/services/index.ts';

export function useIsConnected(): boolean {
  const { network } = useServices();
  const subscribe = useCallback((onChange: () => void) => network.subscribe(onChange), [network]);
  return useSyncExternalStore(subscribe, () => network.isConnected());
}
