import type { Slot } from '@dewprint/core/records';
import { useRef, useState } from 'react';
import { useOnForeground } from '#app/hooks/useOnForeground.ts';
import { useServices } from '#app/services/index.ts';
import { PermissionSheet } from './PermissionSheet.tsx';
import { usePermission } from './usePermission.ts';

interface Request {
  action?: () => void;
  isRefused: boolean;
}

/** Runs an action once notifications are allowed. Until then `sheet` explains and asks. */
export function usePermissionGate(sampleSlot: Slot) {
  const { reminders } = useServices();
  const { readAgain } = usePermission();
  const [request, setRequest] = useState<Request | null>(null);
  const isAsking = useRef(false);

  async function advance({ action, isRefused }: Request) {
    const permission = await readAgain();
    const isGranted = permission === 'granted';
    setRequest(isGranted ? null : { action, isRefused: isRefused || permission === 'refused' });
    if (isGranted) action?.();
  }

  async function ask({ action }: Request) {
    isAsking.current = true;
    try {
      await reminders.requestPermission();
      // Android would let us ask a second time, but the user has just given an answer.
      await advance({ action, isRefused: true });
    } finally {
      isAsking.current = false;
    }
  }

  // Closing the system's prompt counts as a return too, and must not race the prompt's answer.
  useOnForeground(() => {
    if (request && !isAsking.current) void advance(request);
  });

  return {
    whenAllowed: (action?: () => void) => void advance({ action, isRefused: false }),
    sheet: request && (
      <PermissionSheet
        sampleSlot={sampleSlot}
        isRefused={request.isRefused}
        onAsk={() => void ask(request)}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
