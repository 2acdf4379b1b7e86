import { SCAN_LIMIT, SCAN_LIMIT_DAYS } from '@dewprint/core/records';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { corners, gradients, shadows, spacing } from '#app/theme/index.ts';

export function ProPitch({ title, line }: { title: string; line: string }) {
  return (
    <View style={styles.pitch}>
      <View style={styles.hero}>
        <LinearGradient {...gradients.brand} style={styles.badge}>
          <Icon name="sparkles" size={36} ink="onBrand" />
        </LinearGradient>
        <Text role="heading" variant="display" centred>
          {title}
        </Text>
        <Text ink="secondary" centred>
          {line}
        </Text>
      </View>
      <Panel tight>
        <RowList>
          <ListRow
            icon="scan-outline"
            title="Label reports for your skin"
            detail={`A score with every reason shown. Up to ${SCAN_LIMIT} scans in any ${SCAN_LIMIT_DAYS} days.`}
          />
          <ListRow
            icon="flag-outline"
            title="What you avoid, flagged"
            detail="Also when the label lists it under another name."
          />
          <ListRow
            icon="bulb-outline"
            title="The routine coach"
            detail="What to add, drop or move, judged from your own scans and journal."
          />
        </RowList>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter },
  hero: { alignItems: 'center', gap: spacing.xs },
  badge: {
    ...shadows.glow,
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: corners.round,
  },
});
