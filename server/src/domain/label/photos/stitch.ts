import { sumOf } from '@dewprint/core/lists';
import type { Glyph, Line } from '#server/domain/reader/types.ts';
import type { Overlap, Spot } from './overlaps.ts';
import { findSeam, nearest, nearestOverlap, oneEach, placeInFirst, type Seam } from './seam.ts';

/** In line heights: how near two glyphs must fall to count as the same place. */
const SAME_PLACE = { down: 0.45, sideways: 1.5 };

/** Moves a line of the second photo to where the first would show it. */
function moveLine(line: Line, anchor: Overlap, scale: number): Line {
  const x = (place: number) => placeInFirst(anchor, scale, 'x', place);
  const y = (place: number) => placeInFirst(anchor, scale, 'y', place);
  const { left, top, right, bottom } = line.box;
  return {
    ...line,
    glyphs: line.glyphs.map((glyph) => ({ ...glyph, x: x(glyph.x), y: y(glyph.y) })),
    box: { left: x(left), top: y(top), right: x(right), bottom: y(bottom) },
    height: line.height * scale,
  };
}

const worthOf = (glyphs: Glyph[]) =>
  sumOf(glyphs, ({ char, probability }) => (char === ' ' ? 0 : probability));

/** Takes each side of the shared letter from the photo that shows more of it, or shows it better. */
function joinLines(a: Spot, b: Spot): Line {
  const headOf = ({ line, at }: Spot) => line.glyphs.slice(0, at);
  const tailOf = ({ line, at }: Spot) => line.glyphs.slice(at);
  const left = worthOf(headOf(a)) >= worthOf(headOf(b)) ? a : b;
  const right = worthOf(tailOf(a)) >= worthOf(tailOf(b)) ? a : b;
  const glyphs = [...headOf(left), ...tailOf(right)];
  return {
    text: glyphs.map(({ char }) => char).join(''),
    glyphs,
    confidence: (left.line.confidence + right.line.confidence) / 2,
    read: left.line.read === 'whole' ? 'whole' : right.line.read,
    box: {
      left: left.line.box.left,
      right: right.line.box.right,
      top: Math.min(left.line.box.top, right.line.box.top),
      bottom: Math.max(left.line.box.bottom, right.line.box.bottom),
    },
    height: left.line.height,
    start: left.line.start,
    end: right.line.end,
    edgeAbove: a.line.edgeAbove && b.line.edgeAbove,
    edgeBelow: a.line.edgeBelow && b.line.edgeBelow,
  };
}

function spotNear(line: Line, x: number): Spot | undefined {
  const glyph = nearest(line.glyphs, (candidate) => Math.abs(candidate.x - x));
  return glyph && { line, glyph, at: line.glyphs.indexOf(glyph) };
}

/** Pairs lines whose shared letters were misread, by where they cross the seam. */
function overlapByPlace(moved: Line, seamX: number, lines: Line[]): Overlap[] {
  const crossing = spotNear(moved, seamX);
  return lines.flatMap((line) => {
    if (!crossing || line.box.top > moved.box.bottom || line.box.bottom < moved.box.top) return [];
    const first = spotNear(line, crossing.glyph.x);
    const second = first && spotNear(moved, first.glyph.x);
    if (!first || !second) return [];
    const apart = (axis: 'x' | 'y') =>
      Math.abs(first.glyph[axis] - second.glyph[axis]) / line.height;
    return apart('y') < SAME_PLACE.down && apart('x') < SAME_PLACE.sideways
      ? { first, second, strength: 0 }
      : [];
  });
}

function stitchTwo(first: Line[], second: Line[], { overlaps, scale }: Seam): Line[] {
  const byText: Overlap[] = [];
  const byPlace: Overlap[] = [];
  const moved = second.map((line) => {
    const own = overlaps.find((overlap) => overlap.second.line === line);
    const anchor = own ?? nearestOverlap(overlaps, line.box);
    if (!anchor) return line;
    const movedLine = moveLine(line, anchor, scale);
    if (own) byText.push({ ...own, second: { ...own.second, line: movedLine } });
    else byPlace.push(...overlapByPlace(movedLine, anchor.first.glyph.x, first));
    return movedLine;
  });
  const pairs = oneEach([...byText, ...byPlace]);
  const pairOf = (line: Line) => pairs.find((pair) => pair.second.line === line);

  // A line that only the second photo shows keeps its neighbour there.
  const rows = new Map(first.map((line) => [line, [line]]));
  let row: Line[] = [];
  let isLeading = true;
  for (const line of moved) {
    const pair = pairOf(line);
    if (pair) {
      row = [...(isLeading ? row : []), joinLines(pair.first, pair.second)];
      rows.set(pair.first.line, row);
      isLeading = false;
    } else row.push(line);
  }
  return [...rows.values()].flat();
}

/**
 * Joins photos that overlap, in any order and any direction, the surest pair first. What is left
 * are the sheets that share nothing, such as a pack's front and its back.
 */
export function stitch(sheets: Line[][]): Line[][] {
  const [best] = sheets
    .flatMap((first, index) =>
      sheets.slice(index + 1).flatMap((second) => {
        const seam = findSeam(first, second);
        return seam ? { first, second, seam } : [];
      }),
    )
    .sort((a, b) => b.seam.strength - a.seam.strength);
  if (!best) return sheets;
  const others = sheets.filter((sheet) => sheet !== best.first && sheet !== best.second);
  return stitch([stitchTwo(best.first, best.second, best.seam), ...others]);
}
