import { and, eq, isNull } from 'drizzle-orm';
import { onlyRow, type Queries, type Transaction } from '#server/global/database.ts';
import { Refusal } from '#server/global/refusal.ts';
import { users, type UserRow } from './tables.ts';

export const isLiveAccount = isNull(users.deletionRequestedAt);

export async function findUser(db: Queries, email: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isLiveAccount));
  return user;
}

export async function createUser(db: Queries, user: typeof users.$inferInsert): Promise<UserRow> {
  return onlyRow(await db.insert(users).values(user).returning());
}

/**
 * Makes an account's writes take turns. Every transaction takes this lock before it touches the
 * account's other rows, so none can deadlock, and none can write once deletion has been requested.
 */
export async function lockAccountIfLive(tx: Transaction, userId: string) {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isLiveAccount))
    .for('no key update');
  return user;
}

export async function lockAccount(tx: Transaction, userId: string): Promise<UserRow> {
  const user = await lockAccountIfLive(tx, userId);
  if (!user) throw new Refusal('signed_out');
  return user;
}
