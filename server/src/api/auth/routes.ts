import {
  CHECK_YOUR_INBOX,
  codeSentSchema,
  signInRequestSchema,
  signUpRequestSchema,
  tokenSchema,
  verifyRequestSchema,
} from '@dewprint/core/api';
import { endSession } from '#server/domain/account/sessions.ts';
import { publicRoute, route } from '#server/global/http/route.ts';
import { mailCode } from './mailCode.ts';
import { signInWithCode, signInWithPassword } from './signIn.ts';

export const authRoutes = [
  publicRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Mail a code that creates an account, or signs in to the one that the address has',
    body: signUpRequestSchema,
    response: codeSentSchema,
    refusals: ['too_many_tries'],
    async handle({ services, network, body: { email } }) {
      await mailCode(services, { email, network }, 'signUp');
      return { message: CHECK_YOUR_INBOX };
    },
  }),
  publicRoute({
    method: 'post',
    path: '/auth/signin',
    summary: 'Sign in with a password or a code; with neither, mail a code',
    body: signInRequestSchema,
    response: tokenSchema.or(codeSentSchema),
    refusals: ['wrong_credentials', 'wrong_code', 'account_not_found', 'too_many_tries'],
    async handle({ services, network, body: { email, password, code } }) {
      const caller = { email, network };
      if (password) return { token: await signInWithPassword(services, caller, password) };
      if (code) return { token: await signInWithCode(services, caller, { code }) };
      await mailCode(services, caller, 'signIn');
      return { message: CHECK_YOUR_INBOX };
    },
  }),
  publicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Trade a code for a token; a password given is set, and signs out every other device',
    body: verifyRequestSchema,
    response: tokenSchema,
    refusals: ['wrong_code', 'account_not_found', 'too_many_tries'],
    handle: async ({ services, network, body: { email, ...proof } }) => ({
      token: await signInWithCode(services, { email, network }, { ...proof, maySignUp: true }),
    }),
  }),
  route({
    method: 'post',
    path: '/auth/signout',
    summary: 'Revoke this token',
    handle: ({ services, user }) => endSession(services.db, user),
  }),
];
