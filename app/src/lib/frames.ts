import { MAX_PHOTO_EDGE } from '@dewprint/core/records';
import type { Frame, Size } from '#app/services/photos.ts';

export const WHOLE_FRAME: Frame = { left: 0, top: 0, right: 1, bottom: 1 };

const SMALLEST_SIDE = 0.08;

export type Edge = keyof Frame;

export const within = (low: number, value: number, high: number) =>
  Math.min(high, Math.max(low, value));

/** Whole pixels that lie inside the photo, which the native cropper does not check. */
export function cropOf(frame: Frame, { width, height }: Size) {
  const originX = within(0, Math.round(frame.left * width), width - 1);
  const originY = within(0, Math.round(frame.top * height), height - 1);
  return {
    originX,
    originY,
    width: within(1, Math.round(frame.right * width) - originX, width - originX),
    height: within(1, Math.round(frame.bottom * height) - originY, height - originY),
  };
}

/** The one side to resize to, or null for a photo that is small enough. */
export function shrinkOf({ width, height }: Size): Partial<Size> | null {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE) return null;
  return width >= height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE };
}

export function fitInside(photo: Size, space: Size): Size {
  const scale = Math.min(space.width / photo.width, space.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Drags the given edges; with none, the whole frame slides. It never leaves the photo or flips. */
export function dragFrame(
  { left, top, right, bottom }: Frame,
  edges: readonly Edge[],
  dx: number,
  dy: number,
): Frame {
  if (edges.length === 0) {
    const x = within(-left, dx, 1 - right);
    const y = within(-top, dy, 1 - bottom);
    return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
  }
  return {
    left: edges.includes('left') ? within(0, left + dx, right - SMALLEST_SIDE) : left,
    top: edges.includes('top') ? within(0, top + dy, bottom - SMALLEST_SIDE) : top,
    right: edges.includes('right') ? within(left + SMALLEST_SIDE, right + dx, 1) : right,
    bottom: edges.includes('bottom') ? within(top + SMALLEST_SIDE, bottom + dy, 1) : bottom,
  };
}

/** The frame around the same part of a photo after a quarter turn clockwise. */
export const turnFrame = ({ left, top, right, bottom }: Frame): Frame => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});
