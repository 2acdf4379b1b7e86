import { STORE_NAMES } from '@dewprint/core/billing';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError } from '#app/api/ApiError.ts';
import { CATCH_UP_KEY } from '#app/billing/PurchaseUpkeep.ts';
import { useCashier } from '#app/billing/useCashier.ts';
import { useServices } from '#app/services/index.ts';
import { useUser } from '#app/store/session/hooks.ts';

type Action = 'subscribe' | 'restore';

export function useCheckout(onPro: () => void) {
  const { billing } = useServices();
  const { id } = useUser();
  const cashier = useCashier();
  const queries = useQueryClient();
  const storeName = STORE_NAMES[billing.store];

  const offer = useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer(), gcTime: 0 });
  const attempt = useMutation({
    mutationFn: (action: Action) =>
      action === 'subscribe' ? cashier.subscribe(id) : cashier.restore(),
    onSuccess(outcome) {
      if (outcome === 'pro') onPro();
      if (outcome === 'unconfirmed') void queries.invalidateQueries({ queryKey: CATCH_UP_KEY });
    },
  });

  // A store's own errors are written for developers.
  const error = attempt.error ?? (offer.data ? null : offer.error);
  const failure =
    error && (error instanceof ApiError ? error.message : `Can’t reach ${storeName} — try again`);

  const buttonFor = (action: Action) => ({
    busy: attempt.isPending && attempt.variables === action,
    disabled: attempt.isPending && attempt.variables !== action,
    onPress: () => attempt.mutate(action),
  });
  return { offer, outcome: attempt.data, failure, storeName, buttonFor };
}
