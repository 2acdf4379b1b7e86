import { useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { describePlan } from '#app/billing/describePlan.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { LegalLinks } from '#app/components/domain/LegalLinks.tsx';
import { useFreshUser, useIsPro, useUser } from '#app/store/session/hooks.ts';
import { spacing } from '#app/theme/index.ts';
import { ProPitch } from './ProPitch.tsx';
import { SubscribeBar } from './SubscribeBar.tsx';
import { useCheckout } from './useCheckout.ts';

/** A route, and also what a screen that needs Pro shows in its own place. */
export function PaywallScreen() {
  useFreshUser();
  return useIsPro() ? <Subscribed /> : <Checkout />;
}

function Subscribed() {
  const navigation = useAppNavigation();
  return (
    <Screen footer={<ActionButton label="Continue" onPress={() => navigation.goBack()} />}>
      <ProPitch title="You have Pro" line={describePlan(useUser(), true)} />
    </Screen>
  );
}

function Checkout() {
  const navigation = useAppNavigation();
  const isOwnRoute = useRoute().name === 'Paywall';
  const checkout = useCheckout(() => isOwnRoute && navigation.isFocused() && navigation.goBack());

  return (
    <Screen footer={<SubscribeBar {...checkout} />}>
      <ProPitch title="Dewprint Pro" line="Know what goes on your skin." />
      <View>
        <Text variant="caption" ink="secondary" centred>
          Renews automatically. To stop, cancel in {checkout.storeName} at least 24 hours before
          your renewal date. Routines and the journal stay free.
        </Text>
        <Wrap style={styles.links}>
          <ActionButton label="Restore" kind="plain" compact {...checkout.buttonFor('restore')} />
          <LegalLinks />
        </Wrap>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', marginBottom: -spacing.gutter },
});
