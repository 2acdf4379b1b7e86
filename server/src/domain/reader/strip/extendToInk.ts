import type { View } from '../image/view.ts';
import { between, endOf, startOf, type Track } from '../layout/track.ts';
import { mean, movingMean } from '../numbers.ts';
import { straighten, type Strip } from './straighten.ts';

const ROWS = 5;
const COLUMNS_PER_HEIGHT = 32;
/** Against the line's own. Less than this is the grain of the pack. */
const FAINTEST_INK = 0.3;

// In heights of the print.
const BODY = 0.5;
const FURTHEST = 2.5;
const ENDING_GAP = 0.45;
const MARGIN = 0.35;

/** A core stops short of its line's ends, most of all where they curve away. This follows the ink. */
export function extendToInk(view: View, track: Track): Track {
  const { height } = track;
  const [start, end] = [startOf(track).x, endOf(track).x];
  const searched = between(track, start - FURTHEST * height, end + FURTHEST * height);
  const strip = straighten(
    view,
    { ...searched, height: BODY * height },
    ROWS,
    BODY * COLUMNS_PER_HEIGHT,
  );
  const ink = movingMean(inkByColumn(strip), 1);
  const usual = mean(
    strip.pageX.flatMap((x, column) => (x >= start && x <= end ? ink[column]! : [])),
  );
  const inked = strip.pageX.filter((_, column) => ink[column]! > FAINTEST_INK * usual);

  const follow = (from: number, onwards: number[]) =>
    onwards.reduce((last, x) => (Math.abs(x - last) <= ENDING_GAP * height ? x : last), from);
  const left = follow(start, inked.filter((x) => x < start).reverse());
  const right = follow(
    end,
    inked.filter((x) => x > end),
  );
  return between(track, left - MARGIN * height, right + MARGIN * height);
}

function inkByColumn({ width, height, values }: Strip): Float32Array {
  const ink = new Float32Array(width);
  for (let row = 0; row < height; row++) {
    for (let column = 1, at = row * width + 1; column < width; column++, at++) {
      ink[column]! += Math.abs(values[at]! - values[at - 1]!);
    }
  }
  return ink;
}
