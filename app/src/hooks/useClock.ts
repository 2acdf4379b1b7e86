import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '#app/services/index.ts';

const TICK_MS = 15_000;

function onTick(listener: () => void) {
  const timer = setInterval(listener, TICK_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** A plain value read off the clock; the component renders again only when it changes. */
export function useClock<Value extends string | number | boolean>(
  read: (now: Date) => Value,
): Value {
  const { now } = useServices();
  return useSyncExternalStore(onTick, () => read(now()));
}
