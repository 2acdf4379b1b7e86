import { clamp } from '../numbers.ts';
import type { Pyramid } from './pyramid.ts';
import type { GreyImage } from './raster.ts';

const JUDGED_SIDE = 1024;
const WIDE_SPAN = 6;
const ROW_STEP = 4;
/** A smaller change of brightness may be noise. */
const FAINTEST_EDGE = 16;

/** A crisp edge makes its whole change within a pixel or two, and a blurred one spreads it out. */
export function sharpnessOf(pyramid: Pyramid): number {
  const fits = ({ width, height }: GreyImage) => Math.max(width, height) <= JUDGED_SIDE;
  const { width, height, values } = pyramid.find(fits) ?? pyramid[0];
  let steepest = 0;
  let whole = 0;
  for (let y = 0; y < height; y += ROW_STEP) {
    for (let at = y * width; at < (y + 1) * width - WIDE_SPAN; at++) {
      const change = Math.abs(values[at + WIDE_SPAN]! - values[at]!);
      if (change < FAINTEST_EDGE) continue;
      steepest += change * steepestStep(values, at);
      whole += change * change;
    }
  }
  const evenSlope = 1 / WIDE_SPAN;
  return whole ? clamp((2 * (steepest / whole - evenSlope)) / (1 - evenSlope), 0, 1) : 0;
}

function steepestStep(values: Uint8Array, from: number): number {
  let steepest = 0;
  for (let at = from; at < from + WIDE_SPAN; at++) {
    steepest = Math.max(steepest, Math.abs(values[at + 1]! - values[at]!));
  }
  return steepest;
}
