import { getTableName, like, lt, or } from 'drizzle-orm';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Queries } from './database.ts';
import { keyedHash } from './hash.ts';
import { Refusal } from './refusal.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';
import { rateLimits } from './tables.ts';
import { after, SECOND } from './time.ts';

export interface Limit {
  name: string;
  /** Whom it counts: an address, a network, an account, or two of them together. */
  subjects: [string] | [string, string];
  most: number;
  within: number;
}

/** Counts events against several limits at once, in PostgreSQL, so that all processes agree. */
export function createTally({ db, settings }: Services, limits: Limit[]) {
  const counters = limits.map(({ name, subjects, most, within }) => ({
    key: subjects.map((subject) => keyedHash(settings, subject)).join(':'),
    limiter: new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: most,
      duration: within / SECOND,
    }),
  }));
  const refusal = ({ msBeforeNext }: RateLimiterRes) =>
    new Refusal('too_many_tries', { resetAt: after(new Date(), msBeforeNext) });

  return {
    /** Refuses when a limit is full. */
    async requireRoom() {
      for (const { limiter, key } of counters) {
        const count = await limiter.get(key);
        if (count?.remainingPoints === 0) throw refusal(count);
      }
    },
    /** Counts one event. The first limit that it exceeds refuses it, and spares the later ones. */
    async add() {
      for (const { limiter, key } of counters) {
        const count = await limiter.penalty(key);
        if (count.consumedPoints > limiter.points) throw refusal(count);
      }
    },
    async takeBack() {
      for (const { limiter, key } of counters) await limiter.reward(key);
    },
  };
}

export async function forgetCounts(db: Queries, settings: Settings, subjects: string[]) {
  const mentions = (subject: string) => like(rateLimits.key, `%${keyedHash(settings, subject)}%`);
  await db.delete(rateLimits).where(or(...subjects.map(mentions)));
}

export async function dropExpiredCounts({ db, now }: Services): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, now().getTime()));
}
