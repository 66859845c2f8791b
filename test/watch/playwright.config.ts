import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  globalSetup: '../e2e/support/buildProduct.ts',
  projects: [{ name: 'watch', testDir: '.' }],
});
