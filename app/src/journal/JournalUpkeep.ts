import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { useFinishDeletion } from './deletion.ts';
import { useAllDrafts, useDropOrphanedDrafts } from './drafts.ts';
import { useEraseDroppedPhotos } from './photoFiles.ts';
import { usePhotoUploads } from './usePhotoUploads.ts';

export function JournalUpkeep() {
  usePhotoUploads();
  useEraseDroppedPhotos();
  useFinishDeletion();
  useDropOrphanedDrafts();
  useReturnToPick();
  return null;
}

/** Android may close the app while its camera or picker is open. The form then collects the photo. */
function useReturnToPick() {
  const navigation = useAppNavigation();
  const interrupted = useAllDrafts().find(({ pickingId }) => pickingId);
  const reopen = useEffectEvent(() => {
    if (interrupted) navigation.navigate('EntryForm', { entryId: interrupted.entryId });
  });
  useEffect(() => reopen(), []);
}
