import { json } from 'node:stream/consumers';
import { PRIVACY } from '@dewprint/core/legal';
import { testReceipt } from '../fake/billing.ts';
import { typedScan } from '../server/support/index.ts';
import {
  checkScreen,
  createMember,
  expect,
  field,
  PASSWORD,
  shown,
  submitSignIn,
  tab,
  tap,
  test,
} from './support/index.ts';

test('check 12: a deleted account is signed out, and is not found on signing in', async ({
  page,
  server,
  signIn,
  secondPhone,
}) => {
  const account = await signIn({ pro: false });
  await account.post('/subscription/verify', { store: 'apple', receipt: testReceipt(account.id) });
  const tablet = await secondPhone(account);
  await tab(page, 'Settings').click();
  await tap(page, /Delete account/);
  await expect(shown(page, 'Your subscription still renews')).toBeVisible();
  await expect(shown(page, /Cancel it separately in the store/)).toBeVisible();
  await checkScreen(page, 'delete-account');
  await tap(page, 'Delete my account');

  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await tap(page, 'Sign in');
  await submitSignIn(page, account.email);
  await expect(shown(page, 'Account not found')).toBeVisible();

  await tab(tablet, 'Settings').click();
  await expect(shown(tablet, 'This account has been deleted.')).toBeVisible();
  await expect
    .poll(() => server.query('select from users where id = $1', [account.id]))
    .toEqual([]);
});

test('Settings shows the scans left, exports, explains privacy and changes the password', async ({
  page,
  signIn,
}) => {
  const account = await signIn({
    profile: { goals: ['acne'], avoidances: ['fragrance', 'lanolin'] },
  });
  await typedScan(account);
  await tab(page, 'Settings').click();
  await expect(shown(page, '59 of 60 scans left')).toBeVisible();
  await expect(shown(page, 'Normal skin · 1 goal · 2 avoidances')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /Export all/)]);
  expect(await json(await download.createReadStream())).toMatchObject({
    user: { email: account.email },
    profile: { avoidances: ['fragrance', 'lanolin'] },
    scans: [{ status: 'ready' }],
  });

  await tap(page, /Privacy/);
  await expect(shown(page, PRIVACY.summary)).toBeVisible();
  await checkScreen(page, 'privacy');
  await tap(page, 'Back');

  await tap(page, /Change password/);
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('another password');
  await tap(page, 'Save password');
  await expect(shown(page, 'That is not your current password')).toBeVisible();
  await checkScreen(page, 'password');
  await field(page, 'Current password').fill(PASSWORD);
  await tap(page, 'Save password');

  await tap(page, /Sign out/);
  await tap(page, 'Sign in');
  await submitSignIn(page, account.email, 'another password');
  await expect(tab(page, 'Today')).toBeVisible();
});

test('the web page deletes an account with a mailed code', async ({ page, server }) => {
  const account = await createMember(server);
  await page.goto(`${server.url}/delete-account`);
  await checkScreen(page, 'web-delete');
  await field(page, 'Email').fill(account.email.toUpperCase());
  await tap(page, 'Send code');

  await field(page, 'Code').fill('12');
  await tap(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText('Enter the 6-digit code');
  await checkScreen(page, 'web-delete-code');
  await field(page, 'Code').fill(server.mailbox.codeFor(account.email));
  await tap(page, 'Delete my account');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Your account has been deleted');
  expect((await account.get('/me')).status).toBe(401);
});
