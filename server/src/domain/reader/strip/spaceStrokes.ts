import { newRaster } from '../image/raster.ts';
import { clamp, movingMean } from '../numbers.ts';
import type { Strip } from './straighten.ts';

/** The recogniser gives at most one character for each frame of this many columns. */
export const FRAME_WIDTH = 8;

const COLUMNS_PER_STROKE = 10;
const LEAST_STRETCH = 0.9;
const MOST_STRETCH = 5;
/** Shares of the strip's height at which small letters and capitals alike are crossed. */
const COUNTED_ROWS = [0.42, 0.5, 0.58];
/** The least change of brightness that is the side of a stroke. */
const SWING = 0.3;

/**
 * Stretches and squeezes a strip until its strokes are evenly spaced. Narrow print, and print
 * that turns away round a bottle, would lose letters; wide print would waste time.
 */
export function spaceStrokes(strip: Strip, widen = 1): Strip {
  const radius = strip.columnsPerHeight,
    NATURAL_WIDTH = 32 / strip.columnsPerHeight,
    per = COLUMNS_PER_STROKE,
    least = LEAST_STRETCH;
  const density = movingMean(movingMean(countStrokes(strip), radius), radius);
  const widths = density.map(
    (strokes) => widen * clamp(strokes * per, least * NATURAL_WIDTH, MOST_STRETCH * NATURAL_WIDTH),
  );
  return pickColumns(strip, sourceColumns(widths));
}

/** For each column, how many strokes it holds: half for each side of one. */
function countStrokes({ width, height, values }: Strip): Float32Array {
  const strokes = new Float32Array(width);
  const swing = SWING;
  for (const share of COUNTED_ROWS) {
    const row = values.subarray(Math.floor(share * height) * width);
    let direction = 1;
    let extreme = row[0]!;
    for (let column = 0; column < width; column++) {
      const advance = (row[column]! - extreme) * direction;
      if (advance < -swing) {
        direction = -direction;
        strokes[column]! += 0.5 / COUNTED_ROWS.length;
      }
      if (advance > 0 || advance < -swing) extreme = row[column]!;
    }
  }
  return strokes;
}

/** Given the width that each column is to take, where each new column lies among the old. */
function sourceColumns(widths: Float32Array): number[] {
  const total = widths.reduce((a, b) => a + b, 0);
  const count = Math.ceil(total / FRAME_WIDTH) * FRAME_WIDTH;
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
  for (let row = 0, at = 0; row < height; row++) {
    for (const source of sources) {
      const left = values[row * width + Math.floor(source)]!;
      const right = values[row * width + Math.ceil(source)]!;
      picked.values[at++] = left + (right - left) * (source - Math.floor(source));
    }
  }
  return { ...strip, ...picked, pageX: sources.map((source) => pageX[Math.round(source)]!) };
}
