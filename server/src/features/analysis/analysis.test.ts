import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { createTestActivity } from '../../../../test/support/test-activities';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import { startTestServer } from '../../../../test/support/test-server';
import { readFields } from '../fields/field-store';
import { loadTopsoils } from '../soil/soil-store';
import { assessSoilMoisture } from './soil-moisture';

const CLAY_LOAM = { sand: 32, silt: 35, clay: 33, phh2o: [7.2, 7.3, 7.5], wv0033: 35, wv1500: 20 };
const COVERAGES_PER_TILE = 6 * 3;

const server = await startTestServer();
const { services, standIns } = server;
const producer = await server.signUp();
const { id } = await createTestField(producer, {
  crop: 'potato',
  sowingDate: '2026-05-01',
  polygon: createRectangle({ latitude: 37.61234, longitude: 32.81789 }),
});

beforeEach(async () => {
  standIns.soil.setFault(undefined);
  standIns.soil.setValues(CLAY_LOAM);
  standIns.soil.requestUrls.length = 0;
  standIns.weather.setFault(undefined);
  standIns.weather.setDaily({ time: [] });
  await services.db.deleteFrom('soilTiles').execute();
  await deleteStoredWeather(services.db);
});
afterAll(() => server.stop());

describe("a field's soil", () => {
  const getSoil = () => producer.api.getFieldSoil({ params: { id } });

  test('has a texture and a pH', async () => {
    expect(await getSoil()).toEqual({ texture: 'clay loam', ph: 7.4 });
  });

  test('is null where the soil map has no value', async () => {
    standIns.soil.setValues({});
    expect(await getSoil()).toEqual({ texture: null, ph: null });
  });

  test('is fetched once for concurrent and later requests', async () => {
    await Promise.all([getSoil(), getSoil(), getSoil()]);
    await getSoil();

    expect(standIns.soil.requestUrls).toHaveLength(COVERAGES_PER_TILE);
  });

  test('is requested by tile, without the position of the field', async () => {
    await getSoil();

    const { searchParams } = new URL(standIns.soil.requestUrls[0], standIns.soil.url);
    expect(searchParams.getAll('SUBSET')).toEqual(['long(32.8,32.9)', 'lat(37.6,37.7)']);
  });

  test.each([
    // Row 4 and column 7 of the 40 by 40 cells.
    [37.61234, 32.81789, 4 * 40 + 7],
    [-37.61234, -32.81789, 35 * 40 + 32],
  ])('at %d, %d comes from cell %i of its tile', async (latitude, longitude, expectedIndex) => {
    const ph = Array.from({ length: 40 * 40 }, (_item, index) => index);
    const soil: typeof services.soil = {
      fetchLayers: async (grid) => ({ ...(await services.soil.fetchLayers(grid)), ph }),
    };

    const [topsoil] = await loadTopsoils({ ...services, soil }, [{ latitude, longitude }]);

    expect(topsoil?.ph).toBe(expectedIndex);
  });

  test.each([
    ['status 504', { kind: 'status', status: 504, body: '<html>Gateway Time-out</html>' }],
    ['one truncated coverage', { kind: 'truncate', urlPattern: /phh2o_15-30cm/ }],
  ] as const)('is unavailable after %s, until a retry succeeds', async (_name, fault) => {
    standIns.soil.setFault(fault);
    const response = await server.sendRequest('GET', `/fields/${id}/soil`, {
      token: producer.token,
    });
    standIns.soil.setFault(undefined);

    expect(response.status).toBe(503);
    expect(await getSoil()).toEqual({ texture: 'clay loam', ph: 7.4 });
  });
});

// Potato uses 0.5 × 3 mm a day. Its readily available water is 0.35 × 400 mm × (35% − 20%) = 21 mm.
describe('soil moisture', () => {
  async function assessDates(...dates: string[]) {
    const [field] = await readFields(services.db, [id]);
    return assessSoilMoisture(
      services,
      dates.map((date) => ({ field, date })),
    );
  }

  test('is assessed for each date in request order', async () => {
    const known = { status: 'known', readilyAvailableMm: 21, isProvisional: false };

    expect(await assessDates('2026-05-15', '2026-04-30', '2026-05-14')).toEqual([
      { ...known, depletionMm: 22.5, isLow: true },
      { status: 'notApplicable' },
      { ...known, depletionMm: 21, isLow: false },
    ]);
  });

  test('rises with rain', async () => {
    standIns.weather.setDaily({ time: ['2026-05-10'], precipitation_sum: [10] });
    expect(await assessDates('2026-05-15')).toMatchObject([{ depletionMm: 12.5, isLow: false }]);
  });

  // 10 mm on 2 ha is 200 m³. A refill on 10 May leaves five days' use.
  test.each([
    { qty: 10, unit: 'mm', expectedMm: 12.5 },
    { qty: 200, unit: 'm³', expectedMm: 12.5 },
    { qty: 200_000, unit: 'Litre', expectedMm: 12.5 },
    { qty: 3, unit: 'saat', expectedMm: 7.5 },
    { qty: null, unit: 'mm', expectedMm: 7.5 },
  ])(
    'lacks $expectedMm mm after an irrigation of $qty $unit',
    async ({ qty, unit, expectedMm }) => {
      const activity = await createTestActivity(producer, id, {
        type: 'irrigation',
        date: '2026-05-10',
        qty,
        unit,
      });
      onTestFinished(() => producer.api.deleteActivity({ params: activity }));

      expect(await assessDates('2026-05-15')).toMatchObject([
        { depletionMm: expect.closeTo(expectedMm) },
      ]);
    },
  );

  test('is known for today, which the archive lacks', async () => {
    expect(await assessDates('2026-06-15')).toMatchObject([{ status: 'known' }]);
  });

  test('is unknown from a day with no ET0', async () => {
    standIns.weather.setDaily({ time: ['2026-05-10'], et0_fao_evapotranspiration: [null] });

    expect(await assessDates('2026-05-09', '2026-05-15')).toMatchObject([
      { status: 'known' },
      { status: 'weatherMissing' },
    ]);
  });

  test('is unknown while the weather provider fails', async () => {
    standIns.weather.setFault({ kind: 'status', status: 503 });
    expect(await assessDates('2026-05-15')).toEqual([{ status: 'weatherMissing' }]);
  });

  test('provisionally assumes loam while the soil provider fails', async () => {
    standIns.soil.setFault({ kind: 'status', status: 504 });

    expect(await assessDates('2026-05-15')).toMatchObject([
      { readilyAvailableMm: expect.closeTo(0.35 * 400 * 0.13), isProvisional: true },
    ]);
  });
});
