import { SORT_TITLES, type Sort } from '@dewprint/core/history';
import { countOf } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { spacing } from '#app/theme/index.ts';
import type { Choice, FilterChoices } from './filterChoices.ts';

interface Props {
  choices: FilterChoices;
  sort: Sort;
  /** Null while it is being worked out. */
  matchCount: number | null;
  onSort: (sort: Sort) => void;
  onReset: () => void;
  onClose: () => void;
}

export function FilterSheet({ choices, sort, matchCount, onSort, onReset, onClose }: Props) {
  const sorts = (Object.keys(SORT_TITLES) as Sort[]).map((each) => ({
    label: SORT_TITLES[each],
    selected: each === sort,
    onPress: () => onSort(each),
  }));
  return (
    <Sheet
      title="Filter and sort"
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <ActionButton label="Reset" kind="secondary" onPress={onReset} />
          <ActionButton
            label={matchCount === null ? 'Show scans' : `Show ${countOf(matchCount, 'scan')}`}
            onPress={onClose}
            style={styles.show}
          />
        </View>
      }
    >
      <ChoiceGroup title="Sort by" choices={sorts} role="radio" />
      <ChoiceGroup title="Avoidances" choices={choices.avoided} />
      <ChoiceGroup title="Category" choices={choices.categories} />
      <ChoiceGroup title="Score" choices={choices.bands} />
      <ChoiceGroup title="Shelf" choices={choices.shelves} />
    </Sheet>
  );
}

function ChoiceGroup(props: { title: string; choices: Choice[]; role?: 'radio' }) {
  const { title, choices, role } = props;
  if (!choices.length) return null;
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" ink="secondary">
        {title}
      </Text>
      <Wrap role={role ? 'radiogroup' : 'group'} aria-label={title}>
        {choices.map((choice) => (
          <ChoiceChip key={choice.label} role={role} {...choice} />
        ))}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  show: { flex: 1 },
});
