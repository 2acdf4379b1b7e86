import { signUpRequestSchema } from '@dewprint/core/api';
import { useApi } from '#app/api/useApi.ts';
import type { ScreenProps } from '#app/app/routes.ts';
import { TextField } from '#app/components/base/TextField.tsx';
import { useForm } from '#app/hooks/useForm.ts';
import { AuthForm, EMAIL_FIELD } from './AuthForm.tsx';
import { CODE_PURPOSES } from './purposes.ts';

export function AddressScreen({ navigation, route }: ScreenProps<'Address'>) {
  const api = useApi();
  const { purpose } = route.params;
  const { title, intro, mail } = CODE_PURPOSES[purpose];
  const form = useForm(signUpRequestSchema, { email: route.params.email }, async ({ email }) => {
    await api.auth[mail](email);
    if (navigation.isFocused()) navigation.navigate('Code', { purpose, email });
  });

  return (
    <AuthForm title={title} intro={intro} submitLabel="Send code" form={form}>
      <TextField
        {...EMAIL_FIELD}
        {...form.field('email')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
