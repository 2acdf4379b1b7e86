import { Screen } from '#app/components/base/Screen.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';

export function NoReportScreen() {
  return (
    <Screen>
      <EmptyView
        icon="document-outline"
        title="This is no longer here"
        detail="The scan has been changed or deleted, perhaps on another phone."
      />
    </Screen>
  );
}
