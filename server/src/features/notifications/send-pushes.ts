import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS } from '@farm/core/calendar/durations';
import type { NotificationKind } from '@farm/core/notifications/schemas';
import type { Language } from '@farm/core/text/language';
import { difference, zip } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { selectNotifications } from './inbox';
import { saveTickets } from './push-receipts';
import { MAX_PUSHES_PER_REQUEST, MAX_PUSHES_PER_SECOND } from './push-sender';
import { composePush } from './push-text';
import { handlePushFailures } from './push-tokens';

/** Doubles with each attempt. Longer than a request's timeout, so attempts never overlap. */
const FIRST_RETRY_DELAY_SECONDS = 60;
const MAX_PUSH_AGE_MS = DAY_MS;
const BATCH_INTERVAL_MS = (1000 * MAX_PUSHES_PER_REQUEST) / MAX_PUSHES_PER_SECOND;

export type PushServices = Pick<Services, 'db' | 'clock' | 'log' | 'push'>;

interface ClaimedPush {
  id: number;
  token: string;
  kind: NotificationKind;
  notificationIds: string[];
  language: Language;
  isEnabled: boolean;
}

export function enqueuePushJob(db: Database): Promise<void> {
  return enqueueJob(db, 'sendPushes', {}, { key: 'sendPushes' });
}

/** Sends one batch of the waiting pushes. The job queues itself while more may be waiting. */
export async function sendPushes(services: PushServices): Promise<void> {
  const pushes = await claimPushes(services.db, services.clock.now());
  if (pushes.length === 0) return;
  if (pushes.length < MAX_PUSHES_PER_REQUEST) return sendBatch(services, pushes);

  await Promise.all([sendBatch(services, pushes), sleep(BATCH_INTERVAL_MS)]);
  await enqueuePushJob(services.db);
}

async function claimPushes(db: Database, now: Date): Promise<ClaimedPush[]> {
  const { rows } = await sql<ClaimedPush>`
    with due as (
      select id from pushes where retry_at is null or retry_at <= ${now}
      order by kind, id limit ${MAX_PUSHES_PER_REQUEST}
      for update skip locked
    ), claimed as (
      update pushes set
        attempt_count = attempt_count + 1,
        retry_at = ${now}::timestamptz
          + make_interval(secs => ${FIRST_RETRY_DELAY_SECONDS} * 2 ^ attempt_count)
      where id in (select id from due)
      returning *
    )
    select claimed.id, token, kind, notification_ids, language, is_enabled
    from claimed join push_toggles using (owner_id, kind) join profiles on profiles.id = owner_id
    order by kind, claimed.id
  `.execute(db);
  return rows;
}

async function sendBatch(services: PushServices, pushes: ClaimedPush[]): Promise<void> {
  const { db, clock, push } = services;
  const messages = await composeMessages(db, pushes, clock.now());
  const tickets = messages.length > 0 ? await push.sendPushes(messages) : [];
  const results = zip(messages, tickets).map(([message, outcome]) => ({ ...message, outcome }));

  const finishedIds = difference(
    pushes.map(({ id }) => id),
    results.filter(({ outcome }) => outcome.status === 'deferred').map(({ pushId }) => pushId),
  );
  // Committed first and alone, so that a failure below cannot make an accepted push due again.
  await sql`delete from pushes where id = any(${finishedIds})`.execute(db);
  await saveTickets(db, results, clock.now());
  await handlePushFailures(services, results);
}

/** Omits a push whose toggle has been turned off, or whose notifications are deleted or too old. */
async function composeMessages(db: Database, pushes: ClaimedPush[], now: Date) {
  const enabledPushes = pushes.filter(({ isEnabled }) => isEnabled);
  const ids = enabledPushes.flatMap(({ notificationIds }) => notificationIds);
  const rows = await selectNotifications(db)
    .where('notifications.id', '=', sql<string>`any(${ids})`)
    .where('at', '>', new Date(now.getTime() - MAX_PUSH_AGE_MS))
    .execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  return enabledPushes.flatMap(({ id: pushId, token, kind, notificationIds, language }) => {
    const notifications = notificationIds.flatMap((id) => rowsById.get(id) ?? []);
    const composed = composePush(kind, notifications, language);
    return composed ? [{ pushId, token, kind, ...composed }] : [];
  });
}
