import { and, eq, gt, isNotNull, lte } from 'drizzle-orm';
import { keyedHash } from '#server/global/hash.ts';
import { enqueue } from '#server/global/jobs.ts';
import { forgetCounts } from '#server/global/rateLimits.ts';
import type { Services } from '#server/global/services.ts';
import { after, before, DAY, MINUTE } from '#server/global/time.ts';
import { deletionMarkers, mailedCodes, sessions, users } from './tables.ts';
import { originOf } from './tokens.ts';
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
    const marker = { addressHash, passwordHash, expiresAt: after(now(), MARKER_LIFETIME) };
    await tx
      .insert(deletionMarkers)
      .values(marker)
      .onConflictDoUpdate({ target: deletionMarkers.addressHash, set: marker });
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

async function markerOf({ db, now }: Services, addressHash: string) {
  const [marker] = await db
    .select()
    .from(deletionMarkers)
    .where(and(eq(deletionMarkers.addressHash, addressHash), gt(deletionMarkers.expiresAt, now())));
  return marker;
}

export const findMarker = (services: Services, email: string) =>
  markerOf(services, keyedHash(services.settings, email));

/**
 * A phone erases its copy on this word, so it takes a deletion on record since the token was made.
 * A missing account is no proof: the database may have been restored.
 */
export async function isTokenOfDeletedAccount(services: Services, token: string): Promise<boolean> {
  const origin = originOf(token);
  if (!origin) return false;
  const marker = await markerOf(services, origin.addressHash);
  return marker !== undefined && origin.issuedAt <= before(marker.expiresAt, MARKER_LIFETIME);
}

export async function dropExpiredMarkers({ db, now }: Services): Promise<void> {
  await db.delete(deletionMarkers).where(lte(deletionMarkers.expiresAt, now()));
}
