import type { Scan } from '../records/index.ts';
import { compareText, foldText } from '../text/index.ts';
import type { LinksOf } from './links.ts';

export const SORT_TITLES = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  highest: 'Highest score',
  lowest: 'Lowest score',
  name: 'Name, A to Z',
} as const;

export type Sort = keyof typeof SORT_TITLES;

const LONGEST_NUMBER = 6;

export const newestFirst = (a: Scan, b: Scan): number =>
  compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id);

/** Pads numbers, so that SPF 30 comes before SPF 100. */
const nameKey = ({ productName }: Scan): string =>
  foldText(productName).replace(/\d+/g, (number) => number.padStart(LONGEST_NUMBER, '0'));

/** A provisional score ranks after every firm one, and a scan with no score last. */
const FIRMNESS = { complete: 2, partial: 1, unscored: 0 };

const firmness = ({ summary }: Scan): number => FIRMNESS[summary?.read ?? 'unscored'];

const byScore = (direction: 1 | -1) => (a: Scan, b: Scan) =>
  firmness(b) - firmness(a) || direction * ((a.summary?.overall ?? 0) - (b.summary?.overall ?? 0));

/** Ties stay newest first. */
export function sortScans(scans: readonly Scan[], sort: Sort): Scan[] {
  const newest = [...scans].sort(newestFirst);
  switch (sort) {
    case 'newest':
      return newest;
    case 'oldest':
      return newest.reverse();
    case 'highest':
      return newest.sort(byScore(-1));
    case 'lowest':
      return newest.sort(byScore(1));
    case 'name':
      return newest
        .map((scan) => ({ scan, key: nameKey(scan) }))
        .sort((a, b) => compareText(a.key, b.key))
        .map(({ scan }) => scan);
  }
}

/** Products in the routine, then others in use, then the rest, each newest first. */
export function inUseFirst(scans: readonly Scan[], linksOf: LinksOf): Scan[] {
  const rankOf = ({ id, shelf }: Scan) =>
    linksOf(id).steps.length ? 0 : shelf === 'using' ? 1 : 2;
  return [...scans].sort((a, b) => rankOf(a) - rankOf(b) || newestFirst(a, b));
}
