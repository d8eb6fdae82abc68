import { EventEmitter } from 'node:events';

import type { WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Database } from '../db/database';
import type { Jobs } from './job';

// Graphile Worker keeps a dead runner's jobs locked for four hours. A live runner holds one
// connection that listens for new jobs, so PostgreSQL's list of connections shows who is alive.

/** Runner events that name the listening connection after the id with which it locks jobs. */
export function createLivenessEvents(log: Logger): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client, workerPool }) => {
    // After the runner's own LISTEN, because a client runs one query at a time.
    client.once('drain', () => {
      client
        .query(`select set_config('application_name', $1, false)`, [workerPool.id])
        .catch((error: unknown) => log.warn({ err: error }, 'Naming the job listener failed'));
    });
  });
  return events;
}

export function createQueueJobs(db: Database): Jobs<'unlockAbandonedJobs'> {
  return {
    unlockAbandonedJobs: {
      pool: 'general',
      schedule: '* * * * *',
      run: () => unlockAbandonedJobs(db),
    },
  };
}

/**
 * Includes a runner that reconnected after it locked a job, because the reply that held the job may
 * have been lost. If it was not, the job runs twice, which is safe.
 */
async function unlockAbandonedJobs(db: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_by is not null and not exists (
        select from pg_stat_activity
        where application_name = locked_by and backend_start <= locked_at
      )
    ))`.execute(db);
}
