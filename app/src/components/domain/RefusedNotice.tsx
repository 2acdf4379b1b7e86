import type { RecordKind } from '@dewprint/core/records';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { trySaving } from '#app/lib/trySaving.ts';
import { useQueuedWrite, useRecordStore } from '#app/store/records/index.ts';

interface Props {
  kind: RecordKind;
  recordKey: string;
  /** Names the record, where the screen does not. */
  title?: string;
}

/** Why the server refused the last change to a record, with the two ways on. */
export function RefusedNotice({
  kind,
  recordKey,
  title = 'This change is only on this phone',
}: Props) {
  const store = useRecordStore();
  const refusal = useQueuedWrite(kind, recordKey)?.refusal;
  if (!refusal) return null;
  return (
    <Notice tone="mixed" title={title} detail={refusal}>
      <Wrap>
        <ActionButton
          label="Try again"
          kind="secondary"
          compact
          onPress={() => trySaving(() => store.retryRefused(kind, recordKey))}
        />
        <ActionButton
          label="Discard change"
          kind="plain"
          compact
          onPress={() => trySaving(() => store.discardRefused(kind, recordKey))}
        />
      </Wrap>
    </Notice>
  );
}
