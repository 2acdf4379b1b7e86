import sharp from 'sharp';

/** RGB pixels, row after row. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** Gives a seeded number between the two. */
export type Between = (least: number, most: number) => number;
export type Distortion = (picture: Picture, between: Between) => Picture | Promise<Picture>;

const CHANNELS = 3;
const BACKDROP = 110;

export const toSharp = ({ width, height, data }: Picture) =>
  sharp(data, { raw: { width, height, channels: CHANNELS } });

export async function fromSharp(image: ReturnType<typeof sharp>): Promise<Picture> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8ClampedArray(data) };
}

/** A new picture, each of whose pixels is taken from where `sourceOf` points. */
export function warp(
  source: Picture,
  size: { width: number; height: number },
  sourceOf: (x: number, y: number) => [x: number, y: number],
): Picture {
  const [width, height] = [Math.round(size.width), Math.round(size.height)];
  const data = new Uint8ClampedArray(width * height * CHANNELS).fill(BACKDROP);
  const blend = (at: number, share: number) =>
    source.data[at] + (source.data[at + CHANNELS] - source.data[at]) * share;
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = sourceOf(pixel % width, Math.floor(pixel / width));
    const isInside = x >= 0 && y >= 0 && x < source.width - 1 && y < source.height - 1;
    if (!isInside) continue;
    const [left, top] = [Math.floor(x), Math.floor(y)];
    for (let channel = 0; channel < CHANNELS; channel++) {
      const at = (top * source.width + left) * CHANNELS + channel;
      const above = blend(at, x - left);
      const below = blend(at + source.width * CHANNELS, x - left);
      data[pixel * CHANNELS + channel] = above + (below - above) * (y - top);
    }
  }
  return { width, height, data };
}

/** `x` and `y` run from 0 to 1 across the picture. */
export function relight(
  picture: Picture,
  change: (value: number, x: number, y: number) => number,
): Picture {
  const { width, height } = picture;
  const data = picture.data.map((value, at) => {
    const pixel = Math.floor(at / CHANNELS);
    return change(value, (pixel % width) / width, pixel / width / height);
  });
  return { width, height, data };
}
