import { and, eq, gt, isNotNull, lte } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import { keyedHash } from '#server/global/hash.ts';
import { enqueue } from '#server/global/jobs.ts';
import { forgetCounts } from '#server/global/rateLimits.ts';
import type { Services } from '#server/global/services.ts';
import type { Settings } from '#server/global/settings.ts';
import { after, before, DAY, MINUTE } from '#server/global/time.ts';
import { deletionMarkers, mailedCodes, sessions, users } from './tables.ts';
import { lockAccount } from './users.ts';

const MARKER_LIFETIME = 29 * DAY;
const TIME_TO_ERASE = MINUTE;

/** Locks the account on every device, and queues its erasure. */
export async function requestDeletion({ db, settings, now }: Services, userId: string) {
  await db.transaction(async (tx) => {
    const { email, passwordHash } = await lockAccount(tx, userId);
    const addressHash = keyedHash(settings, email);
    await tx.update(users).set({ deletionRequestedAt: now() }).where(eq(users.id, userId));
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    await tx.delete(mailedCodes).where(eq(mailedCodes.addressHash, addressHash));
    await forgetCounts(tx, settings, [email, userId]);
    await forgetMarker(tx, settings, email);
    if (passwordHash) {
      const expiresAt = after(now(), MARKER_LIFETIME);
      await tx.insert(deletionMarkers).values({ addressHash, passwordHash, expiresAt });
    }
    await enqueue(tx, 'eraseAccount', userId);
  });
}

/** The user's row goes last and takes every other with it, so an interrupted run can start over. */
export async function eraseAccount({ db, images }: Services, userId: string): Promise<void> {
  const isDue = and(eq(users.id, userId), isNotNull(users.deletionRequestedAt));
  if (!(await db.$count(users, isDue))) return;
  await images.eraseFolder(userId);
  await db.delete(users).where(isDue);
}

export async function resumeErasures({ db, now }: Services): Promise<void> {
  const overdue = await db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, before(now(), TIME_TO_ERASE)));
  for (const { id } of overdue) await enqueue(db, 'eraseAccount', id);
}

const isMarkerOf = (settings: Settings, email: string) =>
  eq(deletionMarkers.addressHash, keyedHash(settings, email));

export async function findMarker({ db, settings, now }: Services, email: string) {
  const [marker] = await db
    .select()
    .from(deletionMarkers)
    .where(and(isMarkerOf(settings, email), gt(deletionMarkers.expiresAt, now())));
  return marker;
}

export async function forgetMarker(db: Queries, settings: Settings, email: string): Promise<void> {
  await db.delete(deletionMarkers).where(isMarkerOf(settings, email));
}

export async function dropExpiredMarkers({ db, now }: Services): Promise<void> {
  await db.delete(deletionMarkers).where(lte(deletionMarkers.expiresAt, now()));
}
