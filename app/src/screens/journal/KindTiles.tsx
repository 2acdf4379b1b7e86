import type { EntryKind } from '@dewprint/core/records';
import { ENTRY_KIND_TITLES } from '@dewprint/core/titles';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { KIND_LOOKS, KINDS_IN_ORDER } from '#app/journal/looks.ts';
import { corners, inks, spacing, tones } from '#app/theme/index.ts';

interface Props {
  /** With it the tiles are radio buttons; without, plain ones. */
  chosen?: EntryKind;
  onChoose: (kind: EntryKind) => void;
}

/** In pairs, so that large text wraps the four into two even rows. */
const PAIRS = [KINDS_IN_ORDER.slice(0, 2), KINDS_IN_ORDER.slice(2)];

export function KindTiles(props: Props) {
  return (
    <View role={props.chosen ? 'radiogroup' : 'group'} aria-label="Kind of day" style={styles.row}>
      {PAIRS.map((pair) => (
        <View key={pair.join()} style={styles.pair}>
          {pair.map((kind) => (
            <KindTile key={kind} kind={kind} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

function KindTile({ kind, chosen, onChoose }: Props & { kind: EntryKind }) {
  const { ink, fill } = tones[KIND_LOOKS[kind].tone];
  const isChosen = kind === chosen;
  return (
    <Touchable
      role={chosen ? 'radio' : 'button'}
      aria-checked={chosen && isChosen}
      onPress={() => onChoose(kind)}
      style={[styles.tile, isChosen && { borderColor: inks[ink], backgroundColor: fill }]}
    >
      <IconTile {...KIND_LOOKS[kind]} size={48} />
      <Text variant="label" ink={isChosen ? ink : 'ink'}>
        {ENTRY_KIND_TITLES[kind]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexGrow: 1, flexDirection: 'row' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: corners.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
