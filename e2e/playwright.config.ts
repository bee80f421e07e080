import { defineConfig } from '@playwright/test';
import { loadEnvironmentFile } from '@sivitas/server/testing/databases';
import { getLaunchOptions } from './support/chromium';

loadEnvironmentFile();

export default defineConfig({
  testDir: 'journeys',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A device timezone far from every Indonesian one exposes any use of local time.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
