import { dropBetween, endOf, overlapOf, startOf, type Track, yAt } from './track.ts';

// In heights of the print.
const SAME_ROW = 0.5;
const SAME_END = 0.4;
const SAME_PATH = 0.22;

/**
 * Combines the lines of a first look with those of a closer one. A first line stays wherever the
 * closer look adds nothing, so that it need not be read again.
 */
export function mergeLooks(first: Track[], closer: Track[]): Track[] {
  const better = closer.filter((track) => !first.some((known) => covers(known, track)));
  return [...first.filter((known) => !better.some((track) => clashes(known, track))), ...better];
}

const covers = (known: Track, { points, height }: Track): boolean =>
  points.every(
    ({ x, y }) =>
      x >= startOf(known).x - SAME_END * height &&
      x <= endOf(known).x + SAME_END * height &&
      Math.abs(yAt(known, x) - y) <= SAME_PATH * height,
  );

const clashes = (known: Track, track: Track): boolean =>
  overlapOf(known, track) > 0 &&
  Math.abs(dropBetween(known, track)) <= SAME_ROW * Math.max(known.height, track.height);
