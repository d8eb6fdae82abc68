import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../test/support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

test('concurrent opens on one day earn one point', async () => {
  const { api } = await server.signUp();

  await Promise.all([api.recordDailyOpen(), api.recordDailyOpen(), api.recordDailyOpen()]);

  expect(await api.getScore()).toMatchObject({ points: 1 });
});

test('an open with a JSON content type and no body is accepted', async () => {
  const { token } = await server.signUp();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  const response = await fetch(`${server.apiUrl}/score/open`, { method: 'POST', headers });

  expect(response.status).toBe(200);
});

test("an open after midnight in the bank's time zone earns another point", async () => {
  const { api } = await server.signUp();
  await api.recordDailyOpen();

  server.clock.set('2026-06-15T21:00:00Z');

  expect(await api.recordDailyOpen()).toMatchObject({ points: 2 });
});
