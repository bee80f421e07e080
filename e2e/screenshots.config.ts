import { defineConfig } from '@playwright/test';
import journeyConfig from './playwright.config';

export default defineConfig(journeyConfig, {
  testDir: 'screenshots',
  // Tuesday 9 March 2027, 09.41 WIB, when the sample student is in class.
  metadata: { sampleTime: '2027-03-09T02:41:00.000Z' },
  reporter: [['list'], ['./screenshots/routeCoverageReporter.ts']],
  timeout: 240_000,
});
