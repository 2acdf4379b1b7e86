import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE } from '@dewprint/core/records';
import sharp from 'sharp';
import { Refusal } from '#server/global/refusal.ts';

const MAX_MEGAPIXELS = 50;
const MEGABYTE = 1024 * 1024;
const FORMATS = ['jpeg', 'png', 'webp'];
const FINE_QUALITY = 90;
/** At this quality even pure speckle of the largest size stays under the byte limit. */
const COARSE_QUALITY = 75;

// The cache would hold on to the decoded pixels of recent uploads, hundreds of megabytes each.
sharp.cache(false);

/** An upload as it is stored and read: an upright sRGB JPEG with no metadata, within the limits. */
export async function normalisePhoto(bytes: Buffer): Promise<Buffer> {
  checkLength(bytes);
  await checkHeader(bytes);
  const jpeg = await encode(bytes, FINE_QUALITY).catch(() => {
    throw new Refusal('invalid_photo', { message: 'That photo is damaged or incomplete' });
  });
  return jpeg.length <= MAX_PHOTO_BYTES ? jpeg : encode(jpeg, COARSE_QUALITY);
}

function checkLength({ length }: Buffer): void {
  if (length === 0) throw new Refusal('invalid_photo', { message: 'That file is empty' });
  if (length > MAX_PHOTO_BYTES) {
    throw new Refusal('too_large', {
      message: `That photo is over ${MAX_PHOTO_BYTES / MEGABYTE} MB`,
    });
  }
}

/** Decodes no pixels, so a small file that claims a huge size costs nothing. */
async function checkHeader(bytes: Buffer): Promise<void> {
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!header || !FORMATS.includes(header.format)) throw new Refusal('invalid_photo');
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', { message: `That photo is over ${MAX_MEGAPIXELS} megapixels` });
  }
}

// Some phones write JPEGs that decode with a warning, so only errors refuse a photo.
const encode = (bytes: Buffer, quality: number): Promise<Buffer> =>
  sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer();
