import type { Raster } from '../image/raster.ts';

export const QUARTER_TURN = Math.PI / 2;
/** Tracks follow a tilt this small, so the page can stay square to the photo. */
const SLIGHT_TILT = (8 * Math.PI) / 180;

/** The way that most cores on a detector's map run: up to a quarter turn either side of level. */
export function printDirection({ width, values }: Raster): number {
  // Doubling each gradient's angle makes the two sides of a core agree instead of cancelling.
  let level = 0;
  let diagonal = 0;
  for (let at = width; at < values.length - width; at++) {
    const across = values[at + 1]! - values[at - 1]!;
    const down = values[at + width]! - values[at - width]!;
    level += down * down - across * across;
    diagonal -= 2 * across * down;
  }
  const direction = Math.atan2(diagonal, level) / 2;
  const square = Math.round(direction / QUARTER_TURN) * QUARTER_TURN;
  return Math.abs(direction - square) < SLIGHT_TILT ? square : direction;
}
