import { addDays, type Day } from '@dewprint/core/calendar';
import { JOURNAL_DAYS, productsOf, type SkinContext } from '@dewprint/core/context';
import { DEFAULT_PROFILE } from '@dewprint/core/records';
import { linkedScanIds } from '@dewprint/core/sync';
import { and, desc, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import { toScan } from '../scan/rows.ts';
import { scans } from '../scan/tables.ts';
import { readLists } from './read.ts';
import { SCAN_COLUMNS } from './rows.ts';
import { records } from './tables.ts';

const RECENT_SCANS = 60;

/**
 * What a report or the coach knows of a person: the profile, the steps, ticks and entries of the
 * last 30 days, and the products that those link to or that were scanned lately, newest first.
 */
export async function loadContext(db: Queries, userId: string, today: Day): Promise<SkinContext> {
  const firstDay = addDays(today, 1 - JOURNAL_DAYS);
  const isCurrent = sql`case ${records.kind}
    when 'profile' then true
    when 'steps' then coalesce(${records.record} ->> 'endedOn' > ${firstDay}, true)
    when 'checks' then split_part(${records.key}, '/', 2) >= ${firstDay}
    when 'journal' then ${records.record} ->> 'date' >= ${firstDay}
  end`;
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
