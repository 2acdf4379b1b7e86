import { StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { corners, spacing, tones } from '#app/theme/index.ts';

export function PointsPill({ points }: { points: number }) {
  const { ink, fill } = tones[points < 0 ? 'poor' : 'good'];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <Text variant="strong" ink={ink} centred>
        {points < 0 ? `−${-points}` : `+${points}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 48,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: corners.round,
  },
});
