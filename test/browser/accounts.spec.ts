import { newEmail } from '../server/support/index.ts';
import {
  button,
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

test('check 2: a new account needs a skin type before its profile can be saved', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto(server.url);
  await button(page, 'Create account').waitFor();
  await checkScreen(page, 'welcome');

  await tap(page, 'Create account');
  await field(page, 'Email').fill('not an address');
  await tap(page, 'Send code');
  await expect(shown(page, /Enter an email address such as/)).toBeVisible();
  await field(page, 'Email').fill(email.toUpperCase());
  await tap(page, 'Send code');

  await expect(shown(page, 'Check your inbox for the code')).toBeVisible();
  await field(page, 'Code').fill(server.mailbox.codeFor(email).replace(/^.../, '$& '));
  await field(page, 'Password (optional)').fill('short');
  await tap(page, 'Create account');
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await checkScreen(page, 'code');
  await field(page, 'Password (optional)').fill(PASSWORD);
  await tap(page, 'Create account');

  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('radio', { name: /^Combination/ }).click();
  await checkScreen(page, 'profile-setup');
  await tap(page, 'Save');
  await expect(tab(page, 'Today')).toBeVisible();

  await page.reload();
  await expect(tab(page, 'Today')).toBeVisible();
});

test('signing in says what went wrong, and a mailed code resets the password', async ({
  page,
  context,
  server,
}) => {
  const { email } = await createMember(server);
  await page.goto(server.url);
  await tap(page, 'Sign in');

  await submitSignIn(page, email, 'not the password');
  await expect(shown(page, 'Wrong email or password')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await context.setOffline(true);
  await submitSignIn(page, email);
  await expect(shown(page, 'No connection — try again')).toBeVisible();
  await context.setOffline(false);

  await tap(page, 'Forgot your password?');
  await tap(page, 'Send code');
  await field(page, 'New password').fill('another long password');
  await field(page, 'Code').fill(server.mailbox.codeFor(email));
  await tap(page, 'Save and sign in');

  await expect(tab(page, 'Today')).toBeVisible();
  expect(
    (await server.post('/auth/signin', { email, password: 'another long password' })).status,
  ).toBe(200);
});

test('a code alone signs in', async ({ page, server }) => {
  const { email } = await createMember(server);
  await page.goto(server.url);
  await tap(page, 'Sign in');
  await tap(page, 'Email me a code instead');
  await field(page, 'Email').fill(email);
  await tap(page, 'Send code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.mailbox.codeFor(email));
  await tap(page, 'Sign in');
  await expect(tab(page, 'Today')).toBeVisible();
});
