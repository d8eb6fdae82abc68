import { randomUUID } from 'node:crypto';

import { splitFieldBatch } from '@farm/core/fields/field-batch';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createRadialRing } from '../../../../test/support/boundary-files';
import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import {
  buildFieldInput,
  createRectangle,
  createTestField,
} from '../../../../test/support/test-fields';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { lockFields } from './field-revisions';

let server: TestServer;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  producer = await server.signUp();
});
afterAll(() => server.stop());

function buildFields(count: number, overrides = {}) {
  return range(count).map((index) =>
    buildFieldInput({ id: randomUUID(), name: `Parcel ${index}`, ...overrides }),
  );
}

function saveFields(fields: ReturnType<typeof buildFields>) {
  return producer.api.createFields({ body: { fields } });
}

async function countFields() {
  return (await producer.api.listFields()).length;
}

test('a repeated batch changes nothing', async () => {
  const fields = buildFields(3);
  const [firstReply, secondReply] = await Promise.all([saveFields(fields), saveFields(fields)]);
  expect(secondReply.map(({ createdAt }) => createdAt)).toEqual(
    firstReply.map(({ createdAt }) => createdAt),
  );
  expect(await countFields()).toBe(3);
});

test('an edited repeat of a batch does not deadlock with a job that locks its fields', async () => {
  const [lowerId, higherId] = [randomUUID(), randomUUID()].sort();
  const fields = [higherId, lowerId].map((id) => buildFieldInput({ id }));
  await saveFields(fields);
  await server.settle();

  const { repeat } = await server.services.db.transaction().execute(async (trx) => {
    await lockFields(trx, [lowerId]);
    const repeat = saveFields(fields.map((field) => ({ ...field, irrigated: true })));
    await waitForBlockedQuery(server);
    await lockFields(trx, [higherId]);
    return { repeat };
  });

  expect(await repeat).toMatchObject([{ irrigated: true }, { irrigated: true }]);
});

test('a batch earns the points of fields added one by one', async () => {
  const other = await server.signUp();
  await createTestField(other);
  await createTestField(other);
  await saveFields(buildFields(2));
  expect((await producer.api.getScore()).points).toBe((await other.api.getScore()).points);
});

test.each([
  ['a sowing date years ahead', 'invalidInput', buildFields(1, { sowingDate: '2030-01-01' })],
  ['a repeated id', 'invalidInput', buildFields(2, { id: randomUUID() })],
  [
    'over 20,000 ha',
    'totalAreaTooLarge',
    buildFields(23, { polygon: createRectangle({ widthM: 3000, heightM: 3000 }) }),
  ],
])('a batch with %s is refused as a whole', async (_cause, code, fields) => {
  await expect(saveFields([...buildFields(1), ...fields])).rejects.toMatchObject({
    problem: { code },
  });
  expect(await countFields()).toBe(0);
});

test('500 detailed boundaries are split into requests of under 1 MB', () => {
  const fields = buildFields(500, {
    polygon: { type: 'Polygon', coordinates: [createRadialRing(100)] },
  });
  const batches = splitFieldBatch(fields);
  const byteCounts = batches.map((batch) => JSON.stringify({ fields: batch }).length);
  expect(batches.flat()).toEqual(fields);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1024 * 1024);
});

test('one request saves 500 fields, and answers in their order', async () => {
  const fields = buildFields(500);
  const savedFields = await saveFields(fields);
  expect(savedFields.map(({ name }) => name)).toEqual(fields.map(({ name }) => name));
});
