import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { spacing } from '#app/theme/index.ts';

export const EMAIL_FIELD = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface Props {
  title: string;
  intro: string;
  submitLabel: string;
  form: { submit: () => void; busy: boolean; failure: Error | null };
  children: ReactNode;
}

export function AuthForm({ title, intro, submitLabel, form, children }: Props) {
  return (
    <Screen
      ground="white"
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ActionButton label={submitLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <View style={styles.head}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text ink="secondary">{intro}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: spacing.sm, marginBottom: spacing.sm },
});
