import { UNREADABLE_LABEL, type Scan } from '@dewprint/core/records';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecordStore } from '#app/store/records/index.ts';

export function FailedScanView({ scan, onRetry }: { scan: Scan; onRetry: () => void }) {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const isUnreadable = scan.failReason === UNREADABLE_LABEL;
  useAnnouncement(scan.failReason);

  function startAgain() {
    if (trySaving(() => store.remove('scans', scan.id))) navigation.popTo('Scan');
  }

  return (
    <Screen
      footer={
        <>
          {isUnreadable && <ActionButton label="Take a new photo" onPress={startAgain} />}
          <ActionButton
            label="Retry"
            kind={isUnreadable ? 'secondary' : 'main'}
            onPress={onRetry}
          />
        </>
      }
    >
      <EmptyView
        icon="eye-off-outline"
        tone="mixed"
        title={scan.failReason ?? UNREADABLE_LABEL}
        detail={scan.failTip ?? undefined}
      />
      {isUnreadable && (
        <Panel tight>
          <RowList>
            <ListRow
              icon="sunny-outline"
              title="Find even light"
              detail="Tilt the pack away from glare."
            />
            <ListRow
              icon="scan-outline"
              title="Fill the frame"
              detail="If it blurs, move back and zoom in."
            />
          </RowList>
        </Panel>
      )}
      <Text variant="caption" ink="secondary" centred>
        A failed scan does not count towards your limit.
      </Text>
    </Screen>
  );
}
