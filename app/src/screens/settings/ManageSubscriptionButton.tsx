import { MANAGEMENT_PAGES } from '@dewprint/core/billing';
import { Linking } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { useUser } from '#app/store/session/hooks.ts';

/** Also for a subscription that has lapsed, since the store may still be retrying its payment. */
export function ManageSubscriptionButton() {
  const { subscription } = useUser();
  if (!subscription) return null;
  return (
    <ActionButton
      label="Manage subscription"
      kind="secondary"
      icon="open-outline"
      compact
      onPress={() => void Linking.openURL(MANAGEMENT_PAGES[subscription.store])}
    />
  );
}
