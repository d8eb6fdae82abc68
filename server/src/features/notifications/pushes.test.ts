import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@farm/core/calendar/durations';
import { range, withTimeout } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  APPROVAL,
  enablePushes,
  listInbox,
  registerPhone,
  sendBankNotice,
} from '../../../../test/support/test-notifications';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { createSession } from '../auth/sessions';

const LOCK_TIMEOUT_MS = 20_000;

let server: TestServer;
let standIn: TestServer['standIns']['push'];
let producer: TestProducer;
let token: string;
beforeAll(async () => {
  server = await startTestServer();
  standIn = server.standIns.push;
});
beforeEach(async () => {
  await server.services.db.deleteFrom('profiles').execute();
  standIn.requestUrls.length = 0;
  producer = await server.signUp();
  token = await enablePushes(producer, 'application');
});
afterAll(() => server.stop());

function notifyProducer() {
  return sendBankNotice(server, [producer]);
}

async function notifyDuringOutage() {
  standIn.setFault({ kind: 'status', status: 503 });
  await notifyProducer();
  standIn.setFault(undefined);
}

function runJobAfter(durationMs: number, name: Parameters<TestServer['runJob']>[0]) {
  server.advanceClock(durationMs);
  return server.runJob(name);
}

async function registerAnotherPhone() {
  const bearerToken = await createSession(
    server.services.db,
    producer.profile.id,
    server.clock.now(),
  );
  return registerPhone({ ...producer, api: server.createClient(bearerToken) });
}

function countPushes(pushToken = token) {
  return standIn.listMessages(pushToken).length;
}

function countRequests(operation: 'send' | 'getReceipts') {
  return standIn.requestUrls.filter((url) => url.endsWith(operation)).length;
}

describe('a push', () => {
  it('about an application holds no amount or decision', async () => {
    await notifyProducer();

    const [{ id, target }] = await listInbox(producer);
    expect(standIn.listMessages(token)).toEqual([
      {
        to: token,
        title: 'News about your application',
        body: 'Open the app to see the details.',
        data: { target, notificationId: id },
        channelId: 'application',
        priority: 'high',
        sound: 'default',
      },
    ]);
  });

  it('is not sent for a kind whose toggle is off', async () => {
    const content = { kind: 'campaign', campaignId: randomUUID(), text: APPROVAL.text } as const;

    await sendBankNotice(server, [producer], { content });

    expect(countPushes()).toBe(0);
  });

  it('reaches 101 phones in two requests', async () => {
    const tokens = [token, ...(await Promise.all(range(100).map(registerAnotherPhone)))];

    await notifyProducer();

    expect(tokens.map((pushToken) => countPushes(pushToken))).toEqual(Array(101).fill(1));
    expect(countRequests('send')).toBe(2);
  });

  it("does not wait for another phone's sign-out, with which it could deadlock", async () => {
    const endingToken = await registerAnotherPhone();

    await server.services.db.transaction().execute(async (trx) => {
      await trx.deleteFrom('pushTokens').where('token', '=', endingToken).execute();
      await withTimeout(notifyProducer, LOCK_TIMEOUT_MS);
    });

    expect([countPushes(), countPushes(endingToken)]).toEqual([1, 0]);
  });

  it('is sent again only to the phone whose ticket was refused for its rate', async () => {
    const limitedToken = await registerAnotherPhone();
    standIn.setTokenBehavior(limitedToken, { ticketError: 'MessageRateExceeded' });
    await notifyProducer();
    standIn.setTokenBehavior(limitedToken, {});

    await runJobAfter(MINUTE_MS, 'sendPushes');

    expect([countPushes(), countPushes(limitedToken)]).toEqual([1, 1]);
  });

  it("is not held back by another Expo project's token in its batch", async () => {
    const secondToken = await registerAnotherPhone();
    standIn.setTokenBehavior(await registerAnotherPhone(), { project: '@other/app' });

    await notifyProducer();

    expect([countPushes(), countPushes(secondToken)]).toEqual([1, 1]);
  });
});

describe('a push that the service did not accept', () => {
  beforeEach(notifyDuringOutage);

  it('is sent once when the service is back', async () => {
    await runJobAfter(MINUTE_MS, 'sendPushes');
    await runJobAfter(60 * MINUTE_MS, 'sendPushes');

    expect(countPushes()).toBe(1);
  });

  it('is dropped after a day', async () => {
    await runJobAfter(DAY_MS, 'sendPushes');

    expect(countPushes()).toBe(0);
  });

  it('is dropped when its toggle is turned off', async () => {
    await producer.api.updatePushToggles({ body: { application: false } });

    await runJobAfter(MINUTE_MS, 'sendPushes');

    expect(countPushes()).toBe(0);
  });

  it('is dropped when another account takes the phone', async () => {
    await registerPhone(await server.signUp(), token);

    await runJobAfter(MINUTE_MS, 'sendPushes');

    expect(countPushes()).toBe(0);
  });

  it('survives a repeated registration of its token', async () => {
    await registerPhone(producer, token);

    await runJobAfter(MINUTE_MS, 'sendPushes');

    expect(countPushes()).toBe(1);
  });
});

describe('a push token', () => {
  it.each([
    ['at sign-out', () => server.sendRequest('POST', '/auth/logout', producer)],
    ['when its session expires', () => runJobAfter(91 * DAY_MS, 'purgeExpiredCredentials')],
    ['when its session registers another', () => registerPhone(producer)],
  ])('ends %s', async (_name, endToken) => {
    await endToken();

    await notifyProducer();

    expect(countPushes()).toBe(0);
  });

  it('belongs to the account that registered it last', async () => {
    const nextProducer = await server.signUp({ language: 'tr' });
    await enablePushes(nextProducer, 'application');
    await registerPhone(nextProducer, token);

    await sendBankNotice(server, [producer, nextProducer]);

    expect(standIn.listMessages(token)).toMatchObject([
      { title: 'Başvurunuzla ilgili bir gelişme var' },
    ]);
  });

  it.each(['ticketError', 'receiptError'])(
    'is not used after a %s says it is dead',
    async (source) => {
      standIn.setTokenBehavior(token, { [source]: 'DeviceNotRegistered' });
      await notifyProducer();
      await runJobAfter(15 * MINUTE_MS, 'checkPushReceipts');

      await notifyProducer();

      expect(countRequests('send')).toBe(1);
    },
  );

  it("outlives a receipt error about the bank's credentials", async () => {
    standIn.setTokenBehavior(token, { receiptError: 'InvalidCredentials' });
    await notifyProducer();
    await runJobAfter(15 * MINUTE_MS, 'checkPushReceipts');

    await notifyProducer();

    expect(countPushes()).toBe(2);
  });

  it("is absent from a failure's log entry", async () => {
    standIn.setTokenBehavior(token, { ticketError: 'MessageTooBig' });

    await notifyProducer();

    expect(server.logLines.join()).toContain('MessageTooBig');
    expect(server.logLines.join()).not.toContain(token);
  });

  it("is refused unless it has Expo's form", async () => {
    const input = { token: producer.token, body: { token: 'abc' } };

    const response = await server.sendRequest('PUT', '/notifications/push-token', input);

    expect(await response.json()).toMatchObject({ code: 'invalidInput' });
  });
});

describe('a receipt', () => {
  async function countReceiptRequestsAfter(...durationsMs: number[]) {
    const counts = [];
    for (const durationMs of durationsMs) {
      await runJobAfter(durationMs, 'checkPushReceipts');
      counts.push(countRequests('getReceipts'));
    }
    return counts;
  }

  it('is fetched once, after 15 minutes', async () => {
    await notifyProducer();

    expect(await countReceiptRequestsAfter(14 * MINUTE_MS, MINUTE_MS, MINUTE_MS)).toEqual([
      0, 1, 1,
    ]);
  });

  it('that is missing is requested again for a day', async () => {
    standIn.setTokenBehavior(token, { isReceiptPending: true });
    await notifyProducer();

    expect(await countReceiptRequestsAfter(15 * MINUTE_MS, MINUTE_MS, DAY_MS)).toEqual([1, 2, 2]);
  });
});
