import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@farm/core/calendar/durations';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { enqueueFieldJob, runFieldJob } from './field-jobs';

const FIRST_FIELD_IDS = [randomUUID()];
const SECOND_FIELD_IDS = [randomUUID()];

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.services.db.deleteFrom('fieldBatches').execute();
});
afterAll(() => server.stop());

/** Returns the job's payload. The delay keeps the worker from running it. */
async function enqueueDelayedJob(fieldIds: string[]) {
  const options = { key: 'shared', delaySeconds: 3600 };
  await server.services.db
    .transaction()
    .execute((trx) => enqueueFieldJob(trx, 'updateZones', fieldIds, options));
  const [batch] = await listBatches();
  return { batchId: batch.id };
}

function listBatches() {
  return server.services.db.selectFrom('fieldBatches').select(['id', 'fieldIds']).execute();
}

function backdateBatches() {
  const queuedAt = new Date(Date.now() - 2 * DAY_MS);
  return server.services.db.updateTable('fieldBatches').set({ queuedAt }).execute();
}

test('a finished job leaves no batch', async () => {
  const payload = await enqueueDelayedJob(FIRST_FIELD_IDS);

  await runFieldJob(server.services.db, payload, () => Promise.resolve());

  expect(await listBatches()).toEqual([]);
});

test('the retry of a failed job gets its fields', async () => {
  const payload = await enqueueDelayedJob(FIRST_FIELD_IDS);
  const processFields = vi.fn().mockRejectedValueOnce(new Error('Connection lost'));
  await expect(runFieldJob(server.services.db, payload, processFields)).rejects.toThrow();

  await runFieldJob(server.services.db, payload, processFields);

  expect(processFields).toHaveBeenNthCalledWith(2, FIRST_FIELD_IDS);
});

test('a job that is replaced while it runs leaves the batch of its replacement', async () => {
  const payload = await enqueueDelayedJob(FIRST_FIELD_IDS);

  await runFieldJob(server.services.db, payload, async () => {
    await enqueueDelayedJob(SECOND_FIELD_IDS);
  });

  expect(await listBatches()).toMatchObject([{ fieldIds: SECOND_FIELD_IDS }]);
});

test('the sweep deletes a batch whose job has not succeeded in two days', async () => {
  await enqueueDelayedJob(FIRST_FIELD_IDS);
  await backdateBatches();

  await server.runJob('sweepZones');

  expect(await listBatches()).toEqual([]);
});

test('the sweep keeps a batch that has just replaced an abandoned one', async () => {
  await enqueueDelayedJob(FIRST_FIELD_IDS);
  await backdateBatches();
  await enqueueDelayedJob(SECOND_FIELD_IDS);

  await server.runJob('sweepZones');

  expect(await listBatches()).toMatchObject([{ fieldIds: SECOND_FIELD_IDS }]);
});
