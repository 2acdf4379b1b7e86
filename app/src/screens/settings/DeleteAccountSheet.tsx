import { CANCEL_SEPARATELY, WHAT_DELETION_DOES } from '@dewprint/core/legal';
import { useMutation } from '@tanstack/react-query';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice, Notice } from '#app/components/base/Notice.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { useSession, useUser } from '#app/store/session/hooks.ts';
import { ManageSubscriptionButton } from './ManageSubscriptionButton.tsx';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { subscription } = useUser();
  const deletion = useMutation({ mutationFn: () => session.deleteAccount() });

  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={deletion.error} />
          <ActionButton
            label="Delete my account"
            kind="danger"
            busy={deletion.isPending}
            onPress={deletion.mutate}
          />
          <ActionButton
            label="Keep my account"
            kind="plain"
            disabled={deletion.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <Text>{WHAT_DELETION_DOES}</Text>
      {subscription?.status === 'active' ? (
        <Notice tone="mixed" title="Your subscription still renews" detail={CANCEL_SEPARATELY} />
      ) : (
        <Text ink="secondary">{CANCEL_SEPARATELY}</Text>
      )}
      <ManageSubscriptionButton />
    </Sheet>
  );
}
