/** Small values that the platform's keychain guards. A failed read throws; it is never null. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Each write is durable when it returns. There are no transactions. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** Named stores, encrypted on a phone. */
export interface Storage {
  open(name: string): Promise<KeyValueStore>;
  erase(name: string): Promise<void>;
}
