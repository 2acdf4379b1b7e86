import { text as readStream } from 'node:stream/consumers';
import { addDays, localDay } from '@dewprint/core/calendar';
import { formatDate } from '@dewprint/core/titles';
import { addSampleDiary } from '@dewprint/dev/samples/addSampleDiary.ts';
import { addSampleHistory } from '@dewprint/dev/samples/history.ts';
import type { Page } from '@playwright/test';
import {
  button,
  checkScreen,
  createMember,
  expect,
  shown,
  signInAs,
  tab,
  tap,
  test,
} from './support/index.ts';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const daysAgo = (count: number) => addDays(localDay(new Date()), -count);

test('every view of the journal shows the sample diary', async ({ page, server }) => {
  test.slow();
  const account = await createMember(server, { profile: null });
  await addSampleDiary(
    server.services,
    account.id,
    await addSampleHistory(server.services, account.id),
  );
  await signInAs(page, server, account);
  await tab(page, 'Journal').click();
  const cards = page.getByTestId('entry-card');
  const search = page.getByRole('searchbox', { name: 'Search the journal' });

  await test.step('two photos stand side by side', async () => {
    await tap(page, 'Compare photos');
    const photoOf = (age: number) =>
      page.getByRole('img', { name: `Photo of ${formatDate(daysAgo(age))}` });
    await expect(photoOf(80)).toBeVisible();
    await choose(page, formatDate(daysAgo(54)));
    const [left, right] = [await photoOf(54).boundingBox(), await photoOf(2).boundingBox()];
    expect([left.y, left.height]).toEqual([right.y, right.height]);
    expect(left.x + left.width).toBeLessThanOrEqual(right.x);
    await checkScreen(page, 'compare-photos');
    await tap(page, 'Back');
  });

  await page.context().setOffline(true);

  await test.step('the timeline is searched and filtered', async () => {
    await checkScreen(page, 'timeline');
    await search.fill('  BLOTCHY rose');
    await expect(cards).toHaveText([/Reaction.*Severe.*Tried the rose cream/]);
    await page.getByRole('checkbox', { name: 'Good day' }).click();
    await tap(page, 'Clear search and filters');

    await tap(page, 'Product');
    await page.getByRole('searchbox', { name: 'Search products' }).fill('lavender');
    await page.getByRole('checkbox', { name: /Lavender Night Cream/ }).click();
    await tap(page, 'Done');
    await expect(cards).toHaveCount(2);
    await expect(shown(page, 'Started Fernhollow Lavender Night Cream')).toBeVisible();
    await expect(shown(page, 'Stopped Fernhollow Lavender Night Cream')).toBeVisible();
    await tap(page, 'Only 1 product');
  });

  await test.step('a breakout after a new retinoid may be purging', async () => {
    await search.fill('cluster');
    await expect(cards).toHaveCount(1);
    await cards.click();
    await expect(shown(page, 'Retinoid: Retinol')).toBeVisible();
    await shown(page, /may be purging, after Fernhollow Retinol/).scrollIntoViewIfNeeded();
    await checkScreen(page, 'what-changed');
    await tap(page, 'Back');
    await tap(page, 'Clear search');
  });

  await test.step('the calendar opens a day', async () => {
    await choose(page, 'Calendar');
    await expect(button(page, 'Next month')).toBeDisabled();
    await tap(page, 'Previous month');
    await button(page, /, Dry spell(,|$)/)
      .first()
      .click();
    await expect(cards).toHaveText([/Dry spell/]);
    await checkScreen(page, 'calendar');
  });

  await test.step('trends count only the logged days', async () => {
    await choose(page, 'Trends');
    await expect(shown(page, /You logged \d+ of the last 30 days/)).toBeVisible();
    await choose(page, '90 days');
    await checkScreen(page, 'trends');
    await choose(page, '1 year');
    await expect(
      shown(page, /6 with a reaction, 6 with a breakout and 14 with a dry/),
    ).toBeVisible();
    await expect(shown(page, /An unlogged day is not counted as a good one/)).toBeVisible();
    await expect(page.getByRole('img', { name: /^Routine adherence.*\d%/ })).toBeVisible();
    await expect(shown(page, 'Fernhollow Retinol Night Serum')).toBeVisible();
  });

  await test.step('insights give a pattern and a suspect, which one tap avoids', async () => {
    await choose(page, 'Insights');
    await expect(button(page, /^Linalool.*Strong lead/)).toBeVisible();
    await checkScreen(page, 'insights');
    await expect(shown(page, /on 13 of 22 days after it, against 1 of \d+ without/)).toBeVisible();
    await expect(button(page, /^Stillwater Barrier Cream Used on/)).toBeVisible();
    await tap(page, 'Avoid Linalool');
    await tap(page, /Velvet Rose Cream/);
    await expect(shown(page, /^Your journal suspects Linalool/)).toBeVisible();
    await tap(page, 'Back');
    await tap(page, 'Back');
    await expect(shown(page, 'You avoid this')).toBeVisible();
  });

  await test.step('the summary is shared as text and as CSV', async () => {
    await tap(page, 'Share a summary');
    await choose(page, '30 days');
    await checkScreen(page, 'summary');
    const download = page.waitForEvent('download');
    await tap(page, 'Share CSV');
    const csv = await readStream(await (await download).createReadStream());
    expect(csv).toContain(`Entry,Reaction,${daysAgo(15)},,3,`);
    expect(csv).toContain('Suspect,Linalool');
    expect(csv).not.toContain('Blotchy');
    await tap(page, 'Share text');
    await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(
      /Lavender Night Cream, from .* to .*Lavandula Angustifolia Oil/s,
    );
  });
});
