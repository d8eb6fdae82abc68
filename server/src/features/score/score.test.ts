import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestField } from '../../../../test/support/test-fields';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { signInStaff } from '../../../../test/support/test-staff';
import { awardPoints, reversePoints } from './ledger';
import { summarizePoints } from './point-history';

let server: TestServer;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  producer = await server.signUp();
});

afterAll(() => server.stop());

async function getPoints() {
  return (await producer.api.getScore()).points;
}

function deleteField({ id }: { id: string }) {
  return producer.api.deleteField({ params: { id } });
}

function awardZonePoints(sourceKey: string, fieldId?: string) {
  const award = {
    ownerId: producer.profile.id,
    reason: 'zoneResolved' as const,
    sourceKey,
    fieldId,
  };
  return server.services.db
    .transaction()
    .execute((trx) => awardPoints(trx, [award], server.clock.now()));
}

function reverseZonePoints(sourceKey: string) {
  const filter = { ownerId: producer.profile.id, reason: 'zoneResolved' as const, sourceKey };
  return server.services.db
    .transaction()
    .execute((trx) => reversePoints(trx, filter, server.clock.now()));
}

test('a new account is bronze with no points', async () => {
  expect(await producer.api.getScore()).toEqual({
    points: 0,
    tier: 'bronze',
    benefits: [],
    benefitsAhead: [],
  });
});

test('a source record is awarded once', async () => {
  await Promise.all([awardZonePoints('zone-1'), awardZonePoints('zone-1')]);
  expect(await getPoints()).toBe(5);
});

test('an award is reversed once, and other awards stay', async () => {
  await awardZonePoints('zone-1');
  await awardZonePoints('zone-2');
  await Promise.all([reverseZonePoints('zone-1'), reverseZonePoints('zone-1')]);
  expect(await getPoints()).toBe(5);
});

test('deleting a field appends a reversal for each of its awards', async () => {
  const field = await createTestField(producer);
  await awardZonePoints('zone-1', field.id);

  await deleteField(field);

  const events = await server.services.db
    .selectFrom('scoreEvents')
    .select('points')
    .where('ownerId', '=', producer.profile.id)
    .orderBy('points')
    .execute();
  expect(events.map(({ points }) => points)).toEqual([-10, -5, 5, 10]);
});

test("a field that reuses a deleted field's id is awarded", async () => {
  const field = await createTestField(producer);
  await deleteField(field);
  await createTestField(producer, { id: field.id });
  expect(await getPoints()).toBe(10);
});

test('a sixth field is awarded only when one of the first five is deleted', async () => {
  const firstField = await createTestField(producer);
  await Promise.all(Array.from({ length: 5 }, () => createTestField(producer)));
  expect(await getPoints()).toBe(50);
  await deleteField(firstField);
  expect(await getPoints()).toBe(50);
});

test('field points equal 10 × min(5, fields held) after concurrent creations and deletions', async () => {
  const steps = fc.record({
    createCount: fc.nat(4),
    deleteIndex: fc.nat(2),
    deleteCount: fc.nat(6),
  });
  const fields: { id: string }[] = [];
  for (const step of fc.sample(steps, { seed: 1, numRuns: 30 })) {
    const deletions = fields.splice(step.deleteIndex, step.deleteCount).map(deleteField);
    const creations = Array.from({ length: step.createCount }, () => createTestField(producer));
    await Promise.all(deletions);
    fields.push(...(await Promise.all(creations)));
    expect(await getPoints()).toBe(10 * Math.min(5, fields.length));
  }
});

test('the history is paged, with a reversal before its award', async () => {
  await awardZonePoints('zone-1');
  await reverseZonePoints('zone-1');

  const first = await producer.api.listScoreEvents({ query: { limit: 1 } });
  const second = await producer.api.listScoreEvents({ query: { cursor: first.nextCursor } });

  expect([...first.items, ...second.items].map(({ points }) => points)).toEqual([-5, 5]);
});

test('the summary is net of reversals', async () => {
  await Promise.all(['zone-1', 'zone-2', 'zone-3'].map((key) => awardZonePoints(key)));
  await reverseZonePoints('zone-1');

  const summary = await summarizePoints(server.services.db, producer.profile.id);

  expect(summary).toContainEqual({ reason: 'zoneResolved', awardCount: 2, points: 10 });
});

describe('benefits', () => {
  const text = { en: 'No fee', tr: 'Ücretsiz' };

  afterEach(() => server.services.db.deleteFrom('tierBenefits').execute());

  test('silver unlocks those of bronze and silver, and has gold ahead', async () => {
    const { api } = await signInStaff(server, 'editor');
    for (const tier of ['gold', 'silver', 'bronze'])
      await api.createBenefit({ body: { tier, text } });
    await Promise.all(
      Array.from({ length: 40 }, (_item, index) => awardZonePoints(`zone-${index}`)),
    );

    expect(await producer.api.getScore()).toMatchObject({
      tier: 'silver',
      benefits: [
        { tier: 'bronze', text },
        { tier: 'silver', text },
      ],
      benefitsAhead: [{ tier: 'gold', text }],
    });
  });

  test('an edit from an outdated version is refused', async () => {
    const { api } = await signInStaff(server, 'editor');
    const { id, version } = await api.createBenefit({ body: { tier: 'gold', text } });
    const edit = { params: { id }, body: { tier: 'silver', text, version } };
    await api.updateBenefit(edit);

    await expect(api.updateBenefit(edit)).rejects.toThrow('409 editConflict');
  });
});
