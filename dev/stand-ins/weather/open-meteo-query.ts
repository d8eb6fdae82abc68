import {
  addDays,
  type CalendarDate,
  listDays,
  toCalendarDate,
} from '@farm/core/calendar/calendar-date';
import { z } from 'zod';

const FIRST_ARCHIVE_DATE = '1940-01-01';

function createListSchema<Item extends z.ZodType<unknown, string>>(itemSchema: Item) {
  return z
    .string()
    .transform((text): unknown => text.split(','))
    .pipe(z.array(itemSchema));
}

const variableSchema = z.enum([
  'temperature_2m_max',
  'temperature_2m_min',
  'precipitation_sum',
  'et0_fao_evapotranspiration',
]);

export type DailyVariable = z.infer<typeof variableSchema>;

const numberSchema = z.coerce.number<string>();

export const querySchema = z
  .object({
    latitude: createListSchema(numberSchema.min(-90).max(90)),
    longitude: createListSchema(numberSchema.min(-180).max(180)),
    elevation: createListSchema(numberSchema).optional(),
    daily: createListSchema(variableSchema).optional(),
    timezone: z.string().default('GMT'),
    past_days: numberSchema.int().min(0).max(92).default(0),
    forecast_days: numberSchema.int().min(0).max(16).default(7),
    start_date: z.iso.date().optional(),
    end_date: z.iso.date().optional(),
  })
  .refine(
    (query) => query.past_days === 0 || query.start_date === undefined,
    'past_days cannot be combined with start_date',
  );

export type Query = z.infer<typeof querySchema>;

export function listPositions(query: Query, maxCount: number) {
  const count = query.latitude.length;
  if (count > maxCount) throw new RangeError(`latitude has more than ${maxCount} values`);
  if (query.longitude.length !== count || (query.elevation?.length ?? count) !== count) {
    throw new RangeError('latitude, longitude and elevation must have the same length');
  }
  return query.latitude.map((latitude, index) => ({
    latitude,
    longitude: query.longitude[index] ?? NaN,
    elevationM: query.elevation?.[index],
  }));
}

export function listForecastDates(query: Query, now: Date): CalendarDate[] {
  const today = toCalendarDate(now, query.timezone);
  return listDays(addDays(today, -query.past_days), addDays(today, query.forecast_days - 1));
}

export function listArchiveDates(query: Query, now: Date): CalendarDate[] {
  const { start_date: start, end_date: end } = query;
  const lastDate = toCalendarDate(now, 'UTC');
  if (!start || !end || start > end || start < FIRST_ARCHIVE_DATE || end > lastDate) {
    throw new RangeError(
      `start_date and end_date must be in order, from ${FIRST_ARCHIVE_DATE} to ${lastDate}`,
    );
  }
  return listDays(start, end);
}
