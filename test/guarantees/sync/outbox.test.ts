import { focusManager, onlineManager } from '@tanstack/react-query';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestField } from '../../support/test-fields';
import { startTestServer, type TestProducer, type TestServer } from '../../support/test-server';
import { createSlowNetwork, type Network, networks } from './networks';
import { SMALL_PHOTO, startTestPhone, type TestPhone } from './test-phone';

const TOO_LONG_NOTE = 'x'.repeat(501);
const POLL_OPTIONS = { timeout: 10_000 };

let server: TestServer;
let producer: TestProducer;
let fieldId: string;
let phone: TestPhone;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  producer = await server.signUp();
  fieldId = (await createTestField(producer)).id;
  phone = await startTestPhone(server, producer);
  await phone.refresh();
});

afterEach(() => {
  phone.kill();
  vi.useRealTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
});

async function listServerActivities() {
  return (await producer.api.listActivities({ params: { id: fieldId }, query: {} })).items;
}

async function listServerNotes() {
  return (await listServerActivities()).map(({ note }) => note).sort();
}

async function addWhileOffline(...notes: string[]) {
  phone.setNetwork(networks.offline);
  for (const note of notes) await phone.addActivity(fieldId, note);
  await phone.flush();
}

async function addAndSend(note: string, photo?: Uint8Array) {
  const id = await phone.addActivity(fieldId, note, photo);
  await phone.flush();
  return (await phone.listActivities(fieldId)).find((activity) => activity.id === id);
}

async function flushThrough(network: Network) {
  phone.setNetwork(network);
  await phone.flush();
}

function editOnServer(id: string, note: string) {
  return producer.api.saveActivity({
    params: { id },
    body: { fieldId, type: 'other', date: '2026-06-14', note },
  });
}

describe('retries', () => {
  test('a lost reply and three retries make one activity and 2 points', async () => {
    const before = await producer.api.getScore();
    await addWhileOffline('Once');

    await flushThrough(networks.losingReplies);
    await flushThrough(networks.losingReplies);
    await flushThrough(networks.losingReplies);
    await flushThrough(networks.online);

    expect(await listServerNotes()).toEqual(['Once']);
    expect((await producer.api.getScore()).points).toBe(before.points + 2);
  });

  test('a retry does not undo a later edit from another phone', async () => {
    phone.setNetwork(networks.losingReplies);
    const { id } = await addAndSend('First');
    await editOnServer(id, 'Second');

    await flushThrough(networks.online);

    expect(await listServerNotes()).toEqual(['Second']);
  });

  test('a write that always gets a 503 stays, and holds back no other record', async () => {
    await addWhileOffline('Failing', 'Passing');

    await flushThrough((url, init) =>
      init.body.includes('Failing') ? networks.unavailable() : fetch(url, init),
    );

    expect(await listServerNotes()).toEqual(['Passing']);
    expect(phone.listUnsentRecords()).toMatchObject([
      { input: { note: 'Failing' }, refusedWrite: undefined },
    ]);
  });

  test("three writes outlast a 401 and another person's session", async () => {
    await addWhileOffline('A1', 'A2', 'A3');
    await producer.api.logOut();
    await flushThrough(networks.online);
    expect(phone.isSignedIn()).toBe(false);

    await phone.signIn(await server.signUp());
    await phone.flush();
    expect(phone.listUnsentRecords()).toEqual([]);
    producer = await server.signUp({ contact: producer.contact });
    await phone.signIn(producer);
    await phone.flush();

    expect(await listServerNotes()).toEqual(['A1', 'A2', 'A3']);
  });
});

describe('triggers', () => {
  test.for([
    { trigger: 'a restart', fire: () => phone.restart() },
    {
      trigger: 'a reconnect',
      fire: () => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)),
    },
    { trigger: 'the foreground', fire: () => focusManager.setFocused(true) },
  ])('$trigger empties the outbox', async ({ fire }) => {
    await addWhileOffline('Unsent');
    phone.setNetwork(networks.online);

    await fire();

    await expect.poll(listServerNotes, POLL_OPTIONS).toEqual(['Unsent']);
  });

  test('the timer empties the outbox while the device still reports no connection', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldClearNativeTimers: true });
    await phone.restart();
    onlineManager.setOnline(false);
    await addWhileOffline('Unsent');
    phone.setNetwork(networks.online);

    vi.advanceTimersByTime(15_000);

    await expect.poll(listServerNotes, POLL_OPTIONS).toEqual(['Unsent']);
  });
});

describe('refusals', () => {
  test('an activity of a deleted field keeps its text and its reason, and the rest upload', async () => {
    const deletedField = await createTestField(producer, { name: 'Upper field' });
    phone.setNetwork(networks.offline);
    await phone.addActivity(deletedField.id, 'Orphan');
    await addWhileOffline('Passing');
    await producer.api.deleteField({ params: { id: deletedField.id } });

    await flushThrough(networks.online);
    await phone.refresh();
    await phone.restart();

    expect(phone.listUnsentRecords()).toMatchObject([
      { input: { note: 'Orphan' }, refusedWrite: { refusalCode: 'fieldDeleted' } },
    ]);
    expect(await listServerNotes()).toEqual(['Passing']);
  });

  test('correcting a refused activity sends it with its photo', async () => {
    const refused = await addAndSend(TOO_LONG_NOTE, SMALL_PHOTO);
    expect(refused.refusalCode).toBe('invalidInput');

    await phone.editActivity(refused, 'Corrected');
    await phone.flush();

    expect(await listServerActivities()).toMatchObject([
      { note: 'Corrected', photoId: refused.photoId },
    ]);
  });

  test('a refused write is sent again only on request', async () => {
    await addAndSend(TOO_LONG_NOTE);
    const network = vi.fn(networks.online);
    await flushThrough(network);
    expect(network).not.toHaveBeenCalled();

    await phone.getSession().outbox.retryWrite(phone.listUnsentRecords()[0].refusedWrite.id);

    expect(network).toHaveBeenCalledOnce();
  });

  test('discarding a refused edit and its photo brings back the stored activity', async () => {
    await phone.editActivity(await addAndSend('Stored'), TOO_LONG_NOTE, SMALL_PHOTO);
    await phone.flush();

    await phone
      .getSession()
      .outbox.discardRecord(phone.listUnsentRecords()[0].refusedWrite.recordKey);

    expect(await phone.listActivities(fieldId)).toMatchObject([
      { note: 'Stored', photoState: 'none' },
    ]);
  });

  test('a refused photo does not hold back an edit of the text', async () => {
    const activity = await addAndSend('First', new Uint8Array([1, 2, 3]));

    await phone.editActivity(activity, 'Second');
    await phone.flush();

    expect(await phone.listActivities(fieldId)).toMatchObject([
      { note: 'Second', syncState: 'synced', photoState: 'refused' },
    ]);
  });
});

describe('photos', () => {
  test('an 8 MB photo that is cut halfway waits behind its synced text, then arrives', async () => {
    // A decoder ignores what follows the end of a JPEG.
    const largePhoto = Buffer.concat([SMALL_PHOTO], 8 * 1024 * 1024);
    phone.setNetwork(networks.cuttingUploads);
    const activity = await addAndSend('Text', largePhoto);
    expect(activity).toMatchObject({ syncState: 'synced', photoState: 'waiting' });
    expect(await listServerActivities()).toMatchObject([{ note: 'Text', photoId: null }]);

    await flushThrough(networks.online);

    expect(await phone.listActivities(fieldId)).toMatchObject([{ photoState: 'synced' }]);
    expect(await listServerActivities()).toMatchObject([{ photoId: activity.photoId }]);
  });

  test('a slow photo neither holds back nor undoes an edit', async () => {
    const slow = createSlowNetwork(/photos/);
    phone.setNetwork(slow.network);
    await phone.addActivity(fieldId, 'First', SMALL_PHOTO);
    await slow.answered;

    await phone.editActivity((await phone.listActivities(fieldId))[0], 'Second');
    await expect
      .poll(() => phone.listActivities(fieldId), POLL_OPTIONS)
      .toMatchObject([{ syncState: 'synced' }]);
    slow.release();
    await phone.flush();

    expect(await phone.listActivities(fieldId)).toMatchObject([
      { note: 'Second', photoState: 'synced' },
    ]);
  });

  test('a removed photo is removed on the server', async () => {
    await phone.editActivity(await addAndSend('Text', SMALL_PHOTO), 'Text', null);

    await phone.flush();

    expect(await listServerActivities()).toMatchObject([{ photoId: null }]);
    expect(await phone.listActivities(fieldId)).toMatchObject([{ photoState: 'none' }]);
  });
});
