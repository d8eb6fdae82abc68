import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './test/support/browser/chromium';

// Playwright empties its output directory at start, so concurrent runs each need their own.
// Workers load this file again, and inherit the variable.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: [
    './test/support/template-database.ts',
    './test/support/server-build.ts',
    './test/support/browser/web-export.ts',
    './test/support/browser/back-office-build.ts',
  ],
  forbidOnly: true,
  fullyParallel: true,
  // Each worker's server opens up to 29 of the 100 connections that PostgreSQL allows by default.
  workers: 3,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 360, height: 740 },
    timezoneId: 'Europe/Istanbul',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // On a short-lived page, V8's optimizing compilers use more CPU time than they save.
      args: [...CHROMIUM_ARGS, '--js-flags=--disable-optimizing-compilers'],
    },
  },
});
