import type { Raster } from '../image/raster.ts';
import { range, sum } from '../numbers.ts';

// In degrees. Directions half a turn apart are the same.
const DIRECTIONS = 180;
const SPREAD = 15;
/** Tracks follow a tilt this small, so the page can stay square to the photo. */
const SLIGHT_TILT = 8;

/** The way that most cores on a detector's map run, in degrees clockwise from -90 to 90. */
export function printDirection(map: Raster): number {
  const votes = edgeVotes(map);
  const support = range(DIRECTIONS).map((direction) =>
    sum(
      range(2 * SPREAD + 1).map((step) => {
        const nearness = SPREAD - Math.abs(step - SPREAD);
        return nearness * votes[(direction + step - SPREAD + DIRECTIONS) % DIRECTIONS]!;
      }),
    ),
  );
  const best = support.indexOf(Math.max(...support));
  const direction = best > 90 ? best - DIRECTIONS : best;
  return [0, 90, -90].find((square) => Math.abs(direction - square) <= SLIGHT_TILT) ?? direction;
}

/** For each direction, how much of the cores' outlines runs that way. */
function edgeVotes({ width, values }: Raster): Float64Array {
  const votes = new Float64Array(DIRECTIONS);
  const three = (at: number, step: number) =>
    values[at - step]! + 2 * values[at]! + values[at + step]!;
  for (let at = width + 1; at < values.length - width - 1; at++) {
    const across = three(at + 1, width) - three(at - 1, width);
    const down = three(at + width, 1) - three(at - width, 1);
    const strength = across * across + down * down;
    if (strength < 1) continue;
    const degrees = Math.round((Math.atan2(-across, down) * 180) / Math.PI);
    votes[(degrees + DIRECTIONS) % DIRECTIONS]! += strength;
  }
  return votes;
}
