import { sample } from '../report/support.ts';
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

async function openReport({ page, server }, labelText, profile) {
  const account = await createMember(server, { profile });
  const scan = await typedScan(account, labelText);
  await signInAs(page, server, account);
  await tab(page, 'History').click();
  await shown(page, scan.productName).first().click();
  return { account, scan };
}

test('an avoided ingredient is highlighted, and every point is explained', async ({
  page,
  server,
}) => {
  const profile = {
    skinType: 'dry',
    sensitivity: 'high',
    goals: ['hydration'],
    avoidances: ['fragrance'],
  };
  const { scan } = await openReport({ page, server }, sample('roseCream'), profile);

  await expect(shown(page, 'Contains what you avoid')).toBeVisible();
  await expect(page.getByLabel(`Overall score ${scan.report.overall} out of 100`)).toBeVisible();
  for (const { reason } of [...scan.report.subScores, ...scan.report.claims]) {
    await expect(shown(page, reason).first()).toBeVisible();
  }
  await expect(shown(page, 'does not provide medical advice')).toBeVisible();
  await checkScreen(page, 'report');

  await tap(page, /Parfum \(Fragrance\).*You avoid/);
  await expect(shown(page, 'Matches your avoidance “fragrance”')).toBeVisible();
  await expect(shown(page, 'a frequent trigger for dry, highly sensitive skin')).toBeVisible();
  await checkScreen(page, 'ingredient');

  await tap(page, /^Fragrance Irritation risk/);
  await expect(shown(page, 'Your sensitivity is high')).toBeVisible();
  await expect(button(page, 'Linalool')).toBeVisible();
  await checkScreen(page, 'sub-score');
});

test('the container, category and name can be changed, the name offline too', async ({
  page,
  server,
}) => {
  const { account, scan } = await openReport({ page, server }, sample('barrierCream'), {});
  const stored = async () => (await account.get(`/scans/${scan.id}`)).body;
  await expect(shown(page, 'Anything that you avoid?')).toBeVisible();
  await expect(shown(page, 'None of your avoidances')).toHaveCount(0);

  await tap(page, /^Packaging Not assessed/);
  await tap(page, 'Choose the container');
  await checkScreen(page, 'container');
  await page.getByRole('radio', { name: 'Jar' }).click();
  await expect(shown(page, 'Fingers go into the product')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Moisturiser');
  await page.getByRole('radio', { name: 'Treatment' }).click();
  await expect(button(page, 'Treatment')).toBeVisible();

  await page.context().setOffline(true);
  await tap(page, 'Rename');
  await field(page, 'Product name').fill('  ');
  await tap(page, 'Save');
  await expect(shown(page, 'Enter a name')).toBeVisible();
  await field(page, 'Product name').fill('Winter cream');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Winter cream' })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(stored).toMatchObject({
    productName: 'Winter cream',
    category: 'treatment',
    report: { container: 'jar' },
  });

  await tap(page, 'Delete');
  await tap(page, 'Delete scan');
  await expect(shown(page, 'Scan your first label')).toBeVisible();
});

test('a changed profile reaches a saved report', async ({ page, server }) => {
  const { account } = await openReport({ page, server }, sample('barrierCreamReformulated'), {
    avoidances: ['lanolin'],
  });
  await expect(shown(page, 'None of your avoidances found')).toBeVisible();

  const profile = { skinType: 'sensitive', avoidances: ['linalool'] };
  await account.put('/profile', { ...profile, updatedAt: new Date().toISOString() });
  await page.context().setOffline(true);
  await tap(page, 'Container');
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await tap(page, 'Close');
  await page.context().setOffline(false);
  await expect(shown(page, 'Can’t rule out “linalool”')).toBeVisible();
  await expect(shown(page, 'for your normal skin')).toBeVisible();
  await checkScreen(page, 'report-outdated');

  await tap(page, 'Refresh');
  await expect(shown(page, 'for your sensitive skin')).toBeVisible();
  await expect(shown(page, 'Your profile has changed')).toHaveCount(0);
});

test('a partial read gives no all-clear, and offers ways to complete it', async ({
  page,
  server,
}) => {
  const text =
    'Night Cream\nSans paraben\nKey ingredients: NIACINAMIDE, Glycerin, Squalane, Hydroquinone';
  await openReport({ page, server }, text, { avoidances: ['lanolin'] });

  for (const words of [
    'Can’t rule out “lanolin”',
    'Provisional score',
    /^Unclear$/,
    'Before you use this',
    /^Paraben-free$/,
    'The label says “sans paraben”.',
  ]) {
    await expect(shown(page, words)).toBeVisible();
  }
  await expect(button(page, /^1 Niacinamide/)).toBeVisible();
  await expect(button(page, 'Add a photo')).toBeVisible();
  await checkScreen(page, 'report-partial');
  await tap(page, 'Correct the list');
  await expect(button(page, 'Rebuild report')).toBeVisible();
});
