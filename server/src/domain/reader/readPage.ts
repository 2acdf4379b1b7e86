import { findLines, survey } from './findLines.ts';
import { sharpnessOf } from './image/sharpness.ts';
import { turnedView } from './image/view.ts';
import { groupBlocks } from './layout/groupBlocks.ts';
import { joinFragments } from './layout/joinFragments.ts';
import { printDirection } from './layout/printDirection.ts';
import { followLists, followProse, readHeadlines, sampleEvery } from './planReads.ts';
import { Reading } from './Reading.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Guide, Page } from './types.ts';

const ENOUGH_LIST = 30;

export async function readPage(tasks: Tasks, jpeg: Buffer, guide: Guide): Promise<Page> {
  const photo = await tasks.decode(jpeg);
  const asTaken = await survey(tasks, turnedView(photo, 0));
  const direction = printDirection(asTaken);
  const readings: Reading[] = [];
  for (const quarters of [0, 2]) {
    const view = turnedView(photo, direction + quarters * 90);
    const tracks = findLines(view, view.turn === 0 ? asTaken : await survey(tasks, view));
    const reading = new Reading(tasks, guide, view, groupBlocks(joinFragments(tracks)));
    await reading.follow(followLists, sampleEvery(4), sampleEvery(2));
    readings.push(reading);
    if (reading.amountOf('list') >= ENOUGH_LIST) break;
  }
  const worth = (reading: Reading) => 4 * reading.amountOf('list') + reading.amountOf('prose');
  const best = readings.reduce((a, b) => (worth(b) > worth(a) ? b : a));
  await best.follow(followLists, readHeadlines, followProse);
  const { width, height, turn } = best.view;
  return {
    width: Math.round(width),
    height: Math.round(height),
    turn: (turn + 360) % 360,
    sharpness: sharpnessOf(photo),
    blocks: best.blocks(),
  };
}
