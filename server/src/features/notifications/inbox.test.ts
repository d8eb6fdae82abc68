import { DAY_MS } from '@farm/core/calendar/durations';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { APPROVAL, listInbox, sendBankNotice } from '../../../../test/support/test-notifications';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { selectLockedProfile } from '../../db/profile-lock';

let server: TestServer;
let producer: TestProducer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  producer = await server.signUp();
});
afterAll(() => server.stop());

describe('a notification', () => {
  it('reaches the inbox while every toggle is off', async () => {
    await sendBankNotice(server, [producer]);

    const target = { type: 'application', applicationId: APPROVAL.applicationId };
    expect(await listInbox(producer)).toMatchObject([
      { kind: 'application', ...APPROVAL.text.en, read: false, target, alert: null },
    ]);
  });

  it('follows a later change of language', async () => {
    await sendBankNotice(server, [producer]);

    await server.sendRequest('PATCH', '/me', { token: producer.token, body: { language: 'tr' } });

    expect(await listInbox(producer)).toMatchObject([APPROVAL.text.tr]);
  });

  it('is stored once when its event is sent twice at once', async () => {
    await Promise.all(
      [1, 2].map(() => sendBankNotice(server, [producer], { eventKey: 'approved' })),
    );

    expect(await listInbox(producer)).toHaveLength(1);
  });

  it("is absent from another person's inbox", async () => {
    await sendBankNotice(server, [producer]);

    expect(await listInbox(await server.signUp())).toEqual([]);
  });

  it('is kept for 90 days', async () => {
    await sendBankNotice(server, [producer]);
    const counts = [];

    for (const dayCount of [89.9, 0.2]) {
      server.advanceClock(dayCount * DAY_MS);
      await server.runJob('purgeNotifications');
      counts.push((await listInbox(producer)).length);
    }

    expect(counts).toEqual([1, 0]);
  });
});

describe('an inbox of three', () => {
  let ids: string[];
  beforeEach(async () => {
    ids = [];
    while (ids.length < 3) {
      server.advanceClock(1000);
      await sendBankNotice(server, [producer]);
      const storedIds = (await listInbox(producer)).map(({ id }) => id);
      ids.unshift(...storedIds.filter((id) => !ids.includes(id)));
    }
  });

  it('is paged newest first', async () => {
    const first = await producer.api.listNotifications({ query: { limit: 2 } });
    const second = await producer.api.listNotifications({
      query: { limit: 2, cursor: first.nextCursor },
    });

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  });

  it.each([
    {
      name: 'one',
      getBody: () => ({ ids: ids.slice(0, 1) }),
      read: [true, false, false],
      unreadCount: 2,
    },
    {
      name: 'several',
      getBody: () => ({ ids: ids.slice(1) }),
      read: [false, true, true],
      unreadCount: 1,
    },
    { name: 'all', getBody: () => ({ all: true }), read: [true, true, true], unreadCount: 0 },
  ])('marks $name as read', async ({ getBody, read, unreadCount }) => {
    expect(await producer.api.markNotificationsRead({ body: getBody() })).toEqual({ unreadCount });

    expect((await listInbox(producer)).map((notification) => notification.read)).toEqual(read);
  });

  it("is marked without a deadlock during its owner's deletion of rows in another order", async () => {
    const trx = await server.services.db.startTransaction().execute();
    await selectLockedProfile(trx, producer.profile.id).execute();
    await trx.deleteFrom('notifications').where('id', '=', ids[0]).execute();

    const reply = producer.api.markNotificationsRead({ body: { all: true } });
    await waitForBlockedQuery(server);
    await trx.deleteFrom('notifications').where('id', 'in', ids).execute();
    await trx.commit().execute();

    expect(await reply).toEqual({ unreadCount: 0 });
  });

  it('cannot be marked as read by another person', async () => {
    const otherProducer = await server.signUp();

    await otherProducer.api.markNotificationsRead({ body: { ids } });

    expect(await producer.api.getUnreadCount()).toEqual({ unreadCount: 3 });
  });

  it.each([{}, { ids: [] }, { ids: ['1'] }, { all: false }])('refuses to mark %j', async (body) => {
    const response = await server.sendRequest('POST', '/notifications/read', {
      token: producer.token,
      body,
    });

    expect(await response.json()).toMatchObject({ code: 'invalidInput' });
    expect(await producer.api.getUnreadCount()).toEqual({ unreadCount: 3 });
  });
});

describe('the toggles', () => {
  const ALL_OFF = { climate: false, zone: false, campaign: false, application: false };

  it('start off', async () => {
    expect(await producer.api.getPushToggles()).toEqual(ALL_OFF);
  });

  it('change only the given kinds', async () => {
    await producer.api.updatePushToggles({ body: { climate: true, zone: true } });

    await producer.api.updatePushToggles({ body: { zone: false } });

    expect(await producer.api.getPushToggles()).toEqual({ ...ALL_OFF, climate: true });
  });
});
