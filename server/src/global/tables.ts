import { bigint, index, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';

/** The columns, in this order, that rate-limiter-flexible expects. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    key: varchar('key', { length: 255 }).primaryKey(),
    points: integer('points').notNull().default(0),
    expire: bigint('expire', { mode: 'number' }),
  },
  (table) => [index().on(table.expire)],
);

/** Images that no record holds: not yet, or no longer. */
export const strayImages = pgTable('stray_images', {
  key: text('key').primaryKey(),
  eraseAt: moment('erase_at').notNull().defaultNow(),
});
