import { createTally } from '#server/global/rateLimits.ts';
import type { Services } from '#server/global/services.ts';
import { DAY } from '#server/global/time.ts';

/** Failed and cancelled scans use no quota, so this, far above the scan limit, bounds their cost. */
export const countReading = (services: Services, userId: string): Promise<void> =>
  createTally(services, [{ name: 'readings', subjects: [userId], most: 500, within: DAY }]).add();
