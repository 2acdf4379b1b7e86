import { addDays } from '@dewprint/core/calendar';
import type { SkinContext } from '@dewprint/core/context';
import type { Entry } from '@dewprint/core/insights';
import { DEFAULT_PROFILE, type EntryKind } from '@dewprint/core/records';
import { entryOn, stepFrom, TODAY } from '../bench/insights/records.ts';

export { TODAY };

export const ago = (days: number) => addDays(TODAY, -days);

/** Each number of days ago from `first` down to `last`. */
export const span = (first: number, last = 0) =>
  Array.from({ length: first - last + 1 }, (_, index) => first - index);

export const logged = (age: number, kind: EntryKind, more: Partial<Entry> = {}) =>
  entryOn(ago(age), kind, more);

export const reactionTo = (age: number, ...scanIds: string[]) =>
  logged(age, 'reaction', { scanIds });

/** Days are ages. With a `list` it is scanned; with `ticked` or `added` it is in the routine. */
interface Thing {
  list?: string;
  ticked?: number[];
  added?: number;
  removed?: number;
}

/** A thing's name is also the id of its scan and of its step. */
export function contextOf(things: Record<string, Thing>, journal: Entry[] = []): SkinContext {
  const [products, steps, checks] = [[], [], []];
  for (const [id, { list, ticked = [], added = ticked[0], removed }] of Object.entries(things)) {
    const ingredients = list?.split(', ');
    if (list)
      products.push({ id, productName: id, category: 'other', read: 'complete', ingredients });
    if (added === undefined) continue;
    const endedOn = removed === undefined ? null : ago(removed);
    steps.push(stepFrom(ago(added), id, { scanId: list ? id : null, endedOn }));
    checks.push(...ticked.map((age) => ({ stepId: id, date: ago(age), done: true })));
  }
  return { today: TODAY, profile: DEFAULT_PROFILE, products, steps, checks, journal };
}

export const reversed = ({ products, steps, checks, journal, ...rest }: SkinContext) => ({
  ...rest,
  products: products.toReversed(),
  steps: steps.toReversed(),
  checks: checks.toReversed(),
  journal: journal.toReversed(),
});
