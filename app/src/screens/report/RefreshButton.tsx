import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { useRebuild } from '#app/hooks/useRebuild.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useIsPro } from '#app/store/session/hooks.ts';

export function RefreshButton({ scanId, label }: { scanId: string; label: string }) {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const rebuild = useRebuild(scanId, () =>
    showSnackbar('Scored for your current profile, routine and journal'),
  );
  return (
    <>
      <FailureNotice error={rebuild.error} />
      <ActionButton
        label={isPro ? label : `${label} with Pro`}
        icon="refresh"
        kind="secondary"
        compact
        busy={rebuild.isPending}
        onPress={() => (isPro ? rebuild.mutate({}) : navigation.navigate('Paywall'))}
      />
    </>
  );
}
