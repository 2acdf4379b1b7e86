import type { Day } from '@dewprint/core/calendar';
import type { EntryKind } from '@dewprint/core/records';
import { ENTRY_KIND_TITLES } from '@dewprint/core/titles';
import dayjs from 'dayjs';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { KIND_LOOKS } from '#app/journal/looks.ts';
import { colours, corners, tones } from '#app/theme/index.ts';

interface Props {
  day: Day;
  today: Day;
  kind: EntryKind | undefined;
  hasChange: boolean;
  isChosen: boolean;
  onPress: () => void;
}

export function DayCell({ day, today, kind, hasChange, isChosen, onPress }: Props) {
  const tone = kind && tones[KIND_LOOKS[kind].tone];
  const spoken = [
    dayjs(day).format('dddd D MMMM'),
    kind && ENTRY_KIND_TITLES[kind],
    hasChange && 'product started or stopped',
    isChosen && 'selected',
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={day > today}
      onPress={onPress}
    >
      <View style={[styles.cell, { backgroundColor: tone?.fill }, isChosen && styles.chosen]}>
        <Text variant={day === today ? 'label' : 'caption'} ink={day === today ? 'accent' : 'ink'}>
          {dayjs(day).date()}
        </Text>
        {kind && <Icon name={KIND_LOOKS[kind].icon} size={16} ink={tone?.ink} />}
        {hasChange && <ChangeDot style={styles.corner} />}
      </View>
    </Touchable>
  );
}

export function ChangeDot({ style }: { style?: ViewStyle }) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 44,
    alignItems: 'center',
    margin: 2,
    paddingVertical: 2,
    borderRadius: corners.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.accent },
  dot: { width: 6, height: 6, borderRadius: corners.round, backgroundColor: colours.ink },
  corner: { position: 'absolute', top: 3, right: 3 },
});
