import type { Write } from '@dewprint/core/sync';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import type { UserRow } from '../account/tables.ts';
import { records, type PlainKind } from './tables.ts';
import type { WriteResult } from './writeResult.ts';

export type Account = Pick<UserRow, 'id' | 'revision'>;

/** Decades of use. They bound an export, which holds a whole account in memory. */
const MOST_RECORDS = new Map<PlainKind, number>([
  ['steps', 5_000],
  ['checks', 200_000],
  ['journal', 20_000],
  ['suggestions', 5_000],
]);

export const NO_ROOM: WriteResult = {
  refusal: { code: 'invalid_input', message: 'Your account has no room for another of these' },
};

/** How many more records fit, for just those kinds that these writes could fill. */
export async function readRoom(
  db: Queries,
  account: Account,
  writes: readonly Write[],
): Promise<Map<PlainKind, number>> {
  const room = new Map<PlainKind, number>();
  for (const [kind, most] of MOST_RECORDS) {
    // Every record took a revision, which spares most accounts the counting.
    if (account.revision + writes.length <= most) continue;
    if (!writes.some((write) => write.kind === kind)) continue;
    const isHeld = and(
      eq(records.userId, account.id),
      eq(records.kind, kind),
      isNotNull(records.record),
    );
    room.set(kind, most - (await db.$count(records, isHeld)));
  }
  return room;
}
