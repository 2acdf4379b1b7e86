import { MAX_NOTE_LENGTH, SHELF_STATUSES, type Scan } from '@dewprint/core/records';
import { SHELF_TITLES } from '@dewprint/core/titles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Icon } from '#app/components/base/Icon.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecord, useRecordStore } from '#app/store/records/index.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { SHELF_ICONS } from './shelf.ts';

export function ShelfCard({ scanId }: { scanId: string }) {
  const store = useRecordStore();
  const scan = useRecord('scans', scanId);
  const [isWriting, setIsWriting] = useState(false);
  if (!scan) return null;

  const shelve = (shelf: Scan['shelf']) =>
    trySaving(() => store.save('scans', { id: scanId, shelf }));

  return (
    <Section title="On your shelf" trailing={<UnsentMark kind="scans" recordKey={scanId} />}>
      <Panel>
        <Wrap role="group" aria-label="Shelf status">
          {SHELF_STATUSES.map((status) => (
            <View key={status} style={styles.status}>
              <ChoiceChip
                label={SHELF_TITLES[status]}
                icon={SHELF_ICONS[status]}
                selected={scan.shelf === status}
                onPress={() => shelve(scan.shelf === status ? null : status)}
              />
            </View>
          ))}
        </Wrap>
        <Touchable
          aria-label={scan.note ? `Edit note: ${scan.note}` : 'Add a note'}
          onPress={() => setIsWriting(true)}
          style={styles.note}
        >
          <Text ink={scan.note ? 'ink' : 'secondary'} style={styles.noteText}>
            {scan.note || 'Add a note'}
          </Text>
          <Icon name="create-outline" size={20} ink="accent" />
        </Touchable>
      </Panel>
      {isWriting && <NoteSheet scan={scan} onClose={() => setIsWriting(false)} />}
    </Section>
  );
}

/** Dismissing it saves too, so that a stray tap loses nothing. */
function NoteSheet({ scan, onClose }: { scan: Scan; onClose: () => void }) {
  const store = useRecordStore();
  const [typed, setTyped] = useState<string>();
  const [failures, setFailures] = useState(0);
  const note = typed ?? scan.note;

  function save() {
    const isSaved =
      note === scan.note || trySaving(() => store.save('scans', { id: scan.id, note }));
    if (isSaved) onClose();
    else setFailures(failures + 1);
  }

  return (
    // A new key opens a dismissed sheet again, with the text that could not be saved.
    <Sheet
      key={failures}
      title="Your note"
      onClose={save}
      footer={<ActionButton label="Save note" onPress={save} />}
    >
      <TextField
        label="Note"
        placeholder="How it feels, what it cost, where you found it"
        hint={`${note.length} of ${MAX_NOTE_LENGTH} characters. A shared report leaves it out.`}
        error={failures ? 'Not saved. Check that your phone has free space.' : undefined}
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setTyped}
      />
      {failures > 0 && <ActionButton label="Discard this change" kind="plain" onPress={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, minWidth: '48%' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: corners.tile,
    backgroundColor: colours.page,
  },
  noteText: { flex: 1 },
});
