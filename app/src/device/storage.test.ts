import { randomBytes } from 'node:crypto';
import { getItemAsync } from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { beforeEach, expect, test, vi } from 'vitest';
import { storage } from './storage.ts';

const { keychain, files } = vi.hoisted(() => ({ keychain: new Map(), files: new Map() }));

vi.mock('expo-crypto', () => ({ getRandomBytesAsync: async (count) => randomBytes(count) }));
vi.mock('expo-secure-store', () => ({
  getItemAsync: vi.fn(async (key) => keychain.get(key) ?? null),
  setItemAsync: async (key, value) => void keychain.set(key, value),
}));
vi.mock('react-native-mmkv', () => ({
  deleteMMKV: (id) => files.delete(id),
  createMMKV: vi.fn(({ id }) => {
    const values = files.get(id) ?? files.set(id, new Map()).get(id);
    return {
      getAllKeys: () => [...values.keys()],
      set: (key, value) => values.set(key, value),
      clearAll: () => values.clear(),
    };
  }),
}));

const keysOf = async (name: string) => (await storage.open(name)).getAllKeys();

beforeEach(async () => {
  keychain.clear();
  files.clear();
  vi.mocked(createMMKV).mockClear();
  (await storage.open('account')).set('unsent', 'a note');
});

test('each store keeps one key of its own, of the length that MMKV accepts', async () => {
  await storage.open('account');
  await storage.open('device');
  const [first, again, other] = vi
    .mocked(createMMKV)
    .mock.calls.map(([{ encryptionKey }]) => encryptionKey);
  expect(Buffer.byteLength(first)).toBe(32);
  expect(again).toBe(first);
  expect(other).not.toBe(first);
});

test('a locked keychain costs no data', async () => {
  vi.mocked(getItemAsync).mockRejectedValueOnce(new Error('Locked'));
  await expect(storage.open('account')).rejects.toThrow('Locked');
  expect(await keysOf('account')).toEqual(['unsent']);
});

test('a file without its key starts afresh', async () => {
  keychain.clear();
  expect(await keysOf('account')).toEqual([]);
});

test('an erased store takes writes only once it is opened again', async () => {
  const before = await storage.open('account');
  await storage.erase('account');
  before.set('late', 'a reply');
  (await storage.open('account')).set('new', 'a tick');
  expect(await keysOf('account')).toEqual(['new']);
});
