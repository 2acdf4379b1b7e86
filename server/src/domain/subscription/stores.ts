import type { Store } from '@dewprint/core/api';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import type { Settings } from '#server/global/settings.ts';
import type { StoreVerifier } from './statement.ts';

export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

/** One for each store that has credentials. Only their libraries are loaded, since that is slow. */
export async function createStoreVerifiers(settings: Settings): Promise<StoreVerifiers> {
  const { APPLE_ROOT_CERT_FILE, APPLE_APP_ID, GOOGLE_KEY_FILE, GOOGLE_API_URL } = settings;
  const verifiers: StoreVerifiers = {};
  if (APPLE_ROOT_CERT_FILE && APPLE_APP_ID) {
    const { createAppleVerifier } = await import('./apple.ts');
    verifiers.apple = await createAppleVerifier(APPLE_ROOT_CERT_FILE, APPLE_APP_ID);
  }
  if (GOOGLE_KEY_FILE) {
    const { createGoogleVerifier } = await import('./google.ts');
    verifiers.google = await createGoogleVerifier(GOOGLE_KEY_FILE, GOOGLE_API_URL);
  }
  return verifiers;
}

export function verifierOf({ stores }: Services, store: Store): StoreVerifier {
  const verifier = stores[store];
  if (!verifier) throw new Refusal('invalid_receipt');
  return verifier;
}
