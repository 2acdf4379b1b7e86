import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { BusyView } from '#app/components/state/BusyView.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { NeedsConnectionView } from '#app/components/state/NeedsConnectionView.tsx';
import { useRecords, useSyncStatus } from '#app/store/records/index.ts';
import { Shelf } from './Shelf.tsx';

export function HistoryScreen() {
  if (useRecords('scans').length) return <Shelf />;
  return (
    <Screen title="History" ground="white">
      <NoScans />
    </Screen>
  );
}

function NoScans() {
  const navigation = useAppNavigation();
  const { hasSynced, failure } = useSyncStatus();
  if (!hasSynced) {
    return failure ? (
      <NeedsConnectionView detail="Your scans have not reached this phone yet." />
    ) : (
      <BusyView label="Fetching your scans" />
    );
  }
  return (
    <EmptyView
      icon="albums-outline"
      title="Scan your first label"
      detail="Every product that you scan is kept here to search and compare, even with no signal."
    >
      <ActionButton
        label="Scan a label"
        icon="scan-outline"
        onPress={() => navigation.navigate('Scan')}
      />
    </EmptyView>
  );
}
