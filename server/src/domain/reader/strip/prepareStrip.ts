import type { View } from '../image/view.ts';
import { between, endOf, lengthOf, startOf, type Track } from '../layout/track.ts';
import { evenLight } from './evenLight.ts';
import { extendToInk } from './inkAlong.ts';
import { fitToInk } from './fitToInk.ts';
import { spaceStrokes } from './spaceStrokes.ts';
import { straighten, type Strip } from './straighten.ts';

/** A few words from the middle of a line, all of it, or all of it stretched wider than usual. */
export type Extent = 'sample' | 'whole' | 'wider';

/** The recogniser is published for 48 rows, and reads nearly as well at 32 in a third less time. */
export const STRIP_HEIGHT = 32;
/** In heights of the print. */
export const SAMPLE_LENGTH = 6.5;
/** Finer than the rows, so that narrow print keeps its strokes until it is stretched. */
const COLUMNS_PER_HEIGHT = 64;
const WIDER = 1.4;

/** Cuts a line out of the photo in the form that the recogniser reads best. */
export function prepareStrip(view: View, track: Track, extent: Extent): Strip {
  const fitted =
    extent === 'sample'
      ? fitToInk(view, middleOf(track))
      : extendToInk(view, fitToInk(view, track));
  const level = straighten(view, fitted, STRIP_HEIGHT, COLUMNS_PER_HEIGHT);
  return spaceStrokes(evenLight(level), extent === 'wider' ? WIDER : 1);
}

function middleOf(track: Track): Track {
  const spare = (lengthOf(track) - SAMPLE_LENGTH * track.height) / 2;
  return between(track, startOf(track).x + spare, endOf(track).x - spare);
}
