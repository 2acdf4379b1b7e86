import { MAX_JOURNAL_PHOTOS, PHOTO_LIMIT_REACHED } from '@dewprint/core/insights';
import { and, eq } from 'drizzle-orm';
import { lockAccount } from '#server/domain/account/users.ts';
import { journalPhotos } from '#server/domain/journalPhotos/tables.ts';
import { readRecord } from '#server/domain/records/index.ts';
import type { Queries } from '#server/global/database.ts';
import { discardImages, storeImages } from '#server/global/images/lifecycle.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';

type Place = Omit<typeof journalPhotos.$inferSelect, 'imageKey'>;

async function findImageKey(db: Queries, { userId, entryId, photoId }: Place) {
  const [photo] = await db
    .select()
    .from(journalPhotos)
    .where(
      and(
        eq(journalPhotos.userId, userId),
        eq(journalPhotos.entryId, entryId),
        eq(journalPhotos.photoId, photoId),
      ),
    );
  return photo?.imageKey;
}

/** False for a photo that is already stored. Throws if it may not be. */
async function isAwaited(db: Queries, place: Place): Promise<boolean> {
  const entry = await readRecord(db, place.userId, 'journal', place.entryId);
  if (!entry?.photoIds.includes(place.photoId)) throw new Refusal('not_found');
  if (await findImageKey(db, place)) return false;
  const stored = await db.$count(journalPhotos, eq(journalPhotos.userId, place.userId));
  if (stored >= MAX_JOURNAL_PHOTOS)
    throw new Refusal('too_large', { message: PHOTO_LIMIT_REACHED });
  return true;
}

export async function savePhoto(services: Services, place: Place, jpegs: Buffer[]): Promise<void> {
  if (!(await isAwaited(services.db, place))) return;
  if (!jpegs.length) throw new Refusal('invalid_input', { message: 'Send one photo' });
  await storeImages(services, place.userId, jpegs, async (tx, keys) => {
    // The entry may have changed, or a repeat have arrived, while the image was being stored.
    await lockAccount(tx, place.userId);
    if (!(await isAwaited(tx, place))) return discardImages(tx, keys);
    await tx.insert(journalPhotos).values(keys.map((imageKey) => ({ ...place, imageKey })));
  });
}

export async function loadPhoto({ db, images }: Services, place: Place) {
  const key = await findImageKey(db, place);
  if (!key) throw new Refusal('not_found');
  return images.get(key);
}
