import type { Polygon } from '@farm/core/geometry/polygon';
import type { ZoneEvidence } from '@farm/core/zones/schemas';
import { groupBy, maxBy, once, round } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { decodeSceneGrid } from '../../raster/scene-grid-codec';
import { assessRecovery, type LazyScene, type RecoveringZone } from './zone-recovery';

const INDEX_DIGITS = 3;

/** By zone id, for `zones` of one field. A zone whose drops a redraw deleted has no entry. */
export async function readEvidence(
  db: Database,
  ownerId: string,
  fieldId: string,
  zones: (RecoveringZone & { id: string })[],
): Promise<Map<string, ZoneEvidence>> {
  const evidenceByZoneId = new Map<string, ZoneEvidence>();
  if (zones.length === 0) return evidenceByZoneId;

  const zoneIds = zones.map(({ id }) => id);
  const dropsByZoneId = groupBy(await listDrops(db, ownerId, zoneIds), ({ zoneId }) => zoneId);
  const scenes = await listLazyScenes(db, ownerId, fieldId);
  for (const zone of zones) {
    const drops = dropsByZoneId[zone.id] ?? [];
    const largestDrop = maxBy(drops, ({ areaHa }) => areaHa);
    if (!largestDrop) continue;
    const { baselineDate, baselineNdvi, capturedAt, ndvi, restNdviFall } = largestDrop;
    evidenceByZoneId.set(zone.id, {
      before: { capturedAt: baselineDate, meanIndex: round(baselineNdvi, INDEX_DIGITS) },
      after: { capturedAt, meanIndex: round(ndvi, INDEX_DIGITS) },
      restIndexFall: restNdviFall === null ? null : round(restNdviFall, INDEX_DIGITS),
      recovery: await assessRecovery(zone, drops, scenes),
    });
  }
  return evidenceByZoneId;
}

function listDrops(db: Database, ownerId: string, zoneIds: string[]) {
  return db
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
