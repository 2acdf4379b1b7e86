import { RADIANS } from '../image/view.ts';
import { circularMean } from '../numbers.ts';
import type { OutlinePoint } from './outlines.ts';

// In degrees.
const HALF_TURN = 180;
const SPREAD = 8;
/** Tracks follow a tilt this small, so the page can stay square to the photo. */
const SLIGHT_TILT = 8;
const DISTINCT = 40;

/** With fewer votes than this, the better second guess is square to the first. */
const LEAST_SECOND_SHARE = 0.2;

/** The two likeliest ways for print to run, in degrees clockwise from -90 to 90. */
export function printDirections(outlines: OutlinePoint[]): [number, number] {
  const votes = new Array<number>(HALF_TURN).fill(0);
  for (const { direction } of outlines)
    votes[Math.round(direction / RADIANS + HALF_TURN) % HALF_TURN]!++;
  const ranked = circularMean(circularMean(votes, SPREAD), SPREAD)
    .map((support, degrees) => ({ support, degrees }))
    .sort((a, b) => b.support - a.support);
  const first = ranked[0]!;
  const second = ranked.find(({ degrees }) => angleBetween(degrees, first.degrees) >= DISTINCT)!;
  const isSeen = second.support > LEAST_SECOND_SHARE * first.support;
  return [
    squared(first.degrees),
    squared(isSeen ? second.degrees : (first.degrees + 90) % HALF_TURN),
  ];
}

const angleBetween = (a: number, b: number): number =>
  Math.min(Math.abs(a - b), HALF_TURN - Math.abs(a - b));

function squared(degrees: number): number {
  const square = [0, 90].find((side) => angleBetween(degrees, side) <= SLIGHT_TILT);
  return square ?? (degrees > 90 ? degrees - HALF_TURN : degrees);
}
