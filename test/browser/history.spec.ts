import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addSampleHistory } from '@dewprint/dev/samples/history.ts';
import { SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { renderLabel } from '@dewprint/dev/samples/renderLabel.ts';
import { sample } from '../report/support.ts';
import { blankPhoto, finishedScan, typedScan, uploadScan } from '../server/support/index.ts';
import { PREVIEW_FOLDER } from './support/buildPreview.ts';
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

const rows = (page) => page.locator('[data-testid=scan-row]:not([aria-hidden=true] *):visible');
const row = (page, text) => rows(page).filter({ hasText: text });
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const sheetChip = (page, name) => chip(page.getByRole('dialog'), name);
const search = (page, text) => page.getByRole('searchbox').fill(text);

/** The list recycles its rows, so their order in the page is not the order on the screen. */
const listed = (page) =>
  page
    .locator(
      '[data-testid=scan-list]:not([aria-hidden=true] *) :is([role=heading], [data-testid=scan-row]):visible',
    )
    .evaluateAll((items) =>
      items
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((item) => item.ariaLabel?.split(',')[0] ?? `# ${item.textContent}`),
    );
const expectList = (page, items) => expect.poll(() => listed(page)).toEqual(items);
const expectListToStart = (page, items) =>
  expect.poll(async () => (await listed(page)).slice(0, items.length)).toEqual(items);

/** The sample history, with the rose cream in the routine and blamed for a reaction. */
async function openHistory({ page, server }, { pro = true } = {}) {
  const account = await createMember(server, { pro, profile: null });
  const ids = Object.fromEntries(await addSampleHistory(server.services, account.id));
  const stamps = { createdAt: new Date().toISOString(), updatedAt: new Date().toISOString() };
  const step = { slot: 'evening', order: 0, createdOn: '2026-01-05', ...stamps };
  await account.put(`/steps/${randomUUID()}`, {
    ...step,
    name: 'Rose cream',
    scanId: ids.roseCream,
  });
  await account.put(`/steps/${randomUUID()}`, { ...step, name: 'Lip balm' });
  const entry = { kind: 'reaction', date: '2026-01-07', severity: 3, ...stamps };
  await account.put(`/journal/${randomUUID()}`, { ...entry, scanIds: [ids.roseCream] });
  await signInAs(page, server, account);
  await tab(page, 'History').click();
  await rows(page).first().waitFor();
  return { account, ids };
}

/** A cold start with no signal: only the app's own files load, as they would from a phone. */
async function restartOffline(page) {
  await page.context().setOffline(true);
  await page.route(/:\d+\/($|_expo|assets)/, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: PREVIEW_FOLDER + pathname.replace(/^\/$/, '/index.html') });
  });
  await page.reload();
  await tab(page, 'History').click();
}

test('scans arrive, finish and fail in the list', async ({ page, server, signIn }) => {
  const account = await signIn();
  await tab(page, 'History').click();
  await expect(shown(page, 'Scan your first label')).toBeVisible();
  await checkScreen(page, 'history-empty');

  const failed = await finishedScan(
    account,
    (await uploadScan(account, [await blankPhoto()])).body.id,
  );
  const { labelReader } = server.services;
  const { read } = labelReader;
  let carryOn;
  const held = new Promise((resolve) => (carryOn = resolve));
  labelReader.read = (jpegs) => {
    labelReader.read = read;
    return held.then(() => labelReader.read(jpegs));
  };
  await uploadScan(account, [await renderLabel(SAMPLE_LABELS[0])]);
  await page.reload();
  await tab(page, 'History').click();
  await expect(row(page, 'Reading label…')).toBeVisible();
  await expect(row(page, 'Label unreadable — try a sharper, flat photo')).toBeVisible();
  await checkScreen(page, 'history-in-progress');
  carryOn();
  await expect(row(page, /Cleanser · .*Good/)).toBeVisible();

  const retried = page.waitForResponse(`**/scans/${failed.id}/retry`);
  await tap(page, 'Retry');
  expect((await retried).ok()).toBe(true);
  await button(page, 'Take a new photo').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Delete');
  await tap(page, 'Delete scan');
  await expect(rows(page)).toHaveCount(1);
});

test('search, filters and sorts work offline', async ({ page, server }) => {
  const { account } = await openHistory({ page, server });
  const newest = (await account.get('/scans')).body.items
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  const month = new Date(newest).toLocaleString('en-GB', { month: 'long', year: 'numeric' });
  await expectListToStart(page, [`# ${month}`, 'Stillwater Barrier Cream']);
  await expect(row(page, 'Vitamin C')).toContainText(
    /Provisional.*Can’t rule out.*Partial read.*Want/,
  );
  await checkScreen(page, 'history');
  await page.context().setOffline(true);

  await row(page, 'Lavender').hover();
  await page.mouse.wheel(0, 5000);
  await row(page, 'Gentle Milk').click();
  await tap(page, 'Back');
  await expect(row(page, 'Gentle Milk')).toBeInViewport();

  await search(page, 'VÉLVET maison');
  await expectList(page, ['# In the name', 'Maison Aubrel Velvet Rose Cream']);
  await expect(rows(page)).toContainText(/You avoid Alcohol Denat.*1 reaction.*In my routine/);
  await search(page, 'fernholow ance');
  await expectList(page, ['# Similar names', 'Fernhollow Acne Spot Treatment']);

  await search(page, 'vitamin a');
  await expect(row(page, 'Night Serum')).toContainText('Lists Retinol');
  await expect(row(page, 'Rose Cream')).toContainText('Lists Retinyl Palmitate');
  await search(page, 'geraniol');
  await expectListToStart(page, [
    '# In the ingredients',
    'Maison Aubrel Velvet Rose Cream',
    '# Can’t rule out',
  ]);
  await expect(row(page, 'Barrier Cream')).toContainText('Parfum');
  await expect(row(page, 'Vitamin C')).toContainText('Only part of the list');
  await checkScreen(page, 'history-search');
  await search(page, 'zzyzx');
  await expect(shown(page, 'Dewprint doesn’t know that name')).toBeVisible();
  await checkScreen(page, 'history-no-matches');
  await tap(page, 'Clear search');

  await tap(page, 'Filter and sort');
  await sheetChip(page, 'Contains something I avoid').click();
  await page.getByRole('radio', { name: 'Name, A to Z' }).click();
  await checkScreen(page, 'history-filters');
  await tap(page, 'Show 4 scans');
  await expectList(page, [
    '# Name, A to Z',
    'Maison Aubrel Velvet Rose Cream',
    'Northlight Deep Foaming Face Wash',
    'Northlight Glycolic Peel Treatment',
    'Northlight Vitamin C Serum',
  ]);
  await chip(page, 'Finished').click();
  await tap(page, 'Clear filters');

  await tap(page, 'Filter and sort');
  await sheetChip(page, 'Cleanser').click();
  await page.getByRole('radio', { name: 'Lowest score' }).click();
  await expectListToStart(page, ['# Lowest score', 'Northlight Deep Foaming Face Wash']);
  await sheetChip(page, 'Good').click();
  await tap(page, 'Show 1 scan');
  await expect(rows(page)).toContainText('Gentle Milk Cleanser');
});

test('products are compared and checked again offline', async ({ page, server }) => {
  await openHistory({ page, server });
  await page.context().setOffline(true);

  await test.step('a comparison picks no product that is avoided or partly read', async () => {
    await tap(page, 'Compare products');
    await row(page, 'Vitamin C').click();
    await expect(button(page, 'Compare')).toBeDisabled();
    await checkScreen(page, 'history-selecting');
    await search(page, 'velvet');
    await row(page, 'Rose Cream').click();
    await tap(page, 'Compare');
    await expect(
      shown(page, /^Neither.*only partly read.*Alcohol Denat\.?, which you avoid/),
    ).toBeVisible();
    await expect(shown(page, 'No avoided ingredients found')).toHaveCount(0);
    await tap(page, 'Back');

    await search(page, 'hyaluronic serum');
    await row(page, 'Hyaluronic').click();
    await tap(page, 'Compare');
    await expect(shown(page, /^Stillwater Hyaluronic Serum is the clearer choice/)).toBeVisible();
    await checkScreen(page, 'compare');
    await expect(button(page, /^Irritation risk of/)).toHaveCount(3);
    await tap(page, /^Show \d+ more/);
    await expect(page.getByLabel('Linalool: may be in A, in B, not in C')).toBeVisible();
    await expect(page.getByLabel('Propanediol: in A, not in B, in C')).toBeVisible();
    await expect(shown(page, /^Glycerin$/)).toBeVisible();
    await tap(page, 'Back');
    await tap(page, 'Done');
    await tap(page, 'Clear search');
  });

  await test.step('a new avoidance reaches old scans, the routine first', async () => {
    await tab(page, 'Settings').click();
    await tap(page, /^Skin profile/);
    await field(page, 'Ingredient to avoid').fill('linalool');
    await page.keyboard.press('Enter');
    await page.getByRole('radio', { name: /^Oily/ }).click();
    await tap(page, 'Save');

    await expect(shown(page, '3 products contain linalool')).toBeVisible();
    await expect(shown(page, 'There is no scan of Lip balm')).toBeVisible();
    await expectListToStart(page, [
      '# In your routine',
      'Maison Aubrel Velvet Rose Cream',
      '# In your history',
      'Fernhollow Lavender Night Cream',
    ]);
    await checkScreen(page, 'new-avoidances');
    await tap(page, 'Done');

    await tab(page, 'History').click();
    await expect(row(page, 'Barrier Cream').first()).toContainText('Can’t rule out linalool');
    await row(page, /Lavender.*You avoid Linalool/).click();
    await expect(shown(page, 'Your profile has changed')).toBeVisible();
    await tap(page, /^.{0,4}Linalool.*You avoid/);
    await expect(button(page, /Foaming Face Wash/)).toBeVisible();
    await tap(page, /Rose Cream.*In my routine/);
    await expect(button(page, /Evening.*Since 5 Jan 2026/)).toBeVisible();
    await button(page, /Reaction.*7 Jan 2026/).scrollIntoViewIfNeeded();
    await checkScreen(page, 'product-use');
  });
});

test('a rescan is noticed, and only a real change is a new formula', async ({ page, server }) => {
  const account = await createMember(server, { profile: { avoidances: ['fragrance'] } });
  await typedScan(account, sample('barrierCream'));
  await typedScan(account, sample('barrierCreamReformulated'));
  await typedScan(account, sample('barrierCreamReformulated').replace(/Allantoin.*/, '...'));
  await signInAs(page, server, account);
  await tab(page, 'History').click();
  await row(page, 'Partial read').click();
  await expect(shown(page, 'You have scanned this before')).toBeVisible();
  await expect(shown(page, 'can’t tell whether the formula is the same')).toBeVisible();
  await expect(shown(page, 'The formula has changed')).toHaveCount(0);

  await tap(page, 'Earlier scan');
  await expect(shown(page, 'Added: Butyrospermum Parkii Butter, Parfum')).toBeVisible();
  await expect(shown(page, 'Removed: Petrolatum')).toBeVisible();
  await tap(page, 'Earlier scan');
  await expect(shown(page, 'The formula has changed')).toBeVisible();
  await expect(shown(page, 'The newer list has Parfum, which you avoid')).toBeVisible();
  await checkScreen(page, 'rescan');
});

test('a free user edits and deletes offline, and it all reaches the server', async ({
  page,
  server,
}) => {
  const { account, ids } = await openHistory({ page, server }, { pro: false });
  await expect.poll(() => storedPhotos(page, account)).toHaveLength(SAMPLE_LABELS.length - 1);
  await restartOffline(page);

  await search(page, 'gentle milk');
  await expect(row(page, 'Gentle Milk').locator('img')).toBeVisible();
  await row(page, 'Gentle Milk').click();
  await tap(page, 'Rename');
  await field(page, 'Product name').fill('Morning milk');
  await tap(page, 'Save');
  await chip(page, 'Finished').click();
  await tap(page, 'Add a note');
  await field(page, 'Note').fill('Half price in March');
  await checkScreen(page, 'shelf-note');
  await tap(page, 'Close');
  await expect(button(page, 'Edit note: Half price in March')).toBeVisible();
  await tap(page, 'Back');
  await search(page, 'half price');
  await expect(row(page, 'Morning milk')).toContainText('Finished');
  await expect(shown(page, '1 change waiting to send')).toBeVisible();

  await search(page, 'velvet');
  await row(page, 'Rose Cream').click({ delay: 700 });
  await search(page, 'foaming');
  await row(page, 'Foaming').click();
  await tap(page, 'Delete');
  for (const words of [
    'Velvet Rose Cream and Northlight Deep Foaming Face Wash',
    '2 reports, 2 photos and 1 note will be erased',
    'Rose cream (evening)',
    '1 journal entry will stay, unlinked',
  ]) {
    await expect(shown(page, words)).toBeVisible();
  }
  await checkScreen(page, 'delete-scans');
  await tap(page, 'Delete 2 scans');
  await expect(row(page, 'Foaming')).toHaveCount(0);
  await expect.poll(() => storedPhotos(page, account)).toHaveLength(SAMPLE_LABELS.length - 3);

  await page.context().setOffline(false);
  await expect.poll(async () => (await account.get(`/scans/${ids.roseCream}`)).status).toBe(404);
  const stored = async (path) => (await account.get(path)).body;
  expect(await stored(`/scans/${ids.gentleCleanser}`)).toMatchObject({
    productName: 'Morning milk',
    shelf: 'finished',
    note: 'Half price in March',
  });
  expect((await stored('/steps')).items).toContainEqual(
    expect.objectContaining({ name: 'Rose cream', scanId: null }),
  );
  expect((await stored('/journal')).items).toMatchObject([
    { scanIds: [], formerProducts: ['Maison Aubrel Velvet Rose Cream'] },
  ]);
  await server.sweep();
  await expect
    .poll(async () => (await server.imageKeys()).filter((key) => key.includes(account.id)))
    .toHaveLength(SAMPLE_LABELS.length - 3);
});

test('a report is shared as text, and the history as CSV', async ({ page, server }) => {
  const account = await createMember(server, { profile: { avoidances: ['fragrance'] } });
  const { id, report } = await typedScan(account, sample('roseCream'));
  const productName =
    '=HYPERLINK("x") Crème, with a name long enough to run over several lines of a narrow phone';
  await account.put(`/scans/${id}`, {
    productName,
    note: 'Private',
    updatedAt: new Date().toISOString(),
  });
  await signInAs(page, server, account);
  await tab(page, 'History').click();
  await rows(page).waitFor();
  await page.context().setOffline(true);

  const download = page.waitForEvent('download');
  await tap(page, 'Export as CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`"'=HYPERLINK(""x"") Crème,`);
  expect(csv).toContain(`Moisturiser,${report.overall},`);

  await rows(page).click();
  await tap(page, 'Share');
  const message = page.getByRole('dialog', { name: 'Share' });
  await expect(message).toContainText(`Score: ${report.overall} out of 100`);
  await expect(message).toContainText('Contains Parfum (Fragrance)');
  await expect(message).not.toContainText('Private');
});
