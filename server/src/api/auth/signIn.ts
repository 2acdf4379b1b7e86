import { findMarker } from '#server/domain/account/deletion.ts';
import { hashPassword, matchesPassword, setPassword } from '#server/domain/account/passwords.ts';
import { startSession } from '#server/domain/account/sessions.ts';
import { createUser, findUser, lockAccount } from '#server/domain/account/users.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { limitGuesses, wrongPasswordLimits, type Caller } from './limits.ts';
import { proveAddress } from './mailCode.ts';

/** Does the same work for a live, a deleted and an unknown address. */
export async function signInWithPassword(services: Services, caller: Caller, password: string) {
  const { db } = services;
  const user = await findUser(db, caller.email);
  const marker = await findMarker(services, caller.email);
  const isRight = await limitGuesses(services, wrongPasswordLimits(caller), () =>
    matchesPassword((user ?? marker)?.passwordHash, password),
  );
  if (!isRight) throw new Refusal('wrong_credentials');
  if (!user) throw new Refusal('account_not_found');
  return db.transaction(async (tx) => {
    // A reset made during the slow check above must not leave this sign-in standing.
    const { passwordHash } = await lockAccount(tx, user.id);
    if (passwordHash !== user.passwordHash) throw new Refusal('wrong_credentials');
    return startSession(services, tx, user);
  });
}

interface CodeProof {
  code: string;
  password?: string;
  maySignUp?: boolean;
}

export async function signInWithCode(services: Services, caller: Caller, proof: CodeProof) {
  const { db, now } = services;
  const purpose = await proveAddress(services, caller, proof.code, ['signUp', 'signIn']);
  const passwordHash = proof.password && (await hashPassword(proof.password));
  return db.transaction(async (tx) => {
    let user = await findUser(tx, caller.email);
    if (!user && proof.maySignUp && purpose === 'signUp') {
      user = await createUser(tx, { email: caller.email, createdAt: now() });
    }
    if (!user) throw new Refusal('account_not_found');
    await lockAccount(tx, user.id);
    if (passwordHash) await setPassword(tx, user, passwordHash);
    return startSession(services, tx, user);
  });
}
