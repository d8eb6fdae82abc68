import { MINUTE_MS } from '@farm/core/calendar/durations';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { sendControlRequest } from '../../test/support/control-request';
import { startTestServer, type TestServer } from '../../test/support/test-server';
import { createFieldWithZone } from '../../test/support/test-zones';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('accepts a JSON content type without a body', async () => {
  expect((await sendControlRequest(server, 'POST', '/settle')).status).toBe(200);
});

test('an imagery run closes an expired zone without a new pass', async () => {
  const field = await createFieldWithZone(server, { sowingDate: '2026-06-14' });

  await sendControlRequest(server, 'PUT', '/clock', { now: '2026-07-12T09:00:00Z' });
  await sendControlRequest(server, 'POST', '/run/imagery');

  expect(await field.listZones()).toMatchObject([{ closedReason: 'expired' }]);
});

test('moving the clock forwards by an hour ends the hourly limit on codes', async () => {
  const body = { contact: 'producer@farm.example' };
  const requestCode = () => server.sendRequest('POST', '/auth/otp', { body });
  await Promise.all(Array.from({ length: 5 }, requestCode));

  const now = new Date(server.clock.now().getTime() + 61 * MINUTE_MS);
  await sendControlRequest(server, 'PUT', '/clock', { now });

  expect((await requestCode()).status).toBe(202);
});

test('setting the weather ends the hourly limit on provider calls', async () => {
  const { token, api } = await server.signUp();
  await api.getWeatherForecast({ query: { lat: 39, lon: 33 } });
  await server.services.db.updateTable('rateLimits').set({ points: 10_000 }).execute();

  await sendControlRequest(server, 'PUT', '/weather', { daily: { time: [] } });

  const response = await server.sendRequest('GET', '/weather/forecast?lat=39&lon=33', { token });
  expect(response.status).toBe(200);
});
