import { DISCLAIMER } from '@dewprint/core/report';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { spacing } from '#app/theme/index.ts';

export function Disclaimer() {
  return (
    <View style={styles.row}>
      <Icon name="medkit-outline" size={16} ink="secondary" />
      <Text variant="caption" ink="secondary" style={styles.text}>
        {DISCLAIMER}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
