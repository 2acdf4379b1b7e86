import { FEWEST_COMPARED, isScored, MOST_COMPARED } from '@dewprint/core/history';
import type { Scan } from '@dewprint/core/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { DeleteScansSheet } from '#app/history/DeleteScansSheet.tsx';
import { colours, spacing } from '#app/theme/index.ts';

function whyNotComparable(scans: readonly Scan[]): string | null {
  if (!scans.every(isScored)) return 'A scan with no report can’t be compared';
  const isRightCount = scans.length >= FEWEST_COMPARED && scans.length <= MOST_COMPARED;
  return isRightCount ? null : 'Pick two or three to compare';
}

export function SelectionBar({ scans, onDeleted }: { scans: Scan[]; onDeleted: () => void }) {
  const navigation = useAppNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const scanIds = scans.map(({ id }) => id);
  const hint = whyNotComparable(scans);
  return (
    <View style={styles.bar}>
      <Text role="status" variant="caption" ink="secondary" centred>
        <Text variant="label">{scans.length} selected</Text>
        {hint !== null && ` · ${hint}`}
      </Text>
      <View style={styles.buttons}>
        <ActionButton
          label="Delete"
          kind="danger"
          disabled={!scans.length}
          onPress={() => setIsDeleting(true)}
        />
        <ActionButton
          label="Compare"
          icon="git-compare-outline"
          disabled={hint !== null}
          onPress={() => navigation.navigate('Compare', { scanIds })}
          style={styles.compare}
        />
      </View>
      {isDeleting && (
        <DeleteScansSheet
          scanIds={scanIds}
          onClose={() => setIsDeleting(false)}
          onDeleted={onDeleted}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.divider,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
  compare: { flex: 1 },
});
