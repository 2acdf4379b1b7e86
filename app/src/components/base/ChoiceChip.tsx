import { StyleSheet } from 'react-native';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
}

export function ChoiceChip({ label, onPress, selected = false, role = 'checkbox', icon }: Props) {
  const ink = selected ? 'onDark' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Text variant="label" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.white,
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.accent },
  label: { flexShrink: 1 },
});
