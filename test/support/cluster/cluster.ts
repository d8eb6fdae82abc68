import { createApiClient } from '@farm/core/api/client';
import { producerRoutes } from '@farm/core/api/route-table';
import { createLogger } from '@farm/server/entry/create-logger';
import { createServices } from '@farm/server/entry/create-services';
import { parseSettings } from '@farm/server/settings';

import { createTemporaryDatabase, migrateDatabaseAt } from '../../../dev/database/database-admin';
import { readDatabaseUrl } from '../../../dev/database/database-url';
import { DEVELOPMENT_KEYS } from '../../../dev/stack';
import type { CaughtMessage } from '../../../dev/stand-ins/caught-message';
import { createScriptedSource } from '../../../dev/stand-ins/imagery/scripted-source';
import {
  getStandInEnvironment,
  startStandIns,
  stopStandIns,
} from '../../../dev/stand-ins/stand-ins';
import { THREAD_URL } from '../../../dev/thread-url';
import { createServerBuild } from '../server-build';
import { REQUEST_TIMEOUT_MS } from '../test-server';
import { startS3StandIn } from './s3-stand-in';
import { type Role, type ServerProcess, startServerProcess } from './server-process';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** The `application_name` of the connections that belong to no server process. */
export const HARNESS_APPLICATION_NAME = 'harness';
/** Small, so that a few blocked queries fill a process's pool. */
export const DATABASE_POOL_SIZE = 4;

const SYSTEM_CLOCK = { now: () => new Date() };

/** One API process and one worker of the production build, on their own database and stand-ins. */
export async function startCluster() {
  const build = await createServerBuild();
  const database = await createTemporaryDatabase(readDatabaseUrl());
  await migrateDatabaseAt(database.url);

  const imagerySource = createScriptedSource();
  const messages: CaughtMessage[] = [];
  const standIns = {
    ...(await startStandIns({ imagerySource }, SYSTEM_CLOCK, (message) => messages.push(message))),
    s3: await startS3StandIn(),
  };
  const environment = {
    ...DEVELOPMENT_KEYS,
    ...getStandInEnvironment(standIns),
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: String(DATABASE_POOL_SIZE),
    PORT: '0',
    TIME_ZONE: findTimeZoneAtNoon(),
    FILE_STORE_BUCKET: 'photos',
    ARCHIVE_BUCKET: 'archive',
    S3_ENDPOINT: standIns.s3.url,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test',
    S3_TIMEOUT_MS: '3000',
  };
  const harnessUrl = new URL(database.url);
  harnessUrl.searchParams.set('application_name', HARNESS_APPLICATION_NAME);
  const settings = parseSettings({ ...environment, DATABASE_URL: harnessUrl.href });
  const services = createServices(settings, SYSTEM_CLOCK, createLogger('silent'), THREAD_URL);

  const processes: Record<Role, ServerProcess[]> = { api: [], worker: [] };
  let requestCount = 0;

  async function addProcess(role: Role) {
    processes[role].push(await startServerProcess(build.directory, role, environment));
  }

  function fetchRoundRobin(path: string, init: RequestInit) {
    requestCount += 1;
    const api = processes.api[requestCount % processes.api.length];
    if (!api) throw new Error('No API process is running');
    return fetch(api.url + path, init);
  }

  await Promise.all([addProcess('api'), addProcess('worker')]);
  return {
    services,
    standIns,
    imagerySource,
    /** Oldest first. */
    messages,
    addProcess,
    killOldestProcess: (role: Role) => processes[role].shift()?.kill(),
    createClient: (token?: string) =>
      createApiClient(producerRoutes, {
        baseUrl: '',
        fetch: fetchRoundRobin,
        token,
        timeoutMs: REQUEST_TIMEOUT_MS,
      }),
    stop: async () => {
      await Promise.all([...processes.api, ...processes.worker].map(({ kill }) => kill()));
      await stopStandIns(standIns);
      await services.pool.end();
      await database.drop();
      await build.remove();
    },
  };
}

/** The production clock cannot be set. At noon the climate check is due, and the day is stable. */
function findTimeZoneAtNoon() {
  return Intl.supportedValuesOf('timeZone').find(
    (timeZone) => new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' }) === '12',
  );
}
