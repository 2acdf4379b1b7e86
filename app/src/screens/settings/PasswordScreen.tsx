import {
  changePasswordRequestSchema,
  MIN_PASSWORD_LENGTH,
  type ChangePasswordRequest,
} from '@dewprint/core/api';
import { failedWith } from '#app/api/ApiError.ts';
import { useApi } from '#app/api/useApi.ts';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { PasswordField } from '#app/components/base/PasswordField.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { useForm } from '#app/hooks/useForm.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useFreshUser, useUser } from '#app/store/session/hooks.ts';

const changeSchema = changePasswordRequestSchema.required();
const firstSchema = changePasswordRequestSchema.pick({ password: true });

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const api = useApi();
  const { hasPassword } = useUser();
  const refreshUser = useFreshUser();
  const form = useForm(
    hasPassword ? changeSchema : firstSchema,
    { currentPassword: '', password: '' },
    async (request: ChangePasswordRequest) => {
      await api.account.changePassword(request);
      refreshUser();
      showSnackbar('Password saved');
      if (navigation.isFocused()) navigation.goBack();
    },
  );
  const current = form.field('currentPassword');
  const wrongPassword = failedWith(form.failure, 'wrong_password') ? form.failure : null;

  return (
    <Screen
      title={hasPassword ? 'Change password' : 'Set a password'}
      ground="white"
      footer={
        <>
          <FailureNotice error={wrongPassword ? null : form.failure} />
          <ActionButton label="Save password" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {hasPassword && (
        <PasswordField
          label="Current password"
          hint="Forgotten it? Sign out, then choose “Forgot your password?”."
          autoComplete="current-password"
          {...current}
          error={current.error ?? wrongPassword?.message}
        />
      )}
      <PasswordField
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </Screen>
  );
}
