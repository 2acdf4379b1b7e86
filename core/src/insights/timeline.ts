import type { Day } from '../calendar/index.ts';
import { groupBy } from '../lists/index.ts';
import type { EntryKind, JournalEntry } from '../records/index.ts';
import { compareText, foldText } from '../text/index.ts';
import { ENTRY_KIND_TITLES } from '../titles/index.ts';
import { linkedNames, type Entry, type ProductNames } from './entries.ts';
import type { Milestone } from './spells.ts';
import { tagsOf } from './titles.ts';

/** An empty part lets everything through. */
export interface JournalFilter {
  query: string;
  kinds: readonly EntryKind[];
  scanIds: readonly string[];
}

export type TimelineRow =
  | { type: 'day'; key: string; date: Day }
  | { type: 'entry'; key: string; entry: JournalEntry }
  | { type: 'change'; key: string; change: Milestone['change']; names: string[] };

export const NO_FILTER: JournalFilter = { query: '', kinds: [], scanIds: [] };

// A phone's keyboard types curly apostrophes, and people leave them out.
const searchable = (text: string) => foldText(text).replace(/['’]/g, '');

/** Tests whether a text holds every word of the query, in any order. */
export function matchWords(query: string): (text: string) => boolean {
  const words = searchable(query).split(/[ ,]/);
  return (text) => {
    const folded = searchable(text);
    return words.every((word) => folded.includes(word));
  };
}

const textOf = (entry: Entry, names: ProductNames): string =>
  [ENTRY_KIND_TITLES[entry.kind], entry.note]
    .concat(linkedNames(entry, names), ...Object.values(tagsOf(entry)))
    .join(' ');

export function filterEntries<Stored extends Entry>(
  entries: readonly Stored[],
  { query, kinds, scanIds }: JournalFilter,
  names: ProductNames,
): Stored[] {
  const matches = matchWords(query);
  return entries.filter(
    (entry) =>
      (!kinds.length || kinds.includes(entry.kind)) &&
      (!scanIds.length || entry.scanIds.some((id) => scanIds.includes(id))) &&
      (!query || matches(textOf(entry, names))),
  );
}

export function filterMilestones(
  milestones: readonly Milestone[],
  { query, kinds, scanIds }: JournalFilter,
): Milestone[] {
  if (kinds.length) return [];
  const matches = matchWords(query);
  return milestones.filter(
    ({ change, name, scanId }) =>
      (!scanIds.length || scanIds.some((id) => id === scanId)) && matches(`${change} ${name}`),
  );
}

/** Newest first: each day's heading, its entries, then its changes of product. */
export function timelineOf(
  entries: readonly JournalEntry[],
  milestones: readonly Milestone[],
): TimelineRow[] {
  const entriesByDay = groupBy(entries, ({ date }) => date);
  const milestonesByDay = groupBy(milestones, ({ date }) => date);
  const days = [...new Set([...entriesByDay.keys(), ...milestonesByDay.keys()])].sort().reverse();
  const rows: TimelineRow[] = [];
  for (const date of days) {
    rows.push({ type: 'day', key: date, date });
    const logged = entriesByDay.get(date)?.sort((a, b) => compareText(b.createdAt, a.createdAt));
    for (const entry of logged ?? []) rows.push({ type: 'entry', key: entry.id, entry });
    const changes = groupBy(milestonesByDay.get(date) ?? [], ({ change }) => change);
    for (const [change, products] of changes) {
      const names = products.map(({ name }) => name);
      rows.push({ type: 'change', key: date + change, change, names });
    }
  }
  return rows;
}
