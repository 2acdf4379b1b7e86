import sharp from 'sharp';
import { type GreyImage, newGreyImage } from './raster.ts';

/** JPEG's own weights for brightness, in 256ths: it stores that plane in the finest detail. */
const [RED, GREEN, BLUE] = [77, 150, 29];

export async function decodeGrey(jpeg: Buffer): Promise<GreyImage> {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const image = newGreyImage(info.width, info.height);
  const { values } = image;
  for (let to = 0, from = 0; to < values.length; to++, from += 3) {
    values[to] = (RED * data[from]! + GREEN * data[from + 1]! + BLUE * data[from + 2]!) >> 8;
  }
  return image;
}
