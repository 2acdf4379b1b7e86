import { randomUUID } from 'node:crypto';
import type { Services } from '@dewprint/app/services/index.ts';
import type { createFakeBackend } from '../../fake/api.ts';
import { createTestBilling } from '../../fake/billing.ts';

/** A phone in memory. `shelves` holds all that it has stored. */
export function createTestServices(backend: ReturnType<typeof createFakeBackend>) {
  const shelves = new Map<string, Map<string, string>>();
  const shelf = (name: string) => shelves.get(name) ?? shelves.set(name, new Map()).get(name);

  const services: Services = {
    connectApi: backend.connect,
    secrets: {
      get: jest.fn(async (key) => shelf('secrets').get(key) ?? null),
      set: async (key, value) => void shelf('secrets').set(key, value),
      remove: async (key) => void shelf('secrets').delete(key),
    },
    storage: {
      open: async (name) => ({
        getString: (key) => shelf(name).get(key),
        set: (key, value) => void shelf(name).set(key, value),
        remove: (key) => void shelf(name).delete(key),
        getAllKeys: () => [...shelf(name).keys()],
      }),
      erase: async (name) => shelf(name).clear(),
    },
    network: {
      isConnected: () => backend.mode.getState() !== 'offline',
      subscribe: backend.mode.subscribe,
    },
    photos: {
      pickFromLibrary: jest.fn(async () => ({
        uri: 'file:///label.jpg',
        width: 3000,
        height: 4000,
      })),
      takeWithSystemCamera: jest.fn(async () => null),
      recoverPick: jest.fn(async () => null),
      turnClockwise: async (photo) => ({ ...photo, width: photo.height, height: photo.width }),
      prepare: async (photo) => photo,
    },
    photoFolder: (folder) => ({
      keep: async (name, uri) => void shelf(folder).set(name, uri),
      download: async (name, { uri }) => void shelf(folder).set(name, uri),
      uriOf: async (name) => shelf(folder).get(name) ?? null,
      names: async () => [...shelf(folder).keys()],
      remove: async (name) => void shelf(folder).delete(name),
      erase: async () => shelf(folder).clear(),
    }),
    reminders: {
      permission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      schedule: jest.fn(async () => {}),
      onTap: jest.fn(() => () => {}),
    },
    billing: createTestBilling(),
    sharing: { text: jest.fn(async () => {}), file: jest.fn(async () => {}) },
    MomentPicker: () => null,
    openSettings: jest.fn(),
    newId: () => randomUUID(),
    now: () => new Date(),
  };
  return { services, shelves };
}
