import { pathOf, type Written } from '@dewprint/core/records';
import { linkedScanIds, linkedStepIds, type Write } from '@dewprint/core/sync';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { builtOnce, type Queries } from '#server/global/database.ts';
import { scans } from '../scan/tables.ts';
import { isKeyedById, records, type RecordRow } from './tables.ts';

const rowsWithKeys = builtOnce((db) =>
  db
    .select()
    .from(records)
    .where(
      and(
        sql`${records.key} = any(${sql.placeholder('keys')})`,
        or(eq(records.userId, sql.placeholder('userId')), isKeyedById),
      ),
    )
    .prepare('records_with_keys'),
);

/** What the database holds of the records that some writes name or link to. */
export interface Surroundings {
  own: Map<string, RecordRow>;
  /** Paths that belong to other accounts. */
  foreign: Set<string>;
  liveScanIds: Set<string>;
}

export async function readSurroundings(
  db: Queries,
  userId: string,
  writes: readonly Write[],
  contents: readonly Written[],
): Promise<Surroundings> {
  const keys = new Set([...writes.map(({ key }) => key), ...contents.flatMap(linkedStepIds)]);
  const scanIds = new Set(contents.flatMap(linkedScanIds));
  const found: Surroundings = { own: new Map(), foreign: new Set(), liveScanIds: new Set() };

  const rows = await rowsWithKeys(db).execute({ userId, keys: [...keys] });
  for (const row of rows) {
    if (row.userId === userId) found.own.set(pathOf(row.kind, row.key), row);
    else found.foreign.add(pathOf(row.kind, row.key));
  }
  if (!scanIds.size) return found;

  const linked = await db
    .select({ id: scans.id, ownerId: scans.userId, deletedAt: scans.deletedAt })
    .from(scans)
    .where(inArray(scans.id, [...scanIds]));
  for (const { id, ownerId, deletedAt } of linked) {
    if (ownerId !== userId) found.foreign.add(pathOf('scans', id));
    else if (!deletedAt) found.liveScanIds.add(id);
  }
  return found;
}
