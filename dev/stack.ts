import { createApi } from '@farm/server/api';
import { createLogger } from '@farm/server/entry/create-logger';
import { createServices } from '@farm/server/entry/create-services';
import { serveBackOffice } from '@farm/server/http/serve-back-office';
import type { Jobs } from '@farm/server/jobs/job';
import { parseSettings } from '@farm/server/settings';
import { startWorker } from '@farm/server/worker';

import { createAdjustableClock } from './adjustable-clock';
import type { Environment } from './environment';
import type { CaughtMessage, MessageListener } from './stand-ins/caught-message';
import {
  getStandInEnvironment,
  type StandInData,
  startStandIns,
  stopStandIns,
} from './stand-ins/stand-ins';
import { THREAD_URL } from './thread-url';

/** Keys that protect nothing but development data. */
export const DEVELOPMENT_KEYS: Environment = {
  NATIONAL_ID_KEYS: Buffer.alloc(32, 'development-only').toString('base64'),
  HASH_KEY: 'development-hash-key-not-for-production',
};

interface StackOptions extends StandInData {
  /** A migrated database. */
  databaseUrl: string;
  /** Starts the clock here, and switches job schedules off. */
  now?: string;
  /** Server settings that override the stand-ins' addresses and the defaults. */
  environment?: Environment;
  /** A build of the back office, which the API then serves as it does in production. */
  backOfficeDirectory?: string;
  /** A built entry point for the threads. Without it, each thread compiles the source. */
  threadUrl?: string;
  onMessage?: MessageListener;
  writeLogLine: (line: string) => void;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the stand-ins and the worker in this process. The API takes requests after `listen`. */
export async function startStack(options: StackOptions) {
  const clock = createAdjustableClock(options.now);
  const messages: CaughtMessage[] = [];
  const standIns = await startStandIns(options, clock, (message) => {
    messages.unshift(message);
    options.onMessage?.(message);
  });

  const settings = parseSettings({
    ...DEVELOPMENT_KEYS,
    ...getStandInEnvironment(standIns),
    ...options.environment,
    DATABASE_URL: options.databaseUrl,
  });
  const log = createLogger(settings.LOG_LEVEL, { write: options.writeLogLine });
  const services = createServices(settings, clock, log, new URL(options.threadUrl ?? THREAD_URL));

  const api = await createApi(services);
  if (options.backOfficeDirectory)
    await serveBackOffice(api, options.backOfficeDirectory, settings);
  const runner = await startWorker(services, options.now ? omitSchedules : undefined);

  return {
    /** Resolves to the API's URL. Port 0 lets the system choose. */
    listen: (port: number) => api.listen({ host: settings.HOST, port }),
    clock,
    services,
    standIns,
    /** Newest first. */
    messages,
    stop: async () => {
      // Stand-ins stop first, which ends the requests that running jobs are waiting on.
      await stopStandIns(standIns);
      await Promise.all([api.close(), runner.stop()]);
      await services.pool.end();
    },
  };
}

function omitSchedules(jobs: Jobs): Jobs {
  const entries = Object.entries(jobs).map(([name, job]) => [
    name,
    { ...job, schedule: undefined },
  ]);
  return Object.fromEntries(entries) as Jobs;
}
