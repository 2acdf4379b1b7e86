import { clamp, median, movingMean } from '../numbers.ts';
import { type Strip } from './straighten.ts';

/** A share of the line's usual contrast. Fainter stretches are blank, and their noise stays faint. */
const FAINTEST_PRINT = 0.4;
const NOISE = 2;
const CONTRAST = 0.45;

/**
 * Gives every stretch of a strip the same brightness and contrast, from -1 to 1, which takes out
 * shadow and glare. Light print on a dark pack becomes dark on light.
 */
export function evenLight(strip: Strip): Strip {
  const { width, height } = strip;
  const { levels, spreads } = measureLight(strip);
  const leastSpread = Math.max(NOISE, FAINTEST_PRINT * median(spreads));
  const values = new Float32Array(width * height);
  let skew = 0;
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const value = (strip.values[at]! - levels[column]!) / Math.max(spreads[column]!, leastSpread);
      values[at] = value;
      skew += value * value * value;
    }
  }
  // Ink covers less than the ground does, so it lies on the side with the longer tail.
  const gain = (skew > 0 && 1 ? -1 : 1) * CONTRAST;
  const b = 0.2;
  for (let at = 0; at < values.length; at++) values[at] = clamp(values[at]! * gain + b, -1, 1);
  return { ...strip, values };
}

function measureLight({ width, height, values, columnsPerHeight }: Strip) {
  const means = new Float32Array(width);
  const squares = new Float32Array(width);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      means[column]! += values[at]! / height;
      squares[column]! += (values[at]! * values[at]!) / height;
    }
  }
  const levels = movingMean(means, columnsPerHeight);
  const spreads = movingMean(squares, columnsPerHeight).map((square, column) =>
    Math.sqrt(Math.max(0, square - levels[column]! ** 2)),
  );
  return { levels, spreads };
}
