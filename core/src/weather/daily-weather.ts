import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../calendar/calendar-date';
import { removeFloatError } from '../numbers/round-number';

/** One day's weather. Null is an unknown value, and never counts as zero. */
export interface DailyWeather {
  date: CalendarDate;
  maxTemperatureC: number | null;
  minTemperatureC: number | null;
  precipitationMm: number | null;
  et0Mm: number | null;
}

const valuesSchema = z.array(z.number().nullable()).optional();

/** Daily weather as parallel arrays, under Open-Meteo's variable names. */
export const dailySeriesSchema = z
  .object({
    time: z.array(calendarDateSchema),
    temperature_2m_max: valuesSchema,
    temperature_2m_min: valuesSchema,
    precipitation_sum: valuesSchema,
    et0_fao_evapotranspiration: valuesSchema,
  })
  .refine(
    (series) => Object.values(series).every((values) => values.length === series.time.length),
    'Every variable needs one value for each entry of time',
  );

export type DailySeries = z.infer<typeof dailySeriesSchema>;

export function listSeriesDays(series: DailySeries): DailyWeather[] {
  return series.time.map((date, index) => ({
    date,
    maxTemperatureC: series.temperature_2m_max?.[index] ?? null,
    minTemperatureC: series.temperature_2m_min?.[index] ?? null,
    precipitationMm: series.precipitation_sum?.[index] ?? null,
    et0Mm: series.et0_fao_evapotranspiration?.[index] ?? null,
  }));
}

export function toDailySeries(days: DailyWeather[]): Required<DailySeries> {
  return {
    time: days.map((day) => day.date),
    temperature_2m_max: days.map((day) => day.maxTemperatureC),
    temperature_2m_min: days.map((day) => day.minTemperatureC),
    precipitation_sum: days.map((day) => day.precipitationMm),
    et0_fao_evapotranspiration: days.map((day) => day.et0Mm),
  };
}

export function getMeanTemperatureC(day: DailyWeather): number | null {
  const { minTemperatureC, maxTemperatureC } = day;
  if (minTemperatureC === null || maxTemperatureC === null) return null;
  return removeFloatError((maxTemperatureC + minTemperatureC) / 2);
}
