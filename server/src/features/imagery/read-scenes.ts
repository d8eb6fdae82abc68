import { type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import { clamp } from 'es-toolkit';
import pLimit from 'p-limit';

import type { SceneOrigin } from '../../db/tables';
import type { Services } from '../../services';
import type { RasterizedField } from './field-grids';
import type { ImageryItem } from './imagery-provider';
import { createSceneWriter } from './scene-store';

/** A year of one tile's passes, so that a new field waits for their round trips only once. */
const MAX_CONCURRENT_ITEMS = 73;
/** An item that is being read holds up to one grid for each field. */
const MAX_GRIDS_IN_MEMORY = 32_000;

export type ImageryServices = Pick<Services, 'db' | 'clock' | 'imagery' | 'log' | 'settings'>;

interface SceneRequest<Field> {
  /** Started in this order. */
  items: ImageryItem[];
  fields: Field[];
  origin: SceneOrigin;
  isZoneUpdateDeferred?: boolean;
  needsDay?: (field: Field, day: CalendarDate) => boolean;
}

/**
 * Reads each item once for all the fields on its grid, and commits its scenes as they arrive. An
 * item that fails is returned in `failures`, and does not stop the others.
 */
export async function readScenes<Field extends RasterizedField>(
  { db, imagery, settings }: ImageryServices,
  {
    items,
    fields,
    origin,
    isZoneUpdateDeferred = false,
    needsDay = () => true,
  }: SceneRequest<Field>,
) {
  const writeScenes = createSceneWriter(db, { isZoneUpdateDeferred });
  const failures: { item: ImageryItem; error: unknown }[] = [];
  let bytesRead = 0;
  const concurrency = clamp(
    Math.floor(MAX_GRIDS_IN_MEMORY / fields.length),
    1,
    MAX_CONCURRENT_ITEMS,
  );

  await pLimit(concurrency).map(items, async (item) => {
    const day = toCalendarDate(item.capturedAt, settings.TIME_ZONE);
    const source = { item, day, origin };
    const targets = fields.filter((field) => {
      const { window, pixelCount } = field.footprint;
      return window.epsg === item.window.epsg && pixelCount > 0 && needsDay(field, day);
    });
    try {
      for await (const batch of imagery.readItem(item, targets)) {
        bytesRead += batch.bytesRead;
        // A swath or tile that misses the field is no scene, not a cloudy one.
        const readings = batch.readings.filter(({ reading }) => reading.coveredPixelCount > 0);
        await writeScenes(readings.map(({ target, reading }) => ({ source, target, reading })));
      }
    } catch (error) {
      failures.push({ item, error });
    }
  });
  return { bytesRead, failures };
}
