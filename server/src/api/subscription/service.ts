import type { Receipt, Store } from '@dewprint/core/api';
import { recordStatement } from '#server/domain/subscription/recordStatement.ts';
import { accessUntil } from '#server/domain/subscription/statement.ts';
import { verifierOf } from '#server/domain/subscription/stores.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { countTowards } from '../accountLimits.ts';

export async function verifyReceipt(
  services: Services,
  userId: string,
  { store, receipt }: Receipt,
) {
  const { now } = services;
  await countTowards(services, 'receipts', userId);
  const statement = await verifierOf(services, store).verify(receipt, now());
  const subscription = await recordStatement(services, statement, userId);
  if (!subscription || accessUntil(subscription) <= now()) throw new Refusal('ended_receipt');
  if (subscription.userId !== userId) throw new Refusal('receipt_in_use');
}

export async function receiveNotification(services: Services, store: Store, message: string) {
  const statement = await verifierOf(services, store).readNotification?.(message, services.now());
  if (statement) await recordStatement(services, statement);
}
