import { defineConfig } from '@playwright/test';
import which from 'which';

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
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});
