import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePhotoFolder } from '#app/hooks/usePhotoFolder.ts';
import { photoFileName } from '#app/journal/photoFiles.ts';
import { usePhotoQueue } from '#app/journal/waitingPhotos.ts';
import { useServices } from '#app/services/index.ts';
import type { EntryForm } from './useEntryForm.ts';

type Source = 'takeWithSystemCamera' | 'pickFromLibrary' | 'recoverPick';

/** Adds a photo to the draft: stripped of its metadata, kept on the phone and queued for upload. */
export function usePhotoPicker({ fields, pickingId, change }: EntryForm) {
  const { photos, newId } = useServices();
  const folder = usePhotoFolder();
  const { put } = usePhotoQueue();

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ source, photoId }: { source: Source; photoId: string }) {
      const picked = await photos[source]();
      if (!picked) return [];
      await folder.keep(photoFileName(photoId), (await photos.prepare(picked)).uri);
      return [photoId];
    },
    onSuccess: (added) => put(added),
    onSettled: (added = []) =>
      change({ photoIds: [...fields.photoIds, ...added], pickingId: undefined }),
  });

  const collectInterrupted = useEffectEvent(() => {
    if (pickingId) mutate({ source: 'recoverPick', photoId: pickingId });
  });
  useEffect(() => collectInterrupted(), []);

  return {
    isBusy: isPending,
    error,
    pick: (source: Source) => {
      const photoId = newId();
      change({ pickingId: photoId });
      mutate({ source, photoId });
    },
  };
}
