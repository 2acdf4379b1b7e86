import { startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { SearchField } from '#app/components/base/SearchField.tsx';
import { colours, corners, spacing } from '#app/theme/index.ts';

interface Props {
  onQuery: (query: string) => void;
  filterCount: number;
  onFilter: () => void;
}

export function SearchBar({ onQuery, filterCount, onFilter }: Props) {
  const [typed, setTyped] = useState('');

  // As a transition, so that on a slow phone the next letter need not wait for the list.
  function type(text: string) {
    setTyped(text);
    startTransition(() => onQuery(text.trim()));
  }

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField label="Product or ingredient" value={typed} onChangeText={type} />
      </View>
      <IconButton
        icon="options-outline"
        label={filterCount ? `Filter and sort, ${filterCount} on` : 'Filter and sort'}
        ink={filterCount ? 'onDark' : 'ink'}
        onPress={onFilter}
        style={[styles.filter, filterCount > 0 && styles.filtering]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  filter: { width: 48, borderRadius: corners.tile, backgroundColor: colours.soft },
  filtering: { backgroundColor: colours.accent },
});
