import { gzipSync } from 'node:zlib';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { createTestActivity } from '../../../../test/support/test-activities';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import { startTestServer } from '../../../../test/support/test-server';

const server = await startTestServer();
const { weather, soil } = server.standIns;
soil.setValues({ sand: 32, silt: 35, clay: 33, wv0033: 35, wv1500: 20 });

afterAll(() => server.stop());

// First, because it needs the stand-in's varied climate, which `setDaily` replaces permanently.
test('the list, outlook and analyses of 14 fields are under 20 KB compressed', async () => {
  const producer = await server.signUp();
  const replies: unknown[] = [];
  for (let index = 0; index < 14; index += 1) {
    const polygon = createRectangle({ latitude: 37.6 + index * 0.01 });
    const crop = index % 2 === 0 ? 'wheat' : 'maize';
    const params = await createTestField(producer, {
      polygon,
      crop,
      sowingDate: null,
      irrigated: true,
    });
    replies.push(await producer.api.getFieldAnalysis({ params, query: {} }));
  }
  replies.push(await producer.api.listFields(), await producer.api.getOutlook());

  const { byteLength } = Buffer.concat(replies.map((reply) => gzipSync(JSON.stringify(reply))));
  expect(byteLength).toBeLessThan(20_000);
});

async function resetWeather() {
  weather.setFault(undefined);
  weather.setDaily({ time: ['2026-06-10'], precipitation_sum: [2] });
  await deleteStoredWeather(server.services.db);
}

describe('forecasts', () => {
  beforeEach(resetWeather);

  test('are sent once for neighboring fields', async () => {
    weather.setDaily({ time: ['2026-06-16'], temperature_2m_max: [37] });
    const producer = await server.signUp();
    await createTestField(producer);
    await createTestField(producer);

    expect(await producer.api.getOutlook()).toMatchObject({
      forecasts: [{ daily: { temperature_2m_max: [20, 37, 20, 20, 20, 20, 20] } }],
      fields: [{ forecastIndex: 0 }, { forecastIndex: 0 }],
    });
  });

  test('are unknown when the provider fails and nothing is stored', async () => {
    weather.setFault({ kind: 'status', status: 429 });
    const producer = await server.signUp();
    await createTestField(producer);

    expect(await producer.api.getOutlook()).toMatchObject({
      forecasts: [],
      fields: [{ forecastIndex: null }],
    });
  });

  test('arrive while the archive hangs', async () => {
    weather.setFault({ kind: 'hang', urlPattern: /archive/ });
    const producer = await server.signUp();
    await createTestField(producer, { irrigated: true });

    expect((await producer.api.getOutlook()).fields).toMatchObject([
      { forecastIndex: 0, irrigation: { status: 'none', reason: 'weatherMissing' } },
    ]);
  });
});

// Potato in clay loam holds 400 mm × (35% − 20%) = 60 mm, of which 0.35 × 60 = 21 mm is readily
// available. It uses 0.5 × 3 = 1.5 mm a day. Ten days from sowing, less 2 mm of rain, deplete 13 mm
// by today, 15 June. That becomes 20.5 mm on 20 June and 22 mm on 21 June: 440 m³ on 2 ha.
describe('irrigation advice', () => {
  beforeEach(resetWeather);

  async function getAdvice(overrides = {}, irrigations: Record<string, unknown>[] = []) {
    const producer = await server.signUp();
    const field = await createTestField(producer, {
      crop: 'potato',
      sowingDate: '2026-06-06',
      irrigated: true,
      ...overrides,
    });
    for (const irrigation of irrigations) {
      await createTestActivity(producer, field.id, { type: 'irrigation', ...irrigation });
    }
    await producer.api.getFieldSoil({ params: field });
    return (await producer.api.getOutlook()).fields[0].irrigation;
  }

  test('matches the worked example', async () => {
    expect(await getAdvice()).toEqual({
      status: 'advised',
      remainingMm: 47,
      capacityMm: 60,
      stressThresholdMm: 39,
      shortage: { date: '2026-06-21', amountMm: 22, amountM3: 440 },
      throughDate: '2026-06-21',
      isProvisional: false,
      basis: {
        crop: 'potato',
        cropCoefficient: 0.5,
        rootDepthM: 0.4,
        borrowedFrom: [],
        soilTexture: 'clay loam',
        isSoilPending: false,
        sinceDate: '2026-06-06',
        rainMm: 2,
        et0Mm: 30,
        irrigationCount: 0,
        irrigationMm: 0,
        lastIrrigationDate: null,
      },
    });
  });

  test('has a shortage today for a crop that is already short', async () => {
    expect(await getAdvice({ sowingDate: '2026-05-20' })).toMatchObject({
      shortage: { date: '2026-06-15' },
    });
  });

  test('moves with an irrigation logged today', async () => {
    expect(await getAdvice({}, [{ date: '2026-06-15', qty: 200, unit: 'm³' }])).toMatchObject({
      remainingMm: 57,
      shortage: null,
      basis: { irrigationCount: 1, irrigationMm: 10, lastIrrigationDate: '2026-06-15' },
    });
  });

  test('restarts from an irrigation with no amount', async () => {
    expect(await getAdvice({}, [{ date: '2026-06-13' }])).toMatchObject({
      remainingMm: 57,
      basis: { sinceDate: '2026-06-13', rainMm: 0 },
    });
  });

  test('has no shortage when forecast rain prevents it', async () => {
    weather.setDaily({ time: ['2026-06-18'], precipitation_sum: [10] });

    expect(await getAdvice()).toMatchObject({ remainingMm: 45, shortage: null });
  });

  test('ends before a forecast day with a missing value', async () => {
    weather.setDaily({ time: ['2026-06-18'], precipitation_sum: [null] });

    expect(await getAdvice()).toMatchObject({ shortage: null, throughDate: '2026-06-17' });
  });

  test('is withheld after a past day with a missing value', async () => {
    weather.setDaily({ time: ['2026-06-10'], precipitation_sum: [null] });

    expect(await getAdvice()).toEqual({ status: 'none', reason: 'weatherMissing' });
  });

  test('names the crop whose figures are borrowed', async () => {
    expect(await getAdvice({ crop: 'chickpea' })).toMatchObject({
      basis: { borrowedFrom: ['lentil'] },
    });
  });

  test("names no other crop for spring barley, whose figures are FAO-56's own", async () => {
    expect(await getAdvice({ crop: 'barley' })).toMatchObject({ basis: { borrowedFrom: [] } });
  });

  test('is withheld on the day of the final harvest', async () => {
    const producer = await server.signUp();
    const { id } = await createTestField(producer, { irrigated: true });
    const harvest = { type: 'harvest', date: '2026-06-15', isFinalHarvest: true };
    await createTestActivity(producer, id, harvest);

    const { fields } = await producer.api.getOutlook();

    expect(fields[0].irrigation).toEqual({ status: 'none', reason: 'betweenSeasons' });
  });

  test.each([
    [{ irrigated: false }, 'notIrrigated'],
    [{ crop: 'rice' }, 'rice'],
    [{ crop: 'fallow' }, 'noSpecificCrop'],
    [{ crop: 'other' }, 'noSpecificCrop'],
    [{ sowingDate: '2026-07-01' }, 'betweenSeasons'],
    [{ sowingDate: '2026-01-01' }, 'growthFinished'],
  ])('is withheld for %o as %s', async (overrides, reason) => {
    expect(await getAdvice(overrides)).toEqual({ status: 'none', reason });
  });
});
