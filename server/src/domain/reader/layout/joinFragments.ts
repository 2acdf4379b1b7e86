import { sum } from '../numbers.ts';
import { buildChains } from './chains.ts';
import {
  dropBetween,
  endOf,
  fitTrack,
  lengthOf,
  overlapOf,
  startOf,
  type Track,
  yAt,
} from './track.ts';

// In heights of the print.
const WORD_GAP = 1.6;
const WIDEST_GAP = 12;
const DEEPEST_OVERLAP = 1;
const LARGEST_STEP = 0.45;
const NEARBY_ROWS = 3.5;
const COLUMN_ALIGNMENT = 0.4;

const LARGEST_SIZE_RATIO = 1.8;
const FEWEST_COLUMN_ROWS = 3;

interface Gap {
  from: Track;
  to: Track;
  height: number;
  /** In heights. */
  width: number;
}

/** Joins the pieces into which wide spaces, glare and creases break a line. */
export function joinFragments(fragments: Track[]): Track[] {
  const links = fragments
    .flatMap((from) => fragments.flatMap((to) => gapBetween(from, to) ?? []))
    .map((gap) => ({ ...gap, step: stepOver(gap, fragments) }))
    .filter((link) => link.step <= LARGEST_STEP && !isGutter(link, fragments))
    .sort((a, b) => costOf(a) - costOf(b));
  // A joined line can show the way over wider gaps in its neighbours.
  return links.length ? joinFragments(buildChains(fragments, links).map(merge)) : fragments;
}

const costOf = ({ width, step }: Gap & { step: number }) => width / WORD_GAP + step / LARGEST_STEP;

function gapBetween(from: Track, to: Track): Gap | null {
  if (startOf(to).x <= startOf(from).x || endOf(to).x <= endOf(from).x) return null;
  const height = Math.max(from.height, to.height);
  const width = (startOf(to).x - endOf(from).x) / height;
  const rise = Math.abs(startOf(to).y - endOf(from).y) / height;
  const isAlike = height <= LARGEST_SIZE_RATIO * Math.min(from.height, to.height);
  const isNear = width >= -DEEPEST_OVERLAP && width <= WIDEST_GAP && rise <= NEARBY_ROWS;
  return isAlike && isNear ? { from, to, height, width } : null;
}

/**
 * How far out of line two pieces are. A gap wider than a space must have a nearby line running
 * past it, as in justified text, and is measured against that line's curve.
 */
function stepOver({ from, to, height, width }: Gap, all: Track[]): number {
  if (width <= WORD_GAP) return Math.abs(dropBetween(from, to)) / height;
  const steps = all
    .filter((other) => overlapOf(other, from) > 0 && overlapOf(other, to) > 0)
    .flatMap((bridge) => {
      const [before, after] = [endOf(from), startOf(to)].map(({ x, y }) => y - yAt(bridge, x));
      return Math.abs(before!) <= NEARBY_ROWS * height ? Math.abs(after! - before!) / height : [];
    });
  return Math.min(...steps);
}

/** Another column starts here: several rows in a row begin at the same place. */
function isGutter({ from, to, height, width }: Gap, all: Track[]): boolean {
  if (width <= COLUMN_ALIGNMENT) return false;
  const middle = (endOf(from).x + startOf(to).x) / 2;
  const rowsBeyond = (row: Track, direction: number): number => {
    const next = all.find((other) => {
      const drop = (direction * (startOf(other).y - startOf(row).y)) / height;
      const isAligned = Math.abs(startOf(other).x - startOf(row).x) <= COLUMN_ALIGNMENT * height;
      return (
        isAligned && startOf(other).x > middle && drop > LARGEST_STEP && drop <= NEARBY_ROWS / 2
      );
    });
    return next ? 1 + rowsBeyond(next, direction) : 0;
  };
  return 1 + rowsBeyond(to, -1) + rowsBeyond(to, 1) >= FEWEST_COLUMN_ROWS;
}

function merge(row: Track[]): Track {
  if (row.length === 1) return row[0]!;
  const height = sum(row.map((piece) => piece.height * lengthOf(piece))) / sum(row.map(lengthOf));
  const points = row.flatMap((piece) => piece.points).sort((a, b) => a.x - b.x);
  return fitTrack(points, height);
}
