import type { Box } from '../types.ts';
import { buildChains } from './chains.ts';
import { boxAround, dropBetween, overlapOf, type Track } from './track.ts';

// In heights of the print.
const LEAST_DROP = 0.4;
const ROOM_FOR_A_ROW = 0.6;
const MOST_DROP = 3.2;

interface Link {
  from: Track;
  to: Track;
  drop: number;
  overlap: number;
}

/** Follows lines down their columns, and gives the blocks in reading order. */
export function groupBlocks(lines: Track[]): Track[][] {
  const links = lines.flatMap((from) => lines.flatMap((to) => linkBetween(from, to) ?? []));
  const direct = links.filter((link) => !links.some((other) => isShortCut(other, link)));
  return inReadingOrder(
    buildChains(
      lines,
      direct.sort((a, b) => b.overlap - a.overlap),
    ),
  );
}

function linkBetween(from: Track, to: Track): Link | null {
  const overlap = overlapOf(from, to);
  if (overlap <= 0) return null;
  const height = Math.min(from.height, to.height);
  const drop = dropBetween(from, to);
  return drop >= LEAST_DROP * height && drop <= MOST_DROP * height
    ? { from, to, drop, overlap }
    : null;
}

/** `other` leads to a row that lies between the two lines of `link`. */
function isShortCut(other: Link, link: Link): boolean {
  if (other.from !== link.from && other.to !== link.to) return false;
  const room = ROOM_FOR_A_ROW * Math.min(link.from.height, link.to.height);
  return other.drop >= room && link.drop - other.drop >= room;
}

/** Down a column first, then on to the column at its right. */
function inReadingOrder(blocks: Track[][]): Track[][] {
  const waiting = blocks
    .map((lines) => ({ lines, box: boxAround(lines) }))
    .sort((a, b) => a.box.top - b.box.top);
  const ordered: Track[][] = [];
  while (waiting.length) {
    const free = waiting.findIndex(({ box }) => !waiting.some((other) => precedes(other.box, box)));
    ordered.push(waiting.splice(Math.max(free, 0), 1)[0]!.lines);
  }
  return ordered;
}

function precedes(a: Box, b: Box): boolean {
  const shareColumn = a.left < b.right && b.left < a.right;
  const shareRows = a.top < b.bottom && b.top < a.bottom;
  return shareColumn ? a.top < b.top : shareRows && a.left < b.left;
}
