import { StyleSheet, View } from 'react-native';
import { colours, corners, shadows, spacing } from '#app/theme/index.ts';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props<Value extends string> {
  label: string;
  /** Each value's title, in the order shown. */
  titles: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ label, titles, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(titles) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text
            variant="label"
            ink={option === value ? 'accent' : 'secondary'}
            centred
            maxFontSizeMultiplier={1.4}
          >
            {titles[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: corners.tile,
    backgroundColor: colours.soft,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: corners.tile - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { ...shadows.panel, borderColor: colours.violet, backgroundColor: colours.white },
});
