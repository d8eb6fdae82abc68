import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { isReferenceDataMissing, readReferenceJson } from '../../../../test/support/reference-data';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import { startTestServer } from '../../../../test/support/test-server';

const LAST_THREE_DAYS = ['2026-06-12', '2026-06-13', '2026-06-14'];

const server = await startTestServer();
const { weather, soil } = server.standIns;

beforeEach(async () => {
  server.clock.set(new Date('2026-06-15T09:00:00Z'));
  soil.setFault(undefined);
  weather.setFault(undefined);
  weather.setDaily({ time: [] });
  weather.setArchiveLag(0);
  await deleteStoredWeather(server.services.db);
});
afterAll(() => server.stop());

async function createAnalyzedField(overrides: Record<string, unknown> = {}) {
  const producer = await server.signUp();
  const params = await createTestField(producer, overrides);
  return {
    getSoil: () => producer.api.getFieldSoil({ params }),
    getAnalysis: (seasonStart?: string) =>
      producer.api.getFieldAnalysis({ params, query: { seasonStart } }),
  };
}

test('minimums of -2, 1 and -1 °C are 2 frost days', async () => {
  weather.setDaily({ time: LAST_THREE_DAYS, temperature_2m_min: [-2, 1, -1] });
  const { getAnalysis } = await createAnalyzedField();

  expect((await getAnalysis()).frostDays).toBe(2);
});

test.skipIf(isReferenceDataMissing)(
  "Istanbul's 2024-25 season has the reference totals",
  async () => {
    server.clock.set(new Date('2025-08-01T09:00:00Z'));
    weather.setDaily(readReferenceJson('weather/istanbul-2023-2025.json').daily);
    const { getAnalysis } = await createAnalyzedField({ crop: 'wheat', sowingDate: '2024-10-15' });

    expect(await getAnalysis()).toMatchObject({
      dayCount: 290,
      precipMm: 559.2,
      et0Mm: 896.68,
      gdd: 1541.8,
      frostDays: 5,
      heatDays: 5,
    });
  },
);

test('disease risk uses forecast data for the days that the archive lacks', async () => {
  weather.setArchiveLag(3);
  weather.setDaily({
    time: LAST_THREE_DAYS,
    temperature_2m_max: [25, 25, 25],
    temperature_2m_min: [15, 15, 15],
    precipitation_sum: [4, 4, 4],
  });
  const { getAnalysis } = await createAnalyzedField();

  expect((await getAnalysis()).diseaseRisk).toBe('high');
});

describe('the season start', () => {
  test.each([
    ['running', '2026-06-01', { seasonStart: '2026-06-01', dayCount: 14, et0Mm: 42 }],
    ['finished', '2025-06-01', { seasonStart: '2025-06-01', dayCount: 379, et0Mm: 1137 }],
    ['just sown', '2026-06-15', { dayCount: 0, frostDays: null, diseaseRisk: 'low' }],
    ['planned', '2026-07-01', { seasonStart: '2026-07-01', dayCount: 0, precipMm: null }],
    ['long past', '2020-04-15', { seasonStart: '2023-06-15', dayCount: 1096 }],
  ])('has a default for a %s season', async (_name, sowingDate, expected) => {
    const { getAnalysis } = await createAnalyzedField({ sowingDate });

    expect(await getAnalysis()).toMatchObject(expected);
  });

  test('can be chosen', async () => {
    const { getAnalysis } = await createAnalyzedField();

    expect(await getAnalysis('2026-06-05')).toMatchObject({ dayCount: 10, gdd: 50 });
  });

  test.each([
    ['2026-06-16', 'seasonStartInFuture'],
    ['2023-06-14', 'seasonStartTooEarly'],
    ['2026-02-30', 'invalidInput'],
  ])('%s is refused as %s', async (seasonStart, code) => {
    const { getAnalysis } = await createAnalyzedField();

    await expect(getAnalysis(seasonStart)).rejects.toMatchObject({
      problem: { status: 400, code },
    });
  });
});

test('a day that the failing provider did not deliver is not counted', async () => {
  const { getAnalysis } = await createAnalyzedField({ sowingDate: '2026-06-01' });
  const { weatherFetchedAt } = await getAnalysis();
  server.clock.set(new Date('2026-06-16T09:00:00Z'));
  weather.setFault({ kind: 'status', status: 429 });

  expect(await getAnalysis()).toMatchObject({
    dayCount: 15,
    accumulations: { et0Mm: { thisYear: { total: 42, coveredDayCount: 14 } } },
    diseaseRisk: null,
    isWeatherStale: true,
    weatherFetchedAt,
  });
});

// Each test has a soil tile of its own, because a stored tile is never fetched again.
describe('soil', () => {
  test.each([
    [
      38.05,
      { sand: 32, silt: 35, clay: 33, phh2o: 7.4 },
      { soilTexture: 'clay loam', soilPh: 7.4 },
    ],
    [38.15, {}, { soilTexture: null, soilPh: null }],
  ])("at latitude %d has the soil map's values", async (latitude, values, expected) => {
    soil.setValues(values);
    const { getSoil, getAnalysis } = await createAnalyzedField({
      polygon: createRectangle({ latitude }),
    });
    await getSoil();

    expect(await getAnalysis()).toMatchObject({ ...expected, isSoilPending: false });
  });

  test.each([
    ['fails', 38.25, { kind: 'status', status: 504 }],
    ['hangs', 38.35, { kind: 'hang' }],
  ] as const)(
    'is pending beside the weather figures while its provider %s',
    async (_name, latitude, fault) => {
      soil.setFault(fault);
      const { getAnalysis } = await createAnalyzedField({ polygon: createRectangle({ latitude }) });

      expect(await getAnalysis('2026-06-05')).toMatchObject({ et0Mm: 30, isSoilPending: true });
    },
  );
});
