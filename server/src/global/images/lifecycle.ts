import { randomUUID } from 'node:crypto';
import { inArray, lte } from 'drizzle-orm';
import type { Queries, Transaction } from '../database.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { strayImages } from '../tables.ts';
import { after, MINUTE } from '../time.ts';

/** Longer than the image store's timeouts, so that no write lands after its erasure. */
const TIME_TO_CLAIM = MINUTE;
const ERASED_PER_SWEEP = 200;
const AT_ONCE = new Date(0);

/**
 * Stores images and runs `record`, which writes the rows that hold their keys. Each image is listed
 * as stray until that transaction commits, so neither a failure nor a crash can orphan one.
 */
export async function storeImages<Result>(
  { db, images, now }: Services,
  userId: string,
  jpegs: Buffer[],
  record: (tx: Transaction, keys: string[]) => Promise<Result>,
): Promise<Result> {
  const files = jpegs.map((jpeg) => ({ key: `${userId}/${randomUUID()}.jpg`, jpeg }));
  const keys = files.map(({ key }) => key);
  const eraseAt = after(now(), TIME_TO_CLAIM);
  await db.insert(strayImages).values(keys.map((key) => ({ key, eraseAt })));
  await Promise.all(files.map(({ key, jpeg }) => images.put(key, jpeg)));
  const areOurs = inArray(strayImages.key, keys);
  try {
    return await db.transaction(async (tx) => {
      const claimed = await tx.delete(strayImages).where(areOurs).returning();
      if (claimed.length < keys.length) throw new Refusal('unavailable');
      return record(tx, keys);
    });
  } catch (error) {
    await db.update(strayImages).set({ eraseAt: AT_ONCE }).where(areOurs);
    throw error;
  }
}

/** Call it in the transaction that drops the keys. The next sweep erases the images. */
export async function discardImages(tx: Queries, keys: string[]): Promise<void> {
  if (!keys.length) return;
  const strays = keys.map((key) => ({ key, eraseAt: AT_ONCE }));
  await tx.insert(strayImages).values(strays).onConflictDoNothing();
}

export async function eraseStrayImages({ db, images, now }: Services): Promise<void> {
  await db.transaction(async (tx) => {
    const due = tx
      .select({ key: strayImages.key })
      .from(strayImages)
      .where(lte(strayImages.eraseAt, now()))
      .limit(ERASED_PER_SWEEP)
      .for('update', { skipLocked: true });
    const strays = await tx.delete(strayImages).where(inArray(strayImages.key, due)).returning();
    await Promise.all(strays.map(({ key }) => images.erase(key)));
  });
}
