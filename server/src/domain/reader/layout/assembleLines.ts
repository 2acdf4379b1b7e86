import { joinFragments } from './joinFragments.ts';
import { endOf, lengthOf, partsClearOf, startOf, type Track, yAt } from './track.ts';

// In heights of the print.
const SAME_ROW = 0.5;
const SAME_END = 0.7;
const SCRAP_REACH = 1.7;
const SAME_PATH = 0.25;

/** A closer look's track wins unless the earlier one is this many times as long. */
const CLOSER_ADVANTAGE = 1.15;

/**
 * Makes whole lines of traced cores, together with the lines of an earlier look. An earlier line
 * stays the same object where the cores add nothing to it, so that it need not be read again.
 */
export function assembleLines(cores: Track[], earlier: Track[] = []): Track[] {
  const fresh = joinFragments(cores).filter(
    (track) => !earlier.some((line) => covers(line, track, SAME_END)),
  );
  const claimOf = (track: Track) =>
    lengthOf(track) * (earlier.includes(track) ? 1 : CLOSER_ADVANTAGE);
  const kept: Track[] = [];
  for (const track of [...earlier, ...fresh].sort((a, b) => claimOf(b) - claimOf(a))) {
    kept.push(...partsClearOf(track, kept, (line) => SAME_ROW * line.height));
  }
  const lines = joinFragments(kept);
  return lines.filter((track) => !lines.some((line) => isScrapOf(line, track)));
}

/** A mark at a line's very end is read with that line. */
const isScrapOf = (line: Track, track: Track): boolean =>
  lengthOf(track) < Math.min(lengthOf(line), line.height) && covers(line, track, SCRAP_REACH);

const covers = (line: Track, { points }: Track, reach: number): boolean =>
  points.every(
    ({ x, y }) =>
      x >= startOf(line).x - reach * line.height &&
      x <= endOf(line).x + reach * line.height &&
      Math.abs(yAt(line, x) - y) <= SAME_PATH * line.height,
  );
