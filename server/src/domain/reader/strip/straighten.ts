import type { Raster } from '../image/raster.ts';
import { drawColumns, type Point, type View } from '../image/view.ts';
import type { Track } from '../layout/track.ts';

/** A line of print laid flat. */
export interface Strip extends Raster {
  /** Where on the page each column came from. */
  pageX: number[];
  /** How many columns span a length equal to the track's height. */
  columnsPerHeight: number;
}

/**
 * Samples the photo along a track, so that a curved or tilted line comes out level. Columns stay
 * upright, as letters on a bottle do.
 */
export function straighten(
  view: View,
  track: Track,
  rows: number,
  columnsPerHeight: number,
): Strip {
  const step = { x: track.height / columnsPerHeight, y: track.height / rows };
  const tops = walkTopEdge(track, step.x);
  const { width, height, values } = drawColumns(view, tops, rows, step);
  return { width, height, values, columnsPerHeight, pageX: tops.map(({ x }) => x) };
}

function walkTopEdge({ points, height }: Track, stride: number): Point[] {
  const steps: Point[] = [];
  let along = 0;
  for (let next = 1; next < points.length; next++) {
    const from = points[next - 1]!;
    const to = points[next]!;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    for (; along < length; along += stride) {
      const share = along / length;
      steps.push({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share - height / 2,
      });
    }
    along -= length;
  }
  return steps;
}
