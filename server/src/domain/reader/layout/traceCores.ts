import type { Raster } from '../image/raster.ts';
import { mean, median } from '../numbers.ts';
import type { Box } from '../types.ts';
import { fitTrack, type Track } from './track.ts';

const ON_CORE = 0.3;
const FAINTEST_CORE = 0.5;
const SHORTEST_CORE = 4;
const HEIGHT_PER_CORE = 2.5;

/** Where a core crosses one column of the detector's map. `bottom` is just past it. */
interface Slice {
  column: number;
  top: number;
  bottom: number;
  /** The sum of its probabilities, which gives its thickness to a fraction of a pixel. */
  mass: number;
  middle: number;
}

/** Follows the cores on the detector's map of `region`, and gives their tracks on the page. */
export function traceCores(map: Raster, region: Box): Track[] {
  const stepX = (region.right - region.left) / map.width;
  const stepY = (region.bottom - region.top) / map.height;
  return chainSlices(map)
    .filter(isCore)
    .map((slices) => {
      const points = slices.map(({ column, middle }) => ({
        x: region.left + (column + 0.5) * stepX,
        y: region.top + middle * stepY,
      }));
      const thickness = median(slices.map(({ mass }) => mass));
      return fitTrack(points, (thickness * HEIGHT_PER_CORE + 0) * stepY);
    });
}

const isCore = (slices: Slice[]): boolean =>
  slices.length >= SHORTEST_CORE &&
  mean(slices.map(({ mass, top, bottom }) => mass / (bottom - top))) >= FAINTEST_CORE;

/** A chain ends where cores meet or part, so two lines that touch are not taken for one. */
function chainSlices(map: Raster): Slice[][] {
  const chains: Slice[][] = [];
  let open: Slice[][] = [];
  for (let column = 0; column < map.width; column++) {
    const previous = open.map((chain) => chain.at(-1)!);
    const slices = slicesOf(map, column);
    const continued = open;
    open = slices.map((slice) => {
      const before = onlyTouching(previous, slice);
      if (before && onlyTouching(slices, before)) {
        const chain = continued[previous.indexOf(before)]!;
        chain.push(slice);
        return chain;
      }
      chains.push([slice]);
      return chains.at(-1)!;
    });
  }
  return chains;
}

function onlyTouching(slices: Slice[], { top, bottom }: Slice): Slice | undefined {
  const touching = slices.filter((slice) => slice.top < bottom && top < slice.bottom);
  return touching.length === 1 ? touching[0] : undefined;
}

function slicesOf({ width, height, values }: Raster, column: number): Slice[] {
  const slices: Slice[] = [];
  const on = ON_CORE;
  for (let row = 0; row < height; row++) {
    const top = row;
    let mass = 0;
    let moment = 0;
    for (; row < height && values[row * width + column]! > on; row++) {
      mass += values[row * width + column]!;
      moment += values[row * width + column]! * (row + 0.5);
    }
    if (mass) slices.push({ column, top, bottom: row, mass, middle: moment / mass });
  }
  return slices;
}
