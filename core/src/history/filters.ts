import type { Category, Scan, ShelfStatus } from '../records/index.ts';
import { bandOf, BANDS } from '../report/index.ts';
import { avoidedIn } from './avoided.ts';

/** A partial read has no band until the rest of its list is known. */
export const SCORE_FILTERS = [...BANDS, 'provisional'] as const;
type ScoreFilter = (typeof SCORE_FILTERS)[number];

/** An empty list lets everything through. */
export interface Filters {
  categories: readonly Category[];
  bands: readonly ScoreFilter[];
  shelves: readonly ShelfStatus[];
  /** `some` includes what can't be ruled out, and `none` leaves it out. */
  avoided: 'some' | 'none' | null;
}

export const NO_FILTERS: Filters = { categories: [], bands: [], shelves: [], avoided: null };

export const countFilters = ({ categories, bands, shelves, avoided }: Filters): number =>
  categories.length + bands.length + shelves.length + (avoided ? 1 : 0);

const allows = <Value>(chosen: readonly Value[], value: Value | null): boolean =>
  !chosen.length || (value !== null && chosen.includes(value));

const scoreFilterOf = ({ summary }: Scan): ScoreFilter | null =>
  summary && (summary.read === 'partial' ? 'provisional' : bandOf(summary.overall));

function passesAvoided({ summary }: Scan, wanted: Filters['avoided'], tags: readonly string[]) {
  if (!wanted) return true;
  if (!summary) return false;
  const { found, unsure } = avoidedIn(summary, tags);
  return wanted === (found.length || unsure.length ? 'some' : 'none');
}

export const passesFilters = (
  scan: Scan,
  filters: Filters,
  avoidances: readonly string[],
): boolean =>
  allows(filters.categories, scan.summary && scan.category) &&
  allows(filters.bands, scoreFilterOf(scan)) &&
  allows(filters.shelves, scan.shelf) &&
  passesAvoided(scan, filters.avoided, avoidances);
