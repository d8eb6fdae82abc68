import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Job, Jobs, WorkerPool } from './job';

const CONCURRENCY: Record<WorkerPool, number> = {
  general: 4,
  imagery: 2,
  fieldHistory: 4,
  weather: 2,
};

// A schedule that fell due within this period while no worker ran is caught up, once.
const SCHEDULE_BACKFILL_MS = 24 * 60 * 60_000;

export interface JobRunner {
  /** Resolves when the running jobs have finished. */
  stop: () => Promise<void>;
}

export async function startJobRunner(
  services: { pool: Pool; log: Logger },
  jobs: Jobs,
): Promise<JobRunner> {
  const namedJobs = Object.entries(jobs) as [string, Job<unknown>][];
  const runners = await Promise.all(
    Object.entries(CONCURRENCY).map(([workerPool, concurrency]) => {
      const poolJobs = namedJobs.filter(([, job]) => job.pool === workerPool);
      return run({
        pgPool: services.pool,
        concurrency,
        noHandleSignals: true,
        logger: createWorkerLogger(services.log),
        taskList: Object.fromEntries<Task>(poolJobs.map(([name, job]) => [name, job.run])),
        parsedCronItems: parseCronItems(poolJobs.flatMap(([name, job]) => toCronItems(name, job))),
      });
    }),
  );
  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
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
