import { randomUUID } from 'node:crypto';

import type { NotificationKind } from '@farm/core/notifications/schemas';
import type { DailySeries } from '@farm/core/weather/daily-weather';
import { notifyOwners } from '@farm/server/features/notifications/add-notifications';
import type { BankContent } from '@farm/server/features/notifications/notification-content';

import { sendControlRequest } from './control-request';
import type { TestProducer, TestServer } from './test-server';

export const APPROVAL = {
  kind: 'application',
  applicationId: randomUUID(),
  text: {
    en: { title: 'Application approved', body: 'Your loan of 250,000 TRY is approved.' },
    tr: { title: 'Başvuru onaylandı', body: '250.000 TL tutarındaki krediniz onaylandı.' },
  },
} as const;

export async function listInbox(producer: TestProducer) {
  return (await producer.api.listNotifications({ query: {} })).items;
}

/** Notifies as the bank's features do, and waits for the pushes. */
export async function sendBankNotice(
  { services: { db, clock }, settle }: TestServer,
  producers: { profile: { id: string } }[],
  {
    content = APPROVAL,
    eventKey = randomUUID(),
  }: { content?: BankContent; eventKey?: string } = {},
) {
  const ownerIds = producers.map(({ profile }) => profile.id);
  await db
    .transaction()
    .execute((trx) => notifyOwners(trx, { ownerIds, eventKey, content }, clock.now()));
  await settle();
}

/** Registers a push token for the producer's session, and returns it. */
export async function registerPhone(
  producer: TestProducer,
  token = `ExponentPushToken[${randomUUID()}]`,
) {
  await producer.api.registerPushToken({ body: { token } });
  return token;
}

/** Returns the push token. */
export async function enablePushes(producer: TestProducer, kind: NotificationKind) {
  await producer.api.updatePushToggles({ body: { [kind]: true } });
  return registerPhone(producer);
}

/** Also drops the stored weather. */
export function putWeather(server: TestServer, daily: DailySeries) {
  return sendControlRequest(server, 'PUT', '/weather', { daily });
}

export function runAlerts(server: TestServer) {
  return sendControlRequest(server, 'POST', '/run/alerts');
}
