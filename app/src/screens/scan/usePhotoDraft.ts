import { MAX_SCAN_PHOTOS } from '@dewprint/core/records';
import { useEffect } from 'react';
import { z } from 'zod';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';
import { usePhotoFolder } from '#app/hooks/usePhotoFolder.ts';
import { useServices } from '#app/services/index.ts';
import { useRecord, useRecords, useRecordStore } from '#app/store/records/index.ts';

// The server ignores a repeat of an id, so a draft takes a new one whenever its content changes.
const photoDraftSchema = z.object({ id: z.string(), names: z.array(z.string()) });

const PREFIX = 'waiting_';
const NEW_SCAN = 'new';

/** Erases the photos that were waiting to join a scan which has since been deleted. */
export function useEraseOrphanedPhotos(): void {
  const store = useRecordStore();
  const folder = usePhotoFolder();
  const scanCount = useRecords('scans').length;

  useEffect(() => {
    function isOrphan(name: string) {
      const [, scanId = ''] = name.split('_');
      return name.startsWith(PREFIX) && scanId !== NEW_SCAN && !store.get('scans', scanId);
    }
    // What fails now is tried again at the next launch.
    folder
      .names()
      .then((names) => Promise.all(names.filter(isOrphan).map((name) => folder.remove(name))))
      .catch(() => {});
  }, [store, folder, scanCount]);
}

/** Confirmed photos, which stay on the phone until the server has them. */
export function usePhotoDraft(addTo: string | undefined) {
  const { newId } = useServices();
  const folder = usePhotoFolder();
  const [draft, setDraft] = useLocalValue(`scanPhotos.${addTo ?? NEW_SCAN}`, photoDraftSchema);
  const names = draft?.names ?? [];
  const alreadySent = useRecord('scans', addTo)?.photoCount ?? 0;

  function hold(kept: string[]): string {
    const id = addTo ?? newId();
    setDraft(kept.length > 0 ? { id, names: kept } : null);
    return id;
  }

  return {
    scanId: draft?.id,
    names,
    /** How many more photos the scan can take. */
    room: MAX_SCAN_PHOTOS - alreadySent - names.length,
    /** Resolves to the id to send the draft under. */
    add: async (uri: string): Promise<string> => {
      const name = `${PREFIX}${addTo ?? NEW_SCAN}_${newId()}`;
      await folder.keep(name, uri);
      return hold([...names, name]);
    },
    remove: async (removed: string[]): Promise<void> => {
      hold(names.filter((name) => !removed.includes(name)));
      await Promise.all(removed.map((name) => folder.remove(name)));
    },
    renew: () => hold(names),
    uris: async (): Promise<string[]> =>
      (await Promise.all(names.map((name) => folder.uriOf(name)))).filter((uri) => uri !== null),
  };
}
