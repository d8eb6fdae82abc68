import { MINUTE_MS } from '@farm/core/calendar/durations';
import { withTimeout } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { insertFieldsInPlaces } from '../../../../bench/alerts/insert-fields';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import { listInbox, putWeather } from '../../../../test/support/test-notifications';
import { resetImagery } from '../../../../test/support/test-scenes';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { locateFields } from './field-locations';

const SWEEP_INTERVAL_MS = 15 * MINUTE_MS;
const LOCK_TIMEOUT_MS = 10_000;
const FROST = { time: ['2026-06-18'], temperature_2m_min: [-2] };

let server: TestServer;
let producer: TestProducer;
beforeAll(async () => {
  server = await startTestServer();
  producer = await server.signUp();
});
beforeEach(async () => {
  await resetImagery(server, '2026-06-15T06:00:00+03:00');
  await server.services.db.deleteFrom('checkedDays').execute();
  await server.services.db.deleteFrom('checkedLocations').execute();
  await server.services.db.deleteFrom('weatherSquares').execute();
  await putWeather(server, FROST);
  server.standIns.weather.setFault(undefined);
  server.standIns.weather.requestUrls.length = 0;
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

function runSweep() {
  return server.runJob('sweepAlerts');
}

function runNextSweep() {
  server.advanceClock(SWEEP_INTERVAL_MS);
  return runSweep();
}

async function listTitles() {
  return (await listInbox(producer)).map(({ title }) => title);
}

async function countAllAlerts() {
  return (await server.services.db.selectFrom('notifications').select('id').execute()).length;
}

function countForecastRequests() {
  return server.standIns.weather.requestUrls.filter((url) => url.includes('forecast')).length;
}

describe('the scheduled check of one field', () => {
  beforeEach(async () => {
    await createTestField(producer);
  });

  it.each([
    { name: "waits for the bank's morning", time: '05:45', expected: [] },
    { name: 'runs at 06:00', time: '06:00', expected: ['Frost alert'] },
    { name: 'catches up after downtime', time: '17:15', expected: ['Frost alert'] },
  ])('$name', async ({ time, expected }) => {
    server.clock.set(`2026-06-15T${time}:00+03:00`);

    await runSweep();

    expect(await listTitles()).toEqual(expected);
  });

  it('runs once a day', async () => {
    for (const time of ['15T06:00', '15T14:00', '16T06:00']) {
      server.clock.set(`2026-06-${time}:00+03:00`);
      await runSweep();
    }

    expect(countForecastRequests()).toBe(2);
  });

  it.each([
    { name: 'a 429', fault: { kind: 'status', status: 429, urlPattern: /forecast/ } },
    { name: 'truncated JSON', fault: { kind: 'truncate', urlPattern: /forecast/ } },
    {
      name: 'a failed elevation lookup',
      fault: { kind: 'status', status: 500, urlPattern: /elevation/ },
    },
  ] as const)('is retried after $name', async ({ fault }) => {
    server.standIns.weather.setFault(fault);
    await runSweep();
    expect(await listTitles()).toEqual([]);
    server.standIns.weather.setFault(undefined);

    await runNextSweep();

    expect(await listTitles()).toEqual(['Frost alert']);
  });

  it('does not take an outdated mild forecast for "no hazard"', async () => {
    await putWeather(server, { time: [] });
    server.clock.set('2026-06-15T01:00:00+03:00');
    await server.sendRequest('GET', '/weather/forecast?lat=37.6&lon=32.8', producer);
    server.clock.set('2026-06-15T06:00:00+03:00');
    server.standIns.weather.setDaily(FROST);
    server.standIns.weather.setFault({ kind: 'status', status: 503 });
    await runSweep();
    server.standIns.weather.setFault(undefined);

    await runNextSweep();

    expect(countForecastRequests()).toBe(3);
    expect(await listTitles()).toEqual(['Frost alert']);
  });

  it('alerts for what a partly null forecast shows, and asks again for the rest', async () => {
    await putWeather(server, { ...FROST, temperature_2m_min: [null], precipitation_sum: [40] });
    await runSweep();
    server.standIns.weather.setDaily(FROST);

    await runNextSweep();

    expect(await listTitles()).toEqual(['Frost alert', 'Heavy rain alert']);
  });
});

it('alerts a field that was redrawn in a new place after an earlier check', async () => {
  const field = await createTestField(producer);
  await putWeather(server, { time: [] });
  await runSweep();
  const polygon = createRectangle({ longitude: 35, latitude: 39 });
  await producer.api.updateField({ params: field, body: { polygon } });
  server.clock.set('2026-06-16T06:00:00+03:00');
  await putWeather(server, FROST);

  await runSweep();

  expect(await listTitles()).toEqual(['Frost alert']);
});

it('locates fields without waiting for a deletion, with which it could deadlock', async () => {
  const { id } = await createTestField(producer);
  await server.settle();

  const isComplete = await server.services.db.transaction().execute(async (trx) => {
    await trx.deleteFrom('fields').where('id', '=', id).execute();
    return withTimeout(() => locateFields(server.services), LOCK_TIMEOUT_MS);
  });

  expect(isComplete).toBe(true);
});

describe('the scheduled check of 500 fields in 250 places', () => {
  beforeEach(() => insertFieldsInPlaces(server.services.db, { placeCount: 250, fieldCount: 500 }));

  it('makes one request for every 50 places', async () => {
    await runSweep();

    expect(countForecastRequests()).toBe(5);
    expect(await countAllAlerts()).toBe(500);
  });

  it('alerts the other places when the first request fails', async () => {
    vi.spyOn(server.services.weather, 'fetchForecast').mockRejectedValueOnce(new Error('Timeout'));

    await runSweep();

    expect(await countAllAlerts()).toBe(400);
  });

  it('retries only the places that failed', async () => {
    vi.spyOn(server.services.weather, 'fetchForecast').mockRejectedValueOnce(new Error('Timeout'));
    await runSweep();
    server.standIns.weather.requestUrls.length = 0;
    server.clock.set('2026-06-15T12:00:00+03:00');

    await runSweep();

    expect(countForecastRequests()).toBe(1);
    expect(await countAllAlerts()).toBe(500);
  });

  it('leaves no located field for a retry to read', async () => {
    server.standIns.weather.setFault({ kind: 'status', status: 429, urlPattern: /forecast/ });

    await runSweep();

    expect(await server.services.db.selectFrom('newFieldCenters').selectAll().execute()).toEqual(
      [],
    );
  });

  it('stops asking a provider that fails three times in a row', async () => {
    server.standIns.weather.setFault({ kind: 'status', status: 429, urlPattern: /forecast/ });

    await runSweep();

    expect(countForecastRequests()).toBe(3);
  });
});
