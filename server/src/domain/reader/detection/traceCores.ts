import { mean } from '@dewprint/core/lists';
import type { Raster } from '../image/raster.ts';
import { fitTrack, type Track } from '../layout/track.ts';
import { median } from '../numbers.ts';
import { type CoreMap, onPage, scaleOf } from './coreMap.ts';

const ON_CORE = 0.2;
const FAINTEST_CORE = 0.4;
const SHORTEST_CORE = 4;
const THINNEST_CORE = 1.5;
const HEIGHT_PER_CORE = 2.5;
/** Several times what a label holds. It bounds the time spent on a pattern that looks like print. */
const MOST_CORES = 400;

/** Where a core crosses one column of the detector's map. `bottom` is just past it. */
interface Slice {
  column: number;
  top: number;
  bottom: number;
  /** The sum of its probabilities, which gives its thickness to a fraction of a pixel. */
  mass: number;
  middle: number;
}

/** Follows the cores on a map, and gives their tracks on the page. */
export function traceCores(map: CoreMap): Track[] {
  return chainSlices(map)
    .filter(isCore)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_CORES)
    .map((slices) => {
      const points = slices.map(({ column, middle }) => onPage(map, column + 0.5, middle));
      return fitTrack(points, (thicknessOf(slices) * HEIGHT_PER_CORE) / scaleOf(map));
    });
}

const thicknessOf = (slices: Slice[]): number => median(slices.map(({ mass }) => mass));

const isCore = (slices: Slice[]): boolean =>
  slices.length >= SHORTEST_CORE &&
  thicknessOf(slices) >= THINNEST_CORE &&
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
  for (let row = 0; row < height; row++) {
    const top = row;
    let mass = 0;
    let moment = 0;
    for (; row < height && values[row * width + column]! > ON_CORE; row++) {
      mass += values[row * width + column]!;
      moment += values[row * width + column]! * (row + 0.5);
    }
    if (mass) slices.push({ column, top, bottom: row, mass, middle: moment / mass });
  }
  return slices;
}
