import { ADHERENCE_DAYS, type Adherence } from '@dewprint/core/routine';
import { countOf } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { spacing } from '#app/theme/index.ts';

interface Props {
  adherence: Adherence;
  isNight: boolean;
}

export function AdherenceFigure({ adherence: { percent, done, scheduled }, isNight }: Props) {
  const ink = isNight ? 'onDark' : 'ink';
  const steps = scheduled
    ? `${done} of ${countOf(scheduled, 'step')} done`
    : 'No steps to count yet';
  return (
    <View accessible style={styles.hero}>
      <Text variant="figure" ink={ink}>
        {percent === null ? '—' : `${percent}%`}
      </Text>
      <View style={styles.words}>
        <Text variant="strong" ink={ink}>
          {ADHERENCE_DAYS}-day adherence
        </Text>
        <Text variant="caption" ink={isNight ? 'onDarkSecondary' : 'secondary'}>
          {steps}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  words: { flexGrow: 1, flexBasis: 90 },
});
