import type { Slot } from '@dewprint/core/records';
import { SLOT_TITLES } from '@dewprint/core/routine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '#app/components/base/Icon.tsx';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { spacing } from '#app/theme/index.ts';

export const SLOT_ICONS: Record<Slot, IconName> = {
  morning: 'sunny-outline',
  evening: 'partly-sunny-outline',
  night: 'moon-outline',
};

interface Props {
  slot: Slot;
  detail?: string;
  trailing: ReactNode;
  /** Its rows. */
  children: ReactNode;
}

export function SlotPanel({ slot, detail, trailing, children }: Props) {
  return (
    <Panel tight role="group" aria-label={`${SLOT_TITLES[slot]} routine`}>
      <RowList>
        <View style={styles.head}>
          <IconTile icon={SLOT_ICONS[slot]} size={40} />
          <Wrap style={styles.titles}>
            <View>
              <Text role="heading" variant="heading">
                {SLOT_TITLES[slot]}
              </Text>
              {detail !== undefined && (
                <Text variant="caption" ink="secondary">
                  {detail}
                </Text>
              )}
            </View>
            <View style={styles.trailing}>{trailing}</View>
          </Wrap>
        </View>
        {children}
      </RowList>
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, rowGap: 0 },
  trailing: { marginLeft: 'auto' },
});
