import { StyleSheet, View } from 'react-native';
import { colours, corners } from '#app/theme/index.ts';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Toggle({ label, on, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.knob, on && styles.knobOn]}>
          {on && <Icon name="checkmark" size={16} ink="accent" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: colours.outline,
    backgroundColor: colours.page,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colours.accent,
    backgroundColor: colours.accent,
  },
  knob: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colours.secondary,
  },
  knobOn: { width: 24, height: 24, backgroundColor: colours.white },
});
