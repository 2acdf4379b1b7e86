import type { Change } from '@dewprint/core/sync';
import { getTableColumns } from 'drizzle-orm';
import { toScan } from '../scan/rows.ts';
import { scans, type ScanRow } from '../scan/tables.ts';
import type { RecordRow } from './tables.ts';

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
