import { z } from 'zod';

import { fieldSchema } from '../fields/schemas';
import { sceneSchema } from '../imagery/schemas';
import { zoneSchema } from '../zones/schemas';

const latestSceneSchema = sceneSchema
  .pick({ id: true, version: true, capturedAt: true, rasterUrl: true, rasterCorners: true })
  .extend({
    meanIndex: z.number(),
    /** On `capturedAt` the field was fallow, not yet sown, just sown or harvested. */
    isBareGroundExpected: z.boolean(),
  });

export const fieldOverviewSchema = fieldSchema.extend({
  /** The newest scene that is not cloudy. */
  latestScene: latestSceneSchema.nullable(),
  /** The number of unresolved zones. */
  redZoneCount: z.number(),
  /** The zones that are neither visited nor resolved. */
  openZones: z.array(zoneSchema.pick({ id: true, firstSeen: true })),
  isTooSmallToJudge: z.boolean(),
  /** The imagery history of a new or redrawn field is not complete yet. */
  isReadingImagery: z.boolean(),
});

export type FieldOverview = z.infer<typeof fieldOverviewSchema>;
