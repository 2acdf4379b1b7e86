import { codeSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@dewprint/core/api';
import { z } from 'zod';

const noPassword = z.literal('').transform(() => undefined);
const optionalPassword = z
  .string()
  .transform((password) => password || undefined)
  .pipe(newPasswordSchema.optional());

const answerWith = (password: z.ZodType<string | undefined>) =>
  z.object({ code: codeSchema, password });

/** The three journeys that go through a mailed code. */
export const CODE_PURPOSES = {
  signUp: {
    title: 'Create your account',
    intro: 'We’ll email you a code to confirm that the address is yours.',
    mail: 'mailSignUpCode',
    password: {
      label: 'Password (optional)',
      hint: `At least ${MIN_PASSWORD_LENGTH} characters. Without one, you sign in with a code.`,
    },
    answerSchema: answerWith(optionalPassword),
    finish: 'Create account',
  },
  signIn: {
    title: 'Sign in with a code',
    intro: 'No password needed: we’ll email you a code.',
    mail: 'mailSignInCode',
    password: null,
    answerSchema: answerWith(noPassword),
    finish: 'Sign in',
  },
  reset: {
    title: 'Reset your password',
    intro: 'We’ll email you a code, then you can choose a new password.',
    mail: 'mailSignInCode',
    password: { label: 'New password', hint: `At least ${MIN_PASSWORD_LENGTH} characters.` },
    answerSchema: answerWith(newPasswordSchema),
    finish: 'Save and sign in',
  },
} as const;

export type CodePurpose = keyof typeof CODE_PURPOSES;
