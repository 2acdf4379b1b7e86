import { getRandomBytesAsync } from 'expo-crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { KeyValueStore, Storage } from '#app/services/storage.ts';
import { secrets } from './secrets.ts';

/** In Base64 these make the 32 characters that are the most MMKV accepts as a key. */
const KEY_BYTES = 24;

async function encryptionKeyOf(name: string): Promise<string> {
  const secret = `store-key.${name}`;
  const known = await secrets.get(secret);
  if (known !== null) return known;
  // A file that came back from a backup without its key can't be read.
  deleteMMKV(name);
  // Not `getRandomBytes`, which falls back on Math.random in a development build.
  const key = btoa(String.fromCharCode(...(await getRandomBytesAsync(KEY_BYTES))));
  await secrets.set(secret, key);
  return key;
}

const openFile = async (name: string) =>
  createMMKV({
    id: name,
    encryptionKey: await encryptionKeyOf(name),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });

const timesErased = new Map<string, number>();

export const storage: Storage = {
  async open(name): Promise<KeyValueStore> {
    const file = await openFile(name);
    const openedAfter = timesErased.get(name);
    return {
      getString: (key) => file.getString(key),
      getAllKeys: () => file.getAllKeys(),
      remove: (key) => void file.remove(key),
      set(key, value) {
        // A reply that arrives after sign-out must not write the account back.
        if (timesErased.get(name) === openedAfter) file.set(key, value);
      },
    };
  },

  // Emptied and not deleted: deleting frees the native instance under whoever still holds it.
  async erase(name) {
    timesErased.set(name, (timesErased.get(name) ?? 0) + 1);
    (await openFile(name)).clearAll();
  },
};
