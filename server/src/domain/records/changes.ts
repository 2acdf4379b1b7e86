import type { RecordKind } from '@dewprint/core/records';
import type { Change, SyncResponse } from '@dewprint/core/sync';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { builtOnce, type Queries } from '#server/global/database.ts';
import { scans } from '../scan/tables.ts';
import { findPosition } from './revisions.ts';
import { recordChange, SCAN_AND_REPORT_COLUMNS, SCAN_COLUMNS, scanChange } from './rows.ts';
import { records } from './tables.ts';

export const RECORDS_PER_PAGE = 2_000;
const REPORTS_PER_PAGE = 50;

interface Slice {
  changes: { revision: number; change: Change }[];
  /** It holds every change of its table up to this revision. */
  reach: number;
}

/** `rows` is one longer than the limit when there are more. */
function sliceOf<Row extends { revision: number }>(
  rows: Row[],
  limit: number,
  toChange: (row: Row) => Change,
): Slice {
  const changes = rows.map((row) => ({ revision: row.revision, change: toChange(row) }));
  return { changes, reach: (rows[limit]?.revision ?? Infinity) - 1 };
}

const isNew = (table: typeof records | typeof scans) =>
  and(eq(table.userId, sql.placeholder('userId')), gt(table.revision, sql.placeholder('after')));

const recordsQuery = (name: string, condition?: SQL) =>
  builtOnce((db) =>
    db
      .select()
      .from(records)
      .where(and(isNew(records), condition))
      .orderBy(records.revision)
      .limit(RECORDS_PER_PAGE + 1)
      .prepare(name),
  );

const scansQuery = (name: string, columns: typeof SCAN_COLUMNS, limit: number) =>
  builtOnce((db) =>
    db
      .select(columns)
      .from(scans)
      .where(isNew(scans))
      .orderBy(scans.revision)
      .limit(limit + 1)
      .prepare(name),
  );

const newRecords = recordsQuery('new_records');
const newRecordsOfKind = recordsQuery('new_of_kind', eq(records.kind, sql.placeholder('kind')));
const newScans = scansQuery('new_scans', SCAN_COLUMNS, RECORDS_PER_PAGE);
const newReports = scansQuery('new_reports', SCAN_AND_REPORT_COLUMNS, REPORTS_PER_PAGE);

async function readSlices(
  db: Queries,
  given: { userId: string; after: number; kind?: RecordKind },
) {
  if (given.kind === 'scans') {
    return [sliceOf(await newScans(db).execute(given), RECORDS_PER_PAGE, scanChange)];
  }
  if (given.kind) {
    return [sliceOf(await newRecordsOfKind(db).execute(given), RECORDS_PER_PAGE, recordChange)];
  }
  return [
    sliceOf(await newRecords(db).execute(given), RECORDS_PER_PAGE, recordChange),
    sliceOf(await newReports(db).execute(given), REPORTS_PER_PAGE, scanChange),
  ];
}

/** A page of what changed after a cursor: of one kind, or of all kinds and with reports. */
export async function readChanges(
  db: Queries,
  userId: string,
  cursor: string | null,
  kind?: RecordKind,
): Promise<Omit<SyncResponse, 'refused'>> {
  const { after, head, restarted, cursorAt } = await findPosition(db, userId, cursor);
  const slices = after < head ? await readSlices(db, { userId, after, kind }) : [];
  const reach = Math.min(...slices.map((slice) => slice.reach));
  const changes = slices
    .flatMap((slice) => slice.changes)
    .filter(({ revision }) => revision <= reach)
    .map(({ change }) => change);
  return { changes, cursor: cursorAt(reach), more: reach < Infinity, restarted };
}
