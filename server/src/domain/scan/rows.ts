import type { Scan, ScanEdit } from '@dewprint/core/records';
import type { ScanWithReport } from '@dewprint/core/report';
import type { ScanPhoto, ScanRow } from './tables.ts';

const UNREAD_NAME = 'New scan';

/** The columns of a scan that nobody is reading and that has nothing to explain. */
export const AT_REST = {
  stage: null,
  attemptId: null,
  attempts: 0,
  heartbeatAt: null,
  failReason: null,
  failTip: null,
} satisfies Partial<ScanRow>;

export const keysOf = (photos: ScanPhoto[]): string[] => photos.map(({ key }) => key);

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

/** A name that merely repeats ours is no rename, so a later reading may still better it. */
export function editColumns(
  row: Pick<ScanRow, 'readName' | 'givenName' | 'shelf' | 'note'>,
  edit: Partial<ScanEdit>,
): Pick<ScanRow, 'givenName' | 'shelf' | 'note'> {
  const { productName = row.givenName, shelf = row.shelf, note = row.note } = edit;
  const isOurs = productName === row.readName || productName === UNREAD_NAME;
  return { givenName: isOurs ? null : productName, shelf, note };
}
