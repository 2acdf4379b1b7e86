import {
  CHECK_YOUR_INBOX,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSchema,
  emailSchema,
} from '@dewprint/core/api';
import { CANCEL_SEPARATELY, DELETION } from '@dewprint/core/legal';
import { ZodError } from 'zod';
import { requestDeletion } from '#server/domain/account/deletion.ts';
import { findUser } from '#server/domain/account/users.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { mailCode, proveAddress } from '../auth/mailCode.ts';
import type { Page } from './renderPage.ts';

export const addressPage = (email: string): Page => ({
  title: 'Delete your account',
  summary:
    'Enter the email address of your Dewprint account, and we will send a code to check that it is yours. You can also do this in the app, under Settings.',
  addressForm: { email },
  sections: [DELETION],
});

const codePage = (email: string): Page => ({
  title: CHECK_YOUR_INBOX,
  summary: `It has ${CODE_LENGTH} digits and works for ${CODE_LIFETIME_MINUTES} minutes. Entering it deletes your account for good.`,
  codeForm: { email },
  sections: [DELETION],
});

const DELETED: Page = {
  title: 'Your account has been deleted',
  summary: `It is locked, and its records and photos will be erased within minutes. ${CANCEL_SEPARATELY}`,
  sections: [],
};

const NOT_FOUND: Page = {
  title: 'Account not found',
  summary: 'That address has no Dewprint account, so there is nothing to delete.',
  sections: [],
};

function problemWith({ log }: Services, error: unknown): string | undefined {
  if (error instanceof ZodError) return error.issues[0]?.message;
  if (!(error instanceof Refusal)) throw error;
  if (error.code === 'unavailable') log.error({ error }, 'A deletion code could not be mailed');
  return error.message;
}

export async function sendDeletionCode(
  services: Services,
  network: string,
  typed: { email: string },
): Promise<Page> {
  try {
    const email = emailSchema.parse(typed.email);
    await mailCode(services, { email, network }, 'deletion');
    return codePage(email);
  } catch (error) {
    return { ...addressPage(typed.email), problem: problemWith(services, error) };
  }
}

export async function deleteWithCode(
  services: Services,
  network: string,
  typed: { email: string; code: string },
): Promise<Page> {
  try {
    const email = emailSchema.parse(typed.email);
    await proveAddress(services, { email, network }, codeSchema.parse(typed.code), ['deletion']);
    const user = await findUser(services.db, email);
    if (!user) return NOT_FOUND;
    await requestDeletion(services, user.id);
    return DELETED;
  } catch (error) {
    return { ...codePage(typed.email), problem: problemWith(services, error) };
  }
}
