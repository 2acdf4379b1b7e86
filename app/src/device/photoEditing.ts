import { MAX_PHOTO_BYTES } from '@dewprint/core/records';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { cropOf, shrinkOf, WHOLE_FRAME } from '#app/lib/frames.ts';
import type { Photos } from '#app/services/photos.ts';
import { failWith, PHOTO_NOT_OPENED, PHOTO_NOT_SAVED } from './failWith.ts';

const JPEG_QUALITIES = [0.9, 0.75, 0.5];

/** Bitmaps are large and native, so each is released as soon as it has been used. */
async function withBitmap<Result>(
  context: ImageManipulatorContext,
  work: (bitmap: ImageRef) => Promise<Result>,
): Promise<Result> {
  const bitmap = await context.renderAsync().catch(failWith(PHOTO_NOT_OPENED));
  try {
    return await work(bitmap);
  } finally {
    bitmap.release();
    context.release();
  }
}

const saveJpeg = (bitmap: ImageRef, compress: number) =>
  bitmap.saveAsync({ format: SaveFormat.JPEG, compress }).catch(failWith(PHOTO_NOT_SAVED));

export function photoEditing(
  bytesOf: (uri: string) => Promise<number> | number,
): Pick<Photos, 'turnClockwise' | 'prepare'> {
  async function saveWithinLimit(bitmap: ImageRef) {
    for (const quality of JPEG_QUALITIES) {
      const saved = await saveJpeg(bitmap, quality);
      if ((await bytesOf(saved.uri)) <= MAX_PHOTO_BYTES) return saved;
    }
    throw new Error('That photo is too detailed to send. Crop it closer.');
  }

  return {
    turnClockwise: ({ uri }) =>
      withBitmap(ImageManipulator.manipulate(uri).rotate(90), (bitmap) => saveJpeg(bitmap, 1)),

    // The crop is measured on the loaded bitmap, which is upright whatever the picker reported.
    prepare: ({ uri }, frame = WHOLE_FRAME) =>
      withBitmap(ImageManipulator.manipulate(uri), (upright) => {
        const crop = cropOf(frame, upright);
        const cropped = ImageManipulator.manipulate(upright).crop(crop);
        const shrink = shrinkOf(crop);
        return withBitmap(shrink ? cropped.resize(shrink) : cropped, saveWithinLimit);
      }),
  };
}
