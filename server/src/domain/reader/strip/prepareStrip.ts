import type { View } from '../image/view.ts';
import type { Track } from '../layout/track.ts';
import { evenLight } from './evenLight.ts';
import { fitToInk } from './fitToInk.ts';
import { spaceStrokes } from './spaceStrokes.ts';
import { straighten, type Strip } from './straighten.ts';

export const STRIP_HEIGHT = 32;
/** Finer than the rows, so that narrow print keeps its strokes until it is stretched. */
const COLUMNS_PER_HEIGHT = 72;

export function prepareStrip(view: View, track: Track, widening: number): Strip {
  const fitted = fitToInk(view, track);
  const level = straighten(view, fitted, STRIP_HEIGHT, COLUMNS_PER_HEIGHT);
  return spaceStrokes(evenLight(level), widening);
}
