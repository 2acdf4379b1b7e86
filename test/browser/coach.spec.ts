import { randomUUID } from 'node:crypto';
import { button, checkScreen, expect, shown, tab, tap, test } from './support/index.ts';

const SUNSCREEN = 'Sunscreen (SPF 30 or higher)';

async function openCoach(page) {
  await tab(page, 'Routines').click();
  await tap(page, /coach/i);
}

const saveStep = (account, step) =>
  account.put(`/steps/${step.id}`, {
    order: 0,
    createdOn: '2026-01-01',
    updatedAt: new Date().toISOString(),
    ...step,
  });

const stored = async (account, kind) => (await account.get(`/${kind}`)).body.items;

test('an accepted suggestion is applied once, from two phones too', async ({
  page,
  signIn,
  secondPhone,
}) => {
  const account = await signIn();
  const other = await secondPhone(account);
  await Promise.all([openCoach(page), openCoach(other)]);
  await expect(shown(page, 'does not provide medical advice')).toBeVisible();
  await button(other, /^Accept: Add a sunscreen/).waitFor();

  await Promise.all(
    [page, other].map((phone) => button(phone, /^Accept: Add a sunscreen/).dblclick()),
  );
  await expect(shown(page, /^Accepted$/)).toBeVisible();
  await checkScreen(page, 'coach');

  await tap(other, /^Dismiss: Add a gentle cleanser/);
  await expect(shown(other, 'Nothing to change')).toBeVisible();
  await checkScreen(other, 'coach-done');
  expect(await stored(account, 'steps')).toMatchObject([{ slot: 'morning', name: SUNSCREEN }]);
  expect(await stored(account, 'suggestions')).toContainEqual(
    expect.objectContaining({ name: SUNSCREEN, status: 'accepted' }),
  );
  await tap(page, 'Back');
  await expect(shown(page, SUNSCREEN)).toBeVisible();
});

test('the coach needs a connection, and says when the routine has moved on', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const step = { id: randomUUID(), slot: 'morning', name: 'Retinol serum' };
  await saveStep(account, step);
  await page.context().setOffline(true);
  await openCoach(page);
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, /^Accept: Move Retinol serum/).waitFor();

  await saveStep(account, { ...step, endedOn: '2026-02-01' });
  await tap(page, /^Accept: Move Retinol serum/);
  await expect(shown(page, 'Your routine has moved on')).toBeVisible();
  expect(await stored(account, 'steps')).toMatchObject([{ ...step, endedOn: '2026-02-01' }]);
});

test('a free user meets the paywall', async ({ page, signIn }) => {
  const account = await signIn({ pro: false });
  const reviews: string[] = [];
  page.on('request', (request) => request.url().endsWith('/coach') && reviews.push(request.url()));
  await openCoach(page);
  await expect(page.getByRole('heading', { name: 'Dewprint Pro', exact: true })).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Routine coach', exact: true })).toHaveCount(0);
  expect(reviews).toEqual([]);
  expect(await stored(account, 'suggestions')).toEqual([]);
});
