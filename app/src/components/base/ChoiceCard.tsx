import { StyleSheet, View } from 'react-native';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { Text } from './Text.tsx';
import { TickMark } from './TickMark.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  title: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceCard({ title, detail, selected, onPress, role = 'radio' }: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" ink="secondary">
            {detail}
          </Text>
        )}
      </View>
      <TickMark ticked={selected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: corners.tile,
    borderWidth: 1.5,
    borderColor: colours.divider,
    backgroundColor: colours.white,
  },
  selected: { borderColor: colours.violet, backgroundColor: colours.page },
  texts: { flex: 1 },
});
