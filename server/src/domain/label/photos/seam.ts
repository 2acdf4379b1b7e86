import { sumOf } from '@dewprint/core/lists';
import { LIKELY } from '#server/domain/reader/ratings.ts';
import type { Box, Line } from '#server/domain/reader/types.ts';
import { guide } from '../vocabulary/guide.ts';
import { findOverlaps, type Overlap } from './overlaps.ts';

/** Where two photos of one label meet. */
export interface Seam {
  overlaps: Overlap[];
  /** The size of the print in the first photo, relative to the second. */
  scale: number;
  strength: number;
}

const MOST_CANDIDATES = 150;
const MOST_TRIED = 25;
/** An overlap this long is no coincidence, wherever it lies. */
const CERTAIN_OVERLAP = 25;
const WEAKEST_SEAM = 14;
const GREATEST_SCALE_ERROR = 1.4;
/** In line heights. Sideways, a round pack squeezes the print differently in each photo. */
const TOLERANCE = { down: 0.6, sideways: 4 };
const CLEAR_LINE = 0.9;
const GLYPHS_THAT_SHOULD_AGREE = 20;
const AGREEMENT = 8;

/** Where the first photo would show a place of the second. */
export const placeInFirst = (
  { first, second }: Overlap,
  scale: number,
  axis: 'x' | 'y',
  place: number,
): number => first.glyph[axis] + scale * (place - second.glyph[axis]);

export const nearest = <Item>(
  items: Item[],
  distanceTo: (item: Item) => number,
): Item | undefined => items.toSorted((a, b) => distanceTo(a) - distanceTo(b))[0];

/** A round pack shifts each row differently, so a row goes by the overlap nearest to it. */
export const nearestOverlap = (overlaps: Overlap[], { top }: Box): Overlap | undefined =>
  nearest(overlaps, ({ second }) => Math.abs(second.line.box.top - top));

/** No line is part of two printed lines. */
export function oneEach(overlaps: Overlap[]): Overlap[] {
  const taken = new Set<Line>();
  return overlaps.filter(({ first, second }) => {
    if (taken.has(first.line) || taken.has(second.line)) return false;
    return taken.add(first.line).add(second.line);
  });
}

function seamThrough(anchor: Overlap, scale: number, candidates: Overlap[]): Seam {
  const errorOf = ({ first, second }: Overlap, axis: 'x' | 'y') => {
    const expected = placeInFirst(anchor, scale, axis, second.glyph[axis]);
    return Math.abs(first.glyph[axis] - expected) / first.line.height;
  };
  const overlaps = oneEach(
    candidates.filter(
      (overlap) =>
        overlap.strength >= CERTAIN_OVERLAP ||
        (errorOf(overlap, 'y') < TOLERANCE.down && errorOf(overlap, 'x') < TOLERANCE.sideways),
    ),
  );
  return { overlaps, scale, strength: sumOf(overlaps, ({ strength }) => strength) };
}

/**
 * Two products may share a phrase, or most of a formula. Then a row of one list falls on a row of
 * the other that says something else, and joining them would lose names without a trace.
 */
function isContradicted(
  { overlaps, scale }: Seam,
  sheets: Line[][],
  candidates: Overlap[],
): boolean {
  const agreeing = new Set(
    candidates
      .filter(
        (overlap) => overlap.strength >= (overlaps.includes(overlap) ? AGREEMENT : CERTAIN_OVERLAP),
      )
      .flatMap(({ first, second }) => [first.line, second.line]),
  );
  const isUnmatchedRow = (line: Line) =>
    line.read === 'whole' &&
    line.confidence >= CLEAR_LINE &&
    !agreeing.has(line) &&
    guide.listLikeness(line.text) >= LIKELY;
  const [inFirst = [], inSecond = []] = sheets.map((lines) => lines.filter(isUnmatchedRow));

  return inSecond.some(({ glyphs, box }) => {
    const anchor = nearestOverlap(overlaps, box);
    if (!anchor) return false;
    const places = glyphs.map(({ x, y }) => ({
      x: placeInFirst(anchor, scale, 'x', x),
      y: placeInFirst(anchor, scale, 'y', y),
    }));
    const countIn = ({ left, top, right, bottom }: Box) =>
      places.filter(({ x, y }) => x > left && x < right && y > top && y < bottom).length;
    return inFirst.some((row) => countIn(row.box) >= GLYPHS_THAT_SHOULD_AGREE);
  });
}

/**
 * Lists repeat their words, so short overlaps also arise by chance. The true ones agree on how one
 * photo is shifted and scaled against the other: each pair proposes that, and the best backed wins.
 */
export function findSeam(first: Line[], second: Line[]): Seam | undefined {
  const candidates = findOverlaps(first, second).slice(0, MOST_CANDIDATES);
  const tried = candidates.slice(0, MOST_TRIED);
  const seams = tried.flatMap((anchor, index) => {
    const byHeight = anchor.first.line.height / anchor.second.line.height;
    const byDistance = tried
      .slice(index + 1)
      .map(
        (other) =>
          (other.first.glyph.y - anchor.first.glyph.y) /
          (other.second.glyph.y - anchor.second.glyph.y),
      )
      .filter(
        (scale) =>
          scale > byHeight / GREATEST_SCALE_ERROR && scale < byHeight * GREATEST_SCALE_ERROR,
      );
    return [...byDistance, byHeight].map((scale) => seamThrough(anchor, scale, candidates));
  });
  const [best] = seams.sort((a, b) => b.strength - a.strength);
  if (!best) return undefined;
  const isStrong = best.strength >= (best.overlaps.length > 1 ? WEAKEST_SEAM : CERTAIN_OVERLAP);
  return isStrong && !isContradicted(best, [first, second], candidates) ? best : undefined;
}
