import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { JobName, JobPayloads } from './job-payloads';

// The backoff is exponential, so the last attempt comes about 3.5 hours after the first.
const MAX_ATTEMPTS = 10;

export interface EnqueueOptions {
  /** A waiting job with the same key is replaced instead of doubled. */
  key?: string;
  /** Lower runs first. The default is 0. */
  priority?: number;
  /** In real time, whatever the business clock says. */
  delaySeconds?: number;
}

/** Given a transaction, the job commits or rolls back with it. */
export async function enqueueJob<Name extends JobName>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
  { key, priority = 0, delaySeconds = 0 }: EnqueueOptions = {},
): Promise<void> {
  const addJob = sql<{ id: number | null }>`
    select id from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}),
      max_attempts => ${MAX_ATTEMPTS},
      job_key => ${key ?? null},
      priority => ${priority}
    )`;
  // add_job adds nothing when a worker takes the job with the same key during the call.
  let jobId;
  do {
    jobId = (await addJob.execute(db)).rows[0]?.id;
  } while (jobId === null);
}
