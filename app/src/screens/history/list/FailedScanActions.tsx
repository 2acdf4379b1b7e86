import { useState } from 'react';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { DeleteScansSheet } from '#app/history/DeleteScansSheet.tsx';

export function FailedScanActions({ scanId }: { scanId: string }) {
  const navigation = useAppNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Wrap>
      <ActionButton
        label="Retry"
        icon="refresh"
        kind="secondary"
        compact
        onPress={() => navigation.navigate('Processing', { scanId, start: 'retry' })}
      />
      <ActionButton label="Delete" kind="plain" compact onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeleteScansSheet scanIds={[scanId]} onClose={() => setIsDeleting(false)} />}
    </Wrap>
  );
}
