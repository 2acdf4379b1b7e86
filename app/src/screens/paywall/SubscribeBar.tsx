import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { OutcomeNotice } from './OutcomeNotice.tsx';
import type { useCheckout } from './useCheckout.ts';

type Checkout = ReturnType<typeof useCheckout>;

function Status({ outcome, failure }: Checkout) {
  const isConnected = useIsConnected();
  useAnnouncement(failure);
  if (!isConnected && outcome !== 'unconfirmed')
    return <Notice icon="cloud-offline-outline" title="Needs connection" />;
  return failure ? <Notice tone="poor" title={failure} /> : <OutcomeNotice outcome={outcome} />;
}

export function SubscribeBar(checkout: Checkout) {
  const { offer, buttonFor } = checkout;
  return (
    <>
      <Status {...checkout} />
      {offer.data ? (
        <>
          <Text variant="title" centred>
            {offer.data.price} <Text ink="secondary">a month, until you cancel</Text>
          </Text>
          <ActionButton
            label={checkout.outcome === 'unconfirmed' ? 'Try again' : 'Subscribe'}
            {...buttonFor('subscribe')}
          />
        </>
      ) : (
        <ActionButton
          label={offer.isFetching ? 'Getting the price' : 'Retry'}
          busy={offer.isFetching}
          onPress={() => void offer.refetch()}
        />
      )}
    </>
  );
}
