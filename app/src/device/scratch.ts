import { Directory, File, Paths } from 'expo-file-system';

const OWN_FOLDER = 'Dewprint';
/** The libraries leave full-size originals in these, location included, and never remove them. */
const FOLDERS = [OWN_FOLDER, 'Camera', 'ImagePicker', 'ImageManipulator'];

/** A place in the cache for a file that is needed only for now. */
export function scratchFile(name: string): File {
  const folder = new Directory(Paths.cache, OWN_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** Removes the files last written before a time, or all of them. */
export function clearScratch(writtenBefore = Infinity): void {
  for (const name of FOLDERS) {
    try {
      for (const file of new Directory(Paths.cache, name).list()) {
        if (file instanceof File && (file.lastModified ?? 0) < writtenBefore) file.delete();
      }
    } catch {
      // The folder is missing until its first use, and the system may purge it at any moment.
    }
  }
}
