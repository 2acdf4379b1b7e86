import { levelFor } from '../image/pyramid.ts';
import { brightnessAt, newRaster, type Raster } from '../image/raster.ts';
import { locator, type View } from '../image/view.ts';
import { endOf, startOf, type Track, yAt } from '../layout/track.ts';

/** A line of print laid flat. */
export interface Strip extends Raster {
  /** Where on the page each column came from. */
  pageX: number[];
  /** How many columns span a length equal to the track's height. */
  columnsPerHeight: number;
}

/** Samples the photo along a track, so that a curved or tilted line comes out level. */
export function straighten(
  view: View,
  track: Track,
  rows: number,
  columnsPerHeight: number,
): Strip {
  const columns = walk(track, track.height / columnsPerHeight);
  const rowStep = track.height / rows;
  const { image, scale } = levelFor(view.photo, track.height / columnsPerHeight);
  const locate = locator(view);
  const strip = newRaster(columns.length, rows);
  columns.forEach(({ x, y }, column) => {
    const middle = locate(x, y);
    const below = locate(x, y + rowStep);
    for (let row = 0; row < rows; row++) {
      const rowsDown = row + 0.5 - rows / 2;
      strip.values[row * strip.width + column] = brightnessAt(
        image,
        (middle.x + (below.x - middle.x) * rowsDown) * scale,
        (middle.y + (below.y - middle.y) * rowsDown) * scale,
      );
    }
  });
  return { ...strip, columnsPerHeight, pageX: columns.map(({ x }) => x) };
}

function walk(track: Track, stride: number) {
  const reach = track.height / 2;
  const steps = [];
  for (let x = startOf(track).x; x <= endOf(track).x;) {
    const angle = Math.atan2(yAt(track, x + reach) - yAt(track, x - reach), 2 * reach);
    steps.push({ x, y: yAt(track, x) });
    x += stride * Math.cos(angle);
  }
  return steps;
}
