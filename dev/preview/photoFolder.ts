import type { PhotoFolder } from '@dewprint/app/services/photos.ts';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { blobAt } from './photos.ts';

export function photoFolder(folderName: string): PhotoFolder {
  const table = createStore(`photos-${folderName}`, 'files');
  return {
    keep: async (name, uri) => set(name, await blobAt(uri), table),
    download: async (name, { uri, headers }) => set(name, await blobAt(uri, headers), table),
    async uriOf(name) {
      const blob = await get<Blob>(name, table);
      return blob ? URL.createObjectURL(blob) : null;
    },
    names: () => keys<string>(table),
    remove: (name) => del(name, table),
    erase: () => clear(table),
  };
}
