import type { Page, PageQuery } from '@farm/core/api/route';
import { calendarDateSchema } from '@farm/core/calendar/calendar-date';
import { buildRasterUrl } from '@farm/core/imagery/raster-url';
import type { RasterCorners, Scene } from '@farm/core/imagery/schemas';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { createPage, parseCursor } from '../../http/pagination';
import { readOwnedField } from '../fields/field-store';

const sortKeySchema = z.tuple([calendarDateSchema]);

/** A field's scenes, newest first. Throws `notFound` unless the field belongs to `ownerId`. */
export async function listScenes(
  db: Database,
  ownerId: string,
  fieldId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Scene>> {
  await readOwnedField(db, ownerId, fieldId);
  const [beforeDay] = parseCursor(cursor, sortKeySchema) ?? ['infinity'];
  const rows = await db
    .selectFrom('scenes')
    .innerJoin('fieldImagery', 'fieldImagery.fieldId', 'scenes.fieldId')
    .select(['id', 'scenes.fieldId', 'version', 'capturedAt', 'status', 'cloudPct', 'meanIndex'])
    .select(sql<RasterCorners>`raster_corners`.as('rasterCorners'))
    .select(sql<boolean>`grid is not null`.as('hasGrid'))
    .where('scenes.ownerId', '=', ownerId)
    .where('scenes.fieldId', '=', fieldId)
    .where('capturedAt', '<', beforeDay)
    .orderBy('capturedAt', 'desc')
    .limit(limit + 1)
    .execute();
  const scenes = rows.map(({ hasGrid, ...scene }) => ({
    ...scene,
    rasterUrl: hasGrid ? buildRasterUrl(scene) : null,
  }));
  return createPage(scenes, limit, (scene) => [scene.capturedAt]);
}
