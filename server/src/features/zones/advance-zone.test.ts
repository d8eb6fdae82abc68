import type { ZoneUpdate } from '@farm/core/zones/schemas';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestActivity } from '../../../../test/support/test-activities';
import { addPass, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer } from '../../../../test/support/test-server';
import { createFieldWithZone } from '../../../../test/support/test-zones';

const FIELD_POINTS = 10;
const FINAL_HARVEST = { type: 'harvest', date: '2026-07-15', isFinalHarvest: true };

const server = await startTestServer();
let field: Awaited<ReturnType<typeof createFieldWithZone>>;

beforeEach(async () => {
  await resetImagery(server, '2026-06-15T09:00:00Z');
  field = await createFieldWithZone(server);
});
afterAll(() => server.stop());

async function updateZone(body: ZoneUpdate) {
  const [{ id }] = await field.listZones();
  return field.producer.api.updateZone({ params: { id }, body });
}

const getPoints = async () => (await field.producer.api.getScore()).points;

test('a visit is recorded for no points', async () => {
  expect(await updateZone({ state: 'visited' })).toMatchObject({ state: 'visited' });
  expect(await getPoints()).toBe(FIELD_POINTS);
});

test('concurrent resolutions pay once', async () => {
  await Promise.all([updateZone({ state: 'resolved' }), updateZone({ state: 'resolved' })]);
  expect(await getPoints()).toBe(FIELD_POINTS + 5);
});

test.each<ZoneUpdate>([
  { state: 'visited' },
  { state: 'resolved' },
  { state: 'resolved', finding: 'nothing' },
])('a resolution is unchanged by a late %o', async (lateUpdate) => {
  await updateZone({ state: 'resolved', finding: 'animals' });

  expect(await updateZone(lateUpdate)).toMatchObject({ state: 'resolved', finding: 'animals' });
});

test("the owner's resolution replaces the server's closure", async () => {
  addPass(server, '2026-06-15');
  await server.runJob('sweepImagery');
  expect(await field.listZones()).toMatchObject([{ closedReason: 'recovered' }]);

  expect(await updateZone({ state: 'resolved' })).toMatchObject({
    closedBy: 'owner',
    closedReason: null,
  });
  expect(await getPoints()).toBe(FIELD_POINTS + 5);
});

test('a final harvest expires a zone that is over 30 days old', async () => {
  server.clock.set('2026-07-20T09:00:00Z');

  await createTestActivity(field.producer, field.id, FINAL_HARVEST);
  await server.settle();

  expect(await field.listZones()).toMatchObject([{ closedReason: 'expired' }]);
});

test('deleting a field reverses the points of its resolved zone and final harvest', async () => {
  await updateZone({ state: 'resolved' });
  await createTestActivity(field.producer, field.id, FINAL_HARVEST);

  await field.deleteField();

  expect(await getPoints()).toBe(0);
});
