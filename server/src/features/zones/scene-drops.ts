import type { Polygon } from '@farm/core/geometry/polygon';
import type { Scene } from '@farm/core/imagery/schemas';
import type { SceneWithDrops } from '@farm/core/zones/schemas';
import { groupBy } from 'es-toolkit';
import { type NotNull, sql } from 'kysely';

import type { Database } from '../../db/database';
import type { SoilMoisture } from '../analysis/soil-moisture';
import { inferLikelyCause } from './likely-cause';

/** Adds each scene's red patches and explained drops. */
export async function attachDrops(
  db: Database,
  ownerId: string,
  scenes: Scene[],
): Promise<SceneWithDrops[]> {
  const drops = db
    .selectFrom('drops')
    .select(['sceneId', 'drops.areaHa', sql<Polygon>`drops.polygon`.as('polygon')])
    .where('drops.ownerId', '=', ownerId)
    .where('sceneId', '=', sql<string>`any(${scenes.map(({ id }) => id)})`)
    .orderBy('patchIndex');
  const redDrops = await drops
    .innerJoin('zones', 'zones.id', 'zoneId')
    .innerJoin('fields', 'fields.id', 'zones.fieldId')
    .select(['zones.id', 'firstSeen', 'state', 'irrigated'])
    .select(sql<SoilMoisture | null>`soil_moisture`.as('soilMoisture'))
    .execute();
  const explainedDrops = await drops
    .select(['explanation as reason', 'explanationDetail as detail'])
    .where('explanation', 'is not', null)
    .$narrowType<{ reason: NotNull; detail: NotNull }>()
    .execute();

  const redPatches = redDrops.map(({ irrigated, soilMoisture, ...patch }) => ({
    ...patch,
    cause: inferLikelyCause(irrigated, soilMoisture).cause,
  }));
  const redBySceneId = groupBy(redPatches, ({ sceneId }) => sceneId);
  const explainedBySceneId = groupBy(explainedDrops, ({ sceneId }) => sceneId);
  return scenes.map((scene) => ({
    ...scene,
    zones: redBySceneId[scene.id] ?? [],
    explained: explainedBySceneId[scene.id] ?? [],
  }));
}
