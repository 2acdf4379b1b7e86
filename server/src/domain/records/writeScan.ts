import type { ScanPatch } from '@dewprint/core/records';
import { judgeWrite, validateWrite, type Write } from '@dewprint/core/sync';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import { deleteScan } from '../scan/deleteScan.ts';
import { editColumns } from '../scan/rows.ts';
import { scans } from '../scan/tables.ts';
import { nextRevision } from './revisions.ts';
import { SCAN_AND_REPORT_COLUMNS, scanChange } from './rows.ts';
import { NOT_FOUND, type WriteResult } from './writeResult.ts';

/** Edits or deletes a scan. Only an upload can make one. The caller holds the account's lock. */
export async function writeScan(
  tx: Transaction,
  userId: string,
  write: Write,
  now: Date,
): Promise<WriteResult> {
  const checked = validateWrite(write, now);
  if ('refusal' in checked) return checked;
  const isThisScan = and(eq(scans.id, write.key), eq(scans.userId, userId));
  const [row] = await tx.select(SCAN_AND_REPORT_COLUMNS).from(scans).where(isThisScan);
  if (!row) return NOT_FOUND;

  const stored = scanChange(row);
  const version = { updatedAt: stored.updatedAt, deleted: !stored.record, clamped: row.clamped };
  const verdict = judgeWrite(version, write, now);
  if (verdict.outcome === 'refused') return verdict;
  if (verdict.outcome === 'loses') return { change: stored };

  const updatedAt = new Date(verdict.version.updatedAt);
  if (!checked.written) {
    await deleteScan(tx, userId, row.id, updatedAt);
    return { change: scanChange({ ...row, deletedAt: updatedAt, report: null }) };
  }
  const { clamped } = verdict.version;
  const columns = {
    ...editColumns(row, checked.written as ScanPatch),
    updatedAt,
    clamped,
    revision: await nextRevision(tx, userId),
  };
  await tx.update(scans).set(columns).where(isThisScan);
  return { change: scanChange({ ...row, ...columns }) };
}
