import { pathOf, type RecordKind } from '@dewprint/core/records';
import { countOf } from '@dewprint/core/text';
import { formatDate } from '@dewprint/core/titles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { useSyncStatus, type QueuedWrite } from '#app/store/records/index.ts';
import { spacing, type Ink } from '#app/theme/index.ts';
import { RefusedNotice } from './RefusedNotice.tsx';

const KIND_TITLES: Record<RecordKind, string> = {
  profile: 'Skin profile',
  steps: 'Routine step',
  reminders: 'Reminder',
  checks: 'Tick',
  journal: 'Journal entry',
  scans: 'Scan',
  suggestions: 'Coach suggestion',
};

function titleOf({ kind, fields }: QueuedWrite): string {
  const which = typeof fields?.date === 'string' ? formatDate(fields.date) : fields?.name;
  return typeof which === 'string' ? `${KIND_TITLES[kind]}: ${which}` : KIND_TITLES[kind];
}

/** For the top of a screen. It shows nothing while all is well. */
export function SyncNotice({ ink = 'secondary' }: { ink?: Ink }) {
  const { unsent, refused, failure, hasSynced } = useSyncStatus();
  const isConnected = useIsConnected();
  if (refused.length) return <RefusedChanges writes={refused} />;
  if (isConnected && !failure) return null;

  const waiting = unsent > 0 && `${countOf(unsent, 'change')} waiting to send`;
  const effect = hasSynced ? waiting : 'some of your data has yet to arrive';
  if (isConnected && !effect) return null;
  return (
    <View role="status" style={styles.line}>
      <Icon name="cloud-offline-outline" size={16} ink={ink} />
      <Text variant="caption" ink={ink} style={styles.text}>
        {isConnected ? 'Can’t reach Dewprint' : 'Offline'} ·{' '}
        {effect || 'changes are kept on this phone'}
      </Text>
    </View>
  );
}

function RefusedChanges({ writes }: { writes: readonly QueuedWrite[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${countOf(writes.length, 'change')} could not be sent`;
  return (
    <View>
      <Touchable onPress={() => setIsOpen(true)}>
        <Notice tone="mixed" title={title} detail="Nothing is lost. Tap to see why." />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {writes.map((write) => (
            <RefusedNotice
              key={pathOf(write.kind, write.key)}
              kind={write.kind}
              recordKey={write.key}
              title={titleOf(write)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
