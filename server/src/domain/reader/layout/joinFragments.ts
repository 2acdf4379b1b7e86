import { sum } from '@dewprint/core/lists';
import type { Point } from '../image/view.ts';
import { buildChains } from './chains.ts';
import { COLUMN_ALIGNMENT, rowsStartingWith, SURELY_A_COLUMN } from './columns.ts';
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

/** The nearby lines that run past a gap, and how far below each of them its two sides lie. */
function bridgesOver({ from, to, height }: Gap, all: Track[]) {
  const drop = (bridge: Track, { x, y }: Point) => (y - yAt(bridge, x)) / height;
  return all
    .filter((other) => overlapOf(other, from) > 0 && overlapOf(other, to) > 0)
    .map((bridge) => ({ before: drop(bridge, endOf(from)), after: drop(bridge, startOf(to)) }))
    .filter(({ before }) => Math.abs(before) <= NEARBY_ROWS);
}

/**
 * How far out of line two pieces are. A gap wider than a space needs a bridge, as justified text
 * has, and is measured against that line's curve.
 */
function stepOver(gap: Gap, all: Track[]): number {
  if (gap.width <= WORD_GAP) return Math.abs(dropBetween(gap.from, gap.to)) / gap.height;
  return Math.min(...bridgesOver(gap, all).map(({ before, after }) => Math.abs(after - before)));
}

function isGutter(gap: Gap, all: Track[]): boolean {
  if (gap.width <= COLUMN_ALIGNMENT) return false;
  const drops = bridgesOver(gap, all).map(({ before }) => before);
  const isEnclosed = drops.some((drop) => drop > 0) && drops.some((drop) => drop < 0);
  return rowsStartingWith(gap.to, all) >= (isEnclosed ? SURELY_A_COLUMN : FEWEST_COLUMN_ROWS);
}

function merge(row: Track[]): Track {
  if (row.length === 1) return row[0]!;
  const height = sum(row.map((piece) => piece.height * lengthOf(piece))) / sum(row.map(lengthOf));
  const points = row.flatMap((piece) => piece.points).sort((a, b) => a.x - b.x);
  return fitTrack(points, height);
}
