import { DAY_MS } from '@farm/core/calendar/durations';
import type { Bounds } from '@farm/core/geometry/bounds';
import { sql } from 'kysely';
import pLimit from 'p-limit';

import type { Database } from '../../db/database';
import { toBoundingBox } from './bounding-box';
import { queueItems } from './item-queue';
import type { ImageryServices } from './read-scenes';

/** The catalogue lists some items days after their capture, and replaces others. */
export const SEARCH_OVERLAP_MS = 10 * DAY_MS;
const MAX_CONCURRENT_SEARCHES = 4;

/** One degree square, which is about the size of a tile. */
interface Area {
  west: number;
  south: number;
  searchedAt: Date;
  hasFields: boolean;
}

/** From `now` on, the sweep searches every area that `bounds` touches. */
export async function registerAreas(db: Database, bounds: Bounds, now: Date): Promise<void> {
  await sql`
    insert into imagery_areas (west, south, searched_at)
    select west, south, ${now}
    from generate_series(${Math.floor(bounds.west)}::integer, ${Math.floor(bounds.east)}) as west,
      generate_series(${Math.floor(bounds.south)}::integer, ${Math.floor(bounds.north)}) as south
    order by west, south
    on conflict do nothing
  `.execute(db);
}

/** Queues the new items of every area. After a failed search, the next one covers its period too. */
export async function searchAreas(services: ImageryServices): Promise<void> {
  const { rows: areas } = await sql<Area>`
    select west, south, searched_at, exists (
      select from fields where bounds && box(point(west, south), point(west + 1, south + 1))
    ) as has_fields
    from imagery_areas
    order by searched_at
  `.execute(services.db);

  await pLimit(MAX_CONCURRENT_SEARCHES).map(areas, async (area) => {
    try {
      await searchArea(services, area);
    } catch (error) {
      services.log.error({ err: error, area }, 'Imagery search failed');
    }
  });
}

async function searchArea(
  { db, clock, imagery }: ImageryServices,
  { west, south, searchedAt, hasFields }: Area,
) {
  const now = clock.now();
  const bbox = toBoundingBox({ west, south, east: west + 1, north: south + 1 });
  const from = new Date(Math.min(searchedAt.getTime(), now.getTime()) - SEARCH_OVERLAP_MS);
  const items = hasFields ? await imagery.searchItems({ bbox, from, to: now }) : [];

  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('imageryAreas')
      .set({ searchedAt: now })
      .where('west', '=', west)
      .where('south', '=', south)
      .execute();
    await queueItems(trx, items, 'pass');
  });
}
