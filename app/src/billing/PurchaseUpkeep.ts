import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ApiError } from '#app/api/ApiError.ts';
import { useServices } from '#app/services/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useSession } from '#app/store/session/hooks.ts';
import { useCashier } from './useCashier.ts';

export const CATCH_UP_KEY = ['unfinishedPurchases'];

const RETRY_MS = 30_000;

const mayPassSoon = (error: Error | null) =>
  error instanceof ApiError && error.code !== 'invalid_receipt';

/** Credits unfinished purchases: at launch, on foreground, on reconnecting and as they arrive. */
export function PurchaseUpkeep() {
  const { billing } = useServices();
  const session = useSession();
  const cashier = useCashier();
  const { refetch } = useQuery({
    queryKey: CATCH_UP_KEY,
    queryFn: () => cashier.catchUp(),
    refetchInterval: ({ state }) => mayPassSoon(state.error) && RETRY_MS,
  });

  useEffect(() => billing.onPurchase(() => void refetch()), [billing, refetch]);
  useEffect(
    () =>
      session.state.subscribe(({ user }, earlier) => {
        if (user?.plan === 'pro' && earlier.user?.plan === 'free')
          showSnackbar('You now have Dewprint Pro');
      }),
    [session],
  );
  return null;
}
