import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@dewprint/core/api';
import type { ScreenProps } from '#app/app/routes.ts';
import { PasswordField } from '#app/components/base/PasswordField.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { useForm } from '#app/hooks/useForm.ts';
import { useSession } from '#app/store/session/hooks.ts';
import { AuthForm } from './AuthForm.tsx';
import { CODE_PURPOSES } from './purposes.ts';
import { ResendButton } from './ResendButton.tsx';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const session = useSession();
  const { email } = route.params;
  const { mail, password, answerSchema, finish } = CODE_PURPOSES[route.params.purpose];
  const form = useForm(answerSchema, { code: '', password: '' }, (answer) =>
    session.signIn(email, () => session.api.auth.verify({ email, ...answer })),
  );

  return (
    <AuthForm
      title="Check your inbox for the code"
      intro={`Look for a ${CODE_LENGTH}-digit code at ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      submitLabel={finish}
      form={form}
    >
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={password ? undefined : form.submit}
        {...form.field('code')}
      />
      {password && (
        <PasswordField
          {...password}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      )}
      <ResendButton resend={() => session.api.auth[mail](email)} />
    </AuthForm>
  );
}
