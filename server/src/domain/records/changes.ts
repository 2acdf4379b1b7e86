import type { RecordKind } from '@dewprint/core/records';
import type { Change, SyncResponse } from '@dewprint/core/sync';
import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import { scans } from '../scan/tables.ts';
import { findPosition } from './revisions.ts';
import { recordChange, SCAN_AND_REPORT_COLUMNS, SCAN_COLUMNS, scanChange } from './rows.ts';
import { records, type PlainKind } from './tables.ts';

export const RECORDS_PER_PAGE = 2_000;
export const REPORTS_PER_PAGE = 50;

interface Slice {
  changes: { revision: number; change: Change }[];
  /** It holds every change of its table up to this revision. */
  reach: number;
}

const NOTHING: Slice = { changes: [], reach: Infinity };

/** `rows` is one longer than the limit when there are more. */
function sliceOf<Row extends { revision: number }>(
  rows: Row[],
  limit: number,
  toChange: (row: Row) => Change,
): Slice {
  const changes = rows.map((row) => ({ revision: row.revision, change: toChange(row) }));
  return { changes, reach: (rows[limit]?.revision ?? Infinity) - 1 };
}

async function recordsAfter(db: Queries, userId: string, after: number, kind?: PlainKind) {
  const rows = await db
    .select()
    .from(records)
    .where(
      and(eq(records.userId, userId), gt(records.revision, after), kind && eq(records.kind, kind)),
    )
    .orderBy(records.revision)
    .limit(RECORDS_PER_PAGE + 1);
  return sliceOf(rows, RECORDS_PER_PAGE, recordChange);
}

async function scansAfter(db: Queries, userId: string, after: number, withReports: boolean) {
  const limit = withReports ? REPORTS_PER_PAGE : RECORDS_PER_PAGE;
  const rows = await db
    .select(withReports ? SCAN_AND_REPORT_COLUMNS : SCAN_COLUMNS)
    .from(scans)
    .where(and(eq(scans.userId, userId), gt(scans.revision, after)))
    .orderBy(scans.revision)
    .limit(limit + 1);
  return sliceOf(rows, limit, scanChange);
}

async function slicesAfter(db: Queries, userId: string, after: number, kind?: RecordKind) {
  if (kind === 'scans') return [await scansAfter(db, userId, after, false)];
  const plain = await recordsAfter(db, userId, after, kind);
  return kind ? [plain] : [plain, await scansAfter(db, userId, after, true)];
}

/** A page of what changed after a cursor: of one kind, or of all kinds and with reports. */
export async function readChanges(
  db: Queries,
  userId: string,
  cursor: string | null,
  kind?: RecordKind,
): Promise<Omit<SyncResponse, 'refused'>> {
  const { after, head, restarted, cursorAt } = await findPosition(db, userId, cursor);
  const slices = after < head ? await slicesAfter(db, userId, after, kind) : [NOTHING];
  const reach = Math.min(...slices.map((slice) => slice.reach));
  const changes = slices
    .flatMap((slice) => slice.changes)
    .filter(({ revision }) => revision <= reach)
    .map(({ change }) => change);
  return { changes, cursor: cursorAt(reach), more: reach < Infinity, restarted };
}
