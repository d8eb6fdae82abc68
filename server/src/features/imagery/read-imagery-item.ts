import { type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import { sql } from 'kysely';

import { buildOverlapCondition, forceIndexLookups, toBounds } from './bounding-box';
import { rasterizeFields, selectImageryFields } from './field-grids';
import {
  buildHistoryStart,
  chargeHistoryBudget,
  getRecentHistoryStart,
  isHistoryBudgetSpent,
} from './history-limits';
import type { ImageryItem } from './imagery-provider';
import { findUnreadItem, listOverlappingTiles, markItemRead } from './item-queue';
import { type ImageryServices, readScenes } from './read-scenes';

/** Reads a queued item for every field that lacks it, so a retry resumes where a failure stopped. */
export async function readImageryItem(services: ImageryServices, itemId: string): Promise<void> {
  const { db, clock, settings } = services;
  const request = await findUnreadItem(db, itemId);
  if (!request) return;

  const { item, origin, requestCount } = request;
  const day = toCalendarDate(item.capturedAt, settings.TIME_ZONE);
  const isBudgeted = origin === 'history' && day < getRecentHistoryStart(clock.getToday());
  if (isBudgeted && (await isHistoryBudgetSpent(services))) return;

  const fields = await rasterizeFields(
    db,
    await findFieldsLackingItem(services, item, day),
    await listOverlappingTiles(db, item),
  );
  const { bytesRead, failures } = await readScenes(services, { items: [item], fields, origin });
  if (isBudgeted) await chargeHistoryBudget(services, bytesRead);
  const [failure] = failures;
  if (failure) throw failure.error;
  await markItemRead(db, itemId, requestCount);
}

/**
 * Leaves out a field whose history has yet to reach `day`. A field whose history is only starting
 * is included, because its own search may have run before the item was listed.
 */
function findFieldsLackingItem(
  { db, clock }: ImageryServices,
  item: ImageryItem,
  day: CalendarDate,
) {
  return db.transaction().execute(async (trx) => {
    await forceIndexLookups(trx);
    return selectImageryFields(trx)
      .where(buildOverlapCondition('fields.bounds', toBounds(item.bbox)))
      .where((eb) => eb('epsg', 'is', null).or('epsg', '=', item.window.epsg))
      .where(sql`coalesce(history_read_from, ${buildHistoryStart(clock.getToday())})`, '<=', day)
      .where(
        sql<boolean>`not exists (
          select from scenes
          where field_id = fields.id and captured_at = ${day}
            and item_id = ${item.id} and item_generated_at = ${item.generatedAt}
        )`,
      )
      .execute();
  });
}
