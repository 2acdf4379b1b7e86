import { confidenceOf, textOf } from './glyphs.ts';
import { isOnPhoto, type View } from './image/view.ts';
import { boxAround, endOf, startOf, type Track, yAt } from './layout/track.ts';
import { median } from './numbers.ts';
import type { Draft } from './planReads.ts';
import type { Glyph, Line, LineEnd } from './types.ts';

// In heights of the print.
const EDGE_MARGIN = 0.6;
const ROOM_FOR_A_LINE = 1;

const END_LETTERS = 5;
/** Letters this narrow, against the line's usual, are turned more than halfway out of sight. */
const CURLED_WIDTH = 0.55;

export function describeLine(view: View, { track, glyphs, read }: Draft): Line {
  const letters = read === 'whole' ? glyphs.filter(({ char }) => char !== ' ') : [];
  const margin = EDGE_MARGIN * track.height;
  const endAt = (x: number, inwards: Glyph[]): LineEnd => {
    if (!isOnPhoto(view, { x, y: yAt(track, x) })) return 'edge';
    return isCurled(inwards) ? 'curled' : 'clear';
  };
  return {
    text: textOf(glyphs),
    glyphs,
    confidence: confidenceOf(glyphs),
    read,
    box: boxAround([track]),
    height: track.height,
    start: endAt(startOf(track).x - margin, letters),
    end: endAt(endOf(track).x + margin, letters.toReversed()),
    edgeAbove: lacksRoom(view, track, -ROOM_FOR_A_LINE),
    edgeBelow: lacksRoom(view, track, ROOM_FOR_A_LINE),
  };
}

function isCurled(inwards: Glyph[]): boolean {
  const spans = inwards.slice(END_LETTERS - 1).map(({ x }, at) => Math.abs(x - inwards[at]!.x));
  return inwards.length >= 3 * END_LETTERS && spans[0]! < CURLED_WIDTH * median(spans);
}

const lacksRoom = (view: View, { points, height }: Track, heightsDown: number): boolean =>
  points.some(({ x, y }) => !isOnPhoto(view, { x, y: y + heightsDown * height }));
