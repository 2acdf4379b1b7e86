import dayjs from 'dayjs';
import type { Scan } from '../records/index.ts';
import { SORT_TITLES, type Sort } from './sorts.ts';

export interface Hit {
  scan: Scan;
  /** What matched, where the name alone does not show it. */
  why?: string;
  /** Why the thing looked for can't be ruled out. */
  doubt?: string;
}

export interface Group {
  title: string;
  hits: Hit[];
}

export const nonEmpty = (groups: Group[]): Group[] => groups.filter(({ hits }) => hits.length);

/** Months are the phone's. Stamps compare as text, so only a month's first scan is parsed. */
function groupByMonth(sorted: readonly Scan[]): Group[] {
  const groups: Group[] = [];
  let month = { from: '', until: '' };
  for (const scan of sorted) {
    if (scan.createdAt < month.from || scan.createdAt > month.until) {
      const moment = dayjs(scan.createdAt);
      month = {
        from: moment.startOf('month').toISOString(),
        until: moment.endOf('month').toISOString(),
      };
      groups.push({ title: moment.format('MMMM YYYY'), hits: [] });
    }
    groups.at(-1)?.hits.push({ scan });
  }
  return groups;
}

/** The list when nothing is searched for. */
export function browseScans(sorted: readonly Scan[], sort: Sort): Group[] {
  if (sort === 'newest' || sort === 'oldest') return groupByMonth(sorted);
  return nonEmpty([{ title: SORT_TITLES[sort], hits: sorted.map((scan) => ({ scan })) }]);
}
