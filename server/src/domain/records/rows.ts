import type { Change } from '@dewprint/core/sync';
import { getTableColumns, sql } from 'drizzle-orm';
import { builtOnce, type Transaction } from '#server/global/database.ts';
import { toScan } from '../scan/rows.ts';
import { scans, type ScanRow } from '../scan/tables.ts';
import { records, type RecordRow } from './tables.ts';

const { label: _label, report, ...scanColumns } = getTableColumns(scans);

/** A scan's label and report are most of its size, so each query names what it needs. */
export const SCAN_COLUMNS = scanColumns;
export const SCAN_AND_REPORT_COLUMNS = { ...scanColumns, report };

export const recordChange = ({ kind, key, updatedAt, record }: RecordRow): Change => ({
  kind,
  key,
  updatedAt,
  record,
});

export const scanChange = (
  row: Omit<ScanRow, 'label' | 'report'> & Partial<Pick<ScanRow, 'report'>>,
): Change => ({
  kind: 'scans',
  key: row.id,
  updatedAt: (row.deletedAt ?? row.updatedAt).toISOString(),
  record: row.deletedAt ? null : toScan(row),
  report: row.report ?? undefined,
});

/** The rows travel as one parameter, so that one statement holds any number of them. */
const upsertRows = builtOnce((db) =>
  db
    .insert(records)
    .select(
      sql`select * from json_to_recordset(${sql.placeholder('rows')}) as given (
        "userId" uuid, kind text, key text, revision bigint, "updatedAt" text,
        clamped json, record json
      )`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.key, records.kind],
      set: {
        revision: sql`excluded.revision`,
        updatedAt: sql`excluded.updated_at`,
        clamped: sql`excluded.clamped`,
        record: sql`excluded.record`,
      },
    })
    .prepare('upsert_records'),
);

export async function saveRows(tx: Transaction, rows: readonly RecordRow[]): Promise<void> {
  if (rows.length) await upsertRows(tx).execute({ rows: JSON.stringify(rows) });
}
