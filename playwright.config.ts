import { defineConfig } from '@playwright/test';
import { BROWSER, PHONE } from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/build-web-app.ts',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: BROWSER, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
