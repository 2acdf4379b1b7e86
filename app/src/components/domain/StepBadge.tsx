import { StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { colours, corners } from '#app/theme/index.ts';

/** A step's place in its slot, counted from 1. */
export function StepBadge({ place }: { place: number }) {
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="label" ink="accent" maxFontSizeMultiplier={1.5}>
        {place}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colours.soft,
  },
});
