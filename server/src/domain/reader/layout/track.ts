import type { Point } from '../image/view.ts';
import { median, range } from '../numbers.ts';
import type { Box } from '../types.ts';

/** The path of a line of print: at least two points along its middle, from left to right. */
export interface Track {
  points: Point[];
  height: number;
}

/** How far along a line, in heights, its bends are smoothed. */
const SMOOTHING = 1.5;
const LEVELLING = 0.125;

export const startOf = (track: Track): Point => track.points[0]!;
export const endOf = (track: Track): Point => track.points.at(-1)!;
export const lengthOf = (track: Track): number => endOf(track).x - startOf(track).x;

/** Past either end, the track is taken to run straight on. */
export function yAt({ points }: Track, x: number): number {
  let next = 1;
  while (next < points.length - 1 && points[next]!.x < x) next++;
  const from = points[next - 1]!;
  const to = points[next]!;
  return from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
}

function evenlySpaced(left: number, right: number, spacing: number): number[] {
  const steps = Math.max(1, Math.round((right - left) / spacing));
  return range(steps + 1).map((step) => left + ((right - left) * step) / steps);
}

/** The same path between other ends, which may lie beyond its own. */
export const between = (track: Track, left: number, right: number): Track => ({
  height: track.height,
  points: evenlySpaced(left, right, track.height / 2).map((x) => ({ x, y: yAt(track, x) })),
});

/** A smooth track through rough points, which run from left to right. */
export function fitTrack(rough: Point[], height: number): Track {
  const places = evenlySpaced(rough[0]!.x, rough.at(-1)!.x, height / 2);
  return { height, points: places.map((x) => ({ x, y: fitLocally(rough, x, height) })) };
}

/** The height at `x` of the straight line that best fits the points near it. */
function fitLocally(points: Point[], x: number, height: number): number {
  const reach = SMOOTHING * height;
  let [total, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (const point of points) {
    const offset = point.x - x;
    const distance = (offset / reach) ** 2;
    const weight = 1 / (1 + distance * distance * distance);
    total += weight;
    sumX += weight * offset;
    sumY += weight * point.y;
    sumXX += weight * offset * offset;
    sumXY += weight * offset * point.y;
  }
  // A letter or two can't show a slope, so this leans the shortest tracks towards the level.
  const damping = total * (LEVELLING * height) ** 2;
  const slope = (sumXY - (sumX * sumY) / total) / (sumXX - (sumX * sumX) / total + damping);
  return (sumY - slope * sumX) / total;
}

export function boxAround(tracks: Track[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { points, height } of tracks) {
    for (const { x, y } of points) {
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x);
      box.top = Math.min(box.top, y - height / 2);
      box.bottom = Math.max(box.bottom, y + height / 2);
    }
  }
  return box;
}

/** How far two tracks run side by side; where negative, the gap between them. */
export const overlapOf = (a: Track, b: Track): number =>
  Math.min(endOf(a).x, endOf(b).x) - Math.max(startOf(a).x, startOf(b).x);

/** How far `lower` lies below `upper`, at the middle of their overlap or gap. */
export function dropBetween(upper: Track, lower: Track): number {
  const x = Math.max(startOf(upper).x, startOf(lower).x) + overlapOf(upper, lower) / 2;
  return yAt(lower, x) - yAt(upper, x);
}

/** The height of most of the print, with long lines counting for more. */
export const usualHeight = (tracks: Track[]): number =>
  median(tracks.flatMap(({ points, height }) => points.map(() => height)));

export const lengthened = (track: Track, heights: number): Track =>
  between(
    track,
    startOf(track).x - heights * track.height,
    endOf(track).x + heights * track.height,
  );

export const shifted = ({ points, height }: Track, drop: number): Track => ({
  points: points.map(({ x, y }) => ({ x, y: y + drop })),
  height,
});

/** What is left of a track, scraps aside, without the stretches that run too close to other lines. */
export function partsClearOf(
  track: Track,
  lines: Track[],
  clearanceOf: (line: Track) => number,
): Track[] {
  const cut = (piece: Track, line: Track): Track[] => {
    if (overlapOf(piece, line) <= 0 || Math.abs(dropBetween(piece, line)) > clearanceOf(line))
      return [piece];
    const before = [startOf(piece).x, startOf(line).x] as const;
    const after = [endOf(line).x, endOf(piece).x] as const;
    return [before, after]
      .filter(([left, right]) => right - left >= line.height)
      .map(([left, right]) => between(piece, left, right));
  };
  return lines.reduce((pieces, line) => pieces.flatMap((piece) => cut(piece, line)), [track]);
}
