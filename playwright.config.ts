import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE_SIZED } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e/tests',
  fullyParallel: true,
  workers: 3,
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    ...PHONE_SIZED,
    launchOptions: launchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
