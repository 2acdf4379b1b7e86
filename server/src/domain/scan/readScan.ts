import { randomUUID } from 'node:crypto';
import { utcDay } from '@dewprint/core/calendar';
import { UNREADABLE_LABEL } from '@dewprint/core/records';
import { and, eq, inArray, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import { enqueue } from '#server/global/jobs.ts';
import { repeat } from '#server/global/repeat.ts';
import type { Services } from '#server/global/services.ts';
import { before, SECOND } from '#server/global/time.ts';
import { lockAccountIfLive } from '../account/users.ts';
import type { LabelOutcome } from '../label/index.ts';
import { keepCorrections } from './corrections.ts';
import { updateScan } from './queries.ts';
import { scans, type ScanRow } from './tables.ts';
import { failReading, saveReport, type Failure } from './transitions.ts';

const HEARTBEAT_INTERVAL = 3 * SECOND;
const LONGEST_SILENCE = 15 * SECOND;
const MAX_ATTEMPTS = 3;
const REQUEUED_PER_SWEEP = 500;

const OUR_FAULT: Failure = {
  failReason: 'We could not finish reading this label',
  failTip: 'The fault was on our side. Try again, or take another photo.',
};

/** Runs `work` under the account's lock, unless the scan has moved on or its owner has left. */
function whileScanIs<Result>(
  { db }: Services,
  condition: SQL | undefined,
  work: (tx: Transaction, scan: ScanRow) => Promise<Result>,
): Promise<Result | undefined> {
  return db.transaction(async (tx) => {
    const [owned] = await tx.select({ userId: scans.userId }).from(scans).where(condition);
    if (!owned || !(await lockAccountIfLive(tx, owned.userId))) return undefined;
    const [scan] = await tx.select().from(scans).where(condition);
    return scan && work(tx, scan);
  });
}

/** An attempt is counted before it starts, so that one which kills the process counts too. */
function beginAttempt(services: Services, id: string) {
  const isWaiting = and(eq(scans.id, id), isNotNull(scans.heartbeatAt), isNull(scans.attemptId));
  return whileScanIs(services, isWaiting, async (tx, scan) => {
    if (scan.attempts >= MAX_ATTEMPTS) {
      await failReading(tx, scan, OUR_FAULT);
      return undefined;
    }
    const attemptId = randomUUID();
    await updateScan(tx, scan, {
      status: 'processing',
      stage: 'reading',
      attemptId,
      attempts: scan.attempts + 1,
      heartbeatAt: services.now(),
    });
    return { photos: scan.photos, isOurs: and(eq(scans.id, id), eq(scans.attemptId, attemptId)) };
  });
}

async function recordOutcome(services: Services, isOurs: SQL | undefined, outcome: LabelOutcome) {
  if (!outcome.found) {
    const failure = { failReason: UNREADABLE_LABEL, failTip: outcome.tip };
    await whileScanIs(services, isOurs, (tx, scan) => failReading(tx, scan, failure));
    return;
  }
  await whileScanIs(services, isOurs, (tx, scan) => updateScan(tx, scan, { stage: 'analysing' }));
  await whileScanIs(services, isOurs, (tx, scan) => {
    const { label: previous, corrections, today } = scan;
    const label = previous ? keepCorrections(outcome.label, previous, corrections) : outcome.label;
    return saveReport(tx, scan, label, today ?? utcDay(services.now()));
  });
}

/** The job. However it fails, its heartbeat stops and `requeueSilentScans` takes over. */
export async function readScan(services: Services, id: string): Promise<void> {
  const { db, images, labelReader, log, now } = services;
  const attempt = await beginAttempt(services, id);
  if (!attempt) return;
  const stopHeartbeat = repeat(HEARTBEAT_INTERVAL, () =>
    db
      .update(scans)
      .set({ heartbeatAt: now() })
      .where(attempt.isOurs)
      .catch((error: unknown) => log.warn({ error }, 'A heartbeat was lost')),
  );
  try {
    const jpegs = await Promise.all(attempt.photos.map(({ key }) => images.get(key)));
    await recordOutcome(services, attempt.isOurs, await labelReader.read(jpegs));
  } finally {
    await stopHeartbeat();
  }
}

/** Also meets scans that are only waiting their turn, which lose nothing by it. */
export async function requeueSilentScans({ db, now }: Services): Promise<void> {
  await db.transaction(async (tx) => {
    const silent = tx
      .select({ id: scans.id })
      .from(scans)
      .where(lte(scans.heartbeatAt, before(now(), LONGEST_SILENCE)))
      .orderBy(scans.heartbeatAt)
      .limit(REQUEUED_PER_SWEEP)
      .for('no key update', { skipLocked: true });
    const requeued = await tx
      .update(scans)
      .set({ attemptId: null, heartbeatAt: now() })
      .where(inArray(scans.id, silent))
      .returning({ id: scans.id });
    for (const { id } of requeued) await enqueue(tx, 'readScan', id);
  });
}
