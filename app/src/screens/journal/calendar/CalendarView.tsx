import { localDay } from '@dewprint/core/calendar';
import {
  filterEntries,
  filterMilestones,
  milestonesOf,
  timelineOf,
  worstByDay,
} from '@dewprint/core/insights';
import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { useEntries } from '#app/journal/deletion.ts';
import { useProductNames } from '#app/journal/products.ts';
import { useSkinContext } from '#app/store/records/index.ts';
import { FilterBar, type FilterProps } from '../FilterBar.tsx';
import { TimelineItem } from '../timeline/TimelineItem.tsx';
import { ViewScroller } from '../ViewScroller.tsx';
import { MonthGrid } from './MonthGrid.tsx';

export function CalendarView({ filter, onFilter }: FilterProps) {
  const navigation = useAppNavigation();
  const context = useSkinContext();
  const { today } = context;
  const [chosen, setChosen] = useState(today);
  const names = useProductNames();
  const allEntries = useEntries();
  const allMilestones = useMemo(() => milestonesOf(context), [context]);

  const month = dayjs(chosen).format('YYYY-MM');
  const inMonth = allEntries.filter(({ date }) => date.startsWith(month));
  const entries = filterEntries(inMonth, filter, names);
  const milestones = filterMilestones(allMilestones, filter);
  const isChosen = ({ date }: { date: string }) => date === chosen;

  function turnMonth(by: number) {
    const day = localDay(dayjs(chosen).add(by, 'month').toDate());
    setChosen(day < today ? day : today);
  }

  return (
    <ViewScroller>
      <FilterBar filter={filter} onFilter={onFilter} />
      <MonthGrid
        chosen={chosen}
        today={today}
        entries={worstByDay(entries)}
        changeDays={new Set(milestones.map(({ date }) => date))}
        onChoose={setChosen}
        onTurn={turnMonth}
      />
      <View>
        {timelineOf(entries.filter(isChosen), milestones.filter(isChosen)).map(
          (row) =>
            row.type !== 'day' && (
              <TimelineItem key={row.key} row={row} today={today} names={names} />
            ),
        )}
      </View>
      <ActionButton
        label={`Add entry for ${dayjs(chosen).format('D MMMM')}`}
        icon="add"
        kind="secondary"
        onPress={() => navigation.navigate('EntryForm', { date: chosen })}
      />
    </ViewScroller>
  );
}
