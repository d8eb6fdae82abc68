import { afterAll, beforeEach, expect, test } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { createTestActivity } from '../../../../test/support/test-activities';
import { addPass, CLOUD_CLASS, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer } from '../../../../test/support/test-server';
import { createFieldWithZone, createSettledField } from '../../../../test/support/test-zones';

const server = await startTestServer();
const { weather } = server.standIns;

beforeEach(async () => {
  await resetImagery(server, '2026-06-15T09:00:00Z');
  weather.setFault(undefined);
  weather.setDaily({ time: [] });
  await deleteStoredWeather(server.services.db);
});
afterAll(() => server.stop());

type TestField = Awaited<ReturnType<typeof createSettledField>>;

function getRecord({ id, producer }: TestField) {
  return producer.api.getFieldRecord({ params: { id } });
}

async function getNewestSeason(field: TestField) {
  return (await getRecord(field)).seasons[0];
}

function logActivity({ id, producer }: TestField, input: Record<string, unknown>) {
  return createTestActivity(producer, id, input);
}

function getPdf({ id, producer }: TestField, seasonStart: string) {
  return producer.api.getSeasonPdf({ params: { id }, query: { seasonStart, language: 'tr' } });
}

test('without scenes, neither the crop nor a sowing can be told', async () => {
  const field = await createSettledField(server);
  await logActivity(field, { type: 'sowing', date: '2026-04-15' });
  await logActivity(field, { type: 'spraying' });

  expect(await getNewestSeason(field)).toMatchObject({
    crop: 'maize',
    start: '2026-04-15',
    cropCheck: 'cannotTell',
    declared: { activities: [{ check: null }, { check: { verdict: 'cannotTell' } }] },
  });
});

test('the curve holds the clear scenes from a month before sowing', async () => {
  addPass(server, '2026-03-10', { index: 0.2 });
  addPass(server, '2026-03-20', { index: 0.2 });
  addPass(server, '2026-06-01', { sceneClass: CLOUD_CLASS });
  addPass(server, '2026-06-11', { index: 0.6 });

  const { observed } = await getNewestSeason(await createSettledField(server));

  expect(observed).toMatchObject({
    curve: [
      { date: '2026-03-20', index: expect.closeTo(0.2) },
      { date: '2026-06-11', index: expect.closeTo(0.6) },
    ],
    cloudySceneCount: 1,
  });
});

test('10 t and 5,000 lira on 20 dekar are 500 kg and 250 lira a dekar', async () => {
  const field = await createSettledField(server);
  await logActivity(field, { type: 'harvest', qty: 10, unit: 't', cost: 5000 });

  expect((await getNewestSeason(field)).declared.totals).toMatchObject({
    harvest: { kgPerDekar: 500 },
    cost: { kurusPerDekar: 25_000 },
  });
});

test('a zone carries what its owner found', async () => {
  const field = await createFieldWithZone(server);
  const [zone] = await field.listZones();
  await field.producer.api.updateZone({
    params: zone,
    body: { state: 'resolved', finding: 'animals' },
  });

  expect((await getNewestSeason(field)).observed.zones).toMatchObject([
    { firstSeen: '2026-06-11', areaHa: 0.1, declaredFinding: 'animals' },
  ]);
});

test('the weather runs from the sowing through the final harvest', async () => {
  weather.setDaily({
    time: ['2026-04-14', '2026-04-15', '2026-05-14', '2026-05-15'],
    precipitation_sum: [1, 2, 4, 8],
  });
  const field = await createSettledField(server);
  await logActivity(field, { type: 'harvest', date: '2026-05-14', isFinalHarvest: true });

  expect((await getNewestSeason(field)).observed.weather).toMatchObject({
    dayCount: 30,
    totals: { precipMm: { total: 6, coveredDayCount: 30 } },
  });
});

test('the weather is unknown, not zero, while the provider fails', async () => {
  weather.setFault({ kind: 'status', status: 503 });

  const { observed } = await getNewestSeason(await createSettledField(server));

  expect(observed.weather).toMatchObject({
    dayCount: 61,
    totals: { precipMm: { total: null, coveredDayCount: 0 }, frostDays: { total: null } },
  });
});

test('a planned season has no days of weather', async () => {
  const field = await createSettledField(server, { sowingDate: '2026-07-01' });

  expect((await getNewestSeason(field)).observed.weather.dayCount).toBe(0);
});

test("an old orchard's record leaves out the years with neither a scene nor an activity", async () => {
  const field = await createSettledField(server, { crop: 'apple', sowingDate: '1935-04-01' });
  await logActivity(field, { type: 'harvest', date: '1938-09-20' });

  const { seasons } = await getRecord(field);

  expect(seasons.map(({ start }) => start.slice(0, 4))).toEqual(['2026', '1938']);
});

test("a season's PDF is a PDF file", async () => {
  const bytes = await getPdf(await createFieldWithZone(server), '2026-04-15');

  expect(new TextDecoder().decode(bytes.subarray(0, 5))).toBe('%PDF-');
});

test('there is no PDF for a day on which no season starts', async () => {
  await expect(getPdf(await createSettledField(server), '2026-04-16')).rejects.toThrow('notFound');
});
