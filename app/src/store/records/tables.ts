import type { KeyValueStore } from '#app/services/storage.ts';

/** The part of a store whose keys start with a name, as a store of its own. */
export function sectionOf(store: KeyValueStore, name: string): KeyValueStore {
  const prefix = `${name}/`;
  return {
    getString: (key) => store.getString(prefix + key),
    set: (key, value) => store.set(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
    getAllKeys: () =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** JSON values with a storage key each. A value is parsed only when it is asked for. */
export class Table<Value> {
  constructor(
    private readonly section: KeyValueStore,
    readonly keys: Set<string>,
  ) {}

  get(key: string): Value | undefined {
    const json = this.section.getString(key);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  entries(): [string, Value][] {
    return [...this.keys].map((key) => [key, this.get(key) as Value]);
  }

  set(key: string, value: Value): void {
    this.section.set(key, JSON.stringify(value));
    this.keys.add(key);
  }

  remove(key: string): void {
    if (!this.keys.has(key)) return;
    this.section.remove(key);
    this.keys.delete(key);
  }
}

export type OpenTable = <Value>(name: string) => Table<Value>;

/** Lists the store's keys once for all its tables, since that is the slow call on a phone. */
export function tablesOf(store: KeyValueStore): OpenTable {
  const keysByTable = new Map<string, Set<string>>();
  const keysOf = (name: string) => {
    const keys = keysByTable.get(name) ?? new Set<string>();
    keysByTable.set(name, keys);
    return keys;
  };
  for (const key of store.getAllKeys()) {
    const slash = key.indexOf('/');
    if (slash > 0) keysOf(key.slice(0, slash)).add(key.slice(slash + 1));
  }
  return (name) => new Table(sectionOf(store, name), keysOf(name));
}
