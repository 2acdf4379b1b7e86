import type { RebuildRequest } from '@dewprint/core/api';
import type { Day } from '@dewprint/core/calendar';
import { isInProgress } from '@dewprint/core/records';
import { lockAccount } from '#server/domain/account/users.ts';
import { parseLabelText } from '#server/domain/label/index.ts';
import { applyChange, asTypedIn } from '#server/domain/scan/corrections.ts';
import { deleteScan } from '#server/domain/scan/deleteScan.ts';
import {
  findScan,
  findSentScan,
  insertScan,
  lockScan,
  type ScanRef,
} from '#server/domain/scan/queries.ts';
import { releaseQuota, takeQuota } from '#server/domain/scan/quota.ts';
import { queueReading, restoreReport, saveReport } from '#server/domain/scan/transitions.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { countTowards } from '../accountLimits.ts';

/** Text needs no reader, so its report is ready at once. */
export function createTypedScan({ db, now }: Services, ref: ScanRef, text: string, today: Day) {
  const outcome = parseLabelText(text);
  if (!outcome.found) throw new Refusal('invalid_input', { message: outcome.tip });
  return db.transaction(async (tx) => {
    await lockAccount(tx, ref.userId);
    const sentBefore = await findSentScan(tx, ref);
    if (sentBefore) return sentBefore;
    const scan = await insertScan(tx, ref, now());
    await takeQuota(tx, scan, now());
    const { label } = outcome;
    return saveReport(tx, { ...scan, corrections: asTypedIn(label) }, label, today);
  });
}

/** Leaves a scan that has not failed as it is. */
export async function retryScan(services: Services, ref: ScanRef, today: Day) {
  await countTowards(services, 'readings', ref.userId);
  return services.db.transaction(async (tx) => {
    const scan = await lockScan(tx, ref);
    if (scan.status !== 'failed') return scan;
    return queueReading(tx, scan, { photos: scan.photos, today, now: services.now() });
  });
}

export async function cancelScan(services: Services, ref: ScanRef): Promise<void> {
  const { db, now } = services;
  if (!(await findScan(db, ref))) await countTowards(services, 'readings', ref.userId);
  await db.transaction(async (tx) => {
    await lockAccount(tx, ref.userId);
    // A cancellation can overtake its upload. Using up the id keeps that upload from landing later.
    const scan = (await findScan(tx, ref)) ?? (await insertScan(tx, ref, now()));
    if (!isInProgress(scan)) return;
    if (scan.report) return restoreReport(tx, scan);
    await releaseQuota(tx, scan.id);
    await deleteScan(tx, scan.userId, scan.id, now());
  });
}

export async function rebuildScan(
  services: Services,
  ref: ScanRef,
  change: RebuildRequest,
  today: Day,
) {
  await countTowards(services, 'rebuilds', ref.userId);
  return services.db.transaction(async (tx) => {
    const scan = await lockScan(tx, ref);
    if (isInProgress(scan)) {
      throw new Refusal('conflict', { message: 'This label is still being read — try again soon' });
    }
    if (!scan.label) throw new Refusal('conflict', { message: 'This scan has no report yet' });
    const { label, corrections } = applyChange(scan.label, scan.corrections, change);
    return saveReport(tx, { ...scan, corrections }, label, today);
  });
}

export async function removeScan({ db, now }: Services, ref: ScanRef): Promise<void> {
  await db.transaction(async (tx) => {
    await lockAccount(tx, ref.userId);
    if (!(await findScan(tx, ref))) throw new Refusal('not_found');
    await deleteScan(tx, ref.userId, ref.id, now());
  });
}
