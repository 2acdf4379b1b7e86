import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { builtOnce, type Queries, type Transaction } from '#server/global/database.ts';
import { Refusal } from '#server/global/refusal.ts';
import { users } from '../account/tables.ts';
import { isLiveAccount } from '../account/users.ts';
import { revisionMarks } from './tables.ts';

const isThisAccount = and(eq(users.id, sql.placeholder('userId')), isLiveAccount);

/**
 * The part of a statement that takes `count` revisions. It locks the account until the commit, so
 * revisions are committed in order and a cursor can never pass one that is still to come.
 */
export function takingRevisions(db: Queries) {
  const moved = db.$with('moved').as(
    db
      .update(users)
      .set({ revision: sql`${users.revision} + ${sql.placeholder('count')}` })
      .where(isThisAccount)
      .returning({ id: users.id, revision: users.revision }),
  );
  const marked = db
    .$with('marked')
    .as(db.insert(revisionMarks).select(sql`select id, revision, gen_random_uuid() from ${moved}`));
  return { moved, marked };
}

const takeRevision = builtOnce((db) => {
  const { moved, marked } = takingRevisions(db);
  return db.with(moved, marked).select().from(moved).prepare('take_revision');
});

export async function nextRevision(tx: Transaction, userId: string): Promise<number> {
  const [account] = await takeRevision(tx).execute({ userId, count: 1 });
  if (!account) throw new Refusal('signed_out');
  return account.revision;
}

/** The revision reached, then the account's revision and its mark at the time. */
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\da-f-]*)$/;
const FIRST_CURSOR = '0.0.';

const earlierMarks = alias(revisionMarks, 'earlier');

const readMarks = builtOnce((db) =>
  db
    .select({ head: users.revision, mark: revisionMarks.mark, markThen: earlierMarks.mark })
    .from(users)
    .leftJoin(
      revisionMarks,
      and(eq(revisionMarks.userId, users.id), eq(revisionMarks.revision, users.revision)),
    )
    .leftJoin(
      earlierMarks,
      and(
        eq(earlierMarks.userId, users.id),
        eq(earlierMarks.revision, sql.placeholder('headThen')),
      ),
    )
    .where(isThisAccount)
    .prepare('read_marks'),
);

interface Position {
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
  const [, after, headThen, claimedMark] = CURSOR.exec(cursor ?? FIRST_CURSOR) ?? [];
  if (!after) throw new Refusal('invalid_input', { message: 'That cursor is not valid' });
  const [account] = await readMarks(db).execute({ userId, headThen });
  if (!account) throw new Refusal('signed_out');

  const { head, mark, markThen } = account;
  const isKnown = Number(headThen) <= head && (markThen ?? '') === claimedMark;
  return {
    after: isKnown ? Number(after) : 0,
    restarted: !isKnown,
    head,
    cursorAt: (revision) => [Math.min(revision, head), head, mark].join('.'),
  };
}
