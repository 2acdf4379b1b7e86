import { describeSeverity, type Entry } from '@dewprint/core/insights';
import { ENTRY_KIND_TITLES, formatDate } from '@dewprint/core/titles';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { KIND_LOOKS } from '#app/journal/looks.ts';

export function EntryRow({ entry: { id, kind, date, severity } }: { entry: Entry }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...KIND_LOOKS[kind]}
      title={ENTRY_KIND_TITLES[kind]}
      detail={formatDate(date) + (severity ? ` · ${describeSeverity(severity)}` : '')}
      onPress={() => navigation.push('Entry', { entryId: id })}
    />
  );
}
