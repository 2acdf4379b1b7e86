import { countOf } from '@dewprint/core/text';
import { useWaitingPhotos } from '#app/journal/waitingPhotos.ts';
import { askToConfirm } from '#app/store/overlays.ts';
import { useSyncStatus } from '#app/store/records/index.ts';
import { useSession } from '#app/store/session/hooks.ts';

/** Signs out, asking first when that would lose changes which the server does not have. */
export function useSignOut(): () => void {
  const session = useSession();
  const status = useSyncStatus();
  const unsent = status.unsent + status.refused.length + useWaitingPhotos().length;

  async function signOut() {
    const confirmed =
      unsent === 0 ||
      (await askToConfirm({
        title: 'Sign out with unsent changes?',
        message: `Signing out clears this phone, and would lose ${countOf(unsent, 'change')} that it has not sent yet. Connect first to keep everything.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (confirmed) await session.signOut();
  }

  return () => void signOut();
}
