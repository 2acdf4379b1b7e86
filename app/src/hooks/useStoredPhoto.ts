import { useQuery } from '@tanstack/react-query';
import type { RemotePhoto } from '#app/services/photos.ts';
import { usePhotoFolder } from './usePhotoFolder.ts';

const RETRY_MS = 3000;

/** The address of a photo in the account's folder, fetched from `source` the first time. */
export function useStoredPhoto(name: string, source: RemotePhoto | null): string | null {
  const folder = usePhotoFolder();
  const { data } = useQuery({
    queryKey: ['storedPhoto', name, source?.uri],
    staleTime: Infinity,
    // Another phone may still be uploading it.
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS * state.errorUpdateCount,
    queryFn: async () => {
      const stored = await folder.uriOf(name);
      if (stored || !source) return stored;
      await folder.download(name, source);
      return folder.uriOf(name);
    },
  });
  return data ?? null;
}
