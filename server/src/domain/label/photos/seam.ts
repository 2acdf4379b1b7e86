import type { Line } from '#server/domain/reader/types.ts';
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
    const expected = anchor.first.glyph[axis] + scale * (second.glyph[axis] - anchor.second.glyph[axis]);
    return Math.abs(first.glyph[axis] - expected) / first.line.height;
  };
  const overlaps = oneEach(
    candidates.filter(
      (overlap) =>
        overlap.strength >= CERTAIN_OVERLAP ||
        (errorOf(overlap, 'y') < TOLERANCE.down && errorOf(overlap, 'x') < TOLERANCE.sideways),
    ),
  );
  return { overlaps, scale, strength: overlaps.reduce((sum, { strength }) => sum + strength, 0) };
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
      .map((other) => (other.first.glyph.y - anchor.first.glyph.y) / (other.second.glyph.y - anchor.second.glyph.y))
      .filter((scale) => scale > byHeight / GREATEST_SCALE_ERROR && scale < byHeight * GREATEST_SCALE_ERROR);
    return [...byDistance, byHeight].map((scale) => seamThrough(anchor, scale, candidates));
  });
  return seams.filter(({ strength }) => strength >= WEAKEST_SEAM).sort((a, b) => b.strength - a.strength)[0];
}
