import { HOUR_MS } from '@farm/core/calendar/durations';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { createTestField } from '../../../../test/support/test-fields';
import { startTestServer } from '../../../../test/support/test-server';
import { resolveWeatherLocations } from './weather-locations';
import { loadWeather } from './weather-store';

const NOW = '2026-06-15T09:00:00Z';
const KONYA = { latitude: 37.61234, longitude: 32.81789 };
const LAST_WEEK = { start: '2026-06-08', end: '2026-06-14' };
const NEXT_WEEK = { start: '2026-06-15', end: '2026-06-21' };
const MAY = { start: '2026-05-01', end: '2026-05-31' };

const server = await startTestServer({ now: NOW });
const { services } = server;
const standIn = server.standIns.weather;

beforeEach(async () => {
  server.clock.set(new Date(NOW));
  standIn.setFault(undefined);
  standIn.setArchiveLag(0);
  standIn.setDaily({ time: [] });
  standIn.requestUrls.length = 0;
  await deleteStoredWeather(services.db);
  await services.db.deleteFrom('weatherSquares').execute();
});
afterAll(() => server.stop());

async function loadKonyaWeather(range: { start: string; end: string }) {
  const [weather] = await loadWeather(services, [{ ...KONYA, ...range }]);
  return weather;
}

function listQueries(endpoint: 'elevation' | 'archive' | 'forecast') {
  return standIn.requestUrls
    .filter((url) => url.startsWith(`/v1/${endpoint}`))
    .map((url) => Object.fromEntries(new URL(url, standIn.url).searchParams));
}

describe('locations', () => {
  test('the provider is sent rounded positions only', async () => {
    await loadKonyaWeather(MAY);

    expect(listQueries('elevation')).toEqual([{ latitude: '37.615', longitude: '32.815' }]);
    expect(listQueries('archive')).toMatchObject([{ latitude: '37.6', longitude: '32.8' }]);
  });

  test('one cell has a location for each 100 m band', async () => {
    const weather = {
      ...services.weather,
      fetchElevationsM: () => Promise.resolve([960, 1040, 1060]),
    };
    const positions = [40.01, 40.025, 40.035].map((latitude) => ({ latitude, longitude: 40 }));

    const [low, middle, high] = await resolveWeatherLocations({ ...services, weather }, positions);

    expect(low).toMatchObject({ latitude: 40, longitude: 40, elevationM: 1000 });
    expect(middle).toEqual(low);
    expect(high).toMatchObject({ latitude: 40, longitude: 40, elevationM: 1100 });
  });

  test('a position on the antimeridian has one', async () => {
    const locations = await resolveWeatherLocations(services, [
      { latitude: -16.8, longitude: 180 },
    ]);

    expect(locations).toMatchObject([{ latitude: -16.8, longitude: -180 }]);
  });

  test('a field joins its location in SQL', async () => {
    const field = await createTestField(await server.signUp());
    const [location] = await resolveWeatherLocations(services, [field.center]);

    const { rows } = await sql`
      select location_id from fields join weather_squares
        on latitude_index = to_weather_square_index(center_latitude)
        and longitude_index = to_weather_square_index(center_longitude)`.execute(services.db);

    expect(rows).toEqual([{ locationId: location?.id }]);
  });
});

describe('provider requests', () => {
  test('grow with the locations, not with the fields', async () => {
    const requests = Array.from({ length: 600 }, (_item, index) => ({
      latitude: 38.002 + index / 1_000_000,
      longitude: 30.002 + (index % 60) / 10,
      ...NEXT_WEEK,
    }));

    await loadWeather(services, requests);

    const locationCounts = listQueries('forecast').map((query) => query.latitude.split(',').length);
    expect(locationCounts).toEqual([50, 10]);
  });

  test('are shared by concurrent callers', async () => {
    standIn.setFault({ kind: 'delay', delayMs: 50 });

    const results = await Promise.all(Array.from({ length: 8 }, () => loadKonyaWeather(MAY)));

    expect(results.map(({ days }) => days[0].et0Mm)).toEqual(Array(8).fill(3));
    expect(listQueries('elevation')).toHaveLength(1);
    expect(listQueries('archive')).toHaveLength(1);
  });

  test("are not blocked by a killed process's expired lease", async () => {
    const lease = { key: 'elevation:37.615:32.815', expiresAt: new Date(0) };
    await services.db.insertInto('fetchLeases').values(lease).execute();

    expect((await loadKonyaWeather(MAY)).isStale).toBe(false);
  });

  test('never repeat final archive days', async () => {
    await loadKonyaWeather(MAY);
    server.advanceClock(30 * 24 * HOUR_MS);

    await loadKonyaWeather({ start: MAY.start, end: '2026-06-03' });

    expect(listQueries('archive')[1]).toMatchObject({
      start_date: '2026-06-01',
      end_date: '2026-06-03',
    });
  });

  test.each([
    [2, 1],
    [3, 2],
  ])('for a forecast asked again after %i hours number %i', async (hours, expectedCount) => {
    await loadKonyaWeather(NEXT_WEEK);
    server.advanceClock(hours * HOUR_MS);

    await loadKonyaWeather(NEXT_WEEK);

    expect(listQueries('forecast')).toHaveLength(expectedCount);
  });

  test("succeed while the bank's day is ahead of the UTC day", async () => {
    server.clock.set(new Date('2026-06-14T21:30:00Z'));

    const { days } = await loadKonyaWeather({ start: LAST_WEEK.start, end: NEXT_WEEK.end });

    expect(days.map((day) => day.et0Mm)).toEqual(Array(14).fill(3));
  });
});

describe('missing values', () => {
  const lastThreeDays = ['2026-06-12', '2026-06-13', '2026-06-14'];

  test('stay null', async () => {
    standIn.setDaily({ time: [LAST_WEEK.start], precipitation_sum: [null] });

    const { days } = await loadKonyaWeather(LAST_WEEK);

    expect(days.map((day) => day.precipitationMm)).toEqual([null, 0, 0, 0, 0, 0, 0]);
  });

  test("in the archive's last three days are filled from recent forecast data", async () => {
    standIn.setArchiveLag(3);
    standIn.setDaily({ time: lastThreeDays, precipitation_sum: [4, 5, 6] });

    const { days } = await loadKonyaWeather(LAST_WEEK);

    expect(days.map((day) => day.precipitationMm)).toEqual([0, 0, 0, 0, 4, 5, 6]);
    expect(listQueries('forecast')).toMatchObject([{ past_days: '3' }]);
  });

  test('are fetched from the archive again a week later', async () => {
    standIn.setArchiveLag(3);
    await loadKonyaWeather(LAST_WEEK);
    standIn.setDaily({ time: lastThreeDays, precipitation_sum: [7, 8, 9] });
    server.advanceClock(7 * 24 * HOUR_MS);

    const { days } = await loadKonyaWeather(LAST_WEEK);

    expect(days.map((day) => day.precipitationMm)).toEqual([0, 0, 0, 0, 7, 8, 9]);
    expect(listQueries('forecast')).toHaveLength(1);
  });
});

describe.each([
  ['status 429', { kind: 'status', status: 429 }],
  ['truncated JSON', { kind: 'truncate' }],
] as const)('after %s', (_name, fault) => {
  test('the stored values are returned with their age', async () => {
    const stored = await loadKonyaWeather(NEXT_WEEK);
    server.advanceClock(5 * HOUR_MS);
    standIn.setFault(fault);

    expect(await loadKonyaWeather(NEXT_WEEK)).toEqual({ ...stored, isStale: true });
    expect(stored.fetchedAt?.toISOString()).toMatch('2026-06-15T09:');
  });

  test('a new position has only unknown values', async () => {
    standIn.setFault(fault);

    expect(await loadKonyaWeather(NEXT_WEEK)).toMatchObject({
      days: Array(7).fill({ minTemperatureC: null, precipitationMm: null }),
      fetchedAt: null,
      isStale: true,
    });
  });

  test('the next call asks the provider again', async () => {
    standIn.setFault({ ...fault, urlPattern: /archive/ });
    expect((await loadKonyaWeather(MAY)).isStale).toBe(true);
    standIn.setFault(undefined);

    expect((await loadKonyaWeather(MAY)).isStale).toBe(false);
  });
});
