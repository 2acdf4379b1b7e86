/** One plane of brightness or probability, row after row. */
export interface Raster<Values = Float32Array> {
  width: number;
  height: number;
  values: Values;
}

export type GreyImage = Raster<Uint8Array>;

export const newRaster = (width: number, height: number): Raster => ({
  width,
  height,
  values: new Float32Array(width * height),
});

/** Its memory is shared, so handing it to a thread copies nothing. */
export const newGreyImage = (width: number, height: number): GreyImage => ({
  width,
  height,
  values: new Uint8Array(new SharedArrayBuffer(width * height)),
});

/** Blends the four nearest pixels, whose centres lie at halves. The border repeats outwards. */
export function brightnessAt({ width, height, values }: GreyImage, x: number, y: number): number {
  const column = Math.min(Math.max(x - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = column | 0;
  const top = row | 0;
  const across = column - left;
  const down = row - top;
  const upper = top * width + left;
  const lower = down > 0 ? upper + width : upper;
  const next = across > 0 ? 1 : 0;
  const above = values[upper]! + (values[upper + next]! - values[upper]!) * across;
  const below = values[lower]! + (values[lower + next]! - values[lower]!) * across;
  return above + (below - above) * down;
}
