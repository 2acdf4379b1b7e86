import { describeSeverity, MAX_SEVERITY, SEVERITY_TITLES } from '@dewprint/core/insights';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { colours, MIN_TOUCH, spacing } from '#app/theme/index.ts';

interface Props {
  value: number;
  onChange: (severity: number) => void;
}

const SWIPES = [{ name: 'increment' }, { name: 'decrement' }];

export function SeverityField({ value, onChange }: Props) {
  const move = (by: number) => onChange(Math.min(MAX_SEVERITY, Math.max(1, value + by)));
  return (
    <View>
      <Wrap aria-hidden style={styles.spread}>
        <Text variant="strong">Severity</Text>
        <StatusPill label={describeSeverity(value)} />
      </Wrap>
      {/* The library's slider would announce a percentage, so this view speaks for it. */}
      <View
        accessible
        role="slider"
        aria-label="Severity"
        aria-valuemin={1}
        aria-valuemax={MAX_SEVERITY}
        aria-valuenow={value}
        aria-valuetext={describeSeverity(value)}
        accessibilityActions={SWIPES}
        onAccessibilityAction={({ nativeEvent }) =>
          move(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <View aria-hidden>
          <Slider
            minimumValue={1}
            maximumValue={MAX_SEVERITY}
            step={1}
            value={value}
            onValueChange={(picked) => picked !== value && onChange(picked)}
            tapToSeek
            thumbTintColor={colours.accent}
            minimumTrackTintColor={colours.accent}
            maximumTrackTintColor={colours.outline}
            style={styles.slider}
          />
        </View>
      </View>
      <Wrap role="radiogroup" aria-label="Severity levels" style={[styles.spread, styles.levels]}>
        {SEVERITY_TITLES.map((title, index) => {
          const level = index + 1;
          return (
            <Touchable
              key={title}
              role="radio"
              aria-label={describeSeverity(level)}
              aria-checked={level === value}
              onPress={() => onChange(level)}
              style={styles.level}
            >
              <Text variant="label" ink={level === value ? 'accent' : 'secondary'}>
                {level}
              </Text>
            </Touchable>
          );
        })}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH, marginHorizontal: spacing.md },
  levels: { marginVertical: -spacing.sm },
  level: { alignItems: 'center', justifyContent: 'center' },
});
