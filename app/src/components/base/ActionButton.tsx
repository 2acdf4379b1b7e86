import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colours,
  corners,
  gradients,
  inks,
  MIN_TOUCH,
  shadows,
  spacing,
  tones,
} from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const LABEL_INKS = {
  main: 'onBrand',
  secondary: 'accent',
  plain: 'accent',
  danger: 'poor',
  onDark: 'onDark',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_INKS;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** For a screen reader, where the label alone does not say which thing it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  kind = 'main',
  icon,
  compact,
  disabled,
  busy,
  spokenLabel,
  style,
}: Props) {
  const ink = LABEL_INKS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
    >
      {kind === 'main' && (
        <LinearGradient {...gradients.brand} style={[StyleSheet.absoluteFill, styles.fill]} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={inks[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} ink={ink} />
      )}
      <Text variant={compact ? 'strong' : 'button'} ink={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: corners.button,
  },
  compact: { minHeight: MIN_TOUCH, paddingHorizontal: spacing.md },
  fill: { borderRadius: corners.button },
  label: { flexShrink: 1 },
  main: shadows.glow,
  secondary: { backgroundColor: colours.white, borderWidth: 1, borderColor: colours.violet },
  plain: { minHeight: MIN_TOUCH },
  danger: { backgroundColor: tones.poor.fill },
  onDark: { backgroundColor: colours.glass },
});
