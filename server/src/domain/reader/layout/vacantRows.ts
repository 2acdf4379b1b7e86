import { median } from '../numbers.ts';
import {
  dropBetween,
  lengthened,
  overlapOf,
  partsClearOf,
  shifted,
  type Track,
  usualHeight,
} from './track.ts';

// In heights of the print.
const LEAST_PITCH = 0.6;
const USUAL_PITCH = 1.2;
const MOST_PITCH = 3;
const END_CLEARANCE = 0.9;

/** A share of the distance from row to row. */
const ROW_CLEARANCE = 0.7;

/** Where a list could go on: the free stretches one row above and below each of its lines. */
export function vacantRows(list: Track[], all: Track[]): { place: Track; beside: Track }[] {
  const pitch = pitchOf(list);
  const taken = all.map((line) => lengthened(line, END_CLEARANCE));
  const clearanceOf = (line: Track) => ROW_CLEARANCE * Math.max(pitch, line.height);
  return list.flatMap((beside) =>
    [pitch, -pitch].flatMap((drop) => {
      const places = partsClearOf(shifted(beside, drop), taken, clearanceOf);
      taken.push(...places);
      return places.map((place) => ({ place, beside }));
    }),
  );
}

function pitchOf(lines: Track[]): number {
  const height = usualHeight(lines);
  const drops = lines.map((upper) =>
    Math.min(
      ...lines
        .filter((lower) => overlapOf(upper, lower) > 0)
        .map((lower) => dropBetween(upper, lower))
        .filter((drop) => drop >= LEAST_PITCH * height),
    ),
  );
  return median(drops.filter((drop) => drop <= MOST_PITCH * height)) || USUAL_PITCH * height;
}
