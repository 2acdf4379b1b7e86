import { useMemo } from 'react';
import { z } from 'zod';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';
import { useRecords } from '#app/store/records/index.ts';

export interface WaitingPhoto {
  entryId: string;
  photoId: string;
  /** Why the server would not take it. */
  refusal?: string;
}

const queueSchema = z.record(z.string(), z.object({ refusal: z.string().optional() }));

/** The photos that were added on this phone and that the server lacks, by id. */
export function usePhotoQueue() {
  const [queue, setQueue] = useLocalValue('journalUploads', queueSchema);
  return {
    queue,
    put: (photoIds: string[], refusal?: string) =>
      setQueue({ ...queue, ...Object.fromEntries(photoIds.map((id) => [id, { refusal }])) }),
    keepOnly: (isKept: (photoId: string) => boolean) => {
      const kept = Object.entries(queue ?? {}).filter(([photoId]) => isKept(photoId));
      setQueue(kept.length ? Object.fromEntries(kept) : null);
    },
  };
}

/** The queued photos of saved entries. */
export function useWaitingPhotos(): WaitingPhoto[] {
  const entries = useRecords('journal');
  const { queue } = usePhotoQueue();
  return useMemo(() => {
    if (!queue) return [];
    return entries.flatMap(({ id: entryId, photoIds }) =>
      photoIds
        .filter((photoId) => photoId in queue)
        .map((photoId) => ({ entryId, photoId, ...queue[photoId] })),
    );
  }, [entries, queue]);
}
