import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { LegalLinks } from '#app/components/domain/LegalLinks.tsx';
import { useSessionState } from '#app/store/session/hooks.ts';
import { spacing } from '#app/theme/index.ts';
import mark from '../../../assets/mark.png';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { farewell } = useSessionState();
  return (
    <Screen ground="white" back={false}>
      <View style={styles.hero}>
        <Image source={mark} accessibilityLabel="" style={styles.mark} />
        <Text role="heading" variant="display" style={styles.name}>
          Dewprint
        </Text>
        <Text ink="secondary" centred style={styles.promise}>
          Photograph a label and learn whether it suits your skin.
        </Text>
        <Wrap style={styles.centred}>
          <StatusPill icon="scan-outline" label="Scan" />
          <StatusPill icon="list-outline" label="Routines" />
          <StatusPill icon="book-outline" label="Journal" />
        </Wrap>
      </View>
      {farewell !== null && <Notice title={farewell} />}
      <View style={styles.actions}>
        <ActionButton
          label="Create account"
          onPress={() => navigation.navigate('Address', { purpose: 'signUp', email: '' })}
        />
        <ActionButton
          label="Sign in"
          kind="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
      <View>
        <Text variant="caption" ink="secondary" centred>
          Guidance, not medical advice. Your skincare data is never sold for advertising.
        </Text>
        <Wrap style={styles.centred}>
          <LegalLinks />
        </Wrap>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  mark: { width: 148, height: 148 },
  name: { fontSize: 36, lineHeight: 44 },
  promise: { maxWidth: 260 },
  centred: { justifyContent: 'center' },
  actions: { gap: spacing.md },
});
