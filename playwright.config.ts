import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell takes about half the CPU time, because it builds no browser window for each test.
const chromiumPath =
  process.env.CHROMIUM_PATH ?? which.sync('chromium-headless-shell', { nothrow: true }) ?? which.sync('chromium');

export default defineConfig({
  globalSetup: './test/e2e/support/buildProduct.ts',
  fullyParallel: true,
  workers: 2,
  maxFailures: process.env.CI ? 0 : 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});
