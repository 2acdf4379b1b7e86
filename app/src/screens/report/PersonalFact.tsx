import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { spacing } from '#app/theme/index.ts';

/** A line that is about this user, and would differ for another. */
export function PersonalFact({ fact }: { fact: string }) {
  return (
    <View style={styles.row}>
      <Icon name="person-circle" size={18} ink="accent" />
      <Text variant="label" style={styles.text}>
        {fact}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: 2 },
  text: { flex: 1 },
});
