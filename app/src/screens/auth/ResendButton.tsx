import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { showSnackbar } from '#app/store/overlays.ts';

const WAIT_SECONDS = 30;

export function ResendButton({ resend }: { resend: () => Promise<void> }) {
  const [secondsLeft, setSecondsLeft] = useState(WAIT_SECONDS);
  const sending = useMutation({
    mutationFn: resend,
    onSuccess: () => {
      setSecondsLeft(WAIT_SECONDS);
      showSnackbar('A new code is on its way');
    },
  });

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  return (
    <>
      <ActionButton
        label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
        kind="plain"
        compact
        disabled={secondsLeft > 0}
        busy={sending.isPending}
        onPress={sending.mutate}
      />
      <FailureNotice error={sending.error} />
    </>
  );
}
