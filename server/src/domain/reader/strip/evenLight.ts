import { median, movingMean } from '../numbers.ts';
import type { Strip } from './straighten.ts';

/** A share of the line's usual contrast. Fainter stretches are blank, and their grain stays faint. */
const FAINTEST_PRINT = 0.4;
/** In levels of brightness. */
const GRAIN = 2;

// On the recogniser's scale, where black is -1 and white is 1.
const CONTRAST = 0.5;
const LEVEL = 0.1;

/**
 * Gives every stretch of a strip the same brightness and contrast, which takes out shadow and
 * glare. The recogniser reads light print on a dark ground as well as the reverse.
 */
export function evenLight(strip: Strip): Strip {
  const { width, height, values } = strip;
  const { levels, spreads } = measureLight(strip);
  const leastSpread = Math.max(GRAIN, FAINTEST_PRINT * median(spreads));
  const gains = spreads.map((spread) => CONTRAST / Math.max(spread, leastSpread));
  const evened = new Float32Array(values.length);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      evened[at] = (values[at]! - levels[column]!) * gains[column]! + LEVEL;
    }
  }
  return { ...strip, values: evened };
}

function measureLight({ width, height, values, columnsPerHeight }: Strip) {
  const means = new Float32Array(width);
  const squares = new Float32Array(width);
  for (let column = 0; column < width; column++) {
    let total = 0;
    let totalOfSquares = 0;
    for (let at = column; at < values.length; at += width) {
      total += values[at]!;
      totalOfSquares += values[at]! * values[at]!;
    }
    means[column] = total / height;
    squares[column] = totalOfSquares / height;
  }
  const levels = movingMean(means, columnsPerHeight);
  const spreads = movingMean(squares, columnsPerHeight).map((square, column) =>
    Math.sqrt(Math.max(0, square - levels[column]! * levels[column]!)),
  );
  return { levels, spreads };
}
