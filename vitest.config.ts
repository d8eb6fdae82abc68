import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app,backoffice,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // The server's modules then load once a worker, not once a file.
    isolate: false,
    // A test server holds about 20 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
