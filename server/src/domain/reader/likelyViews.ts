import { type CoreMap, mapCores } from './detection/coreMap.ts';
import { findRing } from './detection/findRing.ts';
import { outlinesOf } from './detection/outlines.ts';
import { printDirections } from './detection/printDirections.ts';
import type { Pyramid } from './image/pyramid.ts';
import { sharpnessOf } from './image/sharpness.ts';
import { turnedView, unrolledView, type View, wholePage } from './image/view.ts';
import type { Track } from './layout/track.ts';
import { BLURRED } from './ratings.ts';
import type { Tasks } from './threads/tasks.ts';
import { traceLines } from './traceLines.ts';

const GLANCE_PIXELS = 280_000;
const SEARCH_PIXELS = 1_500_000;
const DIAGONAL = 45;
/** About what three lines of print give. */
const SCANT_OUTLINE = 1500;

/** One way of holding the photo, and the lines that run level when it is held so. */
export interface Sighting {
  view: View;
  lines: Track[];
}

type Detect = (view: View) => Promise<CoreMap>;

/** Likeliest and cheapest first. Each is worked out only when it is asked for. */
export async function* likelyViews(tasks: Tasks, photo: Pyramid): AsyncGenerator<Sighting> {
  yield* sightings(photo, async (view) =>
    mapCores(tasks, view, await tasks.findPrint(view), GLANCE_PIXELS),
  );
  if (sharpnessOf(photo) < BLURRED) return;
  yield* sightings(photo, (view) => mapCores(tasks, view, wholePage(view), SEARCH_PIXELS));
}

async function* sightings(photo: Pyramid, detect: Detect): AsyncGenerator<Sighting> {
  const asTaken = turnedView(photo, 0);
  const map = await detect(asTaken);
  const outlines = outlinesOf(map);
  const ring = findRing(outlines);
  if (ring) {
    const unrolled = unrolledView(photo, ring);
    yield sightingOf(unrolled, await detect(unrolled));
  }
  // Crowded print that runs diagonally can escape the detector altogether.
  const diagonals = outlines.length < SCANT_OUTLINE ? [DIAGONAL, -DIAGONAL] : [];
  for (const turn of [...printDirections(outlines), ...diagonals]) {
    yield turn ? await levelled(turnedView(photo, turn), detect) : sightingOf(asTaken, map);
  }
}

/** The detector sees steep print poorly, so its direction is checked once it is nearly level. */
async function levelled(view: View, detect: Detect): Promise<Sighting> {
  const map = await detect(view);
  const [tilt] = printDirections(outlinesOf(map));
  if (tilt === 0 || Math.abs(tilt) > DIAGONAL) return sightingOf(view, map);
  const level = turnedView(view.photo, view.turn + tilt);
  return sightingOf(level, await detect(level));
}

const sightingOf = (view: View, map: CoreMap): Sighting => ({
  view,
  lines: traceLines(view, map),
});

export const upsideDown = ({ view, lines }: Sighting): Sighting => ({
  view: { ...view, turn: view.turn + 180 },
  lines: lines.map(({ points, height }) => ({
    points: points.map(({ x, y }) => ({ x: view.width - x, y: view.height - y })).reverse(),
    height,
  })),
});
