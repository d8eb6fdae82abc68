import { DAY_MS } from '@farm/core/calendar/durations';
import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import type { Logger } from 'pino';

import { createPool } from '../db/database';
import type { Services } from '../services';
import { createLivenessEvents } from './abandoned-jobs';
import type { Job, Jobs, WorkerPool } from './job';
import { superviseRunner } from './supervise-runner';

const CONCURRENCY: Record<WorkerPool, number> = {
  general: 4,
  imagery: 2,
  fieldHistory: 4,
  zones: 4,
  weather: 2,
  alerts: 1,
  push: 1,
  files: 2,
};

/** One listens for each worker pool, and the other three fetch and complete jobs. */
const QUEUE_CONNECTION_COUNT = Object.keys(CONCURRENCY).length + 3;

// Each tick replaces the waiting job, so at the default priority it could starve behind a backlog.
const SCHEDULED_JOB_PRIORITY = -1;

// A schedule that fell due within this period while no worker ran is caught up, once.
const SCHEDULE_BACKFILL_MS = DAY_MS;

export interface JobRunner {
  /** Resolves when the running jobs have finished. */
  stop: () => Promise<void>;
}

export async function startJobRunner(
  { settings, log }: Pick<Services, 'settings' | 'log'>,
  jobs: Jobs,
): Promise<JobRunner> {
  const pool = createPool(settings.DATABASE_URL, QUEUE_CONNECTION_COUNT, log);
  const namedJobs = Object.entries(jobs) as [string, Job<unknown>][];
  const runners = await Promise.all(
    Object.entries(CONCURRENCY).map(([workerPool, concurrency]) => {
      const poolJobs = namedJobs.filter(([, job]) => job.pool === workerPool);
      return superviseRunner(log, () => startRunner({ pool, log }, poolJobs, concurrency));
    }),
  );
  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
      await pool.end();
    },
  };
}

function startRunner(
  { pool, log }: Pick<Services, 'pool' | 'log'>,
  jobs: [string, Job<unknown>][],
  concurrency: number,
) {
  return run({
    pgPool: pool,
    concurrency,
    noHandleSignals: true,
    logger: createWorkerLogger(log),
    events: createLivenessEvents(log),
    taskList: Object.fromEntries<Task>(jobs.map(([name, job]) => [name, job.run])),
    parsedCronItems: parseCronItems(jobs.flatMap(([name, job]) => toCronItems(name, job))),
    // Only in batch mode does the library wait for a job's outcome to be stored before it stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

function toCronItems(name: string, { schedule }: Job<unknown>) {
  if (schedule === undefined) return [];
  const options = {
    backfillPeriod: SCHEDULE_BACKFILL_MS,
    jobKey: name,
    priority: SCHEDULED_JOB_PRIORITY,
  };
  return [{ task: name, match: schedule, options }];
}

function createWorkerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level: string, message) => {
    const fields = { job: scope.taskIdentifier };
    if (level === 'error') log.error(fields, message);
    else if (level === 'warning') log.warn(fields, message);
    else log.debug(fields, message);
  });
}
