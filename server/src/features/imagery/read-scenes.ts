import { type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import pLimit from 'p-limit';

import type { SceneOrigin } from '../../db/tables';
import type { Services } from '../../services';
import type { ImageryField } from './field-grids';
import type { ImageryItem, ReadTarget } from './imagery-provider';
import { storeScenes } from './scene-store';

const MAX_CONCURRENT_ITEMS = 16;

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
export async function readScenes<Field extends ImageryField & ReadTarget>(
  { db, imagery, settings }: ImageryServices,
  {
    items,
    fields,
    origin,
    isZoneUpdateDeferred = false,
    needsDay = () => true,
  }: SceneRequest<Field>,
) {
  // Every store locks the same fields, so concurrent ones would only hold connections and wait.
  const limitStores = pLimit(1);
  const failures: { item: ImageryItem; error: unknown }[] = [];
  let bytesRead = 0;

  await pLimit(MAX_CONCURRENT_ITEMS).map(items, async (item) => {
    const day = toCalendarDate(item.capturedAt, settings.TIME_ZONE);
    const targets = fields.filter((field) => {
      const { window, pixelCount } = field.footprint;
      return window.epsg === item.window.epsg && pixelCount > 0 && needsDay(field, day);
    });
    try {
      for await (const batch of imagery.readItem(item, targets)) {
        bytesRead += batch.bytesRead;
        // A swath or tile that misses the field is no scene, not a cloudy one.
        const readings = batch.readings.filter(({ reading }) => reading.coveredPixelCount > 0);
        await limitStores(() =>
          storeScenes(db, { item, day, origin, isZoneUpdateDeferred }, readings),
        );
      }
    } catch (error) {
      failures.push({ item, error });
    }
  });
  return { bytesRead, failures };
}
