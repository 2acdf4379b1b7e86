import { addDays, type Day } from '@dewprint/core/calendar';
import { JOURNAL_DAYS, productsOf, type SkinContext } from '@dewprint/core/context';
import { DEFAULT_PROFILE } from '@dewprint/core/records';
import { linkedScanIds } from '@dewprint/core/sync';
import { and, desc, eq, gte, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import { toScan } from '../scan/rows.ts';
import { scans } from '../scan/tables.ts';
import { readLists } from './read.ts';
import { SCAN_COLUMNS } from './rows.ts';
import { records } from './tables.ts';

const RECENT_SCANS = 60;
/** Far more than a month of use makes. The coach's time grows with the square of the steps. */
const MOST_IN_CONTEXT = { steps: 200, checks: 2_000, journal: 1_000 };

const STEP_END = sql`coalesce(${records.record} ->> 'endedOn', '9999-12-31')`;
const TICK_DAY = sql`split_part(${records.key}, '/', 2)`;
const ENTRY_DAY = sql`${records.record} ->> 'date'`;

function isInContext(db: Queries, userId: string, today: Day) {
  const firstDay = addDays(today, 1 - JOURNAL_DAYS);

  function isAmongLatest(kind: keyof typeof MOST_IN_CONTEXT, day: SQL, earliest: Day) {
    const latest = db
      .select({ key: records.key })
      .from(records)
      .where(
        and(
          eq(records.userId, userId),
          eq(records.kind, kind),
          isNotNull(records.record),
          gte(day, earliest),
        ),
      )
      .orderBy(desc(day), desc(records.revision))
      .limit(MOST_IN_CONTEXT[kind]);
    return and(eq(records.kind, kind), inArray(records.key, latest));
  }

  return or(
    eq(records.kind, 'profile'),
    isAmongLatest('steps', STEP_END, addDays(firstDay, 1)),
    isAmongLatest('checks', TICK_DAY, firstDay),
    isAmongLatest('journal', ENTRY_DAY, firstDay),
  );
}

/**
 * What a report or the coach knows of a person: the profile, the steps, ticks and entries of the
 * last 30 days, and the products that those link to or that were scanned lately, newest first.
 */
export async function loadContext(db: Queries, userId: string, today: Day): Promise<SkinContext> {
  const isCurrent = isInContext(db, userId, today);
  const { profile, steps, checks, journal } = await readLists(db, userId, isCurrent);

  const isProduct = and(eq(scans.userId, userId), isNotNull(scans.summary));
  const recent = db
    .select({ id: scans.id })
    .from(scans)
    .where(isProduct)
    .orderBy(desc(scans.createdAt))
    .limit(RECENT_SCANS);
  const linked = new Set([...steps, ...journal].flatMap(linkedScanIds));
  const rows = await db
    .select(SCAN_COLUMNS)
    .from(scans)
    .where(and(isProduct, or(inArray(scans.id, recent), inArray(scans.id, [...linked]))))
    .orderBy(desc(scans.createdAt));

  const products = productsOf(rows.map(toScan));
  return { today, profile: profile[0] ?? DEFAULT_PROFILE, products, steps, checks, journal };
}
