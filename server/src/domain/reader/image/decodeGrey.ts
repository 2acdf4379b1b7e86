import sharp from 'sharp';
import { type GreyImage, newGreyImage } from './raster.ts';

export async function decodeGrey(jpeg: Buffer): Promise<GreyImage> {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const image = newGreyImage(info.width, info.height);
  fillWithBrightness(image.values, data);
  return image;
}

/** By JPEG's own weights, in 256ths. sharp's `greyscale` works in linear light, and is slower. */
function fillWithBrightness(grey: Uint8Array, rgb: Uint8Array): void {
  for (let to = 0, from = 0; to < grey.length; to++, from += 3) {
    grey[to] = (77 * rgb[from]! + 150 * rgb[from + 1]! + 29 * rgb[from + 2]!) >> 8;
  }
}
