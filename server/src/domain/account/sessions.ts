import { and, eq, lte, sql } from 'drizzle-orm';
import { builtOnce, type Database, type Queries } from '#server/global/database.ts';
import { digest } from '#server/global/hash.ts';
import type { Services } from '#server/global/services.ts';
import { after, DAY } from '#server/global/time.ts';
import { sessions, users, type UserRow } from './tables.ts';
import { newToken } from './tokens.ts';
import { isLiveAccount } from './users.ts';

/** Counted from the token's last use, to the nearest day. */
const SESSION_LIFETIME = 90 * DAY;

export type SignedInUser = UserRow & { tokenHash: string };

export async function startSession(
  { settings, now }: Services,
  db: Queries,
  user: Pick<UserRow, 'id' | 'email'>,
): Promise<string> {
  const token = newToken(settings, user.email, now());
  const expiresAt = after(now(), SESSION_LIFETIME);
  await db.insert(sessions).values({ tokenHash: digest(token), userId: user.id, expiresAt });
  return token;
}

const findSession = builtOnce((db) =>
  db
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isLiveAccount))
    .prepare('find_session'),
);

export async function resumeSession(
  db: Database,
  token: string,
  now: Date,
): Promise<SignedInUser | undefined> {
  const tokenHash = digest(token);
  const [found] = await findSession(db).execute({ tokenHash });
  if (!found || found.expiresAt <= now) return undefined;
  const expiresAt = after(now, SESSION_LIFETIME);
  if (after(found.expiresAt, DAY) < expiresAt) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { ...found.user, tokenHash };
}

export async function endSession(db: Queries, { tokenHash }: SignedInUser): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function dropExpiredSessions({ db, now }: Services): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now()));
}
