import { idSchema, type Page, type PageQuery } from '@farm/core/api/route';
import { DAY_MS } from '@farm/core/calendar/durations';
import type { Notification } from '@farm/core/notifications/schemas';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { selectLockedProfile } from '../../db/profile-lock';
import { createPage, cursorInstantSchema, parseCursor } from '../../http/pagination';
import { composeInboxText } from './inbox-text';
import { getTarget, type NotificationContent } from './notification-content';

const RETENTION_MS = 90 * DAY_MS;
const PURGE_BATCH_SIZE = 10_000;

const sortKeySchema = z.tuple([cursorInstantSchema, idSchema]);

/** Notifications with all that their text is composed from. */
export function selectNotifications(db: Database) {
  const content = sql<NotificationContent>`
    content || jsonb_build_object('fieldId', field_id, 'fieldName', fields.name)`;
  return db
    .selectFrom('notifications')
    .innerJoin('profiles', 'profiles.id', 'notifications.ownerId')
    .leftJoin('fields', 'fields.id', 'notifications.fieldId')
    .select(['notifications.id', 'at', 'isRead', 'language', content.as('content')]);
}

export async function listNotifications(
  db: Database,
  ownerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Notification>> {
  let query = selectNotifications(db)
    .where('notifications.ownerId', '=', ownerId)
    .orderBy('at', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(limit + 1);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) query = query.where(sql<boolean>`(at, notifications.id) < (${sql.join(sortKey)})`);

  const rows = await query.execute();
  const notifications = rows.map(({ id, at, isRead, language, content }) => ({
    id,
    ownerId,
    kind: content.kind,
    ...composeInboxText(content, language),
    at: at.toISOString(),
    read: isRead,
    target: getTarget(content),
    alert:
      content.kind === 'climate'
        ? pick(content, ['day', 'hazard', 'hazardDates', 'fieldName'])
        : null,
  }));
  return createPage(notifications, limit, ({ at, id }) => [at, id]);
}

/** A day's alerts of one hazard share their event key, and count once. */
export function countUnread(db: Database, ownerId: string): Promise<{ unreadCount: number }> {
  const groupKey = sql`case kind when 'climate' then event_key else id::text end`;
  return db
    .selectFrom('notifications')
    .select((eb) => eb.fn.count<number>(groupKey).distinct().as('unreadCount'))
    .where('ownerId', '=', ownerId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
}

export async function markRead(
  db: Database,
  ownerId: string,
  selection: { ids: string[] } | { all: true },
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // The deletion of a field or an account locks these rows in another order.
    await selectLockedProfile(trx, ownerId).execute();
    let query = trx
      .updateTable('notifications')
      .set({ isRead: true })
      .where('ownerId', '=', ownerId)
      .where('isRead', '=', false);
    if ('ids' in selection) query = query.where('id', 'in', selection.ids);
    await query.execute();
  });
}

export async function purgeNotifications(db: Database, now: Date): Promise<void> {
  const expiredIds = db
    .selectFrom('notifications')
    .select('id')
    .where('at', '<', new Date(now.getTime() - RETENTION_MS))
    .orderBy('at')
    .limit(PURGE_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  // With `in`, each batch is planned as a scan of the whole table.
  const deleteBatch = db
    .deleteFrom('notifications')
    .where('id', '=', sql<string>`any(array${expiredIds})`);
  for (;;) {
    const { numDeletedRows } = await deleteBatch.executeTakeFirstOrThrow();
    if (numDeletedRows < PURGE_BATCH_SIZE) return;
  }
}
