import { careFor } from '@dewprint/core/insights';
import { useMemo } from 'react';
import type { ScreenProps } from '#app/app/routes.ts';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { RefusedNotice } from '#app/components/domain/RefusedNotice.tsx';
import { useDeleteEntry } from '#app/journal/deletion.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecord, useRecords } from '#app/store/records/index.ts';
import { CareNotice } from '../CareNotice.tsx';
import { DraftNotice } from '../DraftNotice.tsx';
import { DeletedEntryScreen } from './DeletedEntryScreen.tsx';
import { EntryFacts } from './EntryFacts.tsx';
import { EntryPhotos } from './EntryPhotos.tsx';
import { LinkedProducts } from './LinkedProducts.tsx';
import { WhatChanged } from './WhatChanged.tsx';

export function EntryScreen({ route, navigation }: ScreenProps<'Entry'>) {
  const { entryId } = route.params;
  const entry = useRecord('journal', entryId);
  const journal = useRecords('journal');
  const deleteEntry = useDeleteEntry();
  const advice = useMemo(() => (entry ? careFor(entry, journal) : null), [entry, journal]);
  if (!entry) return <DeletedEntryScreen />;

  return (
    <Screen
      title="Journal entry"
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit entry"
            ink="accent"
            onPress={() => navigation.navigate('EntryForm', { entryId })}
          />
          <IconButton
            icon="trash-outline"
            label="Delete entry"
            ink="accent"
            onPress={() => trySaving(() => deleteEntry(entryId)) && navigation.goBack()}
          />
        </>
      }
    >
      <CareNotice advice={advice} />
      <RefusedNotice kind="journal" recordKey={entryId} />
      <DraftNotice entryId={entryId} />
      <EntryFacts entry={entry} />
      <EntryPhotos entry={entry} />
      <LinkedProducts entry={entry} />
      {entry.kind !== 'goodDay' && <WhatChanged kind={entry.kind} date={entry.date} />}
    </Screen>
  );
}
