import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS = ':is([role=button], [role=radio], [role=checkbox], [role=tab], input, textarea)';
const MIN_TOUCH = 44;

const smallControls = (page: Page) =>
  page
    .locator(`${CONTROLS}:not([role=switch], [aria-hidden=true] *):visible`)
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH,
    );

async function seriousFaults(page: Page) {
  // Loading axe takes longer than running it, so a page that has it gets an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A screen behind the one in front can't be reached on a phone.
    .exclude('[aria-hidden=true]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Fails on a serious accessibility fault or a control too small for a thumb.
 * With SCREENSHOTS set to a folder, it also saves a picture there.
 */
export async function checkScreen(page: Page, name: string) {
  if (process.env.SCREENSHOTS) {
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
  }
  expect.soft(await seriousFaults(page), `accessibility of ${name}`).toEqual([]);
  expect.soft(await smallControls(page), `small controls on ${name}`).toEqual([]);
}
