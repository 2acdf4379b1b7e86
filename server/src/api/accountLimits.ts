import { createTally } from '#server/global/rateLimits.ts';
import type { Services } from '#server/global/services.ts';
import { DAY, HOUR, MINUTE } from '#server/global/time.ts';

/** How often an account may ask for each costly thing. */
const LIMITS = {
  // Failed and cancelled scans use no quota, so this, far above the scan limit, bounds their cost.
  readings: { most: 500, within: DAY },
  rebuilds: { most: 60, within: MINUTE },
  reviews: { most: 60, within: MINUTE },
  exports: { most: 20, within: HOUR },
  receipts: { most: 200, within: HOUR },
};

/** Counts one more, and refuses it if that is too many. */
export const countTowards = (
  services: Services,
  name: keyof typeof LIMITS,
  userId: string,
): Promise<void> => createTally(services, [{ name, subjects: [userId], ...LIMITS[name] }]).add();
