import { defineConfig } from '@playwright/test';

import { LAUNCH, PHONE } from './e2e/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH,
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
  },
});
