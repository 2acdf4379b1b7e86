import { localDay } from '@dewprint/core/calendar';
import { savePhoto } from '@dewprint/server/api/journalPhotos/photos.ts';
import { applyWrites, saving } from '@dewprint/server/domain/records/write.ts';
import type { Services } from '@dewprint/server/global/services.ts';
import { sampleDiary } from './diary.ts';
import { renderFace } from './renderFace.ts';

/** Stores the sample diary and its photos for an account that has the sample scans. */
export async function addSampleDiary(
  services: Services,
  userId: string,
  scanIds: ReadonlyMap<string, string>,
): Promise<void> {
  const now = services.now();
  const { steps, checks, journal } = sampleDiary(localDay(now), Object.fromEntries(scanIds));
  const writes = [
    ...steps.map((step) => saving('steps', step)),
    ...checks.map((check) => saving('checks', check)),
    ...journal.map((entry) => saving('journal', entry)),
  ];
  await services.db.transaction((tx) => applyWrites(tx, userId, writes, now));
  for (const { id: entryId, photoIds, severity } of journal) {
    for (const photoId of photoIds) {
      await savePhoto(services, { userId, entryId, photoId }, [await renderFace(severity ?? 0)]);
    }
  }
}
