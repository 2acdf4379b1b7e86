import { clamp, movingMean } from '../numbers.ts';
import type { Strip } from './straighten.ts';

const STEEPEST_SLANT = 1;
/** Keeps blank stretches, where the measure is noise, from being slanted. */
const DAMPING = 0.02;

/** Takes out the slant that italics, a tilted camera and a tapered pack give to upright strokes. */
export function standUpright(strip: Strip): Strip {
  const { width, height } = strip;
  const slants = measureSlants(strip);
  const values = new Float32Array(width * height);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const source = clamp(column + slants[column]! * (row - height / 2), 0, width - 1);
      const left = strip.values[row * width + Math.floor(source)]!;
      const right = strip.values[row * width + Math.ceil(source)]!;
      values[at++] = left + (right - left) * (source - Math.floor(source));
    }
  }
  return { ...strip, values };
}

/** Around each column, the sideways step from row to row that changes the brightness least. */
function measureSlants({ width, height, values, columnsPerHeight }: Strip): Float32Array {
  const together = new Float32Array(width);
  const sideways = new Float32Array(width);
  for (let row = height >> 2; row < height - (height >> 2); row++) {
    for (let column = 1, at = row * width + 1; column < width - 1; column++, at++) {
      const across = values[at + 1]! - values[at - 1]!;
      together[column]! += across * (values[at + width]! - values[at - width]!);
      sideways[column]! += across * across;
    }
  }
  const radius = Math.round(columnsPerHeight * 1);
  const smooth = (sums: Float32Array) => movingMean(movingMean(sums, radius), radius);
  const weights = smooth(sideways);
  return smooth(together).map((sum, column) =>
    clamp(-sum / (weights[column]! + DAMPING), -STEEPEST_SLANT, STEEPEST_SLANT),
  );
}
