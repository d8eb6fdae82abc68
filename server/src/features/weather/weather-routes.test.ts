import { HOUR_MS } from '@farm/core/calendar/durations';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { startTestServer, type TestProducer } from '../../../../test/support/test-server';

const POSITION = { lat: 39.1, lon: 33.4 };
const FOUR_HOURS_MS = 4 * HOUR_MS;

const server = await startTestServer();
const { weather } = server.standIns;
const { api, token } = await server.signUp();

beforeEach(async () => {
  server.clock.set(new Date('2026-06-15T09:00:00Z'));
  weather.setFault(undefined);
  weather.setDaily({ time: [] });
  await deleteStoredWeather(server.services.db);
});
afterAll(() => server.stop());

const getForecast = () => api.getWeatherForecast({ query: POSITION });
const getHistory = (start: string, end: string) =>
  api.getWeatherHistory({ query: { ...POSITION, start, end } });

test('the forecast has 7 days from today', async () => {
  const { daily } = await getForecast();

  expect(daily.time).toEqual([15, 16, 17, 18, 19, 20, 21].map((day) => `2026-06-${day}`));
});

test('the highest valid latitude has a forecast', async () => {
  const { daily } = await api.getWeatherForecast({ query: { lat: 90, lon: 0 } });

  expect(daily.time).toHaveLength(7);
});

test("history has the provider's values, with nulls kept", async () => {
  const daily = {
    time: ['2024-03-01', '2024-03-02'],
    temperature_2m_max: [12.4, null],
    temperature_2m_min: [-1.8, 0],
    precipitation_sum: [3.2, null],
    et0_fao_evapotranspiration: [1.1, null],
  };
  weather.setDaily(daily);

  expect(await getHistory('2024-03-01', '2024-03-02')).toMatchObject({
    latitude: 39.1,
    longitude: 33.4,
    daily,
    isStale: false,
  });
});

test.each([
  ['a leap year', '2024-01-01', '2024-12-31'],
  ['a year back from today', '2025-06-15', '2026-06-15'],
])('history accepts %s', async (_name, start, end) => {
  expect((await getHistory(start, end)).daily.time).toHaveLength(366);
});

test.each([
  ['2026-03-02', '2026-03-01', 'rangeReversed', 'reversed'],
  ['2026-06-01', '2026-06-16', 'rangeInFuture', 'future'],
  ['2025-06-14', '2026-06-15', 'rangeTooLong', 'longer than a year'],
  ['1939-12-31', '1940-01-31', 'invalidInput', 'start'],
])('history from %s to %s is refused as %s', async (start, end, code, detail) => {
  await expect(getHistory(start, end)).rejects.toMatchObject({
    problem: { status: 400, code, detail: expect.stringContaining(detail) },
  });
});

test.each(['lat=91&lon=33', 'lat=&lon=33', 'lat=north&lon=33', 'lat=39'])(
  'the position %s is refused',
  async (query) => {
    const response = await server.sendRequest('GET', `/weather/forecast?${query}`, { token });

    expect(response.status).toBe(400);
  },
);

describe.each([
  ['status 429', { kind: 'status', status: 429 }],
  ['truncated JSON', { kind: 'truncate' }],
] as const)('when the provider answers with %s', (_name, fault) => {
  test('the reply has the stored values and their age', async () => {
    const storedReport = await getForecast();
    server.advanceClock(FOUR_HOURS_MS);
    weather.setFault(fault);

    expect(await getForecast()).toEqual({ ...storedReport, isStale: true });
  });

  test('a retry gets fresh values after it recovers', async () => {
    await getForecast();
    server.advanceClock(FOUR_HOURS_MS);
    weather.setFault(fault);
    await getForecast();
    weather.setFault(undefined);

    expect(await getForecast()).toMatchObject({
      isStale: false,
      fetchedAt: expect.stringContaining('2026-06-15T13:'),
    });
  });

  test('the reply is a 503 if nothing is stored', async () => {
    weather.setFault(fault);

    await expect(getForecast()).rejects.toMatchObject({ problem: { status: 503 } });
  });
});

test("the stored forecast is served while another process's fetch hangs", async () => {
  const { db } = server.services;
  const storedReport = await getForecast();
  server.advanceClock(FOUR_HOURS_MS);
  await sql`
    insert into fetch_leases (key, expires_at)
    select 'forecast:' || id || ':2026-06-15:2026-06-21', now() + interval '1 minute'
    from weather_locations`.execute(db);

  const report = await getForecast().finally(() => db.deleteFrom('fetchLeases').execute());

  expect(report).toEqual({ ...storedReport, isStale: true });
});

test('one person gets a year of history for 20 locations that are new to the server', async () => {
  const producer = await server.signUp();
  const staleFlags: boolean[] = [];

  for (let index = 0; index < 20; index += 1) {
    const query = { lat: 38, lon: 30 + index / 2, start: '2025-06-15', end: '2026-06-15' };
    staleFlags.push((await producer.api.getWeatherHistory({ query })).isStale);
  }

  expect(staleFlags).not.toContain(true);
});

describe("beyond one person's hourly limit of archive calls", () => {
  const query = { ...POSITION, start: '2024-03-01', end: '2024-03-31' };
  let producer: TestProducer;

  beforeEach(async () => {
    producer = await server.signUp();
    await server.services.db.deleteFrom('rateLimits').execute();
    await producer.api.getWeatherHistory({ query });
    await server.services.db
      .updateTable('rateLimits')
      .set({ points: 2000 })
      .where('key', 'like', 'weatherArchiveCalls:%')
      .execute();
    await deleteStoredWeather(server.services.db);
    weather.requestUrls.length = 0;
  });

  test('history is refused without a provider request', async () => {
    await expect(producer.api.getWeatherHistory({ query })).rejects.toMatchObject({
      problem: { code: 'rateLimited' },
    });
    expect(weather.requestUrls).toEqual([]);
  });

  test("history that another person's request stored is served", async () => {
    const storedReport = await api.getWeatherHistory({ query });

    expect(await producer.api.getWeatherHistory({ query })).toEqual(storedReport);
  });

  test('the forecast is still fetched', async () => {
    expect(await producer.api.getWeatherForecast({ query: POSITION })).toMatchObject({
      isStale: false,
    });
  });
});
