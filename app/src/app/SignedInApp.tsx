import type { User } from '@dewprint/core/api';
import { useMutation } from '@tanstack/react-query';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { BusyView } from '#app/components/state/BusyView.tsx';
import { FailureView } from '#app/components/state/FailureView.tsx';
import { useSignOut } from '#app/hooks/useSignOut.ts';
import { coachArea } from '#app/screens/coach/index.ts';
import { historyArea } from '#app/screens/history/index.ts';
import { journalArea } from '#app/screens/journal/index.ts';
import { paywallArea } from '#app/screens/paywall/index.ts';
import { profileArea, setupArea } from '#app/screens/profile/index.ts';
import { reportArea } from '#app/screens/report/index.ts';
import { routinesArea } from '#app/screens/routines/index.ts';
import { scanArea } from '#app/screens/scan/index.ts';
import { settingsArea } from '#app/screens/settings/index.ts';
import {
  RecordsProvider,
  useProfile,
  useRecordStore,
  useSyncStatus,
} from '#app/store/records/index.ts';
import { useFreshUser, UserContext } from '#app/store/session/hooks.ts';
import { AreaStack } from './AreaStack.tsx';
import { HomeTabs } from './HomeTabs.tsx';
import type { Area } from './routes.ts';

const AREAS: Area[] = [
  { screens: { Tabs: HomeTabs } },
  scanArea,
  reportArea,
  historyArea,
  routinesArea,
  coachArea,
  journalArea,
  profileArea,
  settingsArea,
  paywallArea,
];

export function SignedInApp({ user }: { user: User }) {
  useFreshUser();
  return (
    <UserContext value={user}>
      <RecordsProvider userId={user.id}>
        <HomeOrSetup />
      </RecordsProvider>
    </UserContext>
  );
}

function HomeOrSetup() {
  return useProfile() ? <AreaStack areas={AREAS} first="Tabs" /> : <FirstRun />;
}

/** A returning user on a new phone has a profile too, so setup waits for the first sync. */
function FirstRun() {
  const store = useRecordStore();
  const { hasSynced, failure } = useSyncStatus();
  const signOut = useSignOut();
  const retry = useMutation({ mutationFn: () => store.syncNow() });

  if (hasSynced) return <AreaStack areas={[setupArea]} first="ProfileSetup" />;
  if (!(failure instanceof Error) || retry.isPending)
    return <BusyView label="Getting your account ready" />;
  return (
    <FailureView error={failure} onRetry={retry.mutate}>
      <ActionButton label="Sign out" kind="plain" onPress={signOut} />
    </FailureView>
  );
}
