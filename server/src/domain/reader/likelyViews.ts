import { type CoreMap, mapCores } from './detection/coreMap.ts';
import { findRing } from './detection/findRing.ts';
import { outlinesOf } from './detection/outlines.ts';
import { printDirections } from './detection/printDirections.ts';
import { traceCores } from './detection/traceCores.ts';
import type { Pyramid } from './image/pyramid.ts';
import { turnedView, unrolledView, type View, wholePage } from './image/view.ts';
import { assembleLines } from './layout/assembleLines.ts';
import type { Track } from './layout/track.ts';
import type { Tasks } from './threads/tasks.ts';

const GLANCE_PIXELS = 280_000;
const SEARCH_PIXELS = 1_500_000;

/** One way of holding the photo, and the lines that run level when it is held so. */
export interface Sighting {
  view: View;
  lines: Track[];
}

/** Likeliest and cheapest first. Each is worked out only when it is asked for. */
export async function* likelyViews(tasks: Tasks, photo: Pyramid): AsyncGenerator<Sighting> {
  yield* sightings(photo, async (view) =>
    mapCores(tasks, view, await tasks.findPrint(view), GLANCE_PIXELS),
  );
  yield* sightings(photo, (view) => mapCores(tasks, view, wholePage(view), SEARCH_PIXELS));
}

async function* sightings(photo: Pyramid, detect: (view: View) => Promise<CoreMap>) {
  const asTaken = await detect(turnedView(photo, 0));
  const outlines = outlinesOf(asTaken);
  const views = printDirections(outlines).map((turn) => turnedView(photo, turn));
  const ring = findRing(outlines);
  if (ring) views.unshift(unrolledView(photo, ring));
  for (const view of views) {
    const map = view.ring || view.turn ? await detect(view) : asTaken;
    yield { view, lines: assembleLines(traceCores(map)) };
  }
}

export const upsideDown = ({ view, lines }: Sighting): Sighting => ({
  view: { ...view, turn: view.turn + 180 },
  lines: lines.map(({ points, height }) => ({
    points: points.map(({ x, y }) => ({ x: view.width - x, y: view.height - y })).reverse(),
    height,
  })),
});
