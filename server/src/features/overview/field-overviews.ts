import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { isBareGroundExpected } from '@farm/core/fields/crop-stage';
import { isTooSmallToJudge } from '@farm/core/imagery/field-size';
import { buildRasterUrl } from '@farm/core/imagery/raster-url';
import type { RasterCorners } from '@farm/core/imagery/schemas';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { type Expression, type InferResult, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { Database } from '../../db/database';
import { selectFields, toField } from '../fields/field-store';

type OverviewRow = InferResult<ReturnType<typeof selectFieldOverviews>>[number];

/** The owner's fields, newest first. Each join is one index lookup a field. */
export function selectFieldOverviews(db: Database, ownerId: string | Expression<string>) {
  return selectFields(db)
    .innerJoin('fieldImagery', 'fieldImagery.fieldId', 'fields.id')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('scenes')
          .select(['scenes.id as sceneId', 'version as sceneVersion', 'capturedAt', 'meanIndex'])
          .select((scene) => scene('grid', 'is not', null).as('hasRaster'))
          .whereRef('scenes.fieldId', '=', 'fields.id')
          .where('status', '=', sql.lit('ready'))
          .orderBy('capturedAt', 'desc')
          .limit(sql.lit(1))
          .as('latestScene'),
      (join) => join.onTrue(),
    )
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('zones')
        .select((zones) => zones.fn.countAll<number>().as('redZoneCount'))
        .select((zones) =>
          zones.fn
            .jsonAgg(
              jsonBuildObject({ id: zones.ref('zones.id'), firstSeen: zones.ref('firstSeen') }),
            )
            .orderBy('zones.id')
            .filterWhere('zones.state', '=', sql.lit('open'))
            // `json_agg` of no rows is null.
            .$castTo<FieldOverview['openZones'] | null>()
            .as('openZones'),
        )
        .whereRef('zones.fieldId', '=', 'fields.id')
        .where('zones.state', '<>', sql.lit('resolved'))
        .as('unresolvedZones'),
    )
    .selectAll('latestScene')
    .select(['redZoneCount', 'openZones', 'pixelCount', 'historyDueAt'])
    .select(sql<RasterCorners>`raster_corners`.as('rasterCorners'))
    .where('fields.ownerId', '=', ownerId)
    .orderBy('fields.sequenceNumber', 'desc');
}

export function toFieldOverview(row: OverviewRow, today: CalendarDate): FieldOverview {
  return {
    latestScene: toLatestScene(row),
    redZoneCount: row.redZoneCount,
    openZones: row.openZones ?? [],
    isTooSmallToJudge: isTooSmallToJudge(row.pixelCount),
    isReadingImagery: row.historyDueAt !== null,
    // Last, because V8 is about 20 times slower when properties follow a leading spread.
    ...toField(row, today),
  };
}

function toLatestScene(row: OverviewRow): FieldOverview['latestScene'] {
  const { sceneId: id, sceneVersion: version, capturedAt, meanIndex } = row;
  if (id === null || version === null || capturedAt === null || meanIndex === null) return null;
  return {
    id,
    version,
    capturedAt,
    meanIndex,
    rasterUrl: row.hasRaster ? buildRasterUrl({ id, version }) : null,
    rasterCorners: row.rasterCorners,
    isBareGroundExpected: isBareGroundExpected(row.seasons, capturedAt),
  };
}
