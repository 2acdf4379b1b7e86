import { createTally } from '#server/global/rateLimits.ts';
import type { Services } from '#server/global/services.ts';
import { DAY, MINUTE } from '#server/global/time.ts';

/** Failed and cancelled scans use no quota, so this, far above the scan limit, bounds their cost. */
export const countReading = (services: Services, userId: string): Promise<void> =>
  createTally(services, [{ name: 'readings', subjects: [userId], most: 500, within: DAY }]).add();

export const countRebuild = (services: Services, userId: string): Promise<void> =>
  createTally(services, [{ name: 'rebuilds', subjects: [userId], most: 60, within: MINUTE }]).add();
