import type { Secrets, Storage } from '@dewprint/app/services/storage.ts';
import { clear, createStore, entries } from 'idb-keyval';

export const secrets: Secrets = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  remove: (key) => Promise.resolve(localStorage.removeItem(key)),
};

const tableOf = (name: string) => createStore(`store-${name}`, 'values');
const opened = new Map<string, Map<string, string>>();

/** Reads come from memory, as MMKV's do. IndexedDB keeps them, since localStorage is too small. */
export const storage: Storage = {
  async open(name) {
    const table = tableOf(name);
    const values = opened.get(name) ?? new Map(await entries<string, string>(table));
    opened.set(name, values);
    const changed = new Set<string>();

    function persist(key: string) {
      if (opened.get(name) !== values) return;
      if (changed.size === 0) void table('readwrite', writeChanges);
      changed.add(key);
    }

    function writeChanges(rows: IDBObjectStore) {
      for (const key of changed) {
        if (values.has(key)) rows.put(values.get(key), key);
        else rows.delete(key);
      }
      changed.clear();
      rows.transaction.commit();
    }

    return {
      getString: (key) => values.get(key),
      getAllKeys: () => [...values.keys()],
      set(key, value) {
        values.set(key, value);
        persist(key);
      },
      remove(key) {
        values.delete(key);
        persist(key);
      },
    };
  },

  async erase(name) {
    opened.delete(name);
    await clear(tableOf(name));
  },
};
