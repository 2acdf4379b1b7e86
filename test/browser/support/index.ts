import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TestAccount, TestServer } from '../../server/support/index.ts';
import { createMember, signInAs, startPreviewServer } from './phone.ts';

export { checkScreen } from './checkScreen.ts';
export * from './phone.ts';
export { expect };

interface Fixtures {
  /** Makes an account, Pro by default, and signs `page` in to it. */
  signIn: (options?: Parameters<typeof createMember>[1]) => Promise<TestAccount>;
  /** Another phone, with storage of its own, signed in to the account. */
  secondPhone: (account: TestAccount) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  page: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(page);
    expect(crashes).toEqual([]);
  },

  signIn: async ({ page, server }, use) => {
    await use(async (options) => {
      const account = await createMember(server, options);
      await signInAs(page, server, account);
      return account;
    });
  },

  secondPhone: async ({ browser, server }, use) => {
    const phones: BrowserContext[] = [];
    await use(async (account) => {
      const phone = await browser.newContext();
      phones.push(phone);
      const page = await phone.newPage();
      await signInAs(page, server, account);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
