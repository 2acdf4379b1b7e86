import { confidenceOf } from './glyphs.ts';
import { isOnPhoto, type View } from './image/view.ts';
import { assembleLines } from './layout/assembleLines.ts';
import { dropBetween, type Track } from './layout/track.ts';
import { vacantRows } from './layout/vacantRows.ts';
import { followLists } from './planReads.ts';
import type { Reading } from './Reading.ts';
import { fitToInk } from './strip/fitToInk.ts';
import { trimToInk } from './strip/inkAlong.ts';
import type { Tasks } from './threads/tasks.ts';
import type { Glyph } from './types.ts';

const MOST_ROUNDS = 6;
const FEWEST_GLYPHS = 3;
const LEGIBLE = 0.8;
/** In heights of the print. Ink further than this from a row's middle is a neighbour's. */
const OFF_CENTRE = 0.35;

/** Ink where a list's next row would be, that no line accounts for. */
export const unreadInk = (reading: Reading): Track[] =>
  vacantRows(reading.tracks('list'), reading.tracks())
    .flatMap(({ place, beside }) => trimToInk(reading.view, place, beside) ?? [])
    .filter((track) => holdsOwnInk(reading.view, track));

const holdsOwnInk = (view: View, track: Track): boolean =>
  track.points.some((point) => isOnPhoto(view, point)) &&
  Math.abs(dropBetween(track, fitToInk(view, track))) <= OFF_CENTRE * track.height;

/**
 * The detector can drop a whole line, and a list's last line holds its allergens. So unread ink
 * is read as well, and kept if it turns out to be print.
 */
export async function fillVacancies(
  tasks: Pick<Tasks, 'recognise'>,
  reading: Reading,
): Promise<void> {
  const { view } = reading;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const inked = unreadInk(reading);
    const texts = await Promise.all(inked.map((track) => tasks.recognise(view, track, 'whole')));
    const found = inked.filter((_, at) => isPrint(texts[at]!));
    if (!found.length) return;
    reading.setLines(assembleLines(found, reading.tracks()));
    await reading.follow(followLists);
  }
}

const isPrint = (glyphs: Glyph[]): boolean =>
  glyphs.length >= FEWEST_GLYPHS && confidenceOf(glyphs) >= LEGIBLE;
