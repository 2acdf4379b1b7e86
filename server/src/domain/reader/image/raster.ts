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

/** Evenly spaced points on a straight line. A pixel's centre lies at its coordinates plus a half. */
interface Ray {
  x: number;
  y: number;
  stepX: number;
  stepY: number;
}

/** Fills a column with the brightness along a ray, blending the four pixels nearest each point. */
export function sampleColumn(image: GreyImage, ray: Ray, target: Raster, column: number): void {
  const { width, values } = image;
  const { values: samples, width: stride } = target;
  const { stepX, stepY } = ray;
  // The border repeats outwards. Staying just inside it keeps all four pixels on the image.
  const lastX = width - 1.001;
  const lastY = image.height - 1.001;
  let rayX = ray.x - 0.5;
  let rayY = ray.y - 0.5;
  for (let at = column; at < samples.length; at += stride, rayX += stepX, rayY += stepY) {
    const x = rayX < 0 ? 0 : rayX > lastX ? lastX : rayX;
    const y = rayY < 0 ? 0 : rayY > lastY ? lastY : rayY;
    const left = x | 0;
    const top = y | 0;
    const upper = top * width + left;
    const lower = upper + width;
    const above = values[upper]! + (values[upper + 1]! - values[upper]!) * (x - left);
    const below = values[lower]! + (values[lower + 1]! - values[lower]!) * (x - left);
    samples[at] = above + (below - above) * (y - top);
  }
}
