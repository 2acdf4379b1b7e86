import { receiptSchema } from '@dewprint/core/api';
import { z } from 'zod';
import { digest } from '#server/global/hash.ts';
import { publicRoute, route } from '#server/global/http/route.ts';
import { Refusal } from '#server/global/refusal.ts';
import { receiveNotification, verifyReceipt } from './service.ts';

const message = z.string().max(100_000);

export const subscriptionRoutes = [
  route({
    method: 'post',
    path: '/subscription/verify',
    summary: "Credit Apple's signed transaction or Google's purchase token; a repeat is harmless",
    body: receiptSchema,
    refusals: ['invalid_receipt', 'ended_receipt', 'receipt_in_use', 'too_many_tries'],
    handle: ({ services, user, body }) => verifyReceipt(services, user.id, body),
  }),
  publicRoute({
    method: 'post',
    path: '/subscription/notifications/apple',
    summary: 'App Store Server Notifications, version 2',
    body: z.object({ signedPayload: message }),
    refusals: ['invalid_receipt'],
    handle: ({ services, body }) => receiveNotification(services, 'apple', body.signedPayload),
  }),
  publicRoute({
    method: 'post',
    path: '/subscription/notifications/google',
    summary: "Google Play's real-time developer notifications, pushed by Pub/Sub",
    query: z.object({ key: z.string() }),
    body: z.object({ message: z.object({ data: message }) }),
    refusals: ['not_found', 'invalid_receipt'],
    handle({ services, query, body }) {
      const key = services.settings.GOOGLE_NOTIFICATION_KEY;
      // Comparing digests takes a time that says nothing of the key.
      if (!key || digest(query.key) !== digest(key)) throw new Refusal('not_found');
      return receiveNotification(services, 'google', body.message.data);
    },
  }),
];
