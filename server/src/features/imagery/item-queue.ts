import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import type { SceneOrigin } from '../../db/tables';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { PixelWindow } from '../../raster/pixel-window';
import { buildOverlapCondition, formatBox, toBounds } from './bounding-box';
import type { ImageryItem } from './imagery-provider';

/** The sweep has the default of 0, so it runs before new passes, and they before any history. */
export const JOB_PRIORITIES: Record<SceneOrigin, number> = { pass: 1, history: 2 };

/** Longer than the sweep searches back, so that it never takes a read item for a new one. */
const READ_ITEM_RETENTION_DAYS = 30;

/**
 * Records the items and queues `readImageryItem` for them. From a `pass`, a known item is queued
 * only when it was reprocessed. From `history` it always is, because another field needs it now.
 */
export async function queueItems(
  trx: DatabaseTransaction,
  items: ImageryItem[],
  origin: SceneOrigin,
): Promise<void> {
  if (items.length === 0) return;
  const { rows } = await sql<{ id: string; origin: SceneOrigin }>`
    insert into imagery_items as known (id, generated_at, captured_at, bounds, item, origin)
    select distinct on (id) id, generated_at, captured_at, bounds::box, item, ${origin}::scene_origin
    from unnest(
      ${items.map((item) => item.id)}::text[],
      ${items.map((item) => item.generatedAt)}::timestamptz[],
      ${items.map((item) => item.capturedAt)}::timestamptz[],
      ${items.map((item) => formatBox(toBounds(item.bbox)))}::text[],
      ${items.map((item) => JSON.stringify(item))}::jsonb[]
    ) as found (id, generated_at, captured_at, bounds, item)
    order by id, generated_at desc
    on conflict (id) do update set
      generated_at = excluded.generated_at,
      captured_at = excluded.captured_at,
      bounds = excluded.bounds,
      item = excluded.item,
      origin = case when known.is_read then excluded.origin
        else greatest(known.origin, excluded.origin) end,
      is_read = false,
      request_count = known.request_count + 1
    where excluded.generated_at > known.generated_at or excluded.origin = 'history'
    returning id, origin
  `.execute(trx);
  await enqueueItemJobs(trx, rows);
}

/** Makes a failed read due at once, and replaces the job that a killed worker still holds. */
export async function requeueUnreadItems(db: Database): Promise<void> {
  const unreadItems = await db
    .selectFrom('imageryItems')
    .select(['id', 'origin'])
    .where('isRead', '=', false)
    .orderBy('capturedAt')
    .execute();
  await enqueueItemJobs(db, unreadItems);
}

export async function findUnreadItem(db: Database, itemId: string) {
  const row = await db
    .selectFrom('imageryItems')
    .select(['capturedAt', 'generatedAt', 'origin', 'requestCount'])
    .select(sql<Omit<ImageryItem, 'capturedAt' | 'generatedAt'>>`item`.as('item'))
    .where('id', '=', itemId)
    .where('isRead', '=', false)
    .executeTakeFirst();
  if (!row) return undefined;
  const { item, capturedAt, generatedAt, origin, requestCount } = row;
  return { item: { ...item, capturedAt, generatedAt }, origin, requestCount };
}

/** The tiles of every known item that overlaps `item`, its own included. */
export async function listOverlappingTiles(db: Database, item: ImageryItem) {
  const rows = await db
    .selectFrom('imageryItems')
    .select(sql<PixelWindow>`item -> 'window'`.as('tile'))
    .where(buildOverlapCondition('bounds', toBounds(item.bbox)))
    .execute();
  return rows.map((row) => row.tile);
}

/** Does nothing when the item was requested again after `requestCount` was read. */
export async function markItemRead(db: Database, itemId: string, requestCount: number) {
  await db
    .updateTable('imageryItems')
    .set({ isRead: true })
    .where('id', '=', itemId)
    .where('requestCount', '=', requestCount)
    .execute();
}

export async function purgeReadItems(db: Database, now: Date): Promise<void> {
  await sql`
    delete from imagery_items
    where is_read and captured_at not between
      ${now}::timestamptz - make_interval(days => ${READ_ITEM_RETENTION_DAYS}) and ${now}
  `.execute(db);
}

async function enqueueItemJobs(db: Database, items: { id: string; origin: SceneOrigin }[]) {
  for (const { id, origin } of items) {
    const options = { key: `readImageryItem:${id}`, priority: JOB_PRIORITIES[origin] };
    await enqueueJob(db, 'readImageryItem', { itemId: id }, options);
  }
}
