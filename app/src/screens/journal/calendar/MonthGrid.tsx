import { daysUpTo, localDay, type Day } from '@dewprint/core/calendar';
import type { Entry } from '@dewprint/core/insights';
import dayjs from 'dayjs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { MIN_TOUCH, spacing } from '#app/theme/index.ts';
import { ChangeDot, DayCell } from './DayCell.tsx';

interface Props {
  /** Its month is the one shown. */
  chosen: Day;
  today: Day;
  entries: ReadonlyMap<Day, Entry>;
  changeDays: ReadonlySet<Day>;
  onChoose: (day: Day) => void;
  onTurn: (months: number) => void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const LEAST_WIDTH = WEEKDAYS.length * MIN_TOUCH + 2 * spacing.xs;

/** Rows of seven, from Monday. Places outside the month are undefined. */
function weeksOf(month: dayjs.Dayjs): (Day | undefined)[][] {
  const days = daysUpTo(localDay(month.endOf('month').toDate()), month.daysInMonth());
  const blanks = (month.startOf('month').day() + 6) % 7;
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    WEEKDAYS.map((_name, weekday) => days[week * 7 + weekday - blanks]),
  );
}

export function MonthGrid({ chosen, today, entries, changeDays, onChoose, onTurn }: Props) {
  const month = dayjs(chosen);
  // On a narrow phone the grid takes room from the gutters, so that each day still fits a thumb.
  const width = Math.max(LEAST_WIDTH, useWindowDimensions().width - 2 * spacing.gutter);
  return (
    <Panel style={[styles.panel, { width }]}>
      <View style={styles.row}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => onTurn(-1)} />
        <Text role="heading" variant="heading" centred style={styles.share}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month.isSame(today, 'month')}
          onPress={() => onTurn(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="tiny" ink="secondary" centred style={styles.share}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, index) => (
        <View key={index} style={styles.row}>
          {week.map((day, weekday) => (
            <View key={weekday} style={styles.share}>
              {day !== undefined && (
                <DayCell
                  day={day}
                  today={today}
                  kind={entries.get(day)?.kind}
                  hasChange={changeDays.has(day)}
                  isChosen={day === chosen}
                  onPress={() => onChoose(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <View aria-hidden style={[styles.row, styles.key]}>
        <ChangeDot />
        <Text variant="tiny" ink="secondary">
          Product started or stopped
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', gap: 0, padding: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
  weekdays: { paddingVertical: spacing.xs },
  key: { justifyContent: 'center', gap: 6, padding: spacing.sm },
});
