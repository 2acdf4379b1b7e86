import type { View } from '../image/view.ts';
import { shifted, type Track } from '../layout/track.ts';
import { clamp } from '../numbers.ts';
import { straighten, type Strip } from './straighten.ts';

const SEARCH_HEIGHTS = 2;
const COLUMNS_PER_HEIGHT = 32;
const ROWS = 48;
const FEWEST_LETTER_ROWS = 12;
const MOST_LETTER_ROWS = 36;

// Shares of the ink in a line's fullest row.
const ASCENDER_LEVEL = 0.15;
const BASELINE_LEVEL = 0.5;
const GAP_DEPTH = 0.3;
const NEXT_LINE_RISE = 0.15;

// Shares of the height of a capital.
const MARGIN_ABOVE = 0.14;
const MARGIN_BELOW = 0.3;

/**
 * A core's thickness says as much about a line's length as about its print. The rows that upright
 * strokes cross show where the letters really stand and how tall they are.
 */
export function fitToInk(view: View, track: Track): Track {
  const searched = { ...track, height: SEARCH_HEIGHTS * track.height };
  const ink = inkByRow(straighten(view, searched, ROWS, COLUMNS_PER_HEIGHT));
  const top = ROWS / 2 - reachOf(ink.slice(0, ROWS / 2).reverse(), ASCENDER_LEVEL);
  const baseline = ROWS / 2 + reachOf(ink.slice(ROWS / 2), BASELINE_LEVEL);
  const letters = clamp(baseline - top, FEWEST_LETTER_ROWS, MOST_LETTER_ROWS);
  const upper = baseline - letters * (1 + MARGIN_ABOVE);
  const lower = baseline + letters * MARGIN_BELOW;
  const rowStep = searched.height / ROWS;
  const shift = ((upper + lower - ROWS) / 2) * rowStep;
  return { ...shifted(track, shift), height: (lower - upper) * rowStep };
}

function inkByRow({ width, height, values }: Strip): number[] {
  return Array.from({ length: height }, (_, row) => {
    let change = 0;
    for (let at = row * width + 1; at < (row + 1) * width; at++) {
      change += Math.abs(values[at]! - values[at - 1]!);
    }
    return change;
  });
}

/** Going outwards from a line's middle, how many rows pass before its ink falls to `level`. */
function reachOf(ink: number[], level: number): number {
  let peak = 0;
  let valley = 0;
  for (let row = 1; row < ink.length; row++) {
    const depth = ink[peak]! - ink[valley]!;
    const isNextLine =
      depth > GAP_DEPTH * ink[peak]! && ink[row]! - ink[valley]! > NEXT_LINE_RISE * depth;
    if (isNextLine) break;
    if (ink[row]! > ink[peak]!) peak = valley = row;
    if (ink[row]! < ink[valley]!) valley = row;
  }
  const threshold = ink[valley]! + level * (ink[peak]! - ink[valley]!);
  return ink.findIndex((amount, row) => row >= peak && amount <= threshold);
}
