import { StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { colours, corners, tones } from '#app/theme/index.ts';

const LOOKS = {
  listed: { ink: 'onDark', fill: colours.accent },
  absent: { ink: 'secondary', fill: tones.neutral.fill },
  unknown: { ink: 'mixed', fill: tones.mixed.fill },
} as const;

interface Props {
  letter: string;
  presence?: keyof typeof LOOKS;
}

/** Stands for a compared product wherever its name would not fit. */
export function LetterBadge({ letter, presence = 'listed' }: Props) {
  const { ink, fill } = LOOKS[presence];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="label" ink={ink} maxFontSizeMultiplier={1.3}>
        {{ listed: letter, absent: '–', unknown: '?' }[presence]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
});
