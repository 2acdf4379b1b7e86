import type { KeyValueStore } from '@dewprint/app/services/storage.ts';

export class Crash extends Error {}

/** A store in memory that counts what is done to it, and can die between two writes. */
export class CrashingStore implements KeyValueStore {
  readonly keysRead: string[] = [];
  writes = 0;
  writesBeforeCrash = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  getAllKeys = () => [...this.values.keys()];

  getString(key: string) {
    this.keysRead.push(key);
    return this.values.get(key);
  }

  set(key: string, value: string) {
    this.countWrite();
    this.values.set(key, value);
  }

  remove(key: string) {
    this.countWrite();
    this.values.delete(key);
  }

  get text() {
    return [...this.values].flat().join('');
  }

  private countWrite() {
    if (this.writesBeforeCrash <= 0) throw new Crash();
    this.writesBeforeCrash -= 1;
    this.writes += 1;
  }
}
