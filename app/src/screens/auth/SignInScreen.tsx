import { emailSchema, passwordSchema } from '@dewprint/core/api';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { z } from 'zod';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { PasswordField } from '#app/components/base/PasswordField.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { useForm } from '#app/hooks/useForm.ts';
import { useSession, useSessionState } from '#app/store/session/hooks.ts';
import { AuthForm, EMAIL_FIELD } from './AuthForm.tsx';
import type { CodePurpose } from './purposes.ts';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const session = useSession();
  const lastEmail = useSessionState().user?.email ?? '';
  const passwordField = useRef<TextInput>(null);
  const form = useForm(schema, { email: lastEmail, password: '' }, ({ email, password }) =>
    session.signIn(email, () => session.api.auth.signIn(email, password)),
  );
  const askForCode = (purpose: CodePurpose) =>
    navigation.navigate('Address', { purpose, email: form.values.email });

  return (
    <AuthForm
      title="Welcome back"
      intro="Sign in to your reports, routines and journal."
      submitLabel="Sign in"
      form={form}
    >
      <TextField
        {...EMAIL_FIELD}
        {...form.field('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <PasswordField
        ref={passwordField}
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <View>
        <ActionButton
          label="Email me a code instead"
          kind="plain"
          compact
          onPress={() => askForCode('signIn')}
        />
        <ActionButton
          label="Forgot your password?"
          kind="plain"
          compact
          onPress={() => askForCode('reset')}
        />
      </View>
    </AuthForm>
  );
}
