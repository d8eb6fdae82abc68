import { type RawBuilder, sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { waitForBlockedQuery } from '../test/support/database-locks';
import { startTestServer } from '../test/support/test-server';
import { waitForIdleQueue } from './job-controls';

/** No worker has this task, so the job stays due. */
const ADD_JOB = sql`select graphile_worker.add_job('probe', job_key => 'probe', run_at => clock_timestamp())`;
const REMOVE_JOB = sql`select graphile_worker.remove_job('probe')`;

const server = await startTestServer();
const { db } = server.services;

afterAll(() => server.stop());

/** Commits `statement` after the next query of the queue has started, and before it reads. */
function commitDuringNextPoll(statement: RawBuilder<unknown>) {
  return db.transaction().execute(async (trx) => {
    // Unlike `lock table`, this locks the view without the tables that the workers read.
    await sql`alter view graphile_worker.jobs reset (security_barrier)`.execute(trx);
    await waitForBlockedQuery(server);
    await statement.execute(trx);
  });
}

test('waitForIdleQueue polls again for a job that was queued during its query', async () => {
  await ADD_JOB.execute(db);
  const idleQueue = waitForIdleQueue(db);

  await commitDuringNextPoll(ADD_JOB);

  await expect(commitDuringNextPoll(REMOVE_JOB)).resolves.toBeUndefined();
  await idleQueue;
});
