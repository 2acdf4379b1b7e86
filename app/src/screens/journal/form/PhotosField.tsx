import { MAX_JOURNAL_PHOTOS, PHOTO_LIMIT_REACHED } from '@dewprint/core/insights';
import { MAX_ENTRY_PHOTOS } from '@dewprint/core/records';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Icon } from '#app/components/base/Icon.tsx';
import { FailureNotice, Notice } from '#app/components/base/Notice.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { toggled } from '#app/lib/toggled.ts';
import { useRecords } from '#app/store/records/index.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { PhotoTile } from '../photos/PhotoTile.tsx';
import type { EntryForm } from './useEntryForm.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';

const SOURCES = [
  { source: 'takeWithSystemCamera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'pickFromLibrary', label: 'Choose photo', icon: 'images-outline' },
] as const;

export function PhotosField({ form }: { form: EntryForm }) {
  const { photoIds } = form.fields;
  const entryId = form.saved?.id;
  const picker = usePhotoPicker(form);
  const entries = useRecords('journal');
  const heldElsewhere = useMemo(
    () => entries.flatMap((entry) => (entry.id === entryId ? [] : entry.photoIds)).length,
    [entries, entryId],
  );
  const isJournalFull = heldElsewhere + photoIds.length >= MAX_JOURNAL_PHOTOS;

  return (
    <Section
      title="Photos"
      hint={`Private, with their location removed. Up to ${MAX_ENTRY_PHOTOS} an entry, and ${MAX_JOURNAL_PHOTOS} in your journal.`}
    >
      {photoIds.length > 0 && (
        <Wrap>
          {photoIds.map((photoId, index) => (
            <View key={photoId}>
              <PhotoTile entryId={entryId} photoId={photoId} size={88} />
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => form.change({ photoIds: toggled(photoIds, photoId) })}
                style={styles.remove}
              >
                <View style={styles.cross}>
                  <Icon name="close" size={16} ink="onDark" />
                </View>
              </Touchable>
            </View>
          ))}
        </Wrap>
      )}
      <FailureNotice error={picker.error} />
      {isJournalFull && <Notice tone="mixed" title={PHOTO_LIMIT_REACHED} />}
      {!isJournalFull && photoIds.length < MAX_ENTRY_PHOTOS && (
        <Wrap>
          {SOURCES.map(({ source, label, icon }) => (
            <ActionButton
              key={source}
              label={label}
              icon={icon}
              kind="secondary"
              compact
              busy={picker.isBusy}
              onPress={() => picker.pick(source)}
              style={styles.source}
            />
          ))}
        </Wrap>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', right: 0, alignItems: 'flex-end', padding: spacing.xs },
  cross: { padding: spacing.xs, borderRadius: corners.round, backgroundColor: colours.scrim },
  source: { flexGrow: 1 },
});
