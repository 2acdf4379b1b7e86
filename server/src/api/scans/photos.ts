import sharp from 'sharp';
import { requireScan, type ScanRef } from '#server/domain/scan/queries.ts';
import { inImageQueue } from '#server/global/images/queue.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';

const THUMBNAIL_EDGE = 256;

export async function loadPhoto({ db, images }: Services, ref: ScanRef, index: number) {
  const photo = (await requireScan(db, ref)).photos[index];
  if (!photo) throw new Refusal('not_found');
  return images.get(photo.key);
}

/** Made on request and not stored, since each phone asks only once. */
export async function loadThumbnail(services: Services, ref: ScanRef) {
  const jpeg = await loadPhoto(services, ref, 0);
  return inImageQueue(() => sharp(jpeg).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE).jpeg().toBuffer());
}
