import { z } from 'zod';

import { cropSchema } from '../crops/crop';
import { polygonSchema } from '../geometry/polygon';
import { checkSchema } from '../record/phenology/schemas';
import { declaredActivitySchema, fieldRecordSchema, recordedZoneSchema } from '../record/schemas';
import { applicationSchema } from './schemas';

function createEditSchema<Kind extends string, Value extends z.ZodType>(kind: Kind, value: Value) {
  return z.object({ kind: z.literal(kind), before: value, after: value });
}

/** A difference between a frozen record and the field as it is now. */
const fieldChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('deleted') }),
  /** The new boundary. */
  z.object({ kind: z.literal('redrawn'), polygon: polygonSchema, areaHa: z.number() }),
  createEditSchema('cropChanged', cropSchema),
  createEditSchema('sowingDateChanged', z.string().nullable()),
  z.object({ kind: z.literal('seasonStarted'), crop: cropSchema, start: z.string() }),
  z.object({ kind: z.literal('activityAdded'), activity: declaredActivitySchema }),
  createEditSchema('activityEdited', declaredActivitySchema),
  z.object({ kind: z.literal('activityRemoved'), activity: declaredActivitySchema }),
  z.object({ kind: z.literal('zoneAdded'), zone: recordedZoneSchema }),
  /** `crop` and `start` are those of the frozen season. */
  createEditSchema('cropCheckChanged', checkSchema).extend({ crop: cropSchema, start: z.string() }),
  createEditSchema('activityCheckChanged', checkSchema).extend({
    activity: declaredActivitySchema,
  }),
]);

export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** Of another account's field it holds only the shared ground, as its owner may never have applied. */
const overlapSchema = z.object({
  /** The share of the frozen boundary's area. */
  overlapPct: z.number(),
  /** Null when the other field belongs to another account. */
  ownFieldName: z.string().nullable(),
  sharedPolygons: z.array(polygonSchema),
});

export type Overlap = z.infer<typeof overlapSchema>;

/** For staff only. Everything but `record` is computed on each request. */
export const applicationReviewSchema = z.object({
  fields: z.array(
    z.object({
      record: fieldRecordSchema,
      changes: z.array(fieldChangeSchema),
      overlaps: z.array(overlapSchema),
    }),
  ),
  /** The newest submitted application of each other account that gave the same national ID. */
  sameNationalIdApplications: z.array(
    applicationSchema.pick({ id: true, referenceNumber: true, status: true }),
  ),
});

export type ApplicationReview = z.infer<typeof applicationReviewSchema>;
