import type { Storage } from '#app/services/storage.ts';
import { RecordStore, type RecordStoreServices } from './RecordStore.ts';

const nameOf = (userId: string) => `account-${userId}`;

export async function openRecords(
  storage: Storage,
  userId: string,
  services: Omit<RecordStoreServices, 'storage'>,
): Promise<RecordStore> {
  return new RecordStore({ ...services, storage: await storage.open(nameOf(userId)) });
}

/** Clears the account from this phone, unsent writes included. */
export const eraseRecords = (storage: Storage, userId: string): Promise<void> =>
  storage.erase(nameOf(userId));
