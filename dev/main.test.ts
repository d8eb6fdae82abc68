import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase } from './database/database-admin';
import { readDatabaseUrl } from './database/database-url';

test('the controls and the samples are ready as soon as /health answers', async () => {
  // Below the range from which the system assigns the other tests' ports.
  const port = randomInt(20_000, 30_000);
  const database = await createTemporaryDatabase(readDatabaseUrl());
  const devProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', '--api-only'], {
    env: { ...process.env, DATABASE_URL: database.url, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(devProcess, 'exit');
  onTestFinished(async () => {
    devProcess.kill();
    await exit;
    await database.drop();
  });

  await vi.waitFor(() => fetch(`http://127.0.0.1:${port}/health`), {
    timeout: 50_000,
    interval: 10,
  });
  const [controls, campaigns] = await Promise.all([
    fetch(`http://127.0.0.1:${port + 1}/messages`),
    fetch(`http://127.0.0.1:${port}/campaigns`),
  ]);

  expect(controls.status).toBe(200);
  expect(await campaigns.json()).toContainEqual(expect.objectContaining({ kind: 'loan' }));
});
