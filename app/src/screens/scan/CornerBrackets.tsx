import { StyleSheet, View } from 'react-native';
import { colours } from '#app/theme/index.ts';

const STROKE = 4;

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function CornerBrackets() {
  return (
    <View style={styles.frame}>
      {CORNERS.map((place, index) => (
        <View key={index} style={[styles.bracket, place]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: -STROKE, pointerEvents: 'none' },
  bracket: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: 8,
    borderColor: colours.pink,
  },
});
