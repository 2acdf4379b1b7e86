import { areaOf, mapCores, widenWithin } from './detection/coreMap.ts';
import type { View } from './image/view.ts';
import { assembleLines } from './layout/assembleLines.ts';
import { boxAround, type Track, usualHeight } from './layout/track.ts';
import { FIND_LISTS } from './planReads.ts';
import type { Reading } from './Reading.ts';
import type { Tasks } from './threads/tasks.ts';
import { traceLines } from './traceLines.ts';
import type { Box } from './types.ts';

/** The detector loses different lines at each size, so each look shows it the print another way. */
const LOOKS = [
  { printHeight: 17, narrowing: 1.2 },
  { printHeight: 18, narrowing: 1.5 },
  { printHeight: 26, narrowing: 1.3 },
];
const MARGIN_HEIGHTS = 3;
/** A look that adds this many characters to the list shows that there may be more to find. */
const TELLING_GAIN = 30;
const MOST_PIXELS = 1_800_000;

/** Detects again around the list, for lines and words that the first glance missed. */
export async function lookCloser(tasks: Tasks, reading: Reading): Promise<void> {
  const { view } = reading;
  for (const { printHeight, narrowing } of LOOKS) {
    const before = reading.amountOf('list');
    const list = reading.tracks('list');
    if (!list.length) return;
    const height = usualHeight(list);
    const region = widenWithin(boxAround(list), MARGIN_HEIGHTS * height, view);
    const pixels = Math.min(MOST_PIXELS, areaOf(region) * (printHeight / height) ** 2);
    const lines = traceLines(view, await mapCores(tasks, view, region, pixels, narrowing));
    const inside = lines.filter((track) => !isSliced(track, region, view));
    reading.setLines(assembleLines(inside, reading.tracks()));
    await reading.follow(...FIND_LISTS);
    if (reading.amountOf('list') - before < TELLING_GAIN) return;
  }
}

/** The region's top or bottom cuts through the line, although the page goes on there. */
function isSliced(track: Track, region: Box, view: View): boolean {
  const { top, bottom } = widenWithin(boxAround([track]), 0, view);
  return top < region.top || bottom > region.bottom;
}
