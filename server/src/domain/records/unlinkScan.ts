import type { Scan } from '@dewprint/core/records';
import { withoutScans } from '@dewprint/core/sync';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import { saveRows } from './saveRows.ts';
import { records } from './tables.ts';

const SCAN_LINKING_KINDS = ['steps', 'journal', 'suggestions'] as const;

/**
 * Moves revisions and not stamps, so that an edit made offline before this still wins. The caller
 * holds the account's lock.
 */
export async function unlinkScan(
  tx: Transaction,
  userId: string,
  { id, productName }: Pick<Scan, 'id' | 'productName'>,
): Promise<void> {
  const mentionsScan = sql`strpos(${records.record}::text, ${id}) > 0`;
  const rows = await tx
    .select()
    .from(records)
    .where(
      and(eq(records.userId, userId), inArray(records.kind, SCAN_LINKING_KINDS), mentionsScan),
    );
  const deleted = new Map([[id, productName]]);
  const unlinked = rows.map((row) => ({
    ...row,
    record: row.record && withoutScans(row.record, deleted),
  }));
  await saveRows(tx, userId, unlinked);
}
