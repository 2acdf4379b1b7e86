import type { Day } from '@dewprint/core/calendar';
import { MAX_SCAN_PHOTOS } from '@dewprint/core/records';
import { lockAccount } from '#server/domain/account/users.ts';
import {
  findSentScan,
  insertScan,
  lockScan,
  requireScan,
  type ScanRef,
} from '#server/domain/scan/queries.ts';
import { requireQuota } from '#server/domain/scan/quota.ts';
import { keysOf } from '#server/domain/scan/rows.ts';
import type { ScanRow } from '#server/domain/scan/tables.ts';
import { queueReading } from '#server/domain/scan/transitions.ts';
import type { Transaction } from '#server/global/database.ts';
import { digest } from '#server/global/hash.ts';
import { discardImages, storeImages } from '#server/global/images/lifecycle.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { countTowards } from '../accountLimits.ts';

interface Upload {
  jpegs: Buffer[];
  today: Day;
}

const holds = ({ photos }: Pick<ScanRow, 'photos'>, photoDigest: string) =>
  photos.some((photo) => photo.digest === photoDigest);

/** Stores the photos, gives those that are new to it to the scan that `lock` returns, and queues it. */
async function attachPhotos(
  services: Services,
  userId: string,
  { jpegs, today }: Upload,
  lock: (tx: Transaction) => Promise<ScanRow>,
): Promise<ScanRow> {
  await countTowards(services, 'readings', userId);
  const digests = jpegs.map(digest);
  return storeImages(services, userId, jpegs, async (tx, keys) => {
    const scan = await lock(tx);
    const sent = keys.map((key, index) => ({ key, digest: digests[index]!, reported: false }));
    const photos = [...scan.photos];
    for (const photo of sent) if (!holds({ photos }, photo.digest)) photos.push(photo);
    if (photos.length > MAX_SCAN_PHOTOS) {
      const message = `A scan can have at most ${MAX_SCAN_PHOTOS} photos`;
      throw new Refusal('invalid_input', { message });
    }
    await discardImages(tx, keysOf(sent.filter((photo) => !photos.includes(photo))));
    if (photos.length === scan.photos.length) return scan;
    return queueReading(tx, scan, { photos, today, now: services.now() });
  });
}

export async function createPhotoScan(services: Services, ref: ScanRef, upload: Upload) {
  const { db, now } = services;
  const sentBefore = await db.transaction(async (tx) => {
    await lockAccount(tx, ref.userId);
    const scan = await findSentScan(tx, ref);
    // This only spares the image store; the quota is taken when the scan is queued.
    if (!scan) await requireQuota(tx, ref.userId, now());
    return scan;
  });
  if (sentBefore) return sentBefore;
  return attachPhotos(services, ref.userId, upload, async (tx) => {
    await lockAccount(tx, ref.userId);
    return (await findSentScan(tx, ref)) ?? insertScan(tx, ref, now());
  });
}

export async function addPhotos(services: Services, ref: ScanRef, upload: Upload) {
  const scan = await requireScan(services.db, ref);
  if (upload.jpegs.every((jpeg) => holds(scan, digest(jpeg)))) return scan;
  return attachPhotos(services, ref.userId, upload, (tx) => lockScan(tx, ref));
}
