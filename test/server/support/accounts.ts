import { randomUUID } from 'node:crypto';
import { hashPassword } from '@dewprint/server/domain/account/passwords.ts';
import { startSession } from '@dewprint/server/domain/account/sessions.ts';
import { createUser } from '@dewprint/server/domain/account/users.ts';
import type { Services } from '@dewprint/server/global/services.ts';
import { after, DAY } from '@dewprint/server/global/time.ts';
import { createClient } from './client.ts';

export interface AccountOptions {
  pro?: boolean;
  email?: string;
  password?: string;
}

export const newEmail = () => `${randomUUID()}@dewprint.test`;

/** Writes a signed-in account straight to the database, and returns a client that calls as it. */
export async function createAccount(
  services: Services,
  url: string,
  { pro = false, email = newEmail(), password }: AccountOptions = {},
) {
  const { db, now } = services;
  const { id } = await createUser(db, {
    email,
    passwordHash: password && (await hashPassword(password)),
    proUntil: pro ? after(now(), 365 * DAY) : null,
  });
  const token = await startSession(services, db, { id, email });
  return { id, email, token, ...createClient(url, token) };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;
