import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { SyncNotice } from '#app/components/domain/SyncNotice.tsx';
import { spacing } from '#app/theme/index.ts';
import type { FilterChoices } from './filterChoices.ts';

/** The shelves, a tap away, after whichever other filters are on. */
export const QuickFilters = memo(function QuickFilters({ choices }: { choices: FilterChoices }) {
  const { avoided, categories, bands, shelves } = choices;
  const active = [...avoided, ...categories, ...bands].filter(({ selected }) => selected);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {active.map((choice) => (
          <ChoiceChip key={choice.label} icon="close" {...choice} />
        ))}
        {shelves.map((choice) => (
          <ChoiceChip key={choice.label} {...choice} />
        ))}
      </ScrollView>
      <View style={styles.notice}>
        <SyncNotice />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  notice: { paddingHorizontal: spacing.gutter, top: spacing.sm },
});
