import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendar-date';
import { positionSchema } from '../geometry/polygon';

/** A raster's corners as [longitude, latitude]: top left, top right, bottom right, bottom left. */
export const rasterCornersSchema = z.tuple([
  positionSchema,
  positionSchema,
  positionSchema,
  positionSchema,
]);

export type RasterCorners = z.infer<typeof rasterCornersSchema>;

export const sceneSchema = z.object({
  id: z.uuid(),
  fieldId: z.guid(),
  /** Goes up when a better image of the same day replaces this one. */
  version: z.number(),
  capturedAt: calendarDateSchema,
  status: z.enum(['ready', 'cloudy']),
  cloudPct: z.number(),
  /** Null for a cloudy scene. */
  meanIndex: z.number().nullable(),
  /** A path under the API's address. Null for a cloudy scene, and once its pixels are purged. */
  rasterUrl: z.string().nullable(),
  rasterCorners: rasterCornersSchema,
});

export type Scene = z.infer<typeof sceneSchema>;
