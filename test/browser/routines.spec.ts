import { addDays, daysUpTo } from '@dewprint/core/calendar';
import type { Page } from '@playwright/test';
import { typedScan } from '../server/support/index.ts';
import { aStep, SOME_STAMP } from '../sync/support/records.ts';
import {
  button,
  checkScreen,
  createMember,
  expect,
  field,
  shown,
  signInAs,
  tab,
  tap,
  test,
} from './support/index.ts';

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const itemsOf = async (account, kind: string) => (await account.get(`/${kind}`)).body.items;

async function seedStep(account, fields: object, tickedDays: string[] = []) {
  const step = aStep({ createdOn: '2024-01-01', updatedAt: SOME_STAMP, ...fields });
  await account.put(`/steps/${step.id}`, step);
  for (const date of tickedDays) {
    await account.put(`/checks/${step.id}/${date}`, { done: true, updatedAt: SOME_STAMP });
  }
  return step;
}

async function addStepByName(page: Page, name: string, note = '') {
  await tap(page, 'Add a step');
  await field(page, 'Name').fill(name);
  await field(page, 'Note (optional)').fill(note);
  await tap(page, 'Save step');
}

test.describe('in New York, on the eve of the clocks going forward', () => {
  const SATURDAY = '2024-03-09';
  test.use({ timezoneId: 'America/New_York' });

  test('acceptance 6: 7 ticks of 14 show 50%, and edits leave the past alone', async ({
    page,
    server,
  }) => {
    const account = await createMember(server, { pro: false });
    await seedStep(account, { name: 'Cleanse' }, daysUpTo(SATURDAY, 5));
    const sunscreen = { name: 'Sunscreen', note: 'Two fingers’ length', order: 1 };
    await seedStep(account, sunscreen, daysUpTo(addDays(SATURDAY, -2), 2));
    await page.clock.install({ time: '2024-03-09T22:00:00-05:00' });
    await signInAs(page, server, account);

    await expect(shown(page, '50%')).toBeVisible();
    await expect(shown(page, '7 of 14 steps')).toBeVisible();
    await checkScreen(page, 'today-night');
    await tap(page, 'Use the day look');

    await radio(page, 'Friday 8 March, 1 of 2 done').click();
    await checkbox(page, 'Sunscreen').click();
    await expect(shown(page, '57%')).toBeVisible();
    await checkScreen(page, 'today-past-day');
    await tap(page, 'Back to today');
    await expect(checkbox(page, 'Sunscreen')).not.toBeChecked();

    await page.clock.fastForward('03:59:00');
    await expect(shown(page, 'Saturday 9 March')).toBeVisible();
    // The minute after 01:59 is 03:00.
    await page.clock.fastForward('01:00');
    await expect(shown(page, 'Sunday 10 March')).toBeVisible();
    await expect(checkbox(page, 'Cleanse')).not.toBeChecked();

    await tab(page, 'Routines').click();
    await tap(page, 'Edit morning routine');
    await tap(page, 'Edit Cleanse');
    await tap(page, 'Remove step');
    await expect(shown(page, 'Step removed')).toBeVisible();
    await tap(page, 'Back');
    await tab(page, 'Today').click();
    await expect(checkbox(page, 'Cleanse')).toBeHidden();
    await expect(shown(page, '8 of 13 steps')).toBeVisible();
  });
});

test('a routine built and ticked offline survives a restart and reaches a new phone', async ({
  page,
  signIn,
  secondPhone,
}) => {
  const account = await signIn({ pro: false });
  await expect(shown(page, /^—$/)).toBeVisible();
  await checkScreen(page, 'today-empty');
  await page.context().setOffline(true);

  await tap(page, /No routine yet — create one/);
  await tap(page, 'Add a step');
  await tap(page, 'Save step');
  await expect(shown(page, 'Enter a name')).toBeVisible();
  await field(page, 'Name').fill('Moisturise');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save step');
  await addStepByName(page, 'Cleanse', 'Lukewarm water');
  await tap(page, 'Move Cleanse up');
  await tap(page, 'Edit Moisturise');
  await tap(page, 'Remove step');
  await tap(page, 'Undo');
  await expect(button(page, 'Move Moisturise down')).toBeDisabled();
  await checkScreen(page, 'routine-editor');

  await tap(page, 'Back');
  await checkbox(page, 'Cleanse').click();
  await expect(shown(page, 'Offline · 3 changes waiting to send')).toBeVisible();
  await expect(checkbox(page, 'Cleanse').getByLabel('Not sent yet')).toBeVisible();
  await checkScreen(page, 'today-offline');

  // A phone has the app's code on it; a browser must be let through to fetch it.
  await page.route(/\/(sync|me)$/, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(checkbox(page, 'Cleanse')).toBeChecked();
  expect(await itemsOf(account, 'steps')).toEqual([]);

  await page.unrouteAll();
  await expect.poll(() => itemsOf(account, 'checks')).toHaveLength(1);
  await expect(shown(page, 'waiting to send')).toBeHidden();
  const newPhone = await secondPhone(account);
  await expect(newPhone.getByRole('checkbox')).toHaveText([/Cleanse.*Lukewarm/, /Moisturise/]);
  await expect(checkbox(newPhone, 'Cleanse')).toBeChecked();
});

test('acceptance 9: a step outlives its deleted scan, with its name and no link', async ({
  page,
  server,
}) => {
  const account = await createMember(server, { profile: { avoidances: ['fragrance'] } });
  const { id, productName: name, report } = await typedScan(account);
  const product = page.getByRole('button', { name });
  await signInAs(page, server, account);

  await tab(page, 'Routines').click();
  await tap(page, 'Set up morning routine');
  await tap(page, 'Add a step');
  await tap(page, /Choose from History/);
  await checkScreen(page, 'step-product');
  await product.click();
  await expect(field(page, 'Name')).toHaveValue(name);
  await expect(shown(page, 'Contains something you avoid')).toBeVisible();
  await checkScreen(page, 'step-form');
  await tap(page, 'Save step');
  await button(page, `Edit ${name}`).waitFor();
  await tap(page, 'Back');
  await checkScreen(page, 'routines');

  await product.click();
  await tap(page, 'Add to routine');
  await expect(radio(page, report.bestSlot)).toBeChecked();
  await radio(page, 'Morning').click();
  await expect(button(page, 'Add to morning')).toBeDisabled();
  await radio(page, 'Night').click();
  await checkScreen(page, 'add-to-routine');
  await tap(page, 'Add to night');
  await expect
    .poll(() => itemsOf(account, 'steps'))
    .toMatchObject([{ scanId: id }, { scanId: id }]);

  await tap(page, 'Delete');
  await tap(page, 'Delete scan');
  await expect(shown(page, 'Routine coach')).toBeVisible();
  const morning = page.getByRole('group', { name: 'Morning routine' });
  await expect(morning).toContainText(name);
  await expect(product).toHaveCount(0);
  const unlinked = { name, scanId: null };
  await expect.poll(() => itemsOf(account, 'steps')).toMatchObject([unlinked, unlinked]);
});

test('a change that the server refuses stays in view with its reason', async ({ page, server }) => {
  const account = await createMember(server);
  await seedStep(account, { name: 'Cleanse' });
  await page.clock.install({ time: '2099-06-01T09:00:00Z' });
  await signInAs(page, server, account);

  await checkbox(page, 'Cleanse').click();
  await expect(checkbox(page, 'Cleanse').getByLabel('Not accepted')).toBeVisible();
  await tap(page, /1 change could not be sent/);
  await expect(shown(page, 'That date is in the future')).toBeVisible();
  await checkScreen(page, 'refused-changes');
  await tap(page, 'Discard change');
  await expect(checkbox(page, 'Cleanse')).not.toBeChecked();
});
