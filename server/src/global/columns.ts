import { timestamp } from 'drizzle-orm/pg-core';

/** To the millisecond, so that a stored time equals the Date read from it. */
export const moment = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
