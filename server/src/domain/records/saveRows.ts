import { lte, sql } from 'drizzle-orm';
import { builtOnce, type Queries } from '#server/global/database.ts';
import { takingRevisions } from './revisions.ts';
import { records, type RecordRow } from './tables.ts';

/** The rows travel as one parameter, so that one statement holds any number of them. */
const upsertRows = builtOnce((db) => {
  const { moved, marked } = takingRevisions(db);
  return db
    .with(moved, marked)
    .insert(records)
    .select(
      sql`select moved.id, kind, key, moved.revision - "fromLast", "updatedAt", clamped, record
      from ${moved}, json_to_recordset(${sql.placeholder('rows')}) as given (
        kind text, key text, "fromLast" int, "updatedAt" text, clamped json, record json
      )`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.key, records.kind],
      set: {
        revision: sql`excluded.revision`,
        updatedAt: sql`excluded.updated_at`,
        clamped: sql`excluded.clamped`,
        record: sql`excluded.record`,
      },
      setWhere: lte(records.revision, sql.placeholder('lastRead')),
    })
    .prepare('upsert_records');
});

/**
 * Stores rows under new revisions. Each comes with the revision at which it was read, or 0 if it is
 * new. One that has been written since is left alone, and the answer is then false.
 */
export async function saveRows(
  db: Queries,
  userId: string,
  rows: readonly RecordRow[],
): Promise<boolean> {
  const count = rows.length;
  if (!count) return true;
  const { rowCount } = await upsertRows(db).execute({
    userId,
    count,
    lastRead: rows.reduce((last, { revision }) => Math.max(last, revision), 0),
    rows: JSON.stringify(rows.map((row, index) => ({ ...row, fromLast: count - 1 - index }))),
  });
  return rowCount === count;
}
