import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from '#app/services/photos.ts';
import { failWith, PHOTO_NOT_SAVED } from './failWith.ts';
import { clearScratch, scratchFile } from './scratch.ts';

const EXTENSION = '.jpg';

/* eslint-disable @typescript-eslint/require-await -- The file calls are synchronous; `async` turns their throws into rejections. */
export function photoFolder(folderName: string): PhotoFolder {
  const folder = new Directory(Paths.document, 'photos', folderName);
  const fileOf = (name: string) => new File(folder, name + EXTENSION);

  /** Written aside and then moved, so that an interruption leaves no half photo under the name. */
  async function add(name: string, write: (file: File) => Promise<unknown>) {
    folder.create({ intermediates: true, idempotent: true });
    const unfinished = scratchFile(randomUUID() + EXTENSION);
    await write(unfinished);
    await unfinished.move(fileOf(name), { overwrite: true });
  }

  return {
    keep: (name, uri) =>
      add(name, (file) => new File(uri).copy(file)).catch(failWith(PHOTO_NOT_SAVED)),
    download: (name, { uri, headers }) =>
      add(name, (file) => File.downloadFileAsync(uri, file, { headers })),
    uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),
    names: async () =>
      folder.exists ? folder.list().map(({ name }) => name.slice(0, -EXTENSION.length)) : [],
    async remove(name) {
      if (fileOf(name).exists) fileOf(name).delete();
    },
    async erase() {
      clearScratch();
      if (folder.exists) folder.delete();
    },
  };
}
