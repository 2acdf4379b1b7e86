import { productsOf, type Product } from '@dewprint/core/context';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import { readLists } from '../records/read.ts';
import { SCAN_COLUMNS } from '../records/rows.ts';
import { records } from '../records/tables.ts';
import { toScan } from '../scan/rows.ts';
import { scans } from '../scan/tables.ts';

/** Products ever linked to a reaction or shelved as unsuited: an allergy outlasts 30 days. */
export async function loadUnsuitedProducts(db: Queries, userId: string): Promise<Product[]> {
  const isReaction = and(
    eq(records.kind, 'journal'),
    sql`${records.record} ->> 'kind' = 'reaction'`,
  );
  const { journal } = await readLists(db, userId, isReaction);
  const blamed = [...new Set(journal.flatMap(({ scanIds }) => scanIds))];
  const rows = await db
    .select(SCAN_COLUMNS)
    .from(scans)
    .where(
      and(eq(scans.userId, userId), or(eq(scans.shelf, 'unsuited'), inArray(scans.id, blamed))),
    );
  return productsOf(rows.map(toScan));
}
