import type { Polygon } from '@farm/core/geometry/polygon';
import type { ZoneEvidence } from '@farm/core/zones/schemas';
import { groupBy, maxBy, once, round } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { decodeSceneGrid } from '../../raster/scene-grid-codec';
import { assessRecovery, type LazyScene, type RecoveringZone } from './zone-recovery';

const INDEX_DIGITS = 3;

type ZoneDrops = Awaited<ReturnType<typeof readDropsByZoneId>>[string];

/** By zone id, for `zones` of one field. A zone whose drops a redraw deleted has no entry. */
export async function readEvidence(
  db: Database,
  ownerId: string,
  fieldId: string,
  zones: (RecoveringZone & { id: string })[],
): Promise<Map<string, ZoneEvidence>> {
  const evidenceByZoneId = new Map<string, ZoneEvidence>();
  if (zones.length === 0) return evidenceByZoneId;

  const dropsByZoneId = await readDropsByZoneId(db, ownerId, zones);
  const scenes = await listLazyScenes(db, ownerId, fieldId);
  for (const zone of zones) {
    const drops = dropsByZoneId[zone.id] ?? [];
    const figures = describeLargestDrop(drops);
    if (!figures) continue;
    evidenceByZoneId.set(zone.id, {
      ...figures,
      recovery: await assessRecovery(zone, drops, scenes),
    });
  }
  return evidenceByZoneId;
}

export function describeLargestDrop(drops: ZoneDrops): Omit<ZoneEvidence, 'recovery'> | null {
  const largestDrop = maxBy(drops, ({ areaHa }) => areaHa);
  if (!largestDrop) return null;
  const { baselineDate, baselineNdvi, capturedAt, ndvi, restNdviFall } = largestDrop;
  return {
    before: { capturedAt: baselineDate, meanIndex: round(baselineNdvi, INDEX_DIGITS) },
    after: { capturedAt, meanIndex: round(ndvi, INDEX_DIGITS) },
    restIndexFall: restNdviFall === null ? null : round(restNdviFall, INDEX_DIGITS),
  };
}

export async function readDropsByZoneId(db: Database, ownerId: string, zones: { id: string }[]) {
  const zoneIds = zones.map(({ id }) => id);
  const drops = await db
    .selectFrom('drops')
    .innerJoin('scenes', 'scenes.id', 'sceneId')
    .select(['zoneId', 'areaHa', 'baselineDate', 'baselineNdvi', 'capturedAt', 'ndvi'])
    .select(['restNdviFall', sql<Polygon>`polygon`.as('polygon')])
    .where('drops.ownerId', '=', ownerId)
    .where('zoneId', '=', sql<string>`any(${zoneIds})`)
    .orderBy('capturedAt')
    .orderBy('patchIndex')
    .$narrowType<{ zoneId: string }>()
    .execute();
  return groupBy(drops, ({ zoneId }) => zoneId);
}

/** Most zones need only the newest grid, so each grid is read on first use. */
async function listLazyScenes(
  db: Database,
  ownerId: string,
  fieldId: string,
): Promise<LazyScene[]> {
  const readyScenes = db
    .selectFrom('scenes')
    .where('ownerId', '=', ownerId)
    .where('fieldId', '=', fieldId)
    .where('status', '=', 'ready');
  const rows = await readyScenes
    .select(['id', 'capturedAt'])
    .orderBy('capturedAt', 'desc')
    .execute();
  return rows.map(({ id, capturedAt }) => ({
    capturedAt,
    readGrid: once(async () => {
      const row = await readyScenes.select('grid').where('id', '=', id).executeTakeFirst();
      return row?.grid ? decodeSceneGrid(row.grid) : null;
    }),
  }));
}
