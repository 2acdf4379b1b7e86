import { useMemo, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { useRecordStore } from '#app/store/records/index.ts';

const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A value, such as a draft, that stays on this phone until sign-out. Null removes it. */
export function useLocalValue<Value>(key: string, schema: z.ZodType<Value>) {
  const { local } = useRecordStore();
  const json = useSyncExternalStore(subscribe, () => local.getString(key));
  const value = useMemo(
    () => (json === undefined ? null : (schema.safeParse(JSON.parse(json)).data ?? null)),
    [json, schema],
  );

  function setValue(next: Value | null) {
    if (next === null) local.remove(key);
    else local.set(key, JSON.stringify(next));
    listeners.forEach((listener) => listener());
  }

  return [value, setValue] as const;
}
