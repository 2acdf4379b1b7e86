import { readFile } from 'node:fs/promises';
import { APP_ID, PRO_PRODUCT_ID } from '@dewprint/core/billing';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { asOutage, Refusal } from '#server/global/refusal.ts';
import { MINUTE, SECOND } from '#server/global/time.ts';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const JWT_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const TIMEOUT = 5 * SECOND;

const keySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** A parser's error would quote the file, which is a secret. */
async function readKey(file: string) {
  const content = await readFile(file, 'utf8');
  try {
    const key = keySchema.parse(JSON.parse(content));
    return { ...key, privateKey: await importPKCS8(key.private_key, 'RS256') };
  } catch {
    throw new Error("GOOGLE_KEY_FILE must be a service account's JSON key");
  }
}

const send = (url: string | URL, request: RequestInit) =>
  fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT) }).catch(asOutage);

function requireSuccess(response: Response): Response {
  if (response.ok) return response;
  return asOutage(Object.assign(new Error('Google refused a call'), { code: response.status }));
}

/** The two calls of the Google Play Developer API that the server makes, as a service account. */
export async function createPlayApi(keyFile: string, apiUrl: string) {
  const key = await readKey(keyFile);
  let grant = { token: '', renewAt: 0 };

  async function requestGrant() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(key.client_email)
      .setAudience(key.token_uri)
      .setIssuedAt()
      .setExpirationTime('10 minutes')
      .sign(key.privateKey);
    const body = new URLSearchParams({ grant_type: JWT_GRANT, assertion });
    const response = requireSuccess(await send(key.token_uri, { method: 'POST', body }));
    const granted = grantSchema.parse(await response.json().catch(asOutage));
    const renewAt = Date.now() + granted.expires_in * SECOND - MINUTE;
    return { token: granted.access_token, renewAt };
  }

  async function call(path: string, request?: RequestInit) {
    if (Date.now() >= grant.renewAt) grant = await requestGrant();
    const url = new URL(`/androidpublisher/v3/applications/${APP_ID}/purchases/${path}`, apiUrl);
    const headers = { authorization: `Bearer ${grant.token}`, 'content-type': 'application/json' };
    const response = await send(url, { ...request, headers });
    if (response.status === 401) grant.renewAt = 0;
    return response;
  }

  return {
    async getPurchase(token: string): Promise<unknown> {
      const response = await call(`subscriptionsv2/tokens/${encodeURIComponent(token)}`);
      if ([400, 404].includes(response.status)) throw new Refusal('invalid_receipt');
      // Google forgets a subscription some weeks after it ends.
      if (response.status === 410) throw new Refusal('ended_receipt');
      return requireSuccess(response).json().catch(asOutage);
    },

    async acknowledge(token: string): Promise<void> {
      const path = `subscriptions/${PRO_PRODUCT_ID}/tokens/${encodeURIComponent(token)}:acknowledge`;
      requireSuccess(await call(path, { method: 'POST', body: '{}' }));
    },
  };
}
