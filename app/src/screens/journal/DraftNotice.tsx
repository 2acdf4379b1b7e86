import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Notice } from '#app/components/base/Notice.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { useDraft } from '#app/journal/drafts.ts';

/** Leads back to an entry's unsaved changes or, without an id, to the unfinished new entry. */
export function DraftNotice({ entryId }: { entryId?: string }) {
  const navigation = useAppNavigation();
  const [draft] = useDraft(entryId);
  if (!draft) return null;
  return (
    <Touchable onPress={() => navigation.navigate('EntryForm', { entryId })}>
      <Notice
        icon="create-outline"
        title={entryId ? 'You have unsaved changes' : 'You have an unfinished entry'}
        detail="Tap to finish or discard the draft."
      />
    </Touchable>
  );
}
