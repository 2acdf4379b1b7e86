import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@dewprint/core/api';
import { and, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import { keyedHash } from '#server/global/hash.ts';
import type { Services } from '#server/global/services.ts';
import type { Settings } from '#server/global/settings.ts';
import { after, MINUTE } from '#server/global/time.ts';
import { mailedCodes, type CodePurpose } from './tables.ts';

const MAX_TRIES = 5;

export const newCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

const hashCode = (settings: Settings, email: string, code: string) =>
  keyedHash(settings, `${email} ${code}`);

/** Replaces any earlier code for the address. */
export async function saveCode(
  { db, settings, now }: Services,
  email: string,
  code: string,
  purpose: CodePurpose,
): Promise<void> {
  const fresh = {
    codeHash: hashCode(settings, email, code),
    purpose,
    tries: 0,
    expiresAt: after(now(), CODE_LIFETIME_MINUTES * MINUTE),
  };
  await db
    .insert(mailedCodes)
    .values({ addressHash: keyedHash(settings, email), ...fresh })
    .onConflictDoUpdate({ target: mailedCodes.addressHash, set: fresh });
}

/** Spends one try. A right code is used up, and its purpose returned. */
export function redeemCode(
  { db, settings, now }: Services,
  email: string,
  code: string,
  purposes: CodePurpose[],
): Promise<CodePurpose | undefined> {
  const isForAddress = eq(mailedCodes.addressHash, keyedHash(settings, email));
  const isUsable = and(
    inArray(mailedCodes.purpose, purposes),
    lt(mailedCodes.tries, MAX_TRIES),
    gt(mailedCodes.expiresAt, now()),
  );
  return db.transaction(async (tx) => {
    const [mailed] = await tx
      .update(mailedCodes)
      .set({ tries: sql`${mailedCodes.tries} + 1` })
      .where(and(isForAddress, isUsable))
      .returning();
    if (mailed?.codeHash !== hashCode(settings, email, code)) return undefined;
    await tx.delete(mailedCodes).where(isForAddress);
    return mailed.purpose;
  });
}

export async function dropExpiredCodes({ db, now }: Services): Promise<void> {
  await db.delete(mailedCodes).where(lte(mailedCodes.expiresAt, now()));
}
