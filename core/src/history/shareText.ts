import { DISCLAIMER, SUB_SCORE_TITLES, summarise, type Report } from '../report/index.ts';
import type { Scan } from '../records/index.ts';
import { CATEGORY_TITLES, formatDate } from '../titles/index.ts';
import { avoidedIn, describeAvoided } from './avoided.ts';
import { bandTitleOf } from './scored.ts';

const PARTIAL_WARNING =
  'Only part of this label was read, so the product may contain ingredients that are not listed here.';

const listed = (heading: string, lines: string[]): string[] =>
  lines.length ? [heading, ...lines.map((line) => `• ${line}`)] : [];

/** It names what was looked for, since whoever receives it may avoid other things. */
function avoidanceLines(report: Report, tags: readonly string[]): string[] {
  if (!tags.length) return [];
  const verdict = describeAvoided(avoidedIn(summarise(report), tags));
  return [`Checked for what I avoid: ${tags.join(', ')}`, `${verdict}.`];
}

function scoreLines(report: Report): string[] {
  const { skinType, sensitivity } = report.builtFor;
  return [
    `Score: ${report.overall} out of 100 (${bandTitleOf(report).toLowerCase()}), for ${skinType} skin of ${sensitivity} sensitivity`,
    report.verdict,
  ];
}

/** A report as a message. The user's own note and shelf status stay private. */
export function shareText(scan: Scan, report: Report, avoidances: readonly string[]): string {
  const isPartial = report.read === 'partial';
  const subScores = report.subScores.map(
    ({ key, score, reason }) => `${SUB_SCORE_TITLES[key]}: ${score ?? 'not assessed'}. ${reason}`,
  );
  const claims = report.claims.map(({ text, verdict, reason }) => `${text}: ${verdict}. ${reason}`);
  const names = report.ingredients.map(({ name, doubtful, mayContain }) =>
    [name, mayContain && '[may contain]', doubtful && '[unclear]'].filter(Boolean).join(' '),
  );
  const paragraphs = [
    [
      scan.productName,
      `${CATEGORY_TITLES[scan.category]} · scanned with Dewprint on ${formatDate(scan.createdAt)}`,
    ],
    isPartial ? [PARTIAL_WARNING, ...report.gaps] : [],
    avoidanceLines(report, avoidances),
    listed('Warnings', report.alerts),
    scoreLines(report),
    listed('Sub-scores (higher is better)', subScores),
    listed('Claims', claims),
    [isPartial ? 'Ingredients (incomplete)' : 'Ingredients', names.join(', ')],
    [DISCLAIMER],
  ];
  return paragraphs
    .filter((lines) => lines.length)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
