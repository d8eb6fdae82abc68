import type { JobName } from '@farm/server/jobs/job-payloads';
import { isSubset } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import { waitUntil } from '../wait-until';
import type { Cluster } from './cluster';

/** Holds the locks that `statement` takes until `action` ends. */
export function holdLocks(
  { services }: Cluster,
  statement: RawBuilder<unknown>,
  action: () => Promise<void>,
) {
  return services.db.transaction().execute(async (trx) => {
    await statement.execute(trx);
    await action();
  });
}

export async function listLockedJobs({ services }: Cluster) {
  const { rows } = await sql<{ name: JobName }>`
    select task_identifier as name from graphile_worker.jobs where locked_at is not null
  `.execute(services.db);
  return rows.map(({ name }) => name);
}

export function waitForRunningJobs(cluster: Cluster, names: JobName[]) {
  return waitUntil(`${names.join(', ')} are running`, async () =>
    isSubset(await listLockedJobs(cluster), names),
  );
}
