import { randomBytes } from 'node:crypto';
import { keyedHash } from '#server/global/hash.ts';
import type { Settings } from '#server/global/settings.ts';

const SECRET_BYTES = 32;
const ORIGIN = /\.([\da-f]{64})\.(\d{1,13})$/;

/** A secret, then for whom and when it was made, which can be read after its session has gone. */
export function newToken(settings: Settings, email: string, now: Date): string {
  const secret = randomBytes(SECRET_BYTES).toString('base64url');
  return [secret, keyedHash(settings, email), now.getTime()].join('.');
}

/** The token's own claim, which grants nothing. */
export function originOf(token: string) {
  const [, addressHash, issuedAt] = ORIGIN.exec(token) ?? [];
  return addressHash ? { addressHash, issuedAt: new Date(Number(issuedAt)) } : undefined;
}
