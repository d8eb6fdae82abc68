import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app,backoffice,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // Loading the server's modules once a worker, not once a file, halves the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
