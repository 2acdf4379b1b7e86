import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { colours, spacing } from '#app/theme/index.ts';

export function BusyView({ label }: { label: string }) {
  return (
    <View aria-busy style={styles.view}>
      <ActivityIndicator aria-hidden size="large" color={colours.violet} />
      <Text ink="secondary" centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
});
