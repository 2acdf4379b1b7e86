import type { Page } from '@playwright/test';
import { button, checkScreen, expect, shown, tab, tap, test } from './support/index.ts';

test.use({ timezoneId: 'UTC' });

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const notification = (page: Page) => page.getByRole('dialog', { name: 'Evening routine' });

async function turnOnEveningReminder(page: Page) {
  await tab(page, 'Routines').click();
  await tap(page, 'Set up evening routine');
  await toggle(page, 'Evening reminder').click();
  await button(page, 'Continue').waitFor();
}

test('acceptance 7: a free user’s evening reminder fires at 21:00', async ({
  page,
  signIn,
  secondPhone,
}) => {
  await page.clock.install({ time: '2024-03-05T20:00:00Z' });
  const account = await signIn({ pro: false });
  await turnOnEveningReminder(page);
  await checkScreen(page, 'reminder-permission');
  await tap(page, 'Continue');
  await tap(page, 'Allow');
  await page.getByLabel('Evening reminder time').fill('21:00');
  await checkScreen(page, 'reminder-on');
  const saved = async () => (await account.get('/reminders/evening')).body;
  await expect.poll(saved).toMatchObject({ time: '21:00', enabled: true });

  await page.reload();
  await tab(page, 'Routines').click();
  await tap(page, 'Set up evening routine');
  await page.clock.pauseAt('2024-03-05T20:59:58Z');
  await expect(notification(page)).toBeHidden();
  await page.clock.runFor(3_000);
  await expect(notification(page)).toHaveCount(1);
  await page.clock.resume();
  await tap(page, 'Open');
  await expect(tab(page, 'Today')).toHaveAttribute('aria-selected', 'true');

  const newPhone = await secondPhone(account);
  await expect(shown(newPhone, 'Your reminders can’t reach you')).toBeVisible();

  await tab(page, 'Settings').click();
  await toggle(page, 'Reminders').click();
  await page.clock.fastForward('25:00:00');
  await expect(notification(page)).toBeHidden();
  const sent = page.waitForResponse((reply) => /"enabled":true/.test(reply.request().postData()));
  await toggle(page, 'Reminders').click();
  await (await sent).finished();
  await expect(shown(page, 'At 21:00')).toBeVisible();

  await tap(page, /Sign out/);
  await button(page, 'Sign in').waitFor();
  await page.clock.fastForward('25:00:00');
  await expect(notification(page)).toBeHidden();
});

test('a refused permission is explained, and the reminder starts once it is given', async ({
  page,
  signIn,
}) => {
  await signIn({ pro: false });
  await turnOnEveningReminder(page);
  await tap(page, 'Continue');
  await tap(page, 'Don’t allow');
  await expect(shown(page, 'Notifications are turned off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await checkScreen(page, 'reminder-refused');

  await page.evaluate(() => {
    localStorage.setItem('notification-permission', 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(toggle(page, 'Evening reminder')).toBeChecked();
  await expect(button(page, 'Open settings')).toBeHidden();
});
