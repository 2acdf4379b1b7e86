import { range } from '../numbers.ts';
import type { Box } from '../types.ts';
import { levelFor, type Pyramid } from './pyramid.ts';
import { newRaster, type Raster, sampleColumn } from './raster.ts';

export const RADIANS = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

/** A round lid whose print runs in circles. */
export interface Ring {
  centre: Point;
  radius: number;
  /** The angle, in radians, at which it is cut open. */
  seam: number;
}

/**
 * The photo as a page on which print runs from left to right. No pixels are moved: each stage
 * samples the photo through the view, so print is never blurred twice.
 */
export interface View {
  photo: Pyramid;
  width: number;
  height: number;
  /** How far the print is turned clockwise, in degrees. */
  turn: number;
  ring?: Ring;
}

/** The circle, as a share of a lid's radius, that keeps its length when the lid is unrolled. */
const TRUE_TO_SCALE = 0.7;

export function turnedView(photo: Pyramid, turn: number): View {
  const { width, height } = photo[0];
  const cos = Math.abs(Math.cos(turn * RADIANS));
  const sin = Math.abs(Math.sin(turn * RADIANS));
  return { photo, turn, width: width * cos + height * sin, height: width * sin + height * cos };
}

export const unrolledView = (photo: Pyramid, ring: Ring): View => ({
  photo,
  ring,
  turn: 0,
  width: 2 * Math.PI * ring.radius * TRUE_TO_SCALE,
  height: ring.radius,
});

type Locator = (x: number, y: number) => Point;

/** Gives the function that finds a point of the page on the photo. */
export const locator = (view: View): Locator =>
  view.ring ? ringLocator(view, view.ring) : turnLocator(view);

function turnLocator({ photo, width, height, turn }: View): Locator {
  const cos = Math.cos(turn * RADIANS);
  const sin = Math.sin(turn * RADIANS);
  const centre = { x: photo[0].width / 2, y: photo[0].height / 2 };
  return (x, y) => ({
    x: centre.x + (x - width / 2) * cos - (y - height / 2) * sin,
    y: centre.y + (x - width / 2) * sin + (y - height / 2) * cos,
  });
}

function ringLocator({ width, turn }: View, { centre, radius, seam }: Ring): Locator {
  const runsClockwise = turn === 0;
  return (x, y) => {
    const angle = seam + ((runsClockwise ? x : -x) / width) * 2 * Math.PI;
    const distance = runsClockwise ? radius - y : y;
    return { x: centre.x + distance * Math.cos(angle), y: centre.y + distance * Math.sin(angle) };
  };
}

export function isOnPhoto(view: View, point: Point): boolean {
  const { x, y } = locator(view)(point.x, point.y);
  return x >= 0 && y >= 0 && x <= view.photo[0].width && y <= view.photo[0].height;
}

export const wholePage = ({ width, height }: View): Box => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

/** Draws columns of the page that hang from these points, with `step` between their samples. */
export function drawColumns(view: View, tops: Point[], rows: number, step: Point): Raster {
  const { image, scale } = levelFor(view.photo, Math.min(step.x, step.y));
  const locate = locator(view);
  const drawn = newRaster(tops.length, rows);
  tops.forEach(({ x, y }, column) => {
    const first = locate(x, y + 0.5 * step.y);
    const second = locate(x, y + 1.5 * step.y);
    const ray = {
      x: first.x * scale,
      y: first.y * scale,
      stepX: (second.x - first.x) * scale,
      stepY: (second.y - first.y) * scale,
    };
    sampleColumn(image, ray, drawn, column);
  });
  return drawn;
}

/** Draws a part of the page at the given size. */
export function drawRegion(view: View, region: Box, width: number, height: number): Raster {
  const step = {
    x: (region.right - region.left) / width,
    y: (region.bottom - region.top) / height,
  };
  const tops = range(width).map((column) => ({
    x: region.left + (column + 0.5) * step.x,
    y: region.top,
  }));
  return drawColumns(view, tops, height, step);
}
