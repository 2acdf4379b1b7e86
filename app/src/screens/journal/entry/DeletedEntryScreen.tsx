import { Screen } from '#app/components/base/Screen.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';

export function DeletedEntryScreen() {
  return (
    <Screen title="Journal">
      <EmptyView
        icon="trash-outline"
        title="This entry was deleted"
        detail="Go back to see the rest of your journal."
      />
    </Screen>
  );
}
