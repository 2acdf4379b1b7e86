import { pathOf } from '@dewprint/core/records';
import type { SyncRequest, SyncResponse } from '@dewprint/core/sync';
import { readChanges } from '#server/domain/records/changes.ts';
import type { Account } from '#server/domain/records/room.ts';
import { commitWrites } from '#server/domain/records/write.ts';
import type { Services } from '#server/global/services.ts';

export async function sync(
  { db, now }: Services,
  account: Account,
  { cursor, writes }: SyncRequest,
): Promise<SyncResponse> {
  const results = await commitWrites(db, account, writes, now);
  const page = await readChanges(db, account.id, cursor);

  const refused = results.flatMap((result, index) =>
    'refusal' in result ? { ...result.refusal, index } : [],
  );
  // A written record may lie pages ahead. Where it is on this page too, the page's is the later.
  const written = results.flatMap((result) => ('change' in result ? result.change : []));
  const latest = new Map(
    [...written, ...page.changes].map((change) => [pathOf(change.kind, change.key), change]),
  );
  return { ...page, changes: [...latest.values()], refused };
}
