import { worstByDay } from '@dewprint/core/insights';
import type { EntryKind } from '@dewprint/core/records';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Panel } from '#app/components/base/Panel.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { EntryRow } from '#app/components/domain/EntryRow.tsx';
import { useRoutineDay } from '#app/hooks/useToday.ts';
import { useEntries } from '#app/journal/deletion.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useServices } from '#app/services/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { spacing } from '#app/theme/index.ts';
import { KindTiles } from './KindTiles.tsx';

/** For Today: asks how the skin is, and shows the answer once there is one. */
export function DayCheckIn() {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { newId, now } = useServices();
  const date = useRoutineDay();
  const entries = useEntries();
  const logged = useMemo(
    () => worstByDay(entries.filter((entry) => entry.date === date)).get(date),
    [entries, date],
  );

  function log(kind: EntryKind) {
    if (kind !== 'goodDay') return navigation.navigate('EntryForm', { kind, date });
    const id = newId();
    const undo = () => trySaving(() => store.remove('journal', id));
    if (
      trySaving(() => store.save('journal', { id, kind, date, createdAt: now().toISOString() }))
    ) {
      showSnackbar('Good day logged', { label: 'Undo', onPress: undo });
    }
  }

  if (logged) {
    return (
      <Panel tight>
        <EntryRow entry={logged} />
      </Panel>
    );
  }
  return (
    <Panel style={styles.panel}>
      <Text role="heading" variant="strong" style={styles.question}>
        How is your skin today?
      </Text>
      <KindTiles onChoose={log} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.lg },
  question: { paddingHorizontal: spacing.md },
});
