import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium';

// Playwright empties its output folder, so each run has its own. Workers inherit the name.
process.env.TOEBOARD_RUN ??= String(process.pid);

const WHOLE_JOBS = /@(acceptance|field|console|office|readiness)\b/;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/browser/support/global-setup.ts',
  outputDir: `test-results/${process.env.TOEBOARD_RUN}`,
  projects: [
    { name: 'jobs', grep: WHOLE_JOBS },
    { name: 'details', grepInvert: WHOLE_JOBS },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
