import type { Point, Ring } from '../image/view.ts';
import { circularMean, quantile } from '../numbers.ts';
import type { OutlinePoint } from './outlines.ts';

const FEWEST_POINTS = 100;
/** The sine of the angle by which print may stray from its circle. */
const STRAY = 0.3;
const LEAST_CIRCLING_SHARE = 0.6;
const REFITS = 3;
const SECTORS = 120;
const FEWEST_PRINTED_SECTORS = SECTORS / 3;
const RIM = 1.15;

/** Finds the circles in which print runs round a lid, if most of it does. */
export function findRing(outlines: OutlinePoint[]): Ring | null {
  if (outlines.length < FEWEST_POINTS) return null;
  let circling = outlines;
  let centre = { x: 0, y: 0 };
  for (let fit = 0; fit < REFITS; fit++) {
    centre = whereNormalsMeet(circling);
    circling = outlines.filter(
      (point) => Math.abs(Math.cos(bearing(centre, point) - point.direction)) < STRAY,
    );
  }
  if (circling.length < LEAST_CIRCLING_SHARE * outlines.length) return null;

  const sectors = countBySector(circling, centre);
  if (sectors.filter(Boolean).length < FEWEST_PRINTED_SECTORS) return null;
  const crowding = circularMean(circularMean(sectors, 1), 1);
  const emptiest = crowding.indexOf(Math.min(...crowding));
  const distances = circling.map(({ x, y }) => Math.hypot(x - centre.x, y - centre.y));
  return {
    centre,
    radius: RIM * quantile(distances, 0.99),
    seam: (emptiest / SECTORS) * 2 * Math.PI,
  };
}

const bearing = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);

/** By least squares. Straight print gives a point far away, or none. */
function whereNormalsMeet(points: OutlinePoint[]): Point {
  let [xx, xy, yy, alongX, alongY] = [0, 0, 0, 0, 0];
  for (const { x, y, direction } of points) {
    const cos = Math.cos(direction);
    const sin = Math.sin(direction);
    xx += cos * cos;
    xy += cos * sin;
    yy += sin * sin;
    alongX += cos * (x * cos + y * sin);
    alongY += sin * (x * cos + y * sin);
  }
  const determinant = xx * yy - xy * xy;
  return {
    x: (yy * alongX - xy * alongY) / determinant,
    y: (xx * alongY - xy * alongX) / determinant,
  };
}

function countBySector(points: Point[], centre: Point): number[] {
  const counts = new Array<number>(SECTORS).fill(0);
  for (const point of points) {
    counts[Math.round((bearing(centre, point) / (2 * Math.PI) + 1) * SECTORS) % SECTORS]!++;
  }
  return counts;
}
