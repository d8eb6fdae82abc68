import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Job, Jobs, WorkerPool } from './job';
import { superviseRunner } from './supervise-runner';

const CONCURRENCY: Record<WorkerPool, number> = {
  general: 4,
  imagery: 2,
  fieldHistory: 4,
  weather: 2,
  push: 1,
};

// A schedule that fell due within this period while no worker ran is caught up, once.
const SCHEDULE_BACKFILL_MS = 24 * 60 * 60_000;

export interface JobRunner {
  /** Resolves when the running jobs have finished. */
  stop: () => Promise<void>;
}

interface RunnerServices {
  pool: Pool;
  log: Logger;
}

export async function startJobRunner(services: RunnerServices, jobs: Jobs): Promise<JobRunner> {
  const namedJobs = Object.entries(jobs) as [string, Job<unknown>][];
  const runners = await Promise.all(
    Object.entries(CONCURRENCY).map(([workerPool, concurrency]) => {
      const poolJobs = namedJobs.filter(([, job]) => job.pool === workerPool);
      return superviseRunner(services.log, () => startRunner(services, poolJobs, concurrency));
    }),
  );
  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}

function startRunner(
  { pool, log }: RunnerServices,
  jobs: [string, Job<unknown>][],
  concurrency: number,
) {
  return run({
    pgPool: pool,
    concurrency,
    noHandleSignals: true,
    logger: createWorkerLogger(log),
    taskList: Object.fromEntries<Task>(jobs.map(([name, job]) => [name, job.run])),
    parsedCronItems: parseCronItems(jobs.flatMap(([name, job]) => toCronItems(name, job))),
    // Only in batch mode does the library wait for a job's outcome to be stored before it stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

function toCronItems(name: string, { schedule }: Job<unknown>) {
  if (schedule === undefined) return [];
  const options = { backfillPeriod: SCHEDULE_BACKFILL_MS, jobKey: name };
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
