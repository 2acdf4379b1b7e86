import { APP_ID, PRO_PRODUCT_ID } from '@dewprint/core/billing';
import { z } from 'zod';
import { Refusal } from '#server/global/refusal.ts';
import { after, HOUR, MINUTE } from '#server/global/time.ts';
import { createPlayApi } from './playApi.ts';
import type { Facts, Statement, StoreVerifier } from './statement.ts';

const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const LONGEST_BETWEEN_CHECKS = 12 * HOUR;
const PURCHASE_TOKEN = /^[!-~]{8,2000}$/;

/** A purchase that is still pending has no times yet, and so does not pass. */
const proPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  startTime: z.coerce.date(),
  lineItems: z.tuple([
    z.object({
      productId: z.literal(PRO_PRODUCT_ID),
      expiryTime: z.coerce.date(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ]),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.guid() })
    .optional()
    .catch(undefined),
  testPurchase: z.object({}).optional(),
});

const mention = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.literal(APP_ID),
  subscriptionNotification: mention,
  voidedPurchaseNotification: mention,
});

/** At the period's end if that comes soon, and after it at doubling intervals until it renews. */
function nextCheck(periodEnd: Date, now: Date): Date {
  const timeLeft = periodEnd.getTime() - now.getTime();
  const wait = timeLeft > 0 ? timeLeft : Math.max(MINUTE, -timeLeft);
  return after(now, Math.min(wait, LONGEST_BETWEEN_CHECKS));
}

function factsOf(token: string, purchase: z.infer<typeof proPurchaseSchema>, now: Date): Facts {
  const [{ expiryTime, autoRenewingPlan }] = purchase.lineItems;
  const isCutShort = !STATES_WITH_ACCESS.includes(purchase.subscriptionState) && expiryTime > now;
  const isOver = purchase.subscriptionState === 'SUBSCRIPTION_STATE_EXPIRED';
  return {
    store: 'google',
    providerRef: token,
    replacesRef: purchase.linkedPurchaseToken ?? null,
    isTest: purchase.testPurchase !== undefined,
    periodStart: purchase.startTime,
    periodEnd: isCutShort ? now : expiryTime,
    periodStatedAt: now,
    renews: autoRenewingPlan?.autoRenewEnabled ?? false,
    // Google moves the expiry time itself during a grace period.
    graceUntil: null,
    renewalStatedAt: now,
    checkAt: isOver ? null : nextCheck(expiryTime, now),
  };
}

function tokenIn(message: string): string | undefined {
  try {
    const notice = notificationSchema.parse(JSON.parse(Buffer.from(message, 'base64').toString()));
    return (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    return undefined;
  }
}

export async function createGoogleVerifier(
  keyFile: string,
  apiUrl: string,
): Promise<StoreVerifier> {
  const play = await createPlayApi(keyFile, apiUrl);

  async function verify(token: string, now: Date): Promise<Statement> {
    if (!PURCHASE_TOKEN.test(token)) throw new Refusal('invalid_receipt');
    const purchase = proPurchaseSchema.safeParse(await play.getPurchase(token)).data;
    if (!purchase) throw new Refusal('invalid_receipt');
    const facts = factsOf(token, purchase, now);
    const isWaiting = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      facts,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      acknowledge: isWaiting && facts.periodEnd > now ? () => play.acknowledge(token) : undefined,
    };
  }

  return {
    verify,
    /** A notification only says which purchase to ask about. Google repeats one that fails. */
    async readNotification(message, now) {
      const token = tokenIn(message);
      if (!token) return null;
      return verify(token, now).catch((error: unknown) => {
        if (error instanceof Refusal && error.code !== 'unavailable') return null;
        throw error;
      });
    },
  };
}
