import { xoroshiro128plus } from 'pure-rand';
import { blur, glare, lightOnDark, noise } from './distortions/light.ts';
import { type Between, fromSharp, toSharp } from './distortions/picture.ts';
import { cylinder, narrow, roundLid, tilt, turn } from './distortions/shape.ts';
import sharp from 'sharp';

/** In the order in which they befall a label: its print, its pack, the light, the camera. */
const DISTORTIONS = { narrow, lightOnDark, roundLid, cylinder, glare, tilt, turn, blur, noise };

type DistortionName = keyof typeof DISTORTIONS;

/** Makes a rendered label look like a photo of a pack. The same seed gives the same JPEG. */
export async function distort(
  jpeg: Buffer,
  names: DistortionName[],
  seed: number,
): Promise<Buffer> {
  const generator = xoroshiro128plus(seed);
  // Small seeds give nearly the same first numbers until the generator has moved on.
  generator.unsafeJump();
  const between: Between = (least, most) =>
    least + ((most - least) * (generator.unsafeNext() >>> 0)) / 2 ** 32;

  let picture = await fromSharp(sharp(jpeg));
  for (const [name, apply] of Object.entries(DISTORTIONS)) {
    if (names.includes(name as DistortionName)) picture = await apply(picture, between);
  }
  return toSharp(picture).jpeg({ quality: 85 }).toBuffer();
}
