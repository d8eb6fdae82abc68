import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendar-date';

const FIRST_ARCHIVE_DATE = '1940-01-01';

// Plain coercion would read an empty parameter as 0°.
function createDegreesSchema(maxDegrees: number) {
  return z
    .union([z.number(), z.string().trim().min(1)])
    .pipe(z.coerce.number<string | number>().min(-maxDegrees).max(maxDegrees));
}

export const forecastQuerySchema = z.object({
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
});

export const historyQuerySchema = forecastQuerySchema.extend({
  start: calendarDateSchema.refine((date) => date >= FIRST_ARCHIVE_DATE, 'invalidDate'),
  end: calendarDateSchema,
});

const valuesSchema = z.array(z.number().nullable());

export const storedWeatherSchema = z.object({
  /** Every day of the range, with null for each unknown value. */
  daily: z.object({
    time: z.array(z.string()),
    temperature_2m_max: valuesSchema,
    temperature_2m_min: valuesSchema,
    precipitation_sum: valuesSchema,
    et0_fao_evapotranspiration: valuesSchema,
  }),
  /** When the provider last answered for a day of the range. */
  fetchedAt: z.string(),
  /** A refresh failed, so some days are outdated or unknown. */
  isStale: z.boolean(),
});

export type StoredWeather = z.infer<typeof storedWeatherSchema>;

export const weatherReportSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  ...storedWeatherSchema.shape,
});

export type WeatherReport = z.infer<typeof weatherReportSchema>;
