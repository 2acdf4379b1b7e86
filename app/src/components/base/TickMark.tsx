import { StyleSheet, View } from 'react-native';
import { colours, corners } from '#app/theme/index.ts';
import { Icon } from './Icon.tsx';

/** The round tick inside a row that is itself the checkbox or radio button. */
export function TickMark({ ticked }: { ticked: boolean }) {
  return (
    <View style={[styles.ring, ticked && styles.ticked]}>
      {ticked && <Icon name="checkmark" size={18} ink="onDark" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: colours.violet,
  },
  ticked: { borderColor: colours.accent, backgroundColor: colours.accent },
});
