import { useState } from 'react';
import { Linking } from 'react-native';
import { useApi } from '#app/api/useApi.ts';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Disclaimer } from '#app/components/domain/Disclaimer.tsx';
import { SyncNotice } from '#app/components/domain/SyncNotice.tsx';
import { useSignOut } from '#app/hooks/useSignOut.ts';
import { RemindersRow } from '#app/reminders/index.ts';
import { useUser } from '#app/store/session/hooks.ts';
import { AccountHeader } from './AccountHeader.tsx';
import { DeleteAccountSheet } from './DeleteAccountSheet.tsx';
import { ExportRow } from './ExportRow.tsx';
import { PlanPanel } from './PlanPanel.tsx';
import { ProfileRow } from './ProfileRow.tsx';

export function SettingsScreen() {
  const api = useApi();
  const navigation = useAppNavigation();
  const { hasPassword } = useUser();
  const signOut = useSignOut();
  const [isDeleting, setDeleting] = useState(false);

  return (
    <Screen title="Settings">
      <SyncNotice />
      <AccountHeader />
      <PlanPanel />
      <Panel tight>
        <RowList>
          <ProfileRow />
          <RemindersRow />
        </RowList>
      </Panel>
      <Panel tight>
        <RowList>
          <ListRow
            icon="key-outline"
            title={hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigation.navigate('Password')}
          />
          <ExportRow />
          <ListRow
            icon="lock-closed-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="document-text-outline"
            title="Terms of use"
            onPress={() => void Linking.openURL(api.pageAddress('terms'))}
          />
        </RowList>
      </Panel>
      <Panel tight>
        <RowList>
          <ListRow icon="log-out-outline" title="Sign out" onPress={signOut} />
          <ListRow
            icon="trash-outline"
            tone="poor"
            title="Delete account"
            onPress={() => setDeleting(true)}
          />
        </RowList>
      </Panel>
      <Disclaimer />
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
