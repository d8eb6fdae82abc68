import { listSeasons } from '@farm/core/fields/list-seasons';
import { afterAll, expect, test } from 'vitest';

import { createTestField } from '../../../../test/support/test-fields';
import { startTestServer } from '../../../../test/support/test-server';

const RESOWING = { crop: 'sunflower', sowingDate: '2026-05-20' } as const;

const server = await startTestServer();
const producer = await server.signUp();
afterAll(() => server.stop());

test('a new season ends the previous one, also within 90 days of its start', async () => {
  const params = await createTestField(producer);

  const { seasonRecords } = await producer.api.startSeason({ params, body: RESOWING });

  expect(listSeasons(seasonRecords, '2026-06-15')).toMatchObject([
    { crop: 'sunflower', start: '2026-05-20' },
    { crop: 'maize', start: '2026-04-15', end: '2026-05-19' },
  ]);
});

test('a new season counts as an update of the field', async () => {
  const params = await createTestField(producer);
  server.clock.set(new Date('2026-06-15T12:00:00Z'));

  const { updatedAt } = await producer.api.startSeason({ params, body: RESOWING });

  expect(updatedAt).toMatch(/^2026-06-15T12:/);
});

test('a repeated start changes nothing', async () => {
  const params = await createTestField(producer);
  const { seasonRecords } = await producer.api.startSeason({ params, body: RESOWING });

  expect(await producer.api.startSeason({ params, body: RESOWING })).toMatchObject({
    seasonRecords,
  });
});

test.each([
  ['2026-04-15', 'beforePreviousSeason'],
  ['2027-06-16', 'sowingDateTooLate'],
])('a start on %s is refused as %s', async (sowingDate, expected) => {
  const params = await createTestField(producer);

  await expect(
    producer.api.startSeason({ params, body: { crop: 'wheat', sowingDate } }),
  ).rejects.toThrow(expected);
});

test('a perennial lists one season a year', async () => {
  const { seasonRecords } = await createTestField(producer, {
    crop: 'apple',
    sowingDate: '2024-06-01',
  });

  const years = listSeasons(seasonRecords, '2026-06-15').map(({ start }) => start.slice(0, 4));

  expect(years).toEqual(['2026', '2025', '2024']);
});
