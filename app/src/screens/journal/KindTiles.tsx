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

export function KindTiles({ chosen, onChoose }: Props) {
  return (
    <View role={chosen ? 'radiogroup' : 'group'} aria-label="Kind of day" style={styles.row}>
      {KINDS_IN_ORDER.map((kind) => {
        const { ink, fill } = tones[KIND_LOOKS[kind].tone];
        const isChosen = kind === chosen;
        return (
          <Touchable
            key={kind}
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    minWidth: '24%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: corners.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
