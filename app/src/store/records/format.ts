import type { KeyValueStore } from '#app/services/storage.ts';

/** Rewrites a store into the next format. A crash can cut it short, so it must bear repeating. */
type Migration = (store: KeyValueStore) => void;

/** The first turns format 1 into 2, and so on. */
export const MIGRATIONS: readonly Migration[] = [];

const FORMAT_KEY = 'format';

export class NewerFormatError extends Error {
  constructor() {
    super('Update Dewprint to open your data');
  }
}

/** A store from a newer app may hold unsent writes, so it is left exactly as it is. */
export function upgradeFormat(store: KeyValueStore, migrations: readonly Migration[]): void {
  const current = migrations.length + 1;
  const stored = store.getString(FORMAT_KEY);
  if (stored === undefined) return store.set(FORMAT_KEY, String(current));

  let format = Number(stored);
  if (format > current) throw new NewerFormatError();
  for (const migrate of migrations.slice(format - 1)) {
    migrate(store);
    format += 1;
    store.set(FORMAT_KEY, String(format));
  }
}
