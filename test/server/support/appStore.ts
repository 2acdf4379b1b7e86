import { randomInt, randomUUID, webcrypto } from 'node:crypto';
import { APP_ID, PRO_PRODUCT_ID } from '@dewprint/core/billing';
import { DAY } from '@dewprint/server/global/time.ts';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

export const APPLE_APP_ID = 1234567890;

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY = new BasicConstraintsExtension(true);
const appleMark = (oid: string) => new Extension(oid, false, new Uint8Array([5, 0]));
const INTERMEDIATE_MARK = appleMark('1.2.840.113635.100.6.2.1');
const LEAF_MARK = appleMark('1.2.840.113635.100.6.11.1');

async function certify(name: string, extensions: Extension[], issuer?) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date(Date.now() - 365 * DAY),
      notAfter: new Date(Date.now() + 3650 * DAY),
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: ALGORITHM,
      publicKey,
      extensions,
    },
    webcrypto,
  );
  return { name, certificate, privateKey };
}

/** Signs as the App Store does, under a root of its own. */
export async function createAppStore({ leafExtensions = [LEAF_MARK] } = {}) {
  const root = await certify('Test root', [AUTHORITY]);
  const intermediate = await certify('Test intermediate', [AUTHORITY, INTERMEDIATE_MARK], root);
  const leaf = await certify('Test leaf', leafExtensions, intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const sign = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);

  async function notification(transaction, renewal = {}, data = {}) {
    const { environment, bundleId, signedDate } = transaction;
    const signedPayload = await sign({
      notificationUUID: randomUUID(),
      signedDate,
      data: {
        appAppleId: APPLE_APP_ID,
        environment,
        bundleId,
        signedTransactionInfo: await sign(transaction),
        signedRenewalInfo: await sign({ environment, signedDate, autoRenewStatus: 1, ...renewal }),
        ...data,
      },
    });
    return { signedPayload };
  }

  return { root: Buffer.from(root.certificate.rawData), sign, notification };
}

/** Thirty days of Pro, paid for at `purchaseDate`. */
export const appleTransaction = (purchaseDate: number, fields = {}) => ({
  bundleId: APP_ID,
  productId: PRO_PRODUCT_ID,
  environment: 'Production',
  originalTransactionId: String(randomInt(2 ** 47)),
  purchaseDate,
  signedDate: purchaseDate,
  expiresDate: purchaseDate + 30 * DAY,
  ...fields,
});
