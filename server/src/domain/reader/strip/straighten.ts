import { levelFor } from '../image/pyramid.ts';
import { brightnessAt, newRaster, type Raster } from '../image/raster.ts';
import { locator, type View } from '../image/view.ts';
import { endOf, startOf, type Track, yAt } from '../layout/track.ts';

export const STRIP_HEIGHT = 32;
/** Finer than the rows, so that narrow print keeps its strokes until it is stretched. */
export const COLUMNS_PER_HEIGHT = 64;

/** A line of print laid flat. */
export interface Strip extends Raster {
  /** Where on the page each column came from. */
  pageX: number[];
}

/** Samples the photo along a track, each column at right angles to it. */
export function straighten(view: View, track: Track): Strip {
  const columns = walk(track);
  const rowStep = (track.height * 1.15) / STRIP_HEIGHT;
  const { image, scale } = levelFor(view.photo, rowStep * 0.75);
  const locate = locator(view);
  const strip = newRaster(columns.length, STRIP_HEIGHT);
  const shift = -0.05 * STRIP_HEIGHT,
    lean = 0.3;
  columns.forEach(({ x, y, angle }, column) => {
    const middle = locate(x, y);
    const below = locate(
      x - Math.sin(angle * lean) * rowStep,
      y + Math.cos(angle * lean) * rowStep,
    );
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const rowsDown = row + 0.5 - STRIP_HEIGHT / 2 + shift;
      strip.values[row * strip.width + column] = brightnessAt(
        image,
        (middle.x + (below.x - middle.x) * rowsDown) * scale,
        (middle.y + (below.y - middle.y) * rowsDown) * scale,
      );
    }
  });
  return { ...strip, pageX: columns.map(({ x }) => x) };
}

function walk(track: Track) {
  const stride = track.height / COLUMNS_PER_HEIGHT;
  const reach = track.height / 2;
  const steps = [];
  for (let x = startOf(track).x; x <= endOf(track).x;) {
    const angle = Math.atan2(yAt(track, x + reach) - yAt(track, x - reach), 2 * reach);
    steps.push({ x, y: yAt(track, x), angle });
    x += stride * Math.cos(angle);
  }
  return steps;
}
