import { button, checkScreen, expect, shown, tab, tap, test } from './support/index.ts';

test.use({ permissions: ['camera'] });

test('check 1: a free user who taps Scan gets the Paywall and no camera', async ({
  page,
  context,
  signIn,
}) => {
  await signIn({ pro: false });
  await tap(page, 'Scan');
  await expect(shown(page, '£4.99 a month')).toBeVisible();
  await expect(shown(page, /Renews automatically/)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await tap(page, 'Restore');
  await expect(shown(page, 'No subscription to restore')).toBeVisible();
  await checkScreen(page, 'paywall');

  for (const link of ['Privacy', 'Terms']) {
    const [opened] = await Promise.all([context.waitForEvent('page'), tap(page, link)]);
    await expect(opened.getByRole('heading', { level: 1 })).toContainText(link);
    await checkScreen(opened, `web-${link}`);
    await opened.close();
  }
});

test('check 11: after a payment the plan shows Pro and Scan opens the camera', async ({
  page,
  signIn,
}) => {
  const account = await signIn({ pro: false });
  await tab(page, 'Settings').click();
  await expect(shown(page, 'Free plan')).toBeVisible();
  await checkScreen(page, 'settings-free');
  await tap(page, 'Upgrade to Pro');
  await tap(page, 'Subscribe');

  await expect(button(page, 'Manage subscription')).toBeVisible();
  await expect(shown(page, /^Dewprint Pro$/)).toBeVisible();
  await expect(shown(page, /^Renews on .* through the App Store$/)).toBeVisible();
  expect((await account.get('/me')).body.plan).toBe('pro');
  await checkScreen(page, 'settings-pro');

  await tab(page, 'Today').click();
  await tap(page, 'Scan');
  await expect(page.locator('video')).toBeVisible();
});
