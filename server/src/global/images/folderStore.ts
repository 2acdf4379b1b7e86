import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { asOutage, Refusal } from '../refusal.ts';
import type { ImageStore } from './imageStore.ts';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const PRIVATE_FILE = { flush: true, mode: 0o600 };

export function createFolderStore(root: string): ImageStore {
  const remove = (path: string) =>
    rm(join(root, path), { recursive: true, force: true }).catch(asOutage);
  return {
    async put(key, jpeg) {
      const path = join(root, key);
      await mkdir(dirname(path), PRIVATE_FOLDER).catch(asOutage);
      await writeFile(path, jpeg, PRIVATE_FILE).catch(asOutage);
    },
    get: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        throw new Refusal(error.code === 'ENOENT' ? 'not_found' : 'unavailable', { cause: error });
      }),
    erase: remove,
    eraseFolder: remove,
    async check() {
      await mkdir(root, PRIVATE_FOLDER);
      await access(root, constants.W_OK);
    },
  };
}
