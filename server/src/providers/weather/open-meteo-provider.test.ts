import { inspect } from 'node:util';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startHttpStandIn } from '../../../../dev/stand-ins/http-stand-in';
import { isReferenceDataMissing, readReferenceJson } from '../../../../test/support/reference-data';
import { createOpenMeteoProvider } from './open-meteo-provider';

const API_KEY = 'test-api-key';
const KONYA = { latitude: 37.6, longitude: 32.8, elevationM: 1000 };
const ADANA = { latitude: 37, longitude: 35.3, elevationM: 0 };

let reply: unknown;
let receivedApiKey: unknown;
const standIn = await startHttpStandIn((server) => {
  server.get('/v1/*', (request) => {
    receivedApiKey = request.headers['x-api-key'];
    return reply;
  });
});
const settings = {
  WEATHER_FORECAST_URL: standIn.url,
  WEATHER_ARCHIVE_URL: standIn.url,
  WEATHER_API_KEY: API_KEY,
  TIME_ZONE: 'Europe/Istanbul',
};
const provider = createOpenMeteoProvider(settings);

function buildReply(precipitationsMm: number[]) {
  return { latitude: 37, daily: { time: ['2026-06-15'], precipitation_sum: precipitationsMm } };
}

beforeEach(() => {
  reply = buildReply([1]);
  standIn.setFault(undefined);
});
afterAll(() => standIn.stop());

describe.skipIf(isReferenceDataMissing)('recorded replies', () => {
  async function parseRecordedReply(name: string) {
    reply = readReferenceJson(`replies/open-meteo/${name}.json`);
    const [days] = name.startsWith('archive')
      ? await provider.fetchArchive([KONYA], '1953-01-31', '1953-02-01')
      : await provider.fetchForecast([KONYA], 0);
    return days;
  }

  test('a forecast with nearly every variable gives the four that are used', async () => {
    const { daily } = readReferenceJson('replies/open-meteo/forecast-all-variables.json');

    expect((await parseRecordedReply('forecast-all-variables'))?.[2]).toEqual({
      date: daily.time[2],
      maxTemperatureC: daily.temperature_2m_max[2],
      minTemperatureC: daily.temperature_2m_min[2],
      precipitationMm: daily.precipitation_sum[2],
      et0Mm: daily.et0_fao_evapotranspiration[2],
    });
  });

  test('a trailing null stays null', async () => {
    expect(await parseRecordedReply('forecast-trailing-nulls')).toMatchObject([
      { date: '2026-10-17', maxTemperatureC: 18.3 },
      { date: '2026-10-18', maxTemperatureC: null },
    ]);
  });

  test('a variable that the archive reply lacks is null', async () => {
    expect(await parseRecordedReply('archive-daily')).toMatchObject([
      { date: '1953-01-31', precipitationMm: 11.9, et0Mm: null },
      { date: '1953-02-01', precipitationMm: 12.5, et0Mm: null },
    ]);
  });

  test.each(['forecast-no-variables', 'forecast-hourly', 'archive-hourly'])(
    '%s has no days',
    async (name) => {
      expect(await parseRecordedReply(name)).toEqual([]);
    },
  );
});

test("one request carries every position with its elevation, and the bank's time zone", async () => {
  reply = [buildReply([1]), buildReply([2])];

  const daysByLocation = await provider.fetchForecast([KONYA, ADANA], 3);

  expect(daysByLocation).toMatchObject([[{ precipitationMm: 1 }], [{ precipitationMm: 2 }]]);
  const { searchParams } = new URL(standIn.requestUrls.at(-1) ?? '', standIn.url);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    latitude: '37.6,37',
    longitude: '32.8,35.3',
    elevation: '1000,0',
    timezone: 'Europe/Istanbul',
    past_days: '3',
  });
});

test('a reply with too few locations is an error', async () => {
  await expect(provider.fetchForecast([KONYA, ADANA], 0)).rejects.toThrow('2 items');
});

test('a variable with more values than days is an error', async () => {
  reply = buildReply([1, 2]);
  await expect(provider.fetchForecast([KONYA], 0)).rejects.toThrow('one value for each entry');
});

test('status 429 is an error', async () => {
  standIn.setFault({ kind: 'status', status: 429 });
  await expect(provider.fetchForecast([KONYA], 0)).rejects.toThrow('status 429');
});

test('truncated JSON under status 200 is an error', async () => {
  standIn.setFault({ kind: 'truncate' });
  await expect(provider.fetchForecast([KONYA], 0)).rejects.toThrow('JSON');
});

test('a request with no answer times out', async () => {
  standIn.setFault({ kind: 'hang' });
  await expect(createOpenMeteoProvider(settings, 20).fetchElevationsM([KONYA])).rejects.toThrow(
    'timeout',
  );
});

test('the API key is in a header, and in no URL or error', async () => {
  reply = {};

  const error = await provider.fetchForecast([KONYA], 0).catch((reason: unknown) => reason);

  expect(receivedApiKey).toBe(API_KEY);
  expect(inspect([error, standIn.requestUrls], { depth: null })).not.toContain(API_KEY);
});
