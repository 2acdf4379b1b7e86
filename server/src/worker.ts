import { dropExpiredCodes } from './domain/account/codes.ts';
import { dropExpiredMarkers, eraseAccount, resumeErasures } from './domain/account/deletion.ts';
import { dropExpiredSessions } from './domain/account/sessions.ts';
import { readScan, requeueSilentScans } from './domain/scan/readScan.ts';
import { recheckSubscriptions } from './domain/subscription/recheck.ts';
import { dropExpiredRefunds } from './domain/subscription/refunds.ts';
import { eraseStrayImages } from './global/images/lifecycle.ts';
import { dropAbandonedJobs } from './global/jobs.ts';
import { dropExpiredCounts } from './global/rateLimits.ts';
import { repeat } from './global/repeat.ts';
import { runJobs } from './global/runJobs.ts';
import type { Services } from './global/services.ts';
import { SECOND } from './global/time.ts';

const SWEEP_INTERVAL = 5 * SECOND;

/** Each is safe to run in several processes at once. */
const CHORES = [
  requeueSilentScans,
  resumeErasures,
  eraseStrayImages,
  dropExpiredCodes,
  dropExpiredSessions,
  dropExpiredMarkers,
  dropExpiredCounts,
  dropExpiredRefunds,
  dropAbandonedJobs,
  recheckSubscriptions,
];

/** Picks up interrupted work and drops what has expired. One chore's failure stops no other. */
export async function sweep(services: Services): Promise<void> {
  for (const chore of CHORES) {
    await chore(services).catch((error: unknown) =>
      services.log.warn({ error, chore: chore.name }, 'A chore failed'),
    );
  }
}

export async function startWorker(services: Services): Promise<() => Promise<void>> {
  await services.labelReader.start();
  const stopJobs = runJobs(services, { readScan, eraseAccount });
  const stopSweeping = repeat(SWEEP_INTERVAL, () => sweep(services));
  return async () => {
    await Promise.all([stopJobs(), stopSweeping()]);
    await services.labelReader.close();
  };
}
