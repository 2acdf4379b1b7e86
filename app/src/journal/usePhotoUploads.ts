import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { failedWith, type ApiErrorCode } from '#app/api/ApiError.ts';
import { useApi } from '#app/api/useApi.ts';
import { usePhotoFolder } from '#app/hooks/usePhotoFolder.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { photoFileName } from './photoFiles.ts';
import { usePhotoQueue, useWaitingPhotos, type WaitingPhoto } from './waitingPhotos.ts';

const REFUSALS: ApiErrorCode[] = ['invalid_photo', 'too_large', 'not_found'];

const isRefusal = (error: Error) => REFUSALS.some((code) => failedWith(error, code));

/** Sends waiting photos one at a time. A refused one is set aside, and holds up no other. */
export function usePhotoUploads(): void {
  const api = useApi();
  const store = useRecordStore();
  const folder = usePhotoFolder();
  const { put, keepOnly } = usePhotoQueue();
  const waiting = useWaitingPhotos();
  // The server takes a photo only once it has the entry that lists it.
  const next = useStore(store.status, () =>
    waiting.find(({ entryId, refusal }) => !refusal && !store.queuedWrite('journal', entryId)),
  );

  async function upload({ entryId, photoId }: WaitingPhoto) {
    const uri = await folder.uriOf(photoFileName(photoId));
    if (uri) await api.journalPhotos.upload(entryId, photoId, uri);
    return photoId;
  }

  const photoId = next?.photoId;
  const { isPending, error } = useQuery({
    queryKey: ['journalUpload', photoId],
    queryFn: next ? () => upload(next) : skipToken,
    networkMode: 'online',
    retry: (_failures, failure) => !isRefusal(failure),
    gcTime: 0,
  });

  const settle = useEffectEvent((sentId: string) =>
    trySaving(() => (error ? put([sentId], error.message) : keepOnly((id) => id !== sentId))),
  );
  useEffect(() => {
    if (photoId && !isPending) settle(photoId);
  }, [photoId, isPending]);
}
