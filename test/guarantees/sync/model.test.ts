import { HOUR_MS } from '@farm/core/calendar/durations';
import { chunk, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createTestField } from '../../support/test-fields';
import { startTestServer, type TestServer } from '../../support/test-server';
import { generateSteps } from './model-steps';
import { expectModelActivities, startModelledPhone } from './modelled-phone';
import { createServerModel } from './server-model';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 10);
const CONCURRENT_SEQUENCE_COUNT = 5;

const FIELDS_CREATED_AT = '2026-06-01T09:00:00Z';
/** 22:30 in Istanbul, so that a short step crosses its midnight and not that of UTC. */
const FIRST_STEP_AT = '2026-06-01T19:30:00Z';
/** Concurrent sequences share the server's clock, so it stays after every time of entry. */
const WRITES_ARRIVE_AT = '2026-07-15T09:00:00Z';
const STEP_DURATION_MS = 1000;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  // The outbox's timer would send at moments that the seed does not determine.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});

afterAll(async () => {
  vi.useRealTimers();
  await server.stop();
});

async function createAccount() {
  const producer = await server.signUp();
  const fields = [
    await createTestField(producer),
    await createTestField(producer, { name: 'Upper field' }),
  ];
  return { ...producer, fieldIds: fields.map(({ id }) => id) };
}

async function runSequence(
  seed: number,
  { api, contact, fieldIds }: Awaited<ReturnType<typeof createAccount>>,
) {
  let nowMs = Date.parse(FIRST_STEP_AT);
  const serverModel = createServerModel(fieldIds);
  const options = { server, serverModel, contact, clock: { now: () => new Date(nowMs) } };
  const phones = [await startModelledPhone(options), await startModelledPhone(options)];

  const accountSteps = {
    advanceClock: ({ hours }) => void (nowMs += hours * HOUR_MS),
    deleteField: async () => {
      const id = fieldIds[1];
      if (serverModel.fieldIds.has(id)) await api.deleteField({ params: { id } });
      serverModel.deleteField(id);
    },
  };
  const finalSteps = [{ type: 'setNetwork', network: 'online' }, { type: 'refresh' }].flatMap(
    (step) => phones.map((_phone, phoneIndex) => ({ ...step, phoneIndex })),
  );

  for (const [index, step] of [...generateSteps(seed), ...finalSteps].entries()) {
    const { steps, flush, expectModelState } = phones[step.phoneIndex];
    const runStep = { ...steps, ...accountSteps }[step.type];
    nowMs += STEP_DURATION_MS;
    await labelFailure(`Seed ${seed}, step ${index} ${JSON.stringify(step)}`, async () => {
      await runStep({ ...step, note: `Step ${index}` });
      await flush();
      await expectModelState();
    });
  }

  await labelFailure(`Seed ${seed}, final state`, async () => {
    const expectedActivities = [...serverModel.activities.values()];
    const pages = await Promise.all(
      [...serverModel.fieldIds].map((id) => api.listActivities({ params: { id }, query: {} })),
    );
    expectModelActivities(
      pages.flatMap(({ items }) => items),
      expectedActivities,
    );
    expect((await api.getScore()).points).toBe(serverModel.getPoints());

    for (const { phone, listActivities } of phones) {
      const { outbox } = phone.getSession();
      for (const { refusedWrite } of phone.listUnsentRecords())
        await outbox.discardRecord(refusedWrite.recordKey);
      expectModelActivities(await listActivities(), expectedActivities);
      phone.kill();
    }
  });
}

async function labelFailure(label: string, action: () => Promise<void>) {
  try {
    await action();
  } catch (cause) {
    throw new Error(label, { cause });
  }
}

const seedBatches = chunk(
  range(FIRST_SEED, FIRST_SEED + SEQUENCE_COUNT),
  CONCURRENT_SEQUENCE_COUNT,
);

test.for(seedBatches.map((seeds) => ({ seeds })))(
  'two phones, the server and the model agree on seeds $seeds',
  async ({ seeds }) => {
    server.clock.set(FIELDS_CREATED_AT);
    const accounts = await Promise.all(seeds.map(createAccount));
    server.clock.set(WRITES_ARRIVE_AT);

    const sequences = seeds.map((seed, index) => runSequence(seed, accounts[index]));
    // After a failure, the others must end before the next test sets the clock.
    await Promise.allSettled(sequences);
    await Promise.all(sequences);
  },
);
