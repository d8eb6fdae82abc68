import { z } from 'zod';

import { activitySchema } from '../activities/schemas';
import { accumulatedMetricSchema, accumulationSchema } from '../analysis/schemas';
import { fieldSchema } from '../fields/schemas';
import { seasonSchema } from '../fields/season';
import { localizedTextSchema } from '../text/language';
import { zoneSchema } from '../zones/schemas';
import { activityTotalsSchema } from './activity-totals';
import { checkSchema, phenologySchema, reasonSchema, verdictSchema } from './phenology/schemas';

export const declaredActivitySchema = activitySchema.omit({
  fieldId: true,
  photoId: true,
  photoUri: true,
  syncState: true,
});

const recordedActivitySchema = declaredActivitySchema.extend({
  /** What the imagery shows of a sowing or a harvest. Null for every other type. */
  check: checkSchema.nullable(),
});

export type RecordedActivity = z.infer<typeof recordedActivitySchema>;

export const recordedZoneSchema = zoneSchema
  .pick({
    id: true,
    polygon: true,
    areaHa: true,
    centroid: true,
    firstSeen: true,
    lastSeen: true,
    cause: true,
    state: true,
    closedOn: true,
    closedReason: true,
  })
  .extend({
    evidence: zoneSchema.shape.evidence.unwrap().omit({ recovery: true }).nullable(),
    /** What the owner reported on resolving the zone. It is not an observation. */
    declaredFinding: zoneSchema.shape.finding,
  });

export type RecordedZone = z.infer<typeof recordedZoneSchema>;

const recordedWeatherSchema = z.object({
  /** The number of the season's days before `asOf`. */
  dayCount: z.number(),
  /** A total covers only its known days, and is null when there is none. */
  totals: z.record(accumulatedMetricSchema, accumulationSchema.omit({ curve: true })),
});

export type RecordedWeather = z.infer<typeof recordedWeatherSchema>;

const recordedSeasonSchema = seasonSchema.extend({
  /** Whether the observed curve fits the declared crop and start. */
  cropCheck: verdictSchema,
  cropCheckReason: reasonSchema,
  declared: z.object({
    /** Null when `start` is the crop's usual start rather than a date that the owner gave. */
    sowingDate: z.string().nullable(),
    /** The field's area on the season's last day. */
    areaHa: z.number(),
    /** Newest first. */
    activities: z.array(recordedActivitySchema),
    totals: activityTotalsSchema,
  }),
  observed: phenologySchema.extend({
    /** The mean index of each clear scene, oldest first, with a month before and after the season. */
    curve: z.array(z.object({ date: z.string(), index: z.number() })),
    /** Over the same days as `curve`. */
    cloudySceneCount: z.number(),
    weather: recordedWeatherSchema,
    /** Those first seen in the season, newest first. */
    zones: z.array(recordedZoneSchema),
  }),
});

export type RecordedSeason = z.infer<typeof recordedSeasonSchema>;

export const recordedFieldSchema = fieldSchema.pick({
  id: true,
  name: true,
  crop: true,
  sowingDate: true,
  irrigated: true,
  polygon: true,
  areaHa: true,
  seasonRecords: true,
});

export const fieldRecordSchema = z.object({
  field: recordedFieldSchema,
  /** The day on which the record was built. */
  asOf: z.string(),
  /** The field's past imagery was still being read, so the curves may lack scenes. */
  isReadingImagery: z.boolean(),
  /** With its years filled in. It says so when the imagery is simulated. */
  imageryCredit: localizedTextSchema,
  weatherCreditUrl: z.string(),
  /** Newest first. An older season with neither a scene nor an activity is left out. */
  seasons: z.array(recordedSeasonSchema),
});

export type FieldRecord = z.infer<typeof fieldRecordSchema>;
