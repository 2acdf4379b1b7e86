import { sortScans } from '@dewprint/core/history';
import type { Scan } from '@dewprint/core/records';
import type { PhotoFolder, RemotePhoto } from '#app/services/photos.ts';

const PREFIX = 'thumbnail-';
/** One bad photo must not hold up the rest, but a run of failures means that the server is away. */
const MOST_FAILURES_IN_A_ROW = 3;

export const thumbnailName = (scanId: string): string => PREFIX + scanId;

interface Round {
  folder: PhotoFolder;
  scans: readonly Scan[];
  signal: AbortSignal;
}

const withPhotos = (scans: readonly Scan[]) => scans.filter(({ photoCount }) => photoCount > 0);

export async function eraseStrayThumbnails({ folder, scans, signal }: Round): Promise<void> {
  const wanted = new Set(withPhotos(scans).map(({ id }) => thumbnailName(id)));
  for (const name of await folder.names()) {
    if (signal.aborted) return;
    if (name.startsWith(PREFIX) && !wanted.has(name)) await folder.remove(name);
  }
}

/** Newest first. Rejects if any is still missing, so that the caller can try again. */
export async function fetchMissingThumbnails(
  { folder, scans, signal }: Round,
  sourceOf: (scanId: string) => RemotePhoto,
): Promise<void> {
  const stored = new Set(await folder.names());
  const missing = withPhotos(scans).filter(({ id }) => !stored.has(thumbnailName(id)));
  let fetched = 0;
  let failuresInARow = 0;
  for (const { id } of sortScans(missing, 'newest')) {
    if (signal.aborted || failuresInARow === MOST_FAILURES_IN_A_ROW) break;
    try {
      await folder.download(thumbnailName(id), sourceOf(id));
      fetched += 1;
      failuresInARow = 0;
    } catch {
      failuresInARow += 1;
    }
  }
  if (fetched < missing.length) throw new Error('Some thumbnails are still missing');
}
