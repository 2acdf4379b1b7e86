import { addSampleDiary } from '@dewprint/dev/samples/addSampleDiary.ts';
import { addSampleHistory } from '@dewprint/dev/samples/history.ts';
import type { Locator } from '@playwright/test';
import { aStep, SOME_STAMP } from '../sync/support/records.ts';
import { button, createMember, expect, shown, signInAs, tab, tap, test } from './support/index.ts';
import { enlargeText, overflowing } from './support/largeText.ts';

const LONG_NAME =
  'Northlight Ultra-Replenishing Feuchtigkeitskonzentrat with Vitamin C for Very Dry Skin';

test.use({ viewport: { width: 320, height: 568 } });

test('large text and long names stay within a small phone', async ({ page, server }) => {
  const account = await createMember(server, { profile: null });
  const scanIds = await addSampleHistory(server.services, account.id);
  await addSampleDiary(server.services, account.id, scanIds);
  const scanId = scanIds.get('vitaminCSerum');
  const step = aStep({ name: LONG_NAME, scanId, createdOn: '2024-01-01', updatedAt: SOME_STAMP });
  await account.put(`/steps/${step.id}`, step);
  await account.put(`/scans/${scanId}`, {
    productName: LONG_NAME,
    updatedAt: new Date().toISOString(),
  });
  await enlargeText(page, 1.5);
  await signInAs(page, server, account);

  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  const search = (text: string) => page.getByRole('searchbox').fill(text);
  const row = (name: string) => page.getByTestId('scan-row').filter({ hasText: name }).first();

  async function expectToFit(landmark: Locator) {
    await landmark.first().waitFor();
    expect.soft(await overflowing(page), `the screen with ${landmark}`).toEqual([]);
  }

  async function visit(link: string | RegExp, landmark: Locator, wayBack = 'Back') {
    await button(page, link).first().click();
    await expectToFit(landmark);
    await tap(page, wayBack);
  }

  await test.step('Today and Routines', async () => {
    await expect(shown(page, LONG_NAME)).toHaveCSS('font-size', '22.5px');
    await expectToFit(shown(page, LONG_NAME));
    await visit('Scan', button(page, 'Library'));
    await tab(page, 'Routines').click();
    await expectToFit(shown(page, LONG_NAME));
    await visit('Edit morning routine', button(page, 'Add a step'));
    await visit(/^Routine coach/, button(page, /^Accept/));
  });

  await test.step('History and a report', async () => {
    await tab(page, 'History').click();
    await expectToFit(row(LONG_NAME));
    await visit('Filter and sort', button(page, 'Reset'), 'Close');
    await row(LONG_NAME).click();
    await expectToFit(shown(page, 'Not assessed'));
    await visit(/^Irritation risk/, shown(page, 'What moved it'));
    await visit(/^\d+ Ascorbic Acid/, shown(page, 'Why it matters'));
    await visit('Add to routine', button(page, /^Add to (morning|evening|night)/), 'Close');
    await tap(page, 'Back');

    await tap(page, 'Select to compare or delete');
    for (const name of ['Replenishing', 'Foaming', 'Hyaluronic Serum']) {
      await search(name);
      await expectToFit(row(name));
      await row(name).click();
    }
    await visit('Compare', shown(page, 'Differing ingredients'));
  });

  await test.step('the Journal', async () => {
    const cards = page.getByTestId('entry-card');
    await tab(page, 'Journal').click();
    await expectToFit(cards);
    await search('cluster');
    await expect(cards).toHaveCount(1);
    await cards.click();
    await expectToFit(shown(page, 'What changed?'));
    await visit('Edit entry', button(page, 'Save entry'));
    await tap(page, 'Back');
    await tap(page, 'Clear search');
    for (const [view, words] of [
      ['Calendar', 'Add entry for'],
      ['Trends', 'Days logged'],
      ['Insights', 'Strong lead'],
    ]) {
      await choose(view);
      await expectToFit(shown(page, words));
    }
  });

  await test.step('Settings', async () => {
    await tab(page, 'Settings').click();
    await expectToFit(shown(page, account.email));
    await visit(/^Skin profile/, shown(page, 'Anything to avoid?'));
  });
});
