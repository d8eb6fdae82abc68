import { QueryObserver } from '@tanstack/react-query';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { FIELD_LIST_KEY } from '../../../app/src/features/fields/field-queries';
import { fieldRecordQuery } from '../../../app/src/features/record/field-record-query';
import { failCacheWrites } from '../../../app/test/test-database';
import { createTestField } from '../../support/test-fields';
import { startTestServer, type TestProducer } from '../../support/test-server';
import { createSlowNetwork, networks } from './networks';
import { startTestPhone, type TestPhone } from './test-phone';

const server = await startTestServer();
let producer: TestProducer;
let fieldId: string;
let phone: TestPhone;

afterAll(() => server.stop());

beforeEach(async () => {
  producer = await server.signUp();
  fieldId = (await createTestField(producer)).id;
  phone = await startTestPhone(server, producer);
  await phone.refresh();
  return phone.kill;
});

async function addSyncedActivity(note: string) {
  await phone.addActivity(fieldId, note);
  await phone.flush();
  return (await phone.listActivities(fieldId))[0];
}

async function editOnOtherPhone(note: string) {
  const otherPhone = await startTestPhone(server, producer);
  await otherPhone.editActivity((await otherPhone.listActivities(fieldId))[0], note);
  await otherPhone.flush();
  otherPhone.kill();
}

/** Sends a new activity while a prefetch waits for the response with the field's activities. */
async function addDuringPrefetch(note: string) {
  const slow = createSlowNetwork(/GET .*activities/);
  phone.setNetwork(slow.network);
  const refresh = Promise.allSettled([phone.refresh()]);
  await slow.answered;
  await phone.addActivity(fieldId, note);
  await phone.flush();
  slow.release();
  await refresh;
}

test('a refresh leaves an unsent edit in place', async () => {
  const activity = await addSyncedActivity('Stored');
  phone.setNetwork((url, init) => (init.method === 'GET' ? fetch(url, init) : networks.offline()));
  await phone.editActivity(activity, 'Unsent');
  await editOnOtherPhone('From another phone');

  await phone.refresh();

  expect(await phone.listActivities(fieldId)).toMatchObject([
    { note: 'Unsent', syncState: 'local' },
  ]);
});

test('a fetch that began before an acknowledged write does not undo it', async () => {
  const activity = await addSyncedActivity('First');
  const slow = createSlowNetwork(/GET .*activities/);
  phone.setNetwork(slow.network);
  const refresh = Promise.allSettled([phone.refresh()]);
  await slow.answered;

  await phone.editActivity(activity, 'Second');
  await phone.flush();
  slow.release();
  await refresh;

  expect(await phone.listActivities(fieldId)).toMatchObject([
    { note: 'Second', syncState: 'synced' },
  ]);
});

test('a write during the first prefetch of a session does not end that prefetch', async () => {
  await phone.signIn(producer);

  await addDuringPrefetch('First');

  phone.setNetwork(networks.offline);
  expect(await phone.readCachedData(fieldRecordQuery, fieldId)).toHaveProperty('asOf');
});

test("a write during a prefetch does not hide another phone's edit", async () => {
  await addSyncedActivity('First');
  await editOnOtherPhone('Edited');

  await addDuringPrefetch('Second');

  phone.setNetwork(networks.offline);
  await phone.restart();
  const activities = await phone.listActivities(fieldId);
  expect(activities.map(({ note }) => note).sort()).toEqual(['Edited', 'Second']);
});

test("a write during the field list's first request is followed by a newer list", async () => {
  const slow = createSlowNetwork(/GET .*fields$/);
  phone.setNetwork(slow.network);
  const { api, cache } = phone.getSession();
  const options = { queryKey: FIELD_LIST_KEY, queryFn: () => api.listFields() };
  const observer = new QueryObserver(cache.queryClient, options);
  onTestFinished(observer.subscribe(() => undefined));
  await slow.answered;
  const [fieldBeforeWrite] = await producer.api.listFields();

  await addSyncedActivity('First');
  slow.release();

  await expect
    .poll(() => observer.getCurrentResult().data?.[0].revision)
    .toBeGreaterThan(fieldBeforeWrite.revision);
});

test('an activity whose reply cannot be stored is shown after a restart', async () => {
  await failCacheWrites(phone.database);
  await addSyncedActivity('Kept');

  phone.setNetwork(networks.offline);
  await phone.restart();

  expect(await phone.listActivities(fieldId)).toMatchObject([{ note: 'Kept' }]);
});

test('a reply that is older than the fetched data is corrected by the next refresh', async () => {
  const slow = createSlowNetwork(/PUT/);
  phone.setNetwork(slow.network);
  await phone.addActivity(fieldId, 'First');
  await slow.answered;
  await editOnOtherPhone('Second');
  await phone.refresh();

  slow.release();
  await phone.flush();
  await phone.refresh();

  expect(await phone.listActivities(fieldId)).toMatchObject([{ note: 'Second' }]);
});

test.for([0, 1, 2, 3, 4, 5])(
  'an activity is shown after a kill at call %i of its sending',
  async (callCount) => {
    phone.setNetwork(networks.offline);
    await phone.addActivity(fieldId, 'Kept');
    await phone.flush();
    phone.setNetwork(networks.online);
    await Promise.race([phone.killAfterCalls(callCount), phone.flush()]);

    phone.setNetwork(networks.offline);
    await phone.restart();

    expect(await phone.listActivities(fieldId)).toMatchObject([{ note: 'Kept' }]);
  },
);

test('an acknowledged activity is shown although its field was never fetched', async () => {
  const newField = await createTestField(producer, { name: 'Upper field' });
  await phone.addActivity(newField.id, 'Kept');
  await phone.flush();

  phone.setNetwork(networks.offline);
  await phone.restart();

  expect(await phone.listActivities(newField.id)).toMatchObject([
    { note: 'Kept', syncState: 'synced' },
  ]);
});
