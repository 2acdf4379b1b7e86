import { areaOf, mapCores, widenWithin } from './detection/coreMap.ts';
import { traceCores } from './detection/traceCores.ts';
import type { View } from './image/view.ts';
import { joinFragments } from './layout/joinFragments.ts';
import { mergeLooks } from './layout/mergeLooks.ts';
import { boxAround, type Track } from './layout/track.ts';
import { median } from './numbers.ts';
import type { Reading } from './Reading.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Box } from './types.ts';

// The height of print as the detector sees it, in pixels.
const RELIABLE_HEIGHT = 20;
const BEST_HEIGHT = 20;

const NARROWING = 1.2;
const MARGIN_HEIGHTS = 3.5;

/** Where a list's print was small to the detector, detects again around it for what was missed. */
export async function lookCloser(
  tasks: Tasks,
  reading: Reading,
  firstScale: number,
): Promise<void> {
  const list = reading.tracks('list');
  const height = median(list.map((track) => track.height));
  if (!list.length || height * firstScale >= RELIABLE_HEIGHT) return;
  const { view } = reading;
  const region = widenWithin(boxAround(list), MARGIN_HEIGHTS * height, view);
  const pixels = areaOf(region) * (BEST_HEIGHT / height) ** 2;
  const found = joinFragments(traceCores(await mapCores(tasks, view, region, pixels, NARROWING)));
  const closer = found.filter((track) => !isCutShort(track, region, view));
  reading.setLines(joinFragments(mergeLooks(reading.tracks(), closer)));
}

/** The line runs out of the region, where the page goes on. */
function isCutShort(track: Track, region: Box, view: View): boolean {
  const { left, top, right, bottom } = widenWithin(boxAround([track]), track.height / 2, view);
  return left < region.left || top < region.top || right > region.right || bottom > region.bottom;
}
