import { randomUUID } from 'node:crypto';
import { addDays, localDay } from '@dewprint/core/calendar';
import { renderFace } from '@dewprint/dev/samples/renderFace.ts';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { typedScan } from '../server/support/index.ts';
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
import { storedPhotos } from './support/storage.ts';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();
const cards = (page: Page) => page.getByTestId('entry-card');

/** A phone syncs when its connection returns. */
async function reconnect(page: Page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
}

async function addLocatedPhoto(page: Page) {
  const buffer = await sharp(await renderFace(3))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  await tap(page, 'Choose photo');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file…');
  await (await chooser).setFiles({ name: 'cheek.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Remove photo 1').waitFor();
}

async function bytesOf(image: Locator): Promise<Buffer> {
  const read = async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer());
  return Buffer.from(await image.evaluate(read));
}

test('check 8: a breakout logged offline, with its photo, reaches a second phone', async ({
  page,
  server,
  signIn,
  secondPhone,
}) => {
  const account = await signIn({ pro: false });
  const storedImages = async () =>
    (await server.imageKeys()).filter((key) => key.includes(account.id));
  await page.context().setOffline(true);
  await tab(page, 'Journal').click();
  await expect(shown(page, 'Start your skin journal')).toBeVisible();
  await checkScreen(page, 'journal-empty');

  await tap(page, 'Add entry');
  await choose(page, 'Breakout');
  await field(page, 'Note').fill('Three spots on the chin');
  await addLocatedPhoto(page);
  await checkScreen(page, 'entry-form-photo');
  await tap(page, 'Save entry');
  await expect(shown(page, '1 photo not sent yet')).toBeVisible();
  expect(await storedPhotos(page, account)).toHaveLength(1);
  const kept = await bytesOf(button(page, 'Open photo 1').locator('img'));
  expect((await sharp(kept).metadata()).exif).toBeUndefined();
  await tap(page, 'Back');
  await expect(cards(page)).toContainText('Three spots on the chin');
  await expect(cards(page).getByLabel('Not sent yet')).toBeVisible();
  expect((await account.get('/journal')).body.items).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(storedImages).toHaveLength(1);
  const other = await secondPhone(account);
  await tab(other, 'Journal').click();
  await expect(cards(other)).toContainText(/Breakout.*Three spots on the chin/);
  await cards(other).click();
  await tap(other, 'Open photo 1');
  await expect(other.getByRole('img', { name: /^Photo of/ })).toHaveJSProperty('naturalWidth', 600);

  // Closing the app ends the offer of Undo.
  await tap(other, 'Back');
  await tap(other, 'Delete entry');
  await expect(cards(other)).toHaveCount(0);
  await other.reload();
  await expect.poll(() => server.sweep().then(storedImages)).toEqual([]);
  await reconnect(page);
  await expect(cards(page)).toHaveCount(0);
  for (const phone of [page, other]) {
    await expect.poll(() => storedPhotos(phone, account)).toEqual([]);
  }
});

test('a good day is logged from Today, edited, deleted and brought back', async ({
  page,
  signIn,
}) => {
  const account = await signIn({ pro: false });
  const stored = async () => (await account.get('/journal')).body.items;
  await tap(page, 'Good day');
  await expect.poll(stored).toMatchObject([{ kind: 'goodDay', severity: null }]);

  await tab(page, 'Journal').click();
  await cards(page).click();
  await tap(page, 'Edit entry');
  const slider = page.getByRole('slider', { name: 'Severity' });
  await expect(slider).toHaveCount(0);
  await choose(page, 'Dry spell');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', 'Moderate, 3 of 5');
  await tap(page, 'Save entry');

  await tap(page, 'Delete entry');
  await expect(cards(page)).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(cards(page)).toContainText('Dry spell');
  await expect.poll(stored).toMatchObject([{ kind: 'drySpell', severity: 3 }]);
});

test('a draft outlasts the app, and a first reaction gets advice and what changed', async ({
  page,
  server,
}) => {
  const account = await createMember(server);
  const updatedAt = new Date().toISOString();
  const date = addDays(localDay(new Date()), -3);
  const scanOf = async (productName: string, list: string) => {
    const { id } = await typedScan(account, `Ingredients: Aqua, Glycerin, ${list}.`);
    await account.put(`/scans/${id}`, { productName, updatedAt: new Date().toISOString() });
    return id;
  };
  const scanId = await scanOf('Meadow Balm', 'Lanolin, Geraniol, Phenoxyethanol');
  await scanOf('Newer Gel', 'Carbomer, Panthenol, Phenoxyethanol');
  const stepId = randomUUID();
  const step = { slot: 'night', order: 0, name: 'Balm', scanId, createdOn: date, updatedAt };
  await account.put(`/steps/${stepId}`, step);
  await account.put(`/checks/${stepId}/${date}`, { done: true, updatedAt });
  await signInAs(page, server, account);

  await tap(page, 'Reaction');
  await choose(page, 'Severe, 4 of 5');
  await field(page, 'Note').fill('My lips are swollen');
  await expect(page.getByRole('alert')).toContainText('call your emergency number now');
  await checkScreen(page, 'entry-form');
  await field(page, 'Note').fill('Very itchy, no swelling');
  await expect(page.getByRole('alert')).toHaveCount(0);
  const products = page.getByRole('group', { name: 'Products' }).getByRole('checkbox');
  await expect(products).toHaveText(['Meadow Balm', 'Newer Gel']);
  await tick(page, 'Meadow Balm');
  await tick(page, 'Cheeks');
  await tap(page, 'Back');

  await page.reload();
  await tab(page, 'Journal').click();
  await tap(page, /You have an unfinished entry/);
  await expect(field(page, 'Note')).toHaveValue('Very itchy, no swelling');
  await tap(page, 'Save entry');
  await expect(shown(page, 'Worth showing to a professional')).toBeVisible();
  await expect(shown(page, /3 days before/)).toBeVisible();
  await expect(shown(page, 'Known allergen: Lanolin and Geraniol')).toBeVisible();
  await checkScreen(page, 'entry');

  await account.delete(`/scans/${scanId}`);
  await reconnect(page);
  await expect(shown(page, 'Its scan was deleted')).toBeVisible();
  await expect(shown(page, 'Meadow Balm')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'You have an unfinished entry')).toHaveCount(0);
  await choose(page, 'Insights');
  await expect(shown(page, 'Not enough data')).toHaveCount(3);
  await checkScreen(page, 'insights-empty');
});
