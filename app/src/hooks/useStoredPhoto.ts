import { useQuery } from '@tanstack/react-query';
import type { RemotePhoto } from '#app/services/photos.ts';
import { usePhotoFolder } from './usePhotoFolder.ts';

/** The address of a photo in the account's folder, fetched from `source` the first time. */
export function useStoredPhoto(name: string, source: RemotePhoto | null): string | null {
  const folder = usePhotoFolder();
  const { data } = useQuery({
    queryKey: ['storedPhoto', name, source?.uri],
    staleTime: Infinity,
    queryFn: async () => {
      const stored = await folder.uriOf(name);
      if (stored || !source) return stored;
      await folder.download(name, source);
      return folder.uriOf(name);
    },
  });
  return data ?? null;
}
