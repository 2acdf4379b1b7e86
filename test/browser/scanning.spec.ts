import { UNREADABLE_LABEL } from '@dewprint/core/records';
import { SUB_SCORE_TITLES } from '@dewprint/core/report';
import { renderLabel } from '@dewprint/dev/samples/renderLabel.ts';
import sharp from 'sharp';
import { CAMERA_SAMPLE } from './support/buildPreview.ts';
import { button, checkScreen, expect, field, shown, tap, test } from './support/index.ts';

async function chooseFile(page, buffer) {
  await tap(page, 'Library');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose a file…'),
  ]);
  await chooser.setFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Confirm').waitFor();
}

async function onlyScan(page, account) {
  await button(page, 'Add to routine').waitFor();
  const { items } = (await account.get('/scans')).body;
  expect(items).toHaveLength(1);
  return (await account.get(`/scans/${items[0].id}`)).body;
}

test('check 3: a label photographed with the camera gives a report', async ({
  page,
  context,
  signIn,
}) => {
  await context.grantPermissions(['camera']);
  const account = await signIn();
  await tap(page, 'Scan');
  await expect(page.locator('video')).toBeVisible();
  await checkScreen(page, 'camera');
  await tap(page, 'Take photo');
  await tap(page, 'Retake');
  await tap(page, 'Take photo');

  const upload = new Promise((resolve) => void page.route('**/scans', resolve));
  await tap(page, 'Confirm');
  await expect(button(page, 'Cancel')).toBeVisible();
  await checkScreen(page, 'processing');
  await (await upload).continue();

  const { status, report } = await onlyScan(page, account);
  expect(status).toBe('ready');
  await expect(shown(page, new RegExp(`^${report.overall}$`)).first()).toBeVisible();
  for (const title of Object.values(SUB_SCORE_TITLES))
    await expect(shown(page, title).first()).toBeVisible();
  await expect(shown(page, 'Parfum (Fragrance)').first()).toBeVisible();
});

test('check 5: a blurry photo fails with the reason and Retry', async ({ page, signIn }) => {
  const account = await signIn();
  await tap(page, 'Scan');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await checkScreen(page, 'camera-refused');
  await chooseFile(
    page,
    await sharp(await renderLabel(CAMERA_SAMPLE))
      .resize(400)
      .blur(15)
      .toBuffer(),
  );
  await tap(page, 'Confirm');

  await expect(shown(page, UNREADABLE_LABEL)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await checkScreen(page, 'unreadable');
  expect((await account.get('/me')).body.scansLeft).toBe(60);
});

test('a large photo is turned and cropped before it is shrunk', async ({ page, signIn }) => {
  const account = await signIn();
  const upright = await sharp(await renderLabel(CAMERA_SAMPLE))
    .resize(2200, 1500, { fit: 'contain', background: 'grey' })
    .extend({ bottom: 1500, background: 'grey' })
    .toBuffer();
  await tap(page, 'Scan');
  await chooseFile(page, await sharp(upright).rotate(-90).toBuffer());
  await tap(page, 'Rotate');
  const frame = page.getByTestId('crop-frame');
  await expect
    .poll(() => frame.boundingBox().then(({ width, height }) => height > width))
    .toBe(true);

  const { x, y, width, height } = await frame.boundingBox();
  await page.mouse.move(x + width, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height * 0.52, { steps: 20 });
  await page.mouse.up();
  await checkScreen(page, 'crop');
  await tap(page, 'Confirm');

  const { id } = await onlyScan(page, account);
  const stored = await sharp((await account.get(`/scans/${id}/photos/0`)).body).metadata();
  expect(stored.width).toBe(2048);
  expect(stored.height).toBeGreaterThan(1350);
  expect(stored.height).toBeLessThan(1650);
});

test('two sides of a pack make one scan', async ({ page, signIn }) => {
  const account = await signIn();
  const label = await renderLabel(CAMERA_SAMPLE);
  const { width, height } = await sharp(label).metadata();
  const side = Math.round(width * 0.65);
  const sideAt = (left) => sharp(label).extract({ left, top: 0, width: side, height }).toBuffer();

  await tap(page, 'Scan');
  await chooseFile(page, await sideAt(0));
  await tap(page, 'Keep and add another side');
  await button(page, 'Read 1 photo').waitFor();
  await page.reload();
  await tap(page, 'Scan');
  await tap(page, 'Read 1 photo');
  expect((await onlyScan(page, account)).report.read).toBe('partial');

  await tap(page, 'Add a photo');
  await chooseFile(page, await sideAt(width - side));
  await tap(page, 'Confirm');
  expect(await onlyScan(page, account)).toMatchObject({
    photoCount: 2,
    report: { read: 'complete' },
  });
});

test('a typed list gives a report, and correcting it rebuilds the report', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await tap(page, 'Scan');
  await tap(page, 'Type it');
  await field(page, 'Ingredient list').fill(
    'Ingredients: Aqua, Glycerin, Zqxvane, Squalane, Carbomer, Phenoxyethanol',
  );
  await checkScreen(page, 'typed-list');
  await tap(page, 'Get my report');

  await tap(page, /^Correct the list/);
  await tap(page, /Zqxvane.*Check/);
  await field(page, 'Name as printed').fill('niacinam');
  await checkScreen(page, 'correction-name');
  await tap(page, 'Niacinamide');
  await tap(page, 'Add one after it');
  await field(page, 'Name as printed').fill('Linalool, 1,2-Hexanediol');
  await tap(page, 'Done');
  await tap(page, /Squalane/);
  await tap(page, 'Remove');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Rebuild report');

  const { summary } = await onlyScan(page, account);
  expect(summary.ingredients).toEqual([
    'Aqua',
    'Glycerin',
    'Niacinamide',
    'Linalool',
    '1,2-Hexanediol',
    'Carbomer',
    'Phenoxyethanol',
  ]);
  expect((await account.get('/me')).body.scansLeft).toBe(59);
});

test('a sample label needs no camera, and its photo shows beside the list', async ({
  page,
  signIn,
}) => {
  await signIn();
  await tap(page, 'Scan');
  await tap(page, 'Library');
  await page.getByRole('dialog', { name: 'Photo library' }).getByRole('button').nth(1).click();
  await tap(page, 'Confirm');
  await tap(page, /^Correct the list/);

  const photo = page.getByRole('img', { name: 'The label' });
  const { width } = await photo.boundingBox();
  await tap(page, 'Zoom in');
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(width * 1.5);
  await checkScreen(page, 'correction');
});
