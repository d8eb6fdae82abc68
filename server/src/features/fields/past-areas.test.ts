import { afterAll, expect, test } from 'vitest';

import { createTestActivity } from '../../../../test/support/test-activities';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import { startTestServer } from '../../../../test/support/test-server';

const ORIGINAL_AREA = { areaHa: expect.closeTo(2), replacedOn: '2026-06-15' };

const server = await startTestServer();
const producer = await server.signUp();
afterAll(() => server.stop());

function redrawField(id: string, widthM: number) {
  const polygon = createRectangle({ widthM });
  return producer.api.updateField({ params: { id }, body: { polygon } });
}

test('a redraw keeps the area that it replaces', async () => {
  const { id } = await createTestField(producer);
  await createTestActivity(producer, id);

  expect((await redrawField(id, 400)).pastAreas).toEqual([ORIGINAL_AREA]);
});

test('a second redraw on the same day adds no past area', async () => {
  const { id } = await createTestField(producer);
  await createTestActivity(producer, id);
  await redrawField(id, 400);

  expect((await redrawField(id, 300)).pastAreas).toEqual([ORIGINAL_AREA]);
});

test('a redraw before the first activity adds no past area', async () => {
  const { id } = await createTestField(producer);

  expect((await redrawField(id, 400)).pastAreas).toEqual([]);
});
