import { sum } from '../numbers.ts';
import { dropBetween, endOf, fitTrack, lengthOf, startOf, type Track } from './track.ts';

// All in heights of the print.
const WIDEST_GAP = 1.6;
const DEEPEST_OVERLAP = 1;
const LARGEST_STEP = 0.4;
const LARGEST_SIZE_RATIO = 1.7;

/** Joins the pieces into which wide spaces, glare and creases break a line. */
export function joinFragments(fragments: Track[]): Track[] {
  const links = fragments
    .flatMap((left) => fragments.flatMap((right) => linkBetween(left, right) ?? []))
    .sort((a, b) => a.cost - b.cost);
  const next = new Map<Track, Track>();
  const followers = new Set<Track>();
  for (const { left, right } of links) {
    if (next.has(left) || followers.has(right)) continue;
    next.set(left, right);
    followers.add(right);
  }
  const rowFrom = (piece?: Track): Track[] => (piece ? [piece, ...rowFrom(next.get(piece))] : []);
  return fragments.filter((piece) => !followers.has(piece)).map((first) => merge(rowFrom(first)));
}

function linkBetween(left: Track, right: Track) {
  if (startOf(right).x <= startOf(left).x || endOf(right).x <= endOf(left).x) return null;
  const height = Math.max(left.height, right.height);
  if (height > LARGEST_SIZE_RATIO * Math.min(left.height, right.height)) return null;
  const gap = (startOf(right).x - endOf(left).x) / height;
  if (gap > WIDEST_GAP || gap < -DEEPEST_OVERLAP) return null;
  const step = Math.abs(dropBetween(left, right)) / height;
  return step > LARGEST_STEP ? null : { left, right, cost: gap / WIDEST_GAP + step / LARGEST_STEP };
}

function merge(row: Track[]): Track {
  if (row.length === 1) return row[0]!;
  const height = sum(row.map((piece) => piece.height * lengthOf(piece))) / sum(row.map(lengthOf));
  return fitTrack(
    row.flatMap(({ points }) => points).sort((a, b) => a.x - b.x),
    height,
  );
}
