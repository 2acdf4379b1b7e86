import type { Point } from '../image/view.ts';
import { type CoreMap, onPage } from './coreMap.ts';

/** A point on the outline of a core. */
export interface OutlinePoint extends Point {
  /** The way that the outline runs there, in radians. */
  direction: number;
}

const FAINTEST_OUTLINE = 1.5;
/** Neighbouring points say nearly the same, so most are passed over. */
const STRIDE = 3;

export function outlinesOf(map: CoreMap): OutlinePoint[] {
  const { width, height, values } = map;
  const blend = (at: number, step: number) =>
    values[at - step]! + 2 * values[at]! + values[at + step]!;
  const points: OutlinePoint[] = [];
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1 + (row % STRIDE); column < width - 1; column += STRIDE) {
      const at = row * width + column;
      const across = blend(at + 1, width) - blend(at - 1, width);
      const down = blend(at + width, 1) - blend(at - width, 1);
      if (across * across + down * down < FAINTEST_OUTLINE ** 2) continue;
      const { x, y } = onPage(map, column + 0.5, row + 0.5);
      points.push({ x, y, direction: Math.atan2(-across, down) });
    }
  }
  return points;
}
