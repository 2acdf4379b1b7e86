import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Text } from '#app/components/base/Text.tsx';

/** A line that is about this user, and would differ for another. */
export function PersonalFact({ fact }: { fact: string }) {
  return (
    <View style={styles.row}>
      <Icon name="person-circle-outline" size={18} ink="accent" />
      <Text variant="caption" ink="accent" style={styles.text}>
        {fact}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
