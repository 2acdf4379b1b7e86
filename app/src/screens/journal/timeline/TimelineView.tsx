import {
  currentCare,
  filterEntries,
  filterMilestones,
  milestonesOf,
  NO_FILTER,
  timelineOf,
  type TimelineRow,
} from '@dewprint/core/insights';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { SyncNotice } from '#app/components/domain/SyncNotice.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useScrollEdges } from '#app/hooks/useScrollEdges.ts';
import { useEntries } from '#app/journal/deletion.ts';
import { useProductNames } from '#app/journal/products.ts';
import { useSkinContext } from '#app/store/records/index.ts';
import { spacing } from '#app/theme/index.ts';
import { CareNotice } from '../CareNotice.tsx';
import { DraftNotice } from '../DraftNotice.tsx';
import { FilterBar, type FilterProps } from '../FilterBar.tsx';
import { ViewScroller } from '../ViewScroller.tsx';
import { TimelineItem } from './TimelineItem.tsx';

/** The list lays out every row that it is given, so years of them are handed over as needed. */
const FIRST_ROWS = 400;

const keyOf = ({ key }: TimelineRow) => key;
const typeOf = ({ type }: TimelineRow) => type;

export function TimelineView({ filter, onFilter }: FilterProps) {
  const context = useSkinContext();
  const { today } = context;
  const entries = useEntries();
  const names = useProductNames();
  const milestones = useMemo(() => milestonesOf(context), [context]);
  const advice = useMemo(() => currentCare(entries, today), [entries, today]);
  const applied = useDeferredValue(filter);
  const rows = useMemo(
    () => timelineOf(filterEntries(entries, applied, names), filterMilestones(milestones, applied)),
    [entries, milestones, applied, names],
  );
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const reached = useMemo(() => rows.slice(0, rowCount), [rows, rowCount]);
  const renderRow = useCallback(
    ({ item }: { item: TimelineRow }) => <TimelineItem row={item} today={today} names={names} />,
    [today, names],
  );
  const edges = useScrollEdges();

  const isBlank = entries.length === 0 && filter === NO_FILTER;
  const header = (
    <>
      <SyncNotice />
      <CareNotice advice={advice} />
      <DraftNotice />
      {isBlank ? (
        <EmptyView
          icon="book-outline"
          title="Start your skin journal"
          detail="Log good days and bad ones in seconds. Dewprint sets them beside your products and their ingredients."
        />
      ) : (
        <FilterBar filter={filter} onFilter={onFilter} />
      )}
    </>
  );
  if (isBlank && rows.length === 0) return <ViewScroller>{header}</ViewScroller>;

  return (
    <FlashList
      {...edges}
      data={reached}
      onEndReached={() => rows.length > rowCount && setRowCount(rowCount * 2)}
      onEndReachedThreshold={4}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      // Holding on to the top row would leave a new entry out of sight above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        applied === NO_FILTER ? null : (
          <EmptyView icon="search-outline" title="No entries match" detail="Try fewer words.">
            <ActionButton
              label="Clear search and filters"
              kind="secondary"
              onPress={() => onFilter(NO_FILTER)}
            />
          </EmptyView>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  header: { gap: spacing.md },
});
