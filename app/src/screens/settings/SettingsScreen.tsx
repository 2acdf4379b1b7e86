import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { useSignOut } from '#app/hooks/useSignOut.ts';
import { RemindersRow } from '#app/reminders/index.ts';
import { useUser } from '#app/store/session/hooks.ts';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { email, hasPassword } = useUser();
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <Panel tight>
        <RowList>
          <ListRow
            icon="happy-outline"
            title="Skin profile"
            onPress={() => navigation.navigate('Profile')}
          />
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
          <ListRow icon="log-out-outline" title="Sign out" detail={email} onPress={signOut} />
        </RowList>
      </Panel>
    </Screen>
  );
}
