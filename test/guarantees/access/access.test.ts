import { ApiError } from '@farm/core/api/client-errors';
import { producerRoutes } from '@farm/core/api/route-table';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { readOwnedRows } from '../../support/owned-rows';
import { createRectangle } from '../../support/test-fields';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createOwnedRecords, type OwnedRecords } from './owned-records';
import { producerCases } from './producer-cases';

const EXPECTED_OUTCOMES = {
  public: { nobody: 'success', other: 'success' },
  signedIn: { nobody: 'unauthenticated', other: 'success' },
  owned: { nobody: 'unauthenticated', other: 'notFound' },
};

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  const polygon = createRectangle();
  const patches = [{ widthPx: 5, heightPx: 2, index: 0.4 }];
  server.scriptedImagery.addScene({ polygon, capturedAt: '2026-06-08T08:40:00Z' });
  server.scriptedImagery.addScene({ polygon, capturedAt: '2026-06-13T08:40:00Z', patches });
});
afterAll(() => server.stop());

test('every route has an access case', () => {
  expect(Object.keys(producerCases).sort()).toEqual(Object.keys(producerRoutes).sort());
});

describe.each(Object.entries(producerCases))('%s', (routeName, { scope, buildInput }) => {
  const expected = EXPECTED_OUTCOMES[scope];
  let records: OwnedRecords;

  beforeAll(async () => {
    records = await createOwnedRecords(server);
  });

  async function callRoute(token?: string) {
    const input = await buildInput?.(records, server);
    try {
      return { outcome: 'success', result: await server.createClient(token)[routeName](input) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { outcome: error.problem.code };
    }
  }

  test(`answers nobody with ${expected.nobody}`, async () => {
    expect((await callRoute()).outcome).toBe(expected.nobody);
  });

  test(`answers another producer with ${expected.other}, isolated from the owner's records`, async () => {
    const ownerId = records.owner.profile.id;
    const rowsBefore = await readOwnedRows(server, ownerId);

    const { outcome, result = null } = await callRoute((await server.signUp()).token);

    expect(outcome).toBe(expected.other);
    expect(records.ids.filter((id) => JSON.stringify(result).includes(id))).toEqual([]);
    expect(await readOwnedRows(server, ownerId)).toEqual(rowsBefore);
  });

  // Last, because the owner's call may delete the records.
  test('answers the owner with success', async () => {
    expect((await callRoute(records.owner.token)).outcome).toBe('success');
  });
});
