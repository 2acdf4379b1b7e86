import type { Storage } from '#app/services/storage.ts';
import { RecordStore, type RecordStoreServices } from './RecordStore.ts';

const nameOf = (userId: string) => `account-${userId}`;

const lastOpened = new WeakMap<Storage, { userId: string; store: RecordStore }>();

export async function openRecords(
  storage: Storage,
  userId: string,
  services: Omit<RecordStoreServices, 'storage'>,
): Promise<RecordStore> {
  const store = new RecordStore({ ...services, storage: await storage.open(nameOf(userId)) });
  lastOpened.set(storage, { userId, store });
  return store;
}

/** Clears the account from this phone, unsent writes included. */
export async function eraseRecords(storage: Storage, userId: string): Promise<void> {
  const opened = lastOpened.get(storage);
  if (opened?.userId === userId) opened.store.close();
  await storage.erase(nameOf(userId));
}
