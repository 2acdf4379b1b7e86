import { quantile, range } from '../numbers.ts';
import type { Box } from '../types.ts';
import { newRaster, type Raster } from '../image/raster.ts';
import { drawRegion, type View, wholePage } from '../image/view.ts';

const JUDGED_SIDE = 640;
const CELL = 10;
const BUSIEST = 0.98;
/** Against the busiest cells of the photo. Print in shadow or under glare is this much fainter. */
const FAINTEST_PRINT = 0.25;
const FEWEST_BUSY_NEIGHBOURS = 5;
const MARGIN_CELLS = 2;

/**
 * The part of the page that has any fine detail. Leaving out plain and blurred surroundings lets
 * the detector see the print larger in the same time.
 */
export function printedRegion(view: View): Box {
  const page = wholePage(view);
  const scale = Math.min(1, JUDGED_SIDE / Math.max(view.width, view.height));
  const columns = Math.ceil((view.width * scale) / CELL);
  const rows = Math.ceil((view.height * scale) / CELL);
  const busy = busyCells(detailByCell(drawRegion(view, page, columns * CELL, rows * CELL)));
  if (!busy.length) return page;
  const xs = busy.map((cell) => cell % columns);
  const ys = busy.map((cell) => Math.floor(cell / columns));
  return {
    left: view.width * Math.max(0, (Math.min(...xs) - MARGIN_CELLS) / columns),
    top: view.height * Math.max(0, (Math.min(...ys) - MARGIN_CELLS) / rows),
    right: view.width * Math.min(1, (Math.max(...xs) + 1 + MARGIN_CELLS) / columns),
    bottom: view.height * Math.min(1, (Math.max(...ys) + 1 + MARGIN_CELLS) / rows),
  };
}

/** How much brightness changes in each cell's calmest direction. Along a plain edge, it doesn't. */
function detailByCell({ width, height, values }: Raster): Raster {
  const detail = newRaster(width / CELL, height / CELL);
  for (let cell = 0; cell < detail.values.length; cell++) {
    const corner = (Math.floor(cell / detail.width) * width + (cell % detail.width)) * CELL;
    let [xx, yy, xy] = [0, 0, 0];
    for (let row = 0; row < CELL - 1; row++) {
      for (let at = corner + row * width, end = at + CELL - 1; at < end; at++) {
        const falling = values[at + width + 1]! - values[at]!;
        const rising = values[at + 1]! - values[at + width]!;
        xx += falling * falling;
        yy += rising * rising;
        xy += falling * rising;
      }
    }
    detail.values[cell] = Math.sqrt(Math.max(0, xx + yy - Math.hypot(xx - yy, 2 * xy)));
  }
  return detail;
}

function busyCells({ width, values }: Raster): number[] {
  const least = FAINTEST_PRINT * quantile(values, BUSIEST);
  const isBusy = (cell: number) => (values[cell] ?? 0) > least;
  const around = [-width, 0, width].flatMap((row) => [row - 1, row, row + 1]);
  return range(values.length).filter(
    (cell) =>
      isBusy(cell) && around.filter((step) => isBusy(cell + step)).length >= FEWEST_BUSY_NEIGHBOURS,
  );
}
