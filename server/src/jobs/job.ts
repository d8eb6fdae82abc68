import type { JobName, JobPayloads } from './job-payloads';

/** Each pool has its own workers, so a backlog or a slow provider in one never delays another. */
export type WorkerPool =
  'general' | 'imagery' | 'fieldHistory' | 'zones' | 'weather' | 'alerts' | 'push' | 'files';

export interface Job<Payload> {
  pool: WorkerPool;
  /** A five-field cron expression in UTC, for a job that also starts on a schedule. */
  schedule?: string;
  /** Must be safe to run twice, also at the same time. A rejection is retried with backoff. */
  run: (payload: Payload) => Promise<void>;
}

export type Jobs<Names extends JobName = JobName> = { [Name in Names]: Job<JobPayloads[Name]> };
