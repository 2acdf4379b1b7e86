import { SCAN_LIMIT } from '@dewprint/core/records';
import { formatDate } from '@dewprint/core/titles';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { describePlan } from '#app/billing/describePlan.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Meter } from '#app/components/base/Meter.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { useFreshUser, useIsPro, useUser } from '#app/store/session/hooks.ts';
import { spacing } from '#app/theme/index.ts';
import { ManageSubscriptionButton } from './ManageSubscriptionButton.tsx';

export function PlanPanel() {
  const navigation = useAppNavigation();
  const user = useUser();
  const isPro = useIsPro();
  const refreshUser = useFreshUser();
  useEffect(() => navigation.addListener('focus', refreshUser), [navigation, refreshUser]);

  return (
    <Panel tight>
      <ListRow
        icon={isPro ? 'sparkles' : 'water-outline'}
        title={isPro ? 'Dewprint Pro' : 'Free plan'}
        detail={describePlan(user, isPro)}
      />
      <View style={styles.body}>
        {isPro ? (
          <ScansLeft />
        ) : (
          <ActionButton
            label="Upgrade to Pro"
            compact
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <ManageSubscriptionButton />
      </View>
    </Panel>
  );
}

function ScansLeft() {
  const { scansLeft, scansResetAt } = useUser();
  return (
    <View style={styles.scans}>
      <Wrap style={styles.figures}>
        <Text variant="label">
          {scansLeft} of {SCAN_LIMIT} scans left
        </Text>
        {scansResetAt !== null && (
          <Text variant="caption" ink="secondary">
            More on {formatDate(scansResetAt)}
          </Text>
        )}
      </Wrap>
      <Meter share={scansLeft / SCAN_LIMIT} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  scans: { gap: spacing.sm },
  figures: { justifyContent: 'space-between' },
});
