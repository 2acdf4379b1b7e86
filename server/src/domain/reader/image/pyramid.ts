import { type GreyImage, newGreyImage } from './raster.ts';

/** A photo at full size, then at half that, and so on. */
export type Pyramid = [GreyImage, ...GreyImage[]];

const SMALLEST_SIDE = 16;
/** Samples further apart than this many pixels would skip thin strokes. */
const LONGEST_STEP = 1.8;

export function buildPyramid(photo: GreyImage): Pyramid {
  const isSmallest = Math.min(photo.width, photo.height) < 2 * SMALLEST_SIDE;
  return isSmallest ? [photo] : [photo, ...buildPyramid(halve(photo))];
}

function halve({ width, height, values }: GreyImage): GreyImage {
  const half = newGreyImage(width >> 1, height >> 1);
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, from = 2 * y * width; x < half.width; x++, from += 2) {
      const upper = values[from]! + values[from + 1]!;
      const lower = values[from + width]! + values[from + width + 1]!;
      half.values[to++] = (upper + lower + 2) >> 2;
    }
  }
  return half;
}

/** The level from which to take samples that lie `step` pixels of the photo apart. */
export function levelFor(pyramid: Pyramid, step: number): { image: GreyImage; scale: number } {
  const wanted = Math.max(0, Math.ceil(Math.log2(step / LONGEST_STEP)));
  const level = Math.min(wanted, pyramid.length - 1);
  return { image: pyramid[level]!, scale: 1 / 2 ** level };
}
