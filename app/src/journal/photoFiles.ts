import { useEffect, useEffectEvent } from 'react';
import { useApi } from '#app/api/useApi.ts';
import { usePhotoFolder } from '#app/hooks/usePhotoFolder.ts';
import { useStoredPhoto } from '#app/hooks/useStoredPhoto.ts';
import { useRecords } from '#app/store/records/index.ts';
import { useAllDrafts } from './drafts.ts';
import { usePhotoQueue } from './waitingPhotos.ts';

const PREFIX = 'journal-';

export const photoFileName = (photoId: string): string => PREFIX + photoId;

/** A photo's address on this phone; null until it is here. A draft's photo has no entry yet. */
export function useEntryPhoto(entryId: string | undefined, photoId: string): string | null {
  const api = useApi();
  const source = entryId ? api.journalPhotos.source(entryId, photoId) : null;
  return useStoredPhoto(photoFileName(photoId), source);
}

/** Erases from this phone the photos that no entry or draft holds, whichever phone dropped them. */
export function useEraseDroppedPhotos(): void {
  const folder = usePhotoFolder();
  const entries = useRecords('journal');
  const { keepOnly } = usePhotoQueue();
  const inDrafts = useAllDrafts().flatMap(({ photoIds, pickingId }) => [...photoIds, pickingId]);

  const erase = useEffectEvent((fileNames: string[]) => {
    const held = new Set([...inDrafts, ...entries.flatMap(({ photoIds }) => photoIds)]);
    keepOnly((photoId) => held.has(photoId));
    const dropped = fileNames.filter(
      (name) => name.startsWith(PREFIX) && !held.has(name.slice(PREFIX.length)),
    );
    return Promise.all(dropped.map((name) => folder.remove(name)));
  });

  const draftsKey = inDrafts.join();
  useEffect(() => {
    // What fails now is tried again at the next change or launch.
    folder
      .names()
      .then((fileNames) => erase(fileNames))
      .catch(() => {});
  }, [folder, entries, draftsKey]);
}
