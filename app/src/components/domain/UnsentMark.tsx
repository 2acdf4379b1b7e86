import type { RecordKind } from '@dewprint/core/records';
import { View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { useIsSyncHeldUp, useQueuedWrite } from '#app/store/records/index.ts';

/** A small sign on a row whose last change is on this phone only. */
export function UnsentMark({ kind, recordKey }: { kind: RecordKind; recordKey: string }) {
  const write = useQueuedWrite(kind, recordKey);
  const isHeldUp = useIsSyncHeldUp();
  if (!write || !(write.refusal || isHeldUp)) return null;
  return (
    <View accessible role="img" aria-label={write.refusal ? 'Not accepted' : 'Not sent yet'}>
      {write.refusal ? (
        <Icon name="alert-circle" size={18} ink="mixed" />
      ) : (
        <Icon name="cloud-upload-outline" size={18} ink="secondary" />
      )}
    </View>
  );
}
