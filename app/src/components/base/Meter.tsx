import { StyleSheet, View } from 'react-native';
import { colours, corners, tones, type Tone } from '#app/theme/index.ts';

interface Props {
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

/** A bar beside a figure that is also given in words. */
export function Meter({ share, tone = 'accent' }: Props) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: tones[tone].mark }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: corners.round,
    backgroundColor: colours.soft,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: corners.round },
});
