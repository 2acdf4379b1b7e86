import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { SyncNotice } from '#app/components/domain/SyncNotice.tsx';
import { colours, spacing } from '#app/theme/index.ts';
import type { FilterChoices } from './filterChoices.ts';

interface Props {
  choices: FilterChoices;
  /** Null when comparing is not on offer. */
  onCompare: (() => void) | null;
}

/** The shelves, a tap away, after whichever other filters are on. */
export const QuickFilters = memo(function QuickFilters({ choices, onCompare }: Props) {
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
        {onCompare && (
          <>
            <ActionButton
              label="Compare"
              spokenLabel="Compare products"
              icon="git-compare-outline"
              kind="secondary"
              compact
              onPress={onCompare}
            />
            <View style={styles.divider} />
          </>
        )}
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
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colours.divider },
  notice: { paddingHorizontal: spacing.gutter, top: spacing.sm },
});
