import { mean } from '@dewprint/core/lists';
import type { View } from '../image/view.ts';
import { between, endOf, lengthened, startOf, type Track } from '../layout/track.ts';
import { movingMean } from '../numbers.ts';
import { straighten } from './straighten.ts';

const ROWS = 5;
const COLUMNS_PER_HEIGHT = 32;

// Against a known line's ink. Less than this is the grain of the pack.
const FAINTEST_END = 0.3;
const FAINTEST_WORD = 0.5;

// In heights of the print.
const BODY = 0.5;
const FURTHEST = 2.5;
const ENDING_GAP = 0.45;
const WIDE_GAP = 0.65;
const CORE_INSET = 0.3;
const MARGIN = 0.35;
const LEAST_INK = 0.8;

/** A core stops short of its line's ends, most of all where they curve away. This follows the ink. */
export function extendToInk(view: View, track: Track): Track {
  const { height } = track;
  const [start, end] = [startOf(track).x, endOf(track).x];
  const inked = inkedPlaces(
    view,
    lengthened(track, FURTHEST),
    FAINTEST_END * usualInk(view, track),
  );
  const follow = (from: number, onwards: number[]) =>
    onwards.reduce((last, x) => (Math.abs(x - last) <= ENDING_GAP * height ? x : last), from);
  const left = follow(start, inked.filter((x) => x < start).reverse());
  const right = follow(
    end,
    inked.filter((x) => x > end),
  );
  return lengthened(between(track, left, right), MARGIN);
}

/** The part of a guessed track that holds print like a known line's, if any does. */
export function trimToInk(view: View, guess: Track, known: Track): Track | null {
  const inked = inkedPlaces(view, guess, FAINTEST_WORD * usualInk(view, known));
  return inked.length < LEAST_INK * COLUMNS_PER_HEIGHT
    ? null
    : between(guess, inked[0]!, inked.at(-1)!);
}

/** Parts a line wherever its ink leaves a gap wider than a space. Pieces start as cores do. */
export function splitAtGaps(view: View, track: Track): Track[] {
  const { ink, pageX } = inkAlong(view, track);
  const least = FAINTEST_WORD * mean([...ink]);
  const inked = pageX.filter((_, column) => ink[column]! > least);
  const isApart = (left = -Infinity, right = Infinity) => right - left >= WIDE_GAP * track.height;
  const starts = inked.filter((x, at) => isApart(inked[at - 1], x));
  const ends = inked.filter((x, at) => isApart(x, inked[at + 1]));
  return starts.flatMap((start, at) => {
    const left = at ? start + CORE_INSET * track.height : start;
    return ends[at]! > left ? between(track, left, ends[at]!) : [];
  });
}

const usualInk = (view: View, track: Track): number => mean([...inkAlong(view, track).ink]);

function inkedPlaces(view: View, track: Track, least: number): number[] {
  const { ink, pageX } = inkAlong(view, track);
  return pageX.filter((_, column) => ink[column]! > least);
}

/** How fast brightness changes at each place along the middle of a track. */
function inkAlong(view: View, track: Track) {
  const body = { ...track, height: BODY * track.height };
  const { width, values, pageX } = straighten(view, body, ROWS, BODY * COLUMNS_PER_HEIGHT);
  const changes = new Float32Array(width);
  for (let row = 0; row < ROWS; row++) {
    for (let column = 1, at = row * width + 1; column < width; column++, at++) {
      changes[column]! += Math.abs(values[at]! - values[at - 1]!);
    }
  }
  return { ink: movingMean(changes, 1), pageX };
}
