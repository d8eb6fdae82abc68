import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './test/support/browser/chromium';

// Playwright empties its output directory at start, so concurrent runs each need their own.
// Workers load this file again, and inherit the variable.
process.env.TEST_RUN_ID ??= String(process.pid);

const BACK_OFFICE_SPECS = 'back-office*.spec.ts';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: ['./test/support/template-database.ts', './test/support/browser/web-export.ts'],
  projects: [
    { name: 'back-office-build', testMatch: 'back-office-build.ts' },
    { name: 'app', testIgnore: BACK_OFFICE_SPECS },
    { name: 'back-office', testMatch: BACK_OFFICE_SPECS, dependencies: ['back-office-build'] },
  ],
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 360, height: 740 },
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
});
