import type { Scan, ScanEdit } from '@dewprint/core/records';
import type { ScanWithReport } from '@dewprint/core/report';
import type { ScanRow } from './tables.ts';

const UNREAD_NAME = 'New scan';

export const toScan = (row: Omit<ScanRow, 'label' | 'report'>): Scan => ({
  id: row.id,
  productName: row.givenName ?? row.readName ?? UNREAD_NAME,
  shelf: row.shelf,
  note: row.note,
  imageKey: row.photos[0]?.key ?? null,
  photoCount: row.photos.length,
  category: row.category,
  status: row.status,
  stage: row.stage,
  failReason: row.failReason,
  failTip: row.failTip,
  summary: row.summary,
  revision: row.revision,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export const toScanWithReport = (row: Omit<ScanRow, 'label'>): ScanWithReport => ({
  ...toScan(row),
  report: row.report,
});

/** Every edit carries a name. One that merely repeats ours is no rename, and a reading may better it. */
export function editColumns(
  { readName }: Pick<ScanRow, 'readName'>,
  { productName, shelf, note }: ScanEdit,
): Pick<ScanRow, 'givenName' | 'shelf' | 'note'> {
  const isOurs = productName === readName || productName === UNREAD_NAME;
  return { givenName: isOurs ? null : productName, shelf, note };
}
