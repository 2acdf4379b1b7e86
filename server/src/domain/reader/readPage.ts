import { fillVacancies, unreadInk } from './fillVacancies.ts';
import type { Pyramid } from './image/pyramid.ts';
import { sharpnessOf } from './image/sharpness.ts';
import { likelyViews, type Sighting, upsideDown } from './likelyViews.ts';
import { lookCloser } from './lookCloser.ts';
import { FIND_LISTS, followLists, READ_THE_REST, sampleEvery } from './planReads.ts';
import { Reading } from './Reading.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Guide, Page } from './types.ts';

// In characters read with confidence.
const SURELY_A_LIST = 80;
const SURELY_UPRIGHT = 40;

/** What a character of a list is worth, against one of other text, in choosing a view. */
const LIST_WORTH = 5;

export async function readPage(tasks: Tasks, jpeg: Buffer, guide: Guide): Promise<Page> {
  const photo = await tasks.decode(jpeg);
  const reading = await findBestView(tasks, photo, guide);
  if (reading.amountOf('list') < SURELY_A_LIST) await reading.follow(followLists, sampleEvery(1));
  if (unreadInk(reading).length) await lookCloser(tasks, reading);
  await fillVacancies(tasks, reading);
  await reading.follow(...READ_THE_REST);
  const { width, height, turn } = reading.view;
  return {
    width: Math.round(width),
    height: Math.round(height),
    turn: (turn + 360) % 360,
    sharpness: sharpnessOf(photo),
    blocks: reading.blocks(),
  };
}

/** Samples one view after another until a list turns up, or else takes the most legible. */
async function findBestView(tasks: Tasks, photo: Pyramid, guide: Guide) {
  const trials: { reading: Reading; worth: number }[] = [];
  async function tryOut({ view, lines }: Sighting) {
    const reading = new Reading(tasks, guide, view, lines);
    await reading.follow(...FIND_LISTS);
    const [list, prose] = [reading.amountOf('list'), reading.amountOf('prose')];
    trials.push({ reading, worth: LIST_WORTH * list + prose });
    return list + prose;
  }

  for await (const sighting of likelyViews(tasks, photo)) {
    const legible = await tryOut(sighting);
    if (legible < SURELY_UPRIGHT) await tryOut(upsideDown(sighting));
    // What looked like a ring may be straight print, which then reads better as it is.
    if (sighting.view.ring) continue;
    if (trials.some(({ reading }) => reading.amountOf('list') >= SURELY_A_LIST)) break;
  }
  return trials.reduce((best, trial) => (trial.worth > best.worth ? trial : best)).reading;
}
