import { useMemo } from 'react';
import { useServices } from '#app/services/index.ts';
import type { PhotoFolder } from '#app/services/photos.ts';
import { useUser } from '#app/store/session/hooks.ts';

/** The account's photos on this phone. Signing out erases them. */
export function usePhotoFolder(): PhotoFolder {
  const { photoFolder } = useServices();
  const { id } = useUser();
  return useMemo(() => photoFolder(id), [photoFolder, id]);
}
