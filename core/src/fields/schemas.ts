import { z } from 'zod';

import { idSchema } from '../api/route';
import { calendarDateSchema, type CalendarDate } from '../calendar/calendar-date';
import { cropSchema } from '../crops/crop';
import { coordinatesSchema, polygonSchema } from '../geometry/polygon';
import { createRequiredTextSchema } from '../text/text-schema';
import { boundarySchema } from './boundary';
import { seasonRecordSchema, seasonSchema } from './season';
import { isSowingDateTooLate } from './season-edit';

export const MAX_FIELD_NAME_LENGTH = 60;

const fieldInputSchema = z.object({
  name: createRequiredTextSchema(MAX_FIELD_NAME_LENGTH),
  crop: cropSchema,
  sowingDate: calendarDateSchema.nullish(),
  irrigated: z.boolean('required'),
  polygon: boundarySchema,
});

/** With an `id` from the client, a repeated request makes one field. */
export const newFieldSchema = fieldInputSchema.extend({ id: idSchema.nullish() });

export type NewField = z.infer<typeof newFieldSchema>;

/** An absent property is left as it is. A null `sowingDate` clears the date. */
export const fieldUpdateSchema = fieldInputSchema.partial();

export type FieldUpdate = z.infer<typeof fieldUpdateSchema>;

export const newSeasonSchema = z.object({ crop: cropSchema, sowingDate: calendarDateSchema });

export type NewSeason = z.infer<typeof newSeasonSchema>;

/** The request's rules, and the one that depends on `today`, which the server applies on saving. */
export function createFieldFormSchema(today: CalendarDate) {
  return fieldInputSchema.extend({
    sowingDate: calendarDateSchema
      .refine((date) => !isSowingDateTooLate(date, today), 'sowingDateTooLate')
      .nullish(),
  });
}

export const fieldSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  crop: cropSchema,
  sowingDate: z.string().nullable(),
  irrigated: z.boolean(),
  polygon: polygonSchema,
  areaHa: z.number(),
  /** The areas that redraws replaced, oldest first. */
  pastAreas: z.array(z.object({ areaHa: z.number(), replacedOn: z.string() })),
  center: coordinatesSchema,
  /** The current season, which may be planned, running or over. */
  season: seasonSchema,
  /** Oldest first. `listSeasons` turns them into the field's seasons. */
  seasonRecords: z.array(seasonRecordSchema),
  /** Incremented whenever the field or any data derived from it changes. */
  revision: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Field = z.infer<typeof fieldSchema>;
