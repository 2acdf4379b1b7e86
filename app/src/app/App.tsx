import { loadAsync } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { Suspense, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { iconFont } from '#app/components/base/Icon.tsx';
import { ServicesContext, useServices, type Services } from '#app/services/index.ts';
import { authArea } from '#app/screens/auth/index.ts';
import { SessionContext } from '#app/store/session/hooks.ts';
import { restoreSession, type Session } from '#app/store/session/session.ts';
import { colours, fontFiles } from '#app/theme/index.ts';
import { AccountScope } from './AccountScope.tsx';
import { AreaStack } from './AreaStack.tsx';
import { CrashBoundary } from './CrashBoundary.tsx';
import { SignedInApp } from './SignedInApp.tsx';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <CrashBoundary onCrash={hideSplash}>
            <Launch />
          </CrashBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

async function launch(services: Services): Promise<Session> {
  const [session] = await Promise.all([
    restoreSession(services),
    loadAsync({ ...fontFiles, ...iconFont }),
  ]);
  return session;
}

function Launch() {
  const services = useServices();
  const [launching] = useState(() => launch(services));
  return (
    <Suspense>
      <Launched launching={launching} />
    </Suspense>
  );
}

function Launched({ launching }: { launching: Promise<Session> }) {
  const session = use(launching);
  const user = useStore(session.state, (state) => (state.signedIn ? state.user : null));
  useEffect(() => {
    hideSplash();
  }, []);
  return (
    <SessionContext value={session}>
      <AccountScope key={user?.id}>
        {user ? <SignedInApp user={user} /> : <AreaStack areas={[authArea]} first="Welcome" />}
      </AccountScope>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.page },
});
