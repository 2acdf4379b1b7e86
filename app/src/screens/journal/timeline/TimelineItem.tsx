import type { Day } from '@dewprint/core/calendar';
import type { Milestone, ProductNames, TimelineRow } from '@dewprint/core/insights';
import { listOf } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '#app/components/base/Icon.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { dayTitle } from '#app/journal/dayTitles.ts';
import { spacing } from '#app/theme/index.ts';
import { EntryCard } from '../EntryCard.tsx';

const CHANGE_ICONS: Record<Milestone['change'], IconName> = {
  Started: 'play-circle',
  Resumed: 'refresh-circle',
  Stopped: 'stop-circle-outline',
};

interface Props {
  row: TimelineRow;
  today: Day;
  names: ProductNames;
}

export function TimelineItem({ row, today, names }: Props) {
  switch (row.type) {
    case 'day':
      return (
        <Text role="heading" variant="label" ink="secondary" style={styles.day}>
          {dayTitle(row.date, today)}
        </Text>
      );
    case 'entry':
      return (
        <View style={styles.entry}>
          <EntryCard entry={row.entry} names={names} />
        </View>
      );
    case 'change':
      return (
        <View style={styles.change}>
          <Icon name={CHANGE_ICONS[row.change]} size={20} ink="accent" />
          <Text variant="caption" style={styles.words}>
            <Text variant="label">{row.change}</Text> {listOf(row.names)}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  day: { padding: spacing.xs, paddingTop: spacing.md },
  entry: { paddingVertical: spacing.xs },
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingLeft: spacing.xl,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
