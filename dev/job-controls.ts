import { setTimeout as sleep } from 'node:timers/promises';

import type { Database } from '@farm/server/db/database';
import { enqueueJob } from '@farm/server/jobs/enqueue-job';
import type { JobName } from '@farm/server/jobs/job-payloads';
import { sql } from 'kysely';

const POLL_INTERVAL_MS = 20;

/** Resolves when no job is due or running. A failed job that waits for its retry is neither. */
export async function waitForIdleQueue(db: Database): Promise<void> {
  // `now()` precedes the query's snapshot, in which a finished job's follow-up would not be due yet.
  const activeJobs = sql`
    select from graphile_worker.jobs
    where locked_at is not null or (run_at <= clock_timestamp() and attempts < max_attempts)
    limit 1`;
  while ((await activeJobs.execute(db)).rows.length > 0) await sleep(POLL_INTERVAL_MS);
}

/** Runs a scheduled job now, and resolves when all the work that it caused is done. */
export async function runScheduledJob(db: Database, name: JobName): Promise<void> {
  await enqueueJob(db, name, {});
  await waitForIdleQueue(db);
}
