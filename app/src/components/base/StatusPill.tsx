import { StyleSheet, View } from 'react-native';
import { corners, spacing, tones, type Tone } from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'help-circle',
  good: 'checkmark-circle',
  mixed: 'alert-circle',
  poor: 'warning',
};

interface Props {
  label: string;
  tone?: Tone;
  /** Good, mixed and poor have one by default, so that colour is never the only sign. */
  icon?: IconName;
}

export function StatusPill({ label, tone = 'accent', icon }: Props) {
  const { ink, fill } = tones[tone];
  const shownIcon =
    icon ?? (tone === 'accent' || tone === 'neutral' ? undefined : TONE_ICONS[tone]);
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {shownIcon && <Icon name={shownIcon} size={14} ink={ink} />}
      <Text variant="label" ink={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: corners.tile,
  },
  label: { flexShrink: 1 },
});
