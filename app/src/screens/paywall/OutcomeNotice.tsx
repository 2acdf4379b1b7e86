import type { ComponentProps } from 'react';
import type { Outcome } from '#app/billing/createCashier.ts';
import { Notice } from '#app/components/base/Notice.tsx';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';

const NOTICES: Partial<Record<Outcome, ComponentProps<typeof Notice>>> = {
  refused: {
    tone: 'poor',
    title: 'The purchase didn’t go through',
    detail: 'Check your payment method in the store, then try again.',
  },
  pending: {
    icon: 'time',
    title: 'Waiting for approval',
    detail: 'Pro starts as soon as the store confirms your payment.',
  },
  unconfirmed: {
    tone: 'mixed',
    title: 'Paid, but not confirmed yet',
    detail: 'Dewprint will keep trying. You won’t be charged twice.',
  },
  nothingToRestore: {
    title: 'No subscription to restore',
    detail: 'Check that this phone uses the store account that bought it.',
  },
};

export function OutcomeNotice({ outcome }: { outcome?: Outcome }) {
  const notice = outcome && NOTICES[outcome];
  useAnnouncement(notice?.title);
  return notice && <Notice {...notice} />;
}
