import { readFile } from 'node:fs/promises';
import {
  Environment,
  SignedDataVerifier,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APP_ID, PRO_PRODUCT_ID } from '@dewprint/core/billing';
import { z } from 'zod';
import { Refusal } from '#server/global/refusal.ts';
import type { Statement, StoreVerifier } from './statement.ts';

/** App Review buys in Sandbox. In the library's other environments it checks no signature. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const ONLINE_CHECKS = false;

const time = z.coerce.date();

const proTransactionSchema = z.object({
  productId: z.literal(PRO_PRODUCT_ID),
  originalTransactionId: z.string(),
  environment: z.enum(Environment),
  appAccountToken: z.guid().optional().catch(undefined),
  purchaseDate: time,
  expiresDate: time,
  revocationDate: time.optional(),
  signedDate: time,
});

const renewalSchema = z.object({
  autoRenewStatus: z.coerce.boolean(),
  isInBillingRetryPeriod: z.boolean().optional(),
  gracePeriodExpiresDate: time.nullable().default(null),
  signedDate: time,
});

function statementOf(payload: JWSTransactionDecodedPayload): Statement | null {
  const transaction = proTransactionSchema.safeParse(payload).data;
  if (!transaction) return null;
  const { purchaseDate, expiresDate, revocationDate } = transaction;
  const isCutShort = revocationDate !== undefined && revocationDate < expiresDate;
  return {
    accountId: transaction.appAccountToken,
    refundedUntil: isCutShort ? expiresDate : undefined,
    facts: {
      store: 'apple',
      providerRef: transaction.originalTransactionId,
      replacesRef: null,
      isTest: transaction.environment === Environment.SANDBOX,
      periodStart: purchaseDate,
      periodEnd: isCutShort ? revocationDate : expiresDate,
      periodStatedAt: transaction.signedDate,
      // A payment shows only that the subscription was set to renew when it was made.
      renews: true,
      graceUntil: null,
      renewalStatedAt: purchaseDate,
      checkAt: null,
    },
  };
}

function renewalOf(payload: JWSRenewalInfoDecodedPayload) {
  const renewal = renewalSchema.parse(payload);
  return {
    renews: renewal.autoRenewStatus,
    graceUntil: renewal.isInBillingRetryPeriod ? renewal.gracePeriodExpiresDate : null,
    renewalStatedAt: renewal.signedDate,
  };
}

/** Every kind of notification carries the subscription's state, so its kind does not matter. */
async function readNotification(verifier: SignedDataVerifier, signedPayload: string) {
  const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  const statement = statementOf(transaction);
  if (!statement || !data.signedRenewalInfo) return statement;
  const renewal = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
  return { ...statement, facts: { ...statement.facts, ...renewalOf(renewal) } };
}

export async function createAppleVerifier(rootFile: string, appId: number): Promise<StoreVerifier> {
  const root = await readFile(rootFile);
  const verifiers = ENVIRONMENTS.map(
    (environment) => new SignedDataVerifier([root], ONLINE_CHECKS, environment, APP_ID, appId),
  );
  const inEitherEnvironment = <Read>(read: (verifier: SignedDataVerifier) => Promise<Read>) =>
    Promise.any(verifiers.map(read)).catch(() => Promise.reject(new Refusal('invalid_receipt')));

  return {
    async verify(receipt) {
      const statement = statementOf(
        await inEitherEnvironment((verifier) => verifier.verifyAndDecodeTransaction(receipt)),
      );
      if (!statement) throw new Refusal('invalid_receipt');
      return statement;
    },
    readNotification: (signedPayload) =>
      inEitherEnvironment((verifier) => readNotification(verifier, signedPayload)),
  };
}
