import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { startPushStandIn } from '../../../../dev/stand-ins/push/push-stand-in';
import { isReferenceDataMissing, readReferenceJson } from '../../../../test/support/reference-data';
import type { PushMessage, PushSender } from '../../features/notifications/push-sender';
import { createExpoPushSender } from './expo-push-sender';

const MESSAGE: PushMessage = {
  token: 'ExponentPushToken[a]',
  kind: 'climate',
  title: 'Title',
  body: 'Body',
  data: { target: { type: 'inbox' } },
};

let standIn: Awaited<ReturnType<typeof startPushStandIn>>;
let sender: PushSender;
beforeAll(async () => {
  standIn = await startPushStandIn(() => undefined);
  sender = createExpoPushSender({
    EXPO_PUSH_URL: standIn.url,
    EXPO_ACCESS_TOKEN: standIn.accessToken,
  });
});
beforeEach(() => standIn.setFault(undefined));
afterAll(() => standIn.stop());

function setReply(reply: unknown) {
  standIn.setFault({ kind: 'status', status: 200, body: JSON.stringify(reply) });
}

function buildTicketId(letter: string) {
  return [8, 4, 4, 4, 12].map((length) => letter.repeat(length)).join('-');
}

it('reports the status and code of a request without the access token', async () => {
  const anonymousSender = createExpoPushSender({ EXPO_PUSH_URL: standIn.url });

  await expect(anonymousSender.sendPushes([MESSAGE])).rejects.toThrow(/401.*UNAUTHORIZED/);
});

it('rejects a reply with fewer tickets than messages', async () => {
  setReply({ data: [{ status: 'ok', id: 'a' }] });

  await expect(sender.sendPushes([MESSAGE, MESSAGE])).rejects.toThrow();
});

describe.skipIf(isReferenceDataMissing)("the replies in Expo's documentation", () => {
  it('give four accepted tickets in order', async () => {
    setReply(readReferenceJson('replies/expo-push/tickets-ok.json'));

    expect(await sender.sendPushes(Array(4).fill(MESSAGE))).toEqual(
      ['X', 'Y', 'Z', 'A'].map((letter) => ({ status: 'accepted', id: buildTicketId(letter) })),
    );
  });

  it('give a dead token beside an accepted ticket', async () => {
    setReply(readReferenceJson('replies/expo-push/tickets-mixed.json'));

    expect(await sender.sendPushes([MESSAGE, MESSAGE])).toEqual([
      { status: 'deadToken', errorCode: 'DeviceNotRegistered' },
      { status: 'accepted', id: buildTicketId('X') },
    ]);
  });

  it('give two of three receipts', async () => {
    setReply(readReferenceJson('replies/expo-push/receipts-one-missing.json'));

    const receipts = await sender.fetchReceipts(['X', 'Y', 'Z'].map(buildTicketId));

    expect([...receipts]).toEqual(
      ['X', 'Z'].map((letter) => [buildTicketId(letter), { status: 'delivered' }]),
    );
  });
});
