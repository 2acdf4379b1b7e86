import { newRaster, type Raster } from '../image/raster.ts';
import type { Point, View } from '../image/view.ts';
import { range } from '../numbers.ts';
import type { Tasks } from '../threads/tasks.ts';
import type { Box } from '../types.ts';

/** For a region of the page, each pixel's probability of lying on the thin core of a line. */
export interface CoreMap extends Raster {
  region: Box;
}

/** The detector takes only multiples of this size. */
const GRID = 32;
const WIDE_ASPECT = 3;
const LARGEST_SCALE = 2;
/** The detector's memory grows with what it is shown at once. */
const MOST_TILE_PIXELS = 250_000;

export const areaOf = ({ left, top, right, bottom }: Box): number =>
  (right - left) * (bottom - top);

/** Pixels of the map for each pixel of the page, going down. */
export const scaleOf = ({ height, region }: CoreMap): number =>
  height / (region.bottom - region.top);

export const onPage = ({ width, height, region }: CoreMap, column: number, row: number): Point => ({
  x: region.left + ((region.right - region.left) * column) / width,
  y: region.top + ((region.bottom - region.top) * row) / height,
});

/**
 * Maps a region with about so many pixels, in overlapping tiles that the threads share.
 * `narrowing` trades width for height, which parts crowded lines and closes wide spaces.
 */
export async function mapCores(
  tasks: Pick<Tasks, 'detect'>,
  view: View,
  region: Box,
  pixels: number,
  narrowing = 1,
): Promise<CoreMap> {
  const scale = Math.min(LARGEST_SCALE, Math.sqrt(pixels / areaOf(region)));
  const onGrid = (length: number) => Math.max(1, Math.round((length * scale) / GRID)) * GRID;
  const width = onGrid((region.right - region.left) / narrowing);
  const height = onGrid((region.bottom - region.top) * narrowing);
  const map = { ...newRaster(width, height), region };
  await Promise.all(
    tilesOf(map).map(async (tile) => {
      const shown = widenWithin(tile, GRID, map);
      const { x: left, y: top } = onPage(map, shown.left, shown.top);
      const { x: right, y: bottom } = onPage(map, shown.right, shown.bottom);
      const size = [shown.right - shown.left, shown.bottom - shown.top] as const;
      paste(await tasks.detect(view, { left, top, right, bottom }, ...size), shown, tile, map);
    }),
  );
  return map;
}

export const widenWithin = (
  box: Box,
  margin: number,
  bounds: { width: number; height: number },
): Box => ({
  left: Math.max(0, box.left - margin),
  top: Math.max(0, box.top - margin),
  right: Math.min(bounds.width, box.right + margin),
  bottom: Math.min(bounds.height, box.bottom + margin),
});

/** An even number of tiles. A seam across the lines kinks them, so only a very wide map has one. */
function tilesOf({ width, height }: Raster): Box[] {
  const isWide = width > WIDE_ASPECT * height;
  const cells = (isWide ? width : height) / GRID;
  const count = Math.min(cells, 2 * Math.ceil((width * height) / (2 * MOST_TILE_PIXELS)));
  const cut = (at: number) => Math.round((cells * at) / count) * GRID;
  return range(count).map((at) =>
    isWide
      ? { left: cut(at), right: cut(at + 1), top: 0, bottom: height }
      : { left: 0, right: width, top: cut(at), bottom: cut(at + 1) },
  );
}

function paste(part: Raster, place: Box, kept: Box, map: Raster): void {
  for (let row = kept.top; row < kept.bottom; row++) {
    const start = (row - place.top) * part.width - place.left;
    const values = part.values.subarray(start + kept.left, start + kept.right);
    map.values.set(values, row * map.width + kept.left);
  }
}
