import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app,backoffice,dev,test,bench}/**/*.test.ts'],
    globalSetup: ['test/support/template-database.ts', 'test/support/server-build.ts'],
    // The server's modules then load once a worker, not once a file.
    isolate: false,
    // A test server opens up to 29 connections and the cluster 58. PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // A busy machine can exceed the default of one second.
    expect: { poll: { timeout: 45_000 } },
  },
});
