import type { Day } from '@dewprint/core/calendar';
import type { DayAdherence } from '@dewprint/core/routine';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Panel } from '#app/components/base/Panel.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { colours, corners, MIN_TOUCH, spacing } from '#app/theme/index.ts';
import { dayTitle } from './DayHeading.tsx';

const SIZE = 36;
const STROKE = 4;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  days: readonly DayAdherence[];
  chosen: Day;
  onChoose: (day: Day) => void;
}

/** The week's chart, which is also the way to a forgotten day. */
export function WeekRings({ days, chosen, onChoose }: Props) {
  // On the narrowest phones the panel reaches into the gutter, so that each day stays thumb-sized.
  const minWidth = days.length * MIN_TOUCH + spacing.xs;
  return (
    <Panel role="radiogroup" aria-label="Day to tick" style={[styles.week, { minWidth }]}>
      {days.map(({ day, done, scheduled }) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === chosen}
          aria-label={`${dayTitle(day)}, ${scheduled ? `${done} of ${scheduled} done` : 'no steps'}`}
          onPress={() => onChoose(day)}
          style={[styles.day, day === chosen && styles.chosen]}
        >
          <Text
            variant="tiny"
            ink={day === chosen ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={1.4}
          >
            {dayjs(day).format('ddd')}
          </Text>
          <DayRing share={scheduled ? done / scheduled : 0} label={dayjs(day).format('D')} />
        </Touchable>
      ))}
    </Panel>
  );
}

function DayRing({ share, label }: { share: number; label: string }) {
  const isFull = share === 1;
  return (
    <View style={styles.ring}>
      <View style={styles.fromTheTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...RING}
            stroke={isFull ? colours.accent : colours.divider}
            fill={isFull ? colours.accent : colours.white}
          />
          {share > 0 && (
            <Circle
              {...RING}
              fill="none"
              stroke={colours.accent}
              strokeLinecap="round"
              strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="label" ink={isFull ? 'onDark' : 'ink'} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 6,
  },
  day: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm, borderRadius: corners.button },
  chosen: { backgroundColor: colours.soft },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
