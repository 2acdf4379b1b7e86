import { boxAround, dropBetween, overlapOf, type Track } from './track.ts';

// In heights of the print.
const LEAST_DROP = 0.4;
const MOST_DROP = 2.4;

/** Follows lines down their columns. Blocks come from the top of the page down. */
export function groupBlocks(lines: Track[]): Track[][] {
  const links = lines
    .flatMap((upper) => lines.flatMap((lower) => linkBetween(upper, lower) ?? []))
    .sort((a, b) => a.cost - b.cost);
  const next = new Map<Track, Track>();
  const followers = new Set<Track>();
  for (const { upper, lower } of links) {
    if (next.has(upper) || followers.has(lower)) continue;
    next.set(upper, lower);
    followers.add(lower);
  }
  const from = (piece?: Track): Track[] => (piece ? [piece, ...from(next.get(piece))] : []);
  return lines
    .filter((piece) => !followers.has(piece))
    .map(from)
    .sort((a, b) => boxAround(a).top - boxAround(b).top);
}

function linkBetween(upper: Track, lower: Track) {
  const overlap = overlapOf(upper, lower);
  if (overlap <= 0) return null;
  const height = (upper.height + lower.height) / 2;
  const drop = dropBetween(upper, lower);
  if (drop < LEAST_DROP * height || drop > MOST_DROP * height) return null;
  return { upper, lower, cost: drop / overlap ** 0.15 };
}
