import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApiClient } from '@farm/core/api/client';
import { producerRoutes } from '@farm/core/api/route-table';
import type { JobName } from '@farm/server/jobs/job-payloads';

import { startControlServer } from '../../dev/controls/control-server';
import {
  createTemporaryDatabase,
  migrateDatabaseAt,
  runStatement,
} from '../../dev/database/database-admin';
import { getDatabaseName, readDatabaseUrl } from '../../dev/database/database-url';
import type { Environment } from '../../dev/environment';
import { runScheduledJob, waitForIdleQueue } from '../../dev/job-controls';
import { startStack } from '../../dev/stack';
import { loadRecordedSource } from '../../dev/stand-ins/imagery/recorded-source';
import { createScriptedSource } from '../../dev/stand-ins/imagery/scripted-source';

const DEFAULT_NOW = '2026-06-15T09:00:00Z';
export const REQUEST_TIMEOUT_MS = 60_000;

interface TestServerOptions {
  now?: string;
  /** A migrated database that outlives the server. Without it, the server gets a temporary one. */
  databaseUrl?: string;
  /** A recorded site's directory. Without it, imagery holds only what `scriptedImagery` is given. */
  site?: string;
  environment?: Environment;
  /** A build of the back office to serve under /staff. */
  backOfficeDirectory?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestProducer = Awaited<ReturnType<TestServer['signUp']>>;

/** A benchmark has no template. A test's commits need not wait for the disk. */
async function createTestDatabase() {
  const templateName = process.env.TEMPLATE_DATABASE_NAME;
  const database = await createTemporaryDatabase(readDatabaseUrl(), templateName);
  if (templateName) {
    const name = getDatabaseName(database.url);
    await runStatement(database.url, `alter database ${name} set synchronous_commit = off`);
  } else {
    await migrateDatabaseAt(database.url);
  }
  return database;
}

/** The real API and worker on a database of their own, with every provider on its stand-in. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { now = DEFAULT_NOW, databaseUrl, site, environment, backOfficeDirectory } = options;
  const database = databaseUrl ? { url: databaseUrl, drop: null } : await createTestDatabase();

  const fileDirectory = await mkdtemp(join(tmpdir(), 'farm-files-'));
  const scriptedImagery = createScriptedSource();
  const logLines: string[] = [];
  const stack = await startStack({
    databaseUrl: database.url,
    now,
    environment: {
      DATABASE_POOL_SIZE: process.env.DATABASE_POOL_SIZE,
      FILE_STORE_DIRECTORY: fileDirectory,
      ...environment,
    },
    backOfficeDirectory,
    threadUrl: process.env.BUILT_THREAD_URL,
    siteDirectory: site,
    imagerySource: site ? await loadRecordedSource(site) : scriptedImagery,
    writeLogLine: (line) => {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stdout.write(line);
    },
  });
  const controls = await startControlServer(stack, 0);
  const apiUrl = await stack.listen(0);
  let producerCount = 0;

  function createClient(token?: string) {
    const clientOptions = { baseUrl: apiUrl, fetch, token, timeoutMs: REQUEST_TIMEOUT_MS };
    return createApiClient(producerRoutes, clientOptions);
  }

  /** The code in the newest message to `address` (E.164 or lower case), or to anyone. */
  function readCode(address?: string) {
    const message = stack.messages.find(({ to }) => address === undefined || to === address);
    const code = /\d{6}/.exec(message?.text ?? '')?.[0];
    if (!code) throw new Error(`No code was sent to ${address ?? 'anyone'}`);
    return code;
  }

  /** Signs in by code: as a new producer, or again when `contact` already has an account. */
  async function signUp(
    account: {
      contact?: string;
      displayName?: string;
      password?: string;
      language?: 'tr' | 'en';
    } = {},
  ) {
    producerCount += 1;
    const contact = account.contact ?? `+90555${String(producerCount).padStart(7, '0')}`;
    const defaults = { displayName: `Producer ${producerCount}`, language: 'en' as const };
    // Every test account signs in from the loopback address, whose limit a long test would reach.
    // Skipping locked rows keeps concurrent sign-ups from deadlocking.
    await stack.services.pool.query(`
      delete from rate_limits
      where key in (select key from rate_limits where key like 'codesPer%' for update skip locked)`);
    await createClient().requestCode({ body: { contact } });
    const body = { ...defaults, ...account, contact, code: readCode(contact) };
    const { token, profile } = await createClient().verifyCode({ body });
    return { contact, token, profile, api: createClient(token) };
  }

  /** An untyped request, for tests of statuses, headers and invalid input. */
  function sendRequest(
    method: string,
    path: string,
    input: { token?: string; body?: unknown } = {},
  ) {
    return fetch(apiUrl + path, {
      method,
      headers: {
        ...(input.token && { authorization: `Bearer ${input.token}` }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(input.body),
    });
  }

  return {
    ...stack,
    apiUrl,
    databaseUrl: database.url,
    controlUrl: controls.url,
    scriptedImagery,
    logLines,
    createClient,
    readCode,
    signUp,
    sendRequest,
    advanceClock: (durationMs: number) =>
      stack.clock.set(new Date(stack.clock.now().getTime() + durationMs)),
    settle: () => waitForIdleQueue(stack.services.db),
    runJob: (name: JobName) => runScheduledJob(stack.services.db, name),
    stop: async () => {
      await controls.stop();
      await stack.stop();
      await database.drop?.();
      await rm(fileDirectory, { recursive: true });
    },
  };
}
