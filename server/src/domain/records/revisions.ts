import { sql } from 'drizzle-orm';
import { onlyRow, type Queries, type Transaction } from '#server/global/database.ts';
import { Refusal } from '#server/global/refusal.ts';
import { users } from '../account/tables.ts';
import { isLiveAccount } from '../account/users.ts';
import { revisionMarks } from './tables.ts';

/**
 * Takes `count` revisions and returns the first. This also locks the account until the transaction
 * ends, so revisions are committed in order and a cursor can never pass one that is still to come.
 */
export async function nextRevision(tx: Transaction, userId: string, count = 1): Promise<number> {
  const { rows } = await tx.execute<{ revision: string }>(sql`
    with moved as (
      update ${users} set revision = revision + ${count}
      where id = ${userId} and ${isLiveAccount}
      returning id, revision
    )
    insert into ${revisionMarks} (user_id, revision) select id, revision from moved
    returning revision`);
  if (!rows[0]) throw new Refusal('signed_out');
  return Number(rows[0].revision) - count + 1;
}

/** The revision reached, then the account's revision and its mark at the time. */
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\da-f-]*)$/;

export interface Position {
  /** The caller has every change up to this revision. */
  after: number;
  /** The cursor comes from a history that this database doesn't have. */
  restarted: boolean;
  /** The account's revision: every change up to it is committed. */
  head: number;
  cursorAt: (revision: number) => string;
}

export async function findPosition(
  db: Queries,
  userId: string,
  cursor: string | null,
): Promise<Position> {
  const [, after, headThen, markThen] = CURSOR.exec(cursor ?? '0.0.') ?? [];
  if (!after) throw new Refusal('invalid_input', { message: 'That is not a cursor of ours' });

  const markAt = (revision: unknown) => sql`coalesce(
    (select mark::text from ${revisionMarks} where user_id = ${userId} and revision = ${revision}),
    '')`;
  const { rows } = await db.execute<{ head: string; mark: string; known: boolean }>(sql`
    select revision as head, ${markAt(users.revision)} as mark,
      revision >= ${headThen} and ${markAt(headThen)} = ${markThen} as known
    from ${users} where id = ${userId}`);
  const { head, mark, known } = onlyRow(rows);

  return {
    after: known ? Number(after) : 0,
    restarted: !known,
    head: Number(head),
    cursorAt: (revision) => [Math.min(revision, Number(head)), head, mark].join('.'),
  };
}
