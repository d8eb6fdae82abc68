import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { sql } from 'kysely';

import type { SceneOrigin } from '../../db/tables';
import { encodeSceneGrid } from '../../raster/scene-grid-codec';
import type { SceneReading } from '../../raster/scene-reading';
import type { RasterizedField } from './field-grids';
import type { ImageryItem } from './imagery-provider';

interface SceneSource {
  item: ImageryItem;
  day: CalendarDate;
  origin: SceneOrigin;
}

export interface NewScene {
  source: SceneSource;
  target: RasterizedField;
  reading: SceneReading;
}

/**
 * Stores scenes of one source, and marks and returns the fields whose scenes changed.
 *
 * The join drops the readings of a field that was redrawn or deleted while it was read. The
 * conflict clause orders items totally, so the result does not depend on the order of arrival. For
 * the same reason, `origin` is `history` until the first step of the field's history is complete.
 */
export function buildSceneUpsert({ item, day, origin }: SceneSource, batch: NewScene[]) {
  const readings = batch.map(({ reading }) => reading);
  const readyReadings = readings.map((reading) => (reading.status === 'ready' ? reading : null));
  // One buffer is sent in binary, whereas `pg` sends an array of buffers as hexadecimal text.
  const grids = readyReadings.map((reading) => reading && encodeSceneGrid(reading.grid));
  const joinedGrids = Buffer.concat(grids.filter((grid) => grid !== null));
  const gridLengths = grids.map((grid) => grid?.length);
  return sql<{ fieldId: string }>`
    with stored as (
      insert into scenes (
        field_id, owner_id, captured_at, origin, item_id, item_generated_at,
        usable_pixel_count, status, cloud_pct, mean_index, grid
      )
      select
        field_id, owner_id, ${day},
        case when history_read_from is null then 'history' else ${origin}::scene_origin end,
        ${item.id}, ${item.generatedAt}, usable_pixel_count, status, cloud_pct, mean_index,
        substring(${joinedGrids}::bytea from grid_offset + 1 for grid_length)
      from unnest(
        ${batch.map(({ target }) => target.id)}::uuid[],
        ${batch.map(({ target }) => target.boundaryVersion)}::integer[],
        ${readings.map((reading) => reading.usablePixelCount)}::integer[],
        ${readings.map((reading) => reading.status)}::scene_status[],
        ${readings.map((reading) => reading.cloudPct)}::double precision[],
        ${readyReadings.map((reading) => reading?.meanIndex)}::double precision[],
        ${listOffsets(gridLengths)}::integer[],
        ${gridLengths}::integer[]
      ) as reading (
        field_id, boundary_version, usable_pixel_count, status, cloud_pct, mean_index,
        grid_offset, grid_length
      )
      join field_imagery using (field_id, boundary_version)
      on conflict (field_id, captured_at) do update set
        version = scenes.version + 1,
        origin = greatest(scenes.origin, excluded.origin),
        item_id = excluded.item_id,
        item_generated_at = excluded.item_generated_at,
        usable_pixel_count = excluded.usable_pixel_count,
        status = excluded.status,
        cloud_pct = excluded.cloud_pct,
        mean_index = excluded.mean_index,
        grid = excluded.grid
      where (excluded.usable_pixel_count, excluded.item_generated_at, excluded.item_id)
        > (scenes.usable_pixel_count, scenes.item_generated_at, scenes.item_id)
      returning field_id
    )
    update field_imagery set scenes_changed_from = least(scenes_changed_from, ${day})
    where field_id = any(array(select field_id from stored))
    returning field_id`;
}

/** The start of each part, when parts of `lengths` are concatenated. */
function listOffsets(lengths: (number | undefined)[]): number[] {
  const offsets = [];
  let offset = 0;
  for (const length of lengths) {
    offsets.push(offset);
    offset += length ?? 0;
  }
  return offsets;
}
