import type { JournalEntry } from '@dewprint/core/records';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import { discardImages } from '#server/global/images/lifecycle.ts';
import type { RecordRow } from '../records/tables.ts';
import { journalPhotos } from './tables.ts';

/** Erases the photos that just-written entries no longer list. A deleted entry lists none. */
export async function discardUnlistedPhotos(
  tx: Transaction,
  userId: string,
  written: readonly RecordRow[],
): Promise<void> {
  const entries = written.filter(({ kind }) => kind === 'journal');
  if (!entries.length) return;
  const entryIds = entries.map(({ key }) => key);
  const listed = entries.flatMap(
    ({ key, record }) => (record as JournalEntry | null)?.photoIds.map((id) => key + id) ?? [],
  );
  const dropped = await tx
    .delete(journalPhotos)
    .where(
      and(
        eq(journalPhotos.userId, userId),
        inArray(journalPhotos.entryId, entryIds),
        notInArray(sql`concat(${journalPhotos.entryId}, ${journalPhotos.photoId})`, listed),
      ),
    )
    .returning();
  const keys = dropped.map(({ imageKey }) => imageKey);
  await discardImages(tx, keys);
}
