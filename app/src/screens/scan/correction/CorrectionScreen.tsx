import type { Scan } from '@dewprint/core/records';
import type { Report } from '@dewprint/core/report';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceCard } from '#app/components/base/ChoiceCard.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useDiscardGuard } from '#app/hooks/useDiscardGuard.ts';
import { useRebuild } from '#app/hooks/useRebuild.ts';
import { PaywallScreen } from '#app/screens/paywall/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecord, useReport } from '#app/store/records/index.ts';
import { useIsPro } from '#app/store/session/hooks.ts';
import { spacing } from '#app/theme/index.ts';
import { LabelPhotos } from './LabelPhotos.tsx';
import { NameSheet } from './NameSheet.tsx';

interface Row {
  name: string;
  needsCheck: boolean;
}

export function CorrectionScreen({ route }: ScreenProps<'Correction'>) {
  const scan = useRecord('scans', route.params.scanId);
  const report = useReport(route.params.scanId);
  if (!useIsPro()) return <PaywallScreen />;
  if (scan && report) return <Correction scan={scan} report={report} />;
  return (
    <Screen>
      <EmptyView icon="trash-outline" title="This scan has been deleted" />
    </Screen>
  );
}

function Correction({ scan, report }: { scan: Scan; report: Report }) {
  const navigation = useAppNavigation();
  const [rows, setRows] = useState<Row[]>(() =>
    report.ingredients.map(({ name, doubtful, inci }) => ({
      name,
      needsCheck: doubtful || inci === null,
    })),
  );
  const [complete, setComplete] = useState(false);
  const [editing, setEditing] = useState<{ index: number; isNew: boolean } | null>(null);

  const names = rows.map(({ name }) => name);
  const hasChanges =
    complete || names.join('\n') !== report.ingredients.map(({ name }) => name).join('\n');
  const allowLeaving = useDiscardGuard(hasChanges);

  const saving = useRebuild(scan.id, () => {
    allowLeaving();
    showSnackbar('Report rebuilt');
    // Past any ingredient's page, whose place in the list may now hold another.
    if (navigation.isFocused()) navigation.popTo('Report', { scanId: scan.id });
  });

  function finishEditing(replacements: string[], next: typeof editing = null) {
    if (!editing) return;
    const { index, isNew } = editing;
    setRows([
      ...rows.slice(0, index),
      ...replacements.map((name) => ({ name, needsCheck: false })),
      ...rows.slice(isNew ? index : index + 1),
    ]);
    setEditing(next);
  }

  return (
    <Screen
      title="Correct the list"
      ground="white"
      scrolls={false}
      footer={
        <>
          <FailureNotice error={saving.error} />
          <ActionButton
            label="Rebuild report"
            disabled={!hasChanges || rows.length === 0}
            busy={saving.isPending}
            onPress={() => saving.mutate({ ingredients: names, complete: complete || undefined })}
          />
        </>
      }
    >
      {scan.photoCount > 0 && <LabelPhotos scan={scan} />}
      <ScrollView contentContainerStyle={styles.list}>
        <Text variant="caption" ink="secondary">
          Tap a name to fix it, remove it or add one after it.
        </Text>
        <RowList>
          {rows.map(({ name, needsCheck }, index) => (
            <ListRow
              key={index}
              title={name}
              leading={
                <Text variant="caption" ink="secondary" style={styles.position}>
                  {index + 1}
                </Text>
              }
              trailing={needsCheck && <StatusPill tone="mixed" label="Check" />}
              onPress={() => setEditing({ index, isNew: false })}
            />
          ))}
        </RowList>
        <ActionButton
          label="Add an ingredient"
          icon="add"
          kind="secondary"
          compact
          onPress={() => setEditing({ index: rows.length, isNew: true })}
        />
        {report.read === 'partial' && (
          <ChoiceCard
            role="checkbox"
            title="This is now the whole list"
            detail="Tick only once you have compared every name with the pack."
            selected={complete}
            onPress={() => setComplete(!complete)}
          />
        )}
      </ScrollView>
      {editing && (
        <NameSheet
          position={editing.index}
          name={editing.isNew ? null : (names[editing.index] ?? null)}
          onSave={finishEditing}
          onSaveAndAdd={(saved) =>
            finishEditing(saved, { index: editing.index + saved.length, isNew: true })
          }
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  position: { minWidth: 20 },
});
