import { countFilters, FEWEST_COMPARED, NO_FILTERS, type Sort } from '@dewprint/core/history';
import { sumOf } from '@dewprint/core/lists';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { BusyView } from '#app/components/state/BusyView.tsx';
import { useAvoidances } from '#app/history/hooks.ts';
import { useExportHistory } from '#app/history/sharing.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { spacing } from '#app/theme/index.ts';
import { filterChoices } from './filterChoices.ts';
import { FilterSheet } from './FilterSheet.tsx';
import { ScanList } from './list/ScanList.tsx';
import { NoMatches } from './NoMatches.tsx';
import { QuickFilters } from './QuickFilters.tsx';
import { SearchBar } from './SearchBar.tsx';
import { SelectionBar } from './SelectionBar.tsx';
import { useHistoryGroups } from './useHistoryGroups.ts';
import { useSelection } from './useSelection.ts';

/** History once it has something in it. */
export function Shelf() {
  const store = useRecordStore();
  const avoidances = useAvoidances();
  const selection = useSelection();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<Sort>('newest');
  const [isFiltering, setIsFiltering] = useState(false);
  const { groups, namesIngredient, isBusy } = useHistoryGroups(query, filters, sort);
  const filterCount = countFilters(filters);
  const choices = useMemo(
    () => filterChoices(filters, avoidances.length > 0, setFilters),
    [avoidances, filters],
  );
  const selected =
    selection.ids && [...selection.ids].flatMap((id) => store.get('scans', id) ?? []);
  const canCompare = !selected && store.list('scans').length >= FEWEST_COMPARED;

  function listFooter() {
    if (isBusy) return <BusyView label="Checking every label" />;
    if (groups.length) return null;
    return (
      <View style={styles.noMatches}>
        <NoMatches
          query={query}
          namesIngredient={namesIngredient}
          isFiltered={filterCount > 0}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      </View>
    );
  }

  return (
    <Screen
      title="History"
      ground="white"
      scrolls={false}
      actions={
        selected ? (
          <ActionButton label="Done" kind="plain" compact onPress={selection.end} />
        ) : (
          <ShelfActions onSelect={selection.start} />
        )
      }
    >
      <SearchBar
        onQuery={setQuery}
        filterCount={filterCount}
        onFilter={() => setIsFiltering(true)}
      />
      <ScanList
        groups={groups}
        scrollKey={JSON.stringify([query, filters, sort])}
        selection={selection.ids}
        onSelect={selection.toggle}
        header={<QuickFilters choices={choices} onCompare={canCompare ? selection.start : null} />}
        footer={listFooter()}
      />
      {selected && <SelectionBar scans={selected} onDeleted={selection.end} />}
      {isFiltering && (
        <FilterSheet
          choices={choices}
          sort={sort}
          matchCount={isBusy ? null : sumOf(groups, ({ hits }) => hits.length)}
          onSort={setSort}
          onReset={() => {
            setFilters(NO_FILTERS);
            setSort('newest');
          }}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

const ShelfActions = memo(function ShelfActions({ onSelect }: { onSelect: () => void }) {
  const navigation = useAppNavigation();
  const exportHistory = useExportHistory();
  return (
    <>
      <IconButton
        icon="checkmark-circle-outline"
        label="Select to compare or delete"
        ink="accent"
        onPress={onSelect}
      />
      <IconButton icon="share-outline" label="Export as CSV" ink="accent" onPress={exportHistory} />
      <IconButton
        icon="camera-outline"
        label="Scan a label"
        ink="accent"
        onPress={() => navigation.navigate('Scan')}
      />
    </>
  );
});

const styles = StyleSheet.create({ noMatches: { paddingTop: spacing.xxl } });
