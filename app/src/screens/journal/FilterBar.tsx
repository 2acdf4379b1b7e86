import type { JournalFilter } from '@dewprint/core/insights';
import { countOf } from '@dewprint/core/text';
import { ENTRY_KIND_TITLES } from '@dewprint/core/titles';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { SearchField } from '#app/components/base/SearchField.tsx';
import { useToday } from '#app/hooks/useToday.ts';
import { KIND_LOOKS, KINDS_IN_ORDER } from '#app/journal/looks.ts';
import { toggled } from '#app/lib/toggled.ts';
import { spacing } from '#app/theme/index.ts';
import { ProductsSheet } from './ProductsSheet.tsx';

export interface FilterProps {
  filter: JournalFilter;
  onFilter: (filter: JournalFilter) => void;
}

export function FilterBar({ filter, onFilter }: FilterProps) {
  const today = useToday();
  const [isChoosing, setChoosing] = useState(false);
  const { query, kinds, scanIds } = filter;
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search the journal"
        value={query}
        onChangeText={(typed) => onFilter({ ...filter, query: typed })}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChip
          role="button"
          icon={scanIds.length ? 'close' : 'flask-outline'}
          label={scanIds.length ? `Only ${countOf(scanIds.length, 'product')}` : 'Product'}
          selected={scanIds.length > 0}
          onPress={() =>
            scanIds.length ? onFilter({ ...filter, scanIds: [] }) : setChoosing(true)
          }
        />
        {KINDS_IN_ORDER.map((kind) => (
          <ChoiceChip
            key={kind}
            icon={KIND_LOOKS[kind].icon}
            label={ENTRY_KIND_TITLES[kind]}
            selected={kinds.includes(kind)}
            onPress={() => onFilter({ ...filter, kinds: toggled(kinds, kind) })}
          />
        ))}
      </ScrollView>
      {isChoosing && (
        <ProductsSheet
          date={today}
          chosenIds={scanIds}
          onToggle={(scanId) => onFilter({ ...filter, scanIds: toggled(scanIds, scanId) })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  edgeToEdge: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
