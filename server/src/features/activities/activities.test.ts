import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createTestActivity } from '../../../../test/support/test-activities';
import { createTestField } from '../../../../test/support/test-fields';
import { startTestServer, type TestProducer } from '../../../../test/support/test-server';

const FIELD_POINTS = 10;

const server = await startTestServer();
let producer: TestProducer;
let params: { id: string };

beforeEach(async () => {
  server.clock.set('2026-06-15T09:00:00Z');
  producer = await server.signUp();
  params = { id: (await createTestField(producer)).id };
});
afterAll(() => server.stop());

const saveActivity = (overrides = {}) => createTestActivity(producer, params.id, overrides);
const saveConcurrently = (count: number, overrides = {}) =>
  Promise.all(Array.from({ length: count }, () => saveActivity(overrides)));
const deleteActivity = ({ id }: { id: string }) => producer.api.deleteActivity({ params: { id } });
const listActivities = async () => (await producer.api.listActivities({ params, query: {} })).items;
const getField = () => producer.api.getField({ params });
const getPoints = async () => (await producer.api.getScore()).points;

describe('an activity', () => {
  test('is listed exactly as it was entered', async () => {
    const input = {
      date: '2026-03-12',
      qty: 0.1234567,
      unit: 'çuval',
      cost: 19.99,
      note: '=1+1; Ş',
    };

    await saveActivity(input);

    expect(await listActivities()).toMatchObject([{ ...input, syncState: 'synced' }]);
  });

  test('may have an id of any UUID version', async () => {
    const id = '00000000-0000-0000-0000-000000000001';
    expect(await saveActivity({ id })).toMatchObject({ id });
  });

  test.each([
    ['cost', 1.005],
    ['qty', -1],
    ['date', '2026-02-30'],
    ['type', 'weeding'],
    ['note', 'n'.repeat(501)],
  ])('with an invalid %s is refused', async (path, value) => {
    await expect(saveActivity({ [path]: value })).rejects.toMatchObject({
      problem: { status: 400, errors: [{ path }] },
    });
  });

  test('loses a property that an edit leaves out', async () => {
    const { id } = await saveActivity({ cost: 100 });
    expect(await saveActivity({ id, note: 'Edited' })).toMatchObject({
      cost: null,
      note: 'Edited',
    });
  });

  test('is stored and paid once after three retries', async () => {
    await saveConcurrently(4, { id: randomUUID() });

    expect(await listActivities()).toHaveLength(1);
    expect(await getPoints()).toBe(FIELD_POINTS + 2);
  });

  test("keeps another phone's newer edit after a late retry", async () => {
    const firstWrite = { id: randomUUID(), writeId: randomUUID(), note: 'First' };
    await saveActivity(firstWrite);
    await saveActivity({ id: firstWrite.id, writeId: randomUUID(), note: 'Second' });

    expect(await saveActivity(firstWrite)).toMatchObject({ note: 'Second' });
  });

  test('cannot be saved after its deletion', async () => {
    const { id } = await saveActivity();
    await deleteActivity({ id });

    await expect(saveActivity({ id })).rejects.toThrow('410 activityDeleted');
  });

  test('is not created when its deletion arrived first', async () => {
    const id = randomUUID();
    await deleteActivity({ id });

    await expect(saveActivity({ id })).rejects.toThrow('410 activityDeleted');
  });

  test('of a deleted field is refused with that reason', async () => {
    await producer.api.deleteField({ params });
    await expect(saveActivity()).rejects.toThrow('404 fieldDeleted');
  });

  test('cannot move to another field', async () => {
    const { id } = await saveActivity();
    const otherField = await createTestField(producer);

    await expect(saveActivity({ id, fieldId: otherField.id })).rejects.toThrow('400 invalidInput');
  });

  test("cannot be overwritten from another producer's own field", async () => {
    const { id } = await saveActivity();
    const other = await server.signUp();
    const otherField = await createTestField(other);

    await expect(createTestActivity(other, otherField.id, { id })).rejects.toThrow('404 notFound');
  });

  test("increments its field's revision on each change", async () => {
    await server.settle();
    const { revision } = await getField();

    const { id } = await saveActivity();
    await saveActivity({ id, note: 'Edited' });
    await deleteActivity({ id });

    expect((await getField()).revision).toBe(revision + 3);
  });
});

test('the pages of a list hold each activity once, newest date first', async () => {
  await saveConcurrently(3, { date: '2026-05-01' });
  await saveActivity({ date: '2026-06-01' });

  const first = await producer.api.listActivities({ params, query: { limit: 2 } });
  const second = await producer.api.listActivities({ params, query: { cursor: first.nextCursor } });

  expect(first.items.map(({ date }) => date)).toEqual(['2026-06-01', '2026-05-01']);
  expect([...first.items, ...second.items]).toEqual(await listActivities());
});

describe('activity points', () => {
  test('stop at five a day for concurrent requests', async () => {
    await saveConcurrently(12);
    expect(await getPoints()).toBe(FIELD_POINTS + 10);
  });

  test("count by the entry day in the bank's time zone", async () => {
    server.clock.set('2026-06-18T09:00:00Z');

    await saveConcurrently(6, { enteredAt: '2026-06-16T20:59:00Z' });
    await saveConcurrently(6, { enteredAt: '2026-06-16T21:00:00Z' });

    expect(await getPoints()).toBe(FIELD_POINTS + 20);
  });

  test.each([
    ["before the field's creation", '2026-06-01T09:00:00Z'],
    ['in the future', '2026-07-01T09:00:00Z'],
  ])('are still capped for an entry time %s', async (_name, enteredAt) => {
    await saveConcurrently(5);
    await saveActivity({ enteredAt });

    expect(await getPoints()).toBe(FIELD_POINTS + 10);
  });

  test('are reversed once by a repeated deletion', async () => {
    const [activity] = await saveConcurrently(2);
    await Promise.all([deleteActivity(activity), deleteActivity(activity)]);

    expect(await getPoints()).toBe(FIELD_POINTS + 2);
  });

  test('stay when an activity over the cap is deleted', async () => {
    await saveConcurrently(5);
    await deleteActivity(await saveActivity());

    expect(await getPoints()).toBe(FIELD_POINTS + 10);
  });

  test('that were reversed do not count towards the cap', async () => {
    const [activity] = await saveConcurrently(5);
    await deleteActivity(activity);
    await saveConcurrently(2);

    expect(await getPoints()).toBe(FIELD_POINTS + 10);
  });

  test("are reversed by the field's deletion", async () => {
    await saveConcurrently(3);
    await producer.api.deleteField({ params });

    expect(await getPoints()).toBe(0);
  });
});

describe('a final harvest', () => {
  const harvest = { type: 'harvest', date: '2026-06-12', isFinalHarvest: true };

  test('ends an annual season on its date', async () => {
    await saveActivity(harvest);
    expect((await getField()).season.end).toBe('2026-06-12');
  });

  test.each([
    ['deleted', deleteActivity],
    ['no longer final', ({ id }) => saveActivity({ ...harvest, id, isFinalHarvest: false })],
    ['no longer a harvest', ({ id }) => saveActivity({ ...harvest, id, type: 'other' })],
    ['dated before the season', ({ id }) => saveActivity({ ...harvest, id, date: '2026-04-01' })],
  ])('stops ending the season once it is %s', async (_name, undoHarvest) => {
    const { season } = await getField();

    await undoHarvest(await saveActivity(harvest));

    expect((await getField()).season).toEqual(season);
  });

  test("does not end a perennial's season", async () => {
    const { season } = await producer.api.updateField({ params, body: { crop: 'cherry' } });
    await saveActivity(harvest);

    expect((await getField()).season).toEqual(season);
  });
});
