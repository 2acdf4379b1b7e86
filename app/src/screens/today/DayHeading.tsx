import type { Day } from '@dewprint/core/calendar';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { MIN_TOUCH, spacing } from '#app/theme/index.ts';

export const dayTitle = (day: Day): string => dayjs(day).format('dddd D MMMM');

interface Props {
  day: Day;
  isNight: boolean;
  /** An earlier day of the week had steps and no tick. */
  hasBlankDay: boolean;
  /** Given for a past day. */
  onLeave: (() => void) | null;
}

export function DayHeading({ day, isNight, hasBlankDay, onLeave }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text role="heading" variant="heading" ink={isNight ? 'onDark' : 'ink'}>
          {dayTitle(day)}
        </Text>
        {hasBlankDay && !onLeave && (
          <Text variant="caption" ink={isNight ? 'onDarkSecondary' : 'secondary'}>
            Forgot to tick a day? Tap it above.
          </Text>
        )}
      </View>
      {onLeave && (
        <ActionButton
          label="Back to today"
          kind={isNight ? 'onDark' : 'secondary'}
          compact
          onPress={onLeave}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
