import type { User } from '@dewprint/core/api';
import { STORE_NAMES } from '@dewprint/core/billing';
import { formatDate } from '@dewprint/core/titles';

export function describePlan({ proUntil, subscription }: User, isPro: boolean): string {
  if (!proUntil) return 'Routines, reminders and the journal';
  const date = formatDate(proUntil);
  if (!isPro) return `Pro ended on ${date}. Your reports stay in History.`;
  if (!subscription) return `Until ${date}`;
  return subscription.status === 'active'
    ? `Renews on ${date} through ${STORE_NAMES[subscription.store]}`
    : `Ends on ${date} and will not renew`;
}
