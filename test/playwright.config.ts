import { defineConfig } from '@playwright/test';
import { launchOptions } from './browser/support/chromium.ts';
import { PHONE } from './browser/support/phone.ts';

// The tests, the server and the browser share a time zone in which the run starts around noon, so
// that none meets midnight or the small hours. Workers load this file again, and keep the choice.
process.env.TZ = process.env.NOON_ZONE ??= zoneAtNoon();

function zoneAtNoon() {
  const hoursPastNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;
}

export default defineConfig({
  testDir: 'browser',
  testMatch: '*.spec.ts',
  globalSetup: './browser/support/buildPreview.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    timezoneId: process.env.TZ,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
