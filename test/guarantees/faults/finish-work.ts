import { enqueueJob } from '@farm/server/jobs/enqueue-job';
import type { JobName } from '@farm/server/jobs/job-payloads';
import { createWorkerJobs } from '@farm/server/worker';
import { sql } from 'kysely';

import { waitForIdleQueue } from '../../../dev/job-controls';
import { listLockedJobs } from '../../support/cluster/barriers';
import type { Cluster } from '../../support/cluster/cluster';
import { listUnfinishedWork } from '../../support/cluster/results';
import { waitUntil } from '../../support/wait-until';

/** Every 1 to 10 minutes. */
const FREQUENT_SCHEDULE_PATTERN = /^\*(\/([2-9]|10))? \* \* \* \*$/;

/** Keeps the real time from starting jobs. Workers skip each tick before `last_execution`. */
export async function disableSchedules({ services }: Cluster) {
  // One row at a time, which cannot deadlock with a worker that is registering its schedules.
  for (const name of Object.keys(createWorkerJobs(services))) {
    await sql`
      insert into graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
      values (${name}, now(), now() + interval '1 day')
      on conflict (identifier) do update set last_execution = excluded.last_execution
    `.execute(services.db);
  }
}

/** Stands for the passing of minutes: ends every timeout, and starts the frequent sweeps. */
export function finishWork(cluster: Cluster, beforeSweeps?: () => Promise<unknown>) {
  const { db } = cluster.services;
  const sweepNames = Object.entries(createWorkerJobs(cluster.services))
    .filter(([, { schedule = '' }]) => FREQUENT_SCHEDULE_PATTERN.test(schedule))
    .map(([name]) => name as JobName);

  return waitUntil('the tables show no unfinished work', async () => {
    await beforeSweeps?.();
    await endRunningJobs(cluster);
    await expireClaims(cluster);
    for (const name of sweepNames) await enqueueJob(db, name, {}, { key: name });
    await waitForIdleQueue(db);
    return (await listUnfinishedWork(cluster)).length === 0;
  });
}

/** Fails what hangs and unlocks what is abandoned, but starts no sweep of a feature's tables. */
export function endRunningJobs(cluster: Cluster) {
  const { db } = cluster.services;
  const { imagery, weather, soil, push, s3 } = cluster.standIns;
  return waitUntil('no job is locked', async () => {
    for (const standIn of [imagery, weather, soil, push, s3]) standIn.dropHangingRequests();
    await db.deleteFrom('fetchLeases').execute();
    await enqueueJob(db, 'unlockAbandonedJobs', {});
    return (await listLockedJobs(cluster)).every((name) => name === 'unlockAbandonedJobs');
  });
}

async function expireClaims({ services: { db } }: Cluster) {
  await sql`update field_imagery set history_due_at = now() where history_due_at > now()`.execute(
    db,
  );
  // A push that is being sent would go out twice.
  await sql`
    update pushes set retry_at = null where retry_at is not null and not exists (
      select from graphile_worker.jobs where task_identifier = 'sendPushes' and locked_at is not null
    )`.execute(db);
}
