import { localDay } from '../calendar/index.ts';
import { toCsv, type CsvCell } from '../csv/index.ts';
import type { Scan } from '../records/index.ts';
import { SUB_SCORE_KEYS, SUB_SCORE_TITLES, type Report } from '../report/index.ts';
import { capitalise } from '../text/index.ts';
import { CATEGORY_TITLES, SHELF_TITLES } from '../titles/index.ts';
import { avoidedIn, describeAvoided } from './avoided.ts';
import { describeBadDays, describeSlots, type LinksOf } from './links.ts';
import { subScoreOf } from './recommend.ts';
import { bandTitleOf, isScored, type ScoredScan } from './scored.ts';
import { newestFirst } from './sorts.ts';

interface Sources {
  avoidances: readonly string[];
  linksOf: LinksOf;
  reportOf: (scanId: string) => Report | undefined;
}

const HEADER = [
  'Date',
  'Product',
  'Category',
  'Score',
  'Band',
  'Read',
  'Avoided ingredients',
  'Warnings',
  'Shelf',
  'Note',
  'In routine',
  'Linked in journal',
  ...SUB_SCORE_KEYS.map((key) => SUB_SCORE_TITLES[key]),
  'Ingredients',
];

function rowOf(scan: ScoredScan, { avoidances, linksOf, reportOf }: Sources): CsvCell[] {
  const { summary } = scan;
  const { steps, entries } = linksOf(scan.id);
  const report = reportOf(scan.id);
  return [
    localDay(new Date(scan.createdAt)),
    scan.productName,
    CATEGORY_TITLES[scan.category],
    summary.overall,
    bandTitleOf(summary),
    capitalise(summary.read),
    avoidances.length ? describeAvoided(avoidedIn(summary, avoidances)) : 'No avoidances set',
    report?.alerts.join(' ') ?? null,
    scan.shelf && SHELF_TITLES[scan.shelf],
    scan.note,
    capitalise(describeSlots(steps)),
    describeBadDays(entries),
    ...SUB_SCORE_KEYS.map((key) => (report ? subScoreOf(report, key) : null)),
    // Some names, such as 1,2-Hexanediol, hold a comma.
    summary.ingredients.join('; '),
  ];
}

/** A row for each scan that has a report, newest first. */
export function historyCsv(scans: readonly Scan[], sources: Sources): string {
  const products = scans.filter(isScored).sort(newestFirst);
  const rows = products.map((scan) => rowOf(scan, sources));
  return toCsv(HEADER, rows);
}
