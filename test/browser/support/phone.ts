import { samplePhotos } from '@dewprint/dev/server/preview.ts';
import type { Page } from '@playwright/test';
import express from 'express';
import { testStores } from '../../fake/stores.ts';
import { startTestServer, type TestServer } from '../../server/support/index.ts';
import { PREVIEW_FOLDER } from './buildPreview.ts';

const [width, height] = (process.env.PHONE_SIZE ?? '390x844').split('x').map(Number);

export const PHONE = { viewport: { width, height }, locale: 'en-GB', timezoneId: 'UTC' };
export const PASSWORD = 'a long test password';

/** The real server and worker, with the built preview on the same origin. */
export const startPreviewServer = () =>
  startTestServer({
    worker: true,
    services: { stores: testStores },
    mount: (api) => express().use(express.static(PREVIEW_FOLDER), samplePhotos, api),
  });

/** An account with a password and, unless `profile` is null, a saved profile. */
export async function createMember(server: TestServer, { pro = true, profile = {} } = {}) {
  const account = await server.createAccount({ pro, password: PASSWORD });
  if (profile)
    await account.put('/profile', {
      skinType: 'normal',
      ...profile,
      updatedAt: new Date().toISOString(),
    });
  return account;
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front; those behind it stay mounted. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
}

/** Opens the app and signs in through its own screens, ending on Today. */
export async function signInAs(page: Page, server: TestServer, { email }: { email: string }) {
  await page.goto(server.url);
  await tap(page, 'Sign in');
  await submitSignIn(page, email);
  await tab(page, 'Today').waitFor();
}
