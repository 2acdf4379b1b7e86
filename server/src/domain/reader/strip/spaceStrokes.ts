import { newRaster } from '../image/raster.ts';
import { clamp, movingMean } from '../numbers.ts';
import type { Strip } from './straighten.ts';

/** The recogniser gives at most one character for each frame of this many columns. */
export const FRAME_WIDTH = 8;
const FEWEST_FRAMES = 2;
/** The recogniser's memory grows with the square of this. It holds over 300 characters. */
const MOST_FRAMES = 700;

const COLUMNS_PER_STROKE = 8.5;
const LEAST_STRETCH = 0.9;
const MOST_STRETCH = 5;
const END_WIDENING = 0.5;
/** Shares of the strip's height at which small letters and capitals alike are crossed. */
const COUNTED_ROWS = [0.42, 0.5, 0.58];
/** The least change of brightness that is the side of a stroke. */
const SWING = 0.08;

// In heights of the strip.
const END_LENGTH = 2;
const WINDOW = 0.6;
const STROKE_REACH = 0.15;

/**
 * Stretches and squeezes a strip until its strokes are evenly spaced. Narrow print, and print
 * that turns away round a bottle, would lose letters; wide print would waste time.
 */
export function spaceStrokes(strip: Strip, widening: number): Strip {
  const unstretched = strip.height / strip.columnsPerHeight;
  const widths = strokeDensity(strip).map((strokes, column) => {
    const stretch = (strokes * COLUMNS_PER_STROKE) / unstretched;
    return (
      clamp(stretch, LEAST_STRETCH, MOST_STRETCH) *
      unstretched *
      widening *
      endWidening(strip, column)
    );
  });
  return pickColumns(strip, sourceColumns(widths));
}

/** Where a line curves away its strokes blur together, so too few are counted there. */
function endWidening({ width, columnsPerHeight }: Strip, column: number): number {
  const heightsFromEnd = Math.min(column, width - column) / columnsPerHeight;
  return 1 + END_WIDENING * Math.max(0, 1 - heightsFromEnd / END_LENGTH);
}

/** Strokes for each column of print. Spaces are left out, or they would thin a line's ends. */
function strokeDensity(strip: Strip): Float32Array {
  const columns = (heights: number) => Math.round(heights * strip.columnsPerHeight);
  const smooth = (values: Float32Array) =>
    movingMean(movingMean(values, columns(WINDOW)), columns(WINDOW));
  const strokes = countStrokes(strip);
  const isPrint = movingMean(strokes, columns(STROKE_REACH)).map((near) => (near > 1e-6 ? 1 : 0));
  const printShare = smooth(isPrint);
  return smooth(strokes).map((count, column) =>
    isPrint[column] ? count / printShare[column]! : count,
  );
}

/** For each column, how many strokes it holds: half for each side of one. */
function countStrokes({ width, height, values }: Strip): Float32Array {
  const strokes = new Float32Array(width);
  for (const share of COUNTED_ROWS) {
    const row = values.subarray(Math.floor(share * height) * width);
    let direction = 1;
    let extreme = row[0]!;
    for (let column = 0; column < width; column++) {
      const advance = (row[column]! - extreme) * direction;
      const hasTurned = advance < -SWING;
      if (advance > 0 || hasTurned) extreme = row[column]!;
      if (hasTurned) {
        direction = -direction;
        strokes[column]! += 0.5 / COUNTED_ROWS.length;
      }
    }
  }
  return strokes;
}

/** Given the width that each column is to take, where each new column lies among the old. */
function sourceColumns(widths: Float32Array): number[] {
  const total = widths.reduce((a, b) => a + b, 0);
  const count = clamp(Math.ceil(total / FRAME_WIDTH), FEWEST_FRAMES, MOST_FRAMES) * FRAME_WIDTH;
  let column = 0;
  let passed = 0;
  return Array.from({ length: count }, (_, at) => {
    const wanted = (at * total) / count;
    while (passed + widths[column]! < wanted) passed += widths[column++]!;
    return Math.min(column + (wanted - passed) / widths[column]!, widths.length - 1);
  });
}

function pickColumns(strip: Strip, sources: number[]): Strip {
  const { width, height, values, pageX } = strip;
  const picked = newRaster(sources.length, height);
  sources.forEach((source, column) => {
    const left = Math.min(Math.floor(source), width - 2);
    const share = source - left;
    for (let from = left, to = column; from < values.length; from += width, to += sources.length) {
      picked.values[to] = values[from]! + (values[from + 1]! - values[from]!) * share;
    }
  });
  return { ...strip, ...picked, pageX: sources.map((source) => pageX[Math.round(source)]!) };
}
