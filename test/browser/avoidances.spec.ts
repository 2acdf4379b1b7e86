import {
  button,
  checkScreen,
  createMember,
  expect,
  field,
  shown,
  submitSignIn,
  tap,
  test,
} from './support/index.ts';

const INPUT = 'Ingredient to avoid';

test('the avoidance field suggests, explains, corrects and keeps what was typed', async ({
  page,
  server,
}) => {
  const account = await createMember(server, { profile: null });
  await page.goto(server.url);
  await tap(page, 'Sign in');
  await submitSignIn(page, account.email);
  const row = (tag: string) => page.getByRole('group', { name: tag, exact: true });
  await page.getByRole('radio', { name: /^Dry/ }).click();

  await tap(page, 'Fragrance');
  await expect(row('Fragrance')).toContainText('Catches Parfum, Linalool, Limonene and more.');
  await expect(button(page, 'Fragrance')).toHaveCount(0);

  await field(page, INPUT).fill('isothia');
  await checkScreen(page, 'avoidances-suggesting');
  await tap(page, 'Isothiazolinones');
  await expect(row('Isothiazolinones')).toContainText('Methylisothiazolinone');
  await expect(field(page, INPUT)).toHaveValue('');

  await field(page, INPUT).pressSequentially('1,2-hexanediol, lanoln, FRAGRANCE,');
  await expect(row('1,2-hexanediol')).toContainText('Catches 1,2-Hexanediol.');
  await expect(row('lanoln')).toContainText('matches no ingredient');
  await expect(row('FRAGRANCE')).toHaveCount(0);
  await checkScreen(page, 'avoidances-misspelt');
  await tap(page, 'Did you mean Lanolin?');
  await expect(row('lanoln')).toHaveCount(0);
  await tap(page, 'Remove 1,2-hexanediol');

  const tooLong = 'x'.repeat(61);
  await field(page, INPUT).fill(tooLong);
  await tap(page, 'Add avoidance');
  await expect(shown(page, 'Use at most 60 characters')).toBeVisible();
  await expect(field(page, INPUT)).toHaveValue(tooLong);

  await field(page, INPUT).fill('tea tree');
  await tap(page, 'Save');
  await expect
    .poll(async () => JSON.stringify((await account.get('/profile')).body))
    .toContain('["Fragrance","Isothiazolinones","Lanolin","tea tree"]');
});
