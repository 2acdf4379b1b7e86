import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import { sessions, users } from './tables.ts';

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long without a hash as with one, so that timing does not show who has an account. */
export async function matchesPassword(passwordHash: string | null | undefined, password: string) {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** Also revokes every token but the one, if any, with which the user is making the change. */
export async function setPassword(
  tx: Transaction,
  { id, tokenHash = '' }: { id: string; tokenHash?: string },
  passwordHash: string,
): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, id));
  await tx.delete(sessions).where(and(eq(sessions.userId, id), ne(sessions.tokenHash, tokenHash)));
}
