import process from 'node:process';
import { defineConfig } from '@playwright/test';
import { BROWSER, PHONE } from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/build-web-app.ts',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // Without motion, so that a click never lands on a sheet in mid-slide.
  use: { ...PHONE, contextOptions: { reducedMotion: 'reduce' }, launchOptions: BROWSER, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
