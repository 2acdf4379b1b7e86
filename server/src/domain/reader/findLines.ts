import { newRaster, type Raster } from './image/raster.ts';
import { type View, wholePage } from './image/view.ts';
import { traceCores } from './layout/traceCores.ts';
import { clamp } from './numbers.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Box } from './types.ts';

const GRID = 32;

/** Runs the detector on the upper and lower halves of a region at once, and joins their maps. */
export async function mapCores(
  tasks: Tasks,
  view: View,
  region: Box,
  scale: number,
): Promise<Raster> {
  const onGrid = (length: number) => Math.max(2, Math.round((length * scale) / GRID)) * GRID;
  const map = newRaster(onGrid(region.right - region.left), onGrid(region.bottom - region.top));
  const yOf = (row: number) => region.top + ((region.bottom - region.top) * row) / map.height;
  const middle = Math.round(map.height / 2 / GRID) * GRID;
  const fill = async (from: number, to: number) => {
    const top = clamp(from - GRID, 0, map.height);
    const bottom = clamp(to + GRID, 0, map.height);
    const band = { ...region, top: yOf(top), bottom: yOf(bottom) };
    const { values } = await tasks.detect(view, band, map.width, bottom - top);
    map.values.set(
      values.subarray((from - top) * map.width, (to - top) * map.width),
      from * map.width,
    );
  };
  await Promise.all([fill(0, middle), fill(middle, map.height)]);
  return map;
}

export const survey = (tasks: Tasks, view: View): Promise<Raster> =>
  mapCores(
    tasks,
    view,
    wholePage(view),
    Math.min(2, Math.sqrt(900_000 / (view.width * view.height))),
  );

export const findLines = (view: View, map: Raster) => traceCores(map, wholePage(view));
