// Each change of a scan's state, with its effects on quota and images. Callers hold the account's lock.
import type { Day } from '@dewprint/core/calendar';
import { summarise } from '@dewprint/core/report';
import type { Transaction } from '#server/global/database.ts';
import { discardImages } from '#server/global/images/lifecycle.ts';
import { enqueue } from '#server/global/jobs.ts';
import type { Label } from '../label/index.ts';
import { loadContext } from '../records/index.ts';
import { buildReport } from '../report/index.ts';
import { updateScan } from './queries.ts';
import { releaseQuota, takeQuota } from './quota.ts';
import { AT_REST, keysOf } from './rows.ts';
import type { ScanPhoto, ScanRow } from './tables.ts';

export type Failure = Pick<ScanRow, 'failReason' | 'failTip'>;

/** Overtakes a reading under way. A scan that has a report is read again at no cost. */
export async function queueReading(
  tx: Transaction,
  scan: ScanRow,
  { photos, today, now }: { photos: ScanPhoto[]; today: Day; now: Date },
): Promise<ScanRow> {
  await takeQuota(tx, scan, now);
  const queued = await updateScan(tx, scan, {
    ...AT_REST,
    status: 'uploading',
    stage: 'uploading',
    heartbeatAt: now,
    photos,
    today,
  });
  await enqueue(tx, 'readScan', scan.id);
  return queued;
}

export async function saveReport(
  tx: Transaction,
  scan: ScanRow,
  label: Label,
  today: Day,
): Promise<ScanRow> {
  const report = buildReport(scan.id, label, await loadContext(tx, scan.userId, today));
  return updateScan(tx, scan, {
    ...AT_REST,
    status: 'ready',
    photos: scan.photos.map((photo) => ({ ...photo, reported: true })),
    corrections: scan.corrections,
    label,
    report,
    readName: label.productName,
    category: label.category,
    summary: summarise(report),
  });
}

/** Goes back to the report that the scan had, and drops the photos added since. */
export async function restoreReport(tx: Transaction, scan: ScanRow, failure?: Failure) {
  await discardImages(tx, keysOf(scan.photos.filter(({ reported }) => !reported)));
  const photos = scan.photos.filter(({ reported }) => reported);
  await updateScan(tx, scan, { ...AT_REST, ...failure, status: 'ready', photos });
}

export async function failReading(tx: Transaction, scan: ScanRow, failure: Failure) {
  if (scan.report) return restoreReport(tx, scan, failure);
  await releaseQuota(tx, scan.id);
  await updateScan(tx, scan, { ...AT_REST, ...failure, status: 'failed' });
}
