import type { Box } from '../types.ts';
import { levelFor, type Pyramid } from './pyramid.ts';
import { brightnessAt, newRaster, type Raster } from './raster.ts';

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

/** Draws a part of the page at the given size. */
export function drawRegion(view: View, region: Box, width: number, height: number): Raster {
  const stepX = (region.right - region.left) / width;
  const stepY = (region.bottom - region.top) / height;
  const { image, scale } = levelFor(view.photo, Math.min(stepX, stepY));
  const locate = locator(view);
  const drawn = newRaster(width, height);
  for (let row = 0, at = 0; row < height; row++) {
    const pageY = region.top + (row + 0.5) * stepY;
    for (let column = 0; column < width; column++) {
      const { x, y } = locate(region.left + (column + 0.5) * stepX, pageY);
      drawn.values[at++] = brightnessAt(image, x * scale, y * scale);
    }
  }
  return drawn;
}
