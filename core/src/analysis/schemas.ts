import { z } from 'zod';

import { fieldSoilSchema } from '../soil/schemas';
import { irrigationAdviceSchema } from '../water/schemas';
import { storedWeatherSchema } from '../weather/schemas';

/** A total is null when it covers no day. */
const totalsSchema = z.object({
  precipMm: z.number().nullable(),
  et0Mm: z.number().nullable(),
  gdd: z.number().nullable(),
  frostDays: z.number().nullable(),
  heatDays: z.number().nullable(),
});

export const accumulatedMetricSchema = totalsSchema.keyof();

export type AccumulatedMetric = z.infer<typeof accumulatedMetricSchema>;

export const accumulationSchema = z.object({
  total: z.number().nullable(),
  /** The number of days whose value is known. */
  coveredDayCount: z.number(),
  /** The running total on each of `curveDates`; null where no day since the previous one is known. */
  curve: z.array(z.number().nullable()),
});

export type Accumulation = z.infer<typeof accumulationSchema>;

export const analysisSnapshotSchema = z.object({
  fieldId: z.string(),
  seasonStart: z.string(),
  /** The number of days from `seasonStart` through yesterday: 0 until the day after sowing. */
  dayCount: z.number(),
  ...totalsSchema.shape,
  /** Evenly spaced days from `seasonStart` through yesterday. */
  curveDates: z.array(z.string()),
  accumulations: z.record(
    accumulatedMetricSchema,
    z.object({ thisYear: accumulationSchema, lastYear: accumulationSchema }),
  ),
  /** Null when no known day favors disease but some days are unknown. */
  diseaseRisk: z.enum(['low', 'medium', 'high']).nullable(),
  /** Of the 7 days that end yesterday. */
  diseaseDays: z.object({ favorableCount: z.number(), unknownCount: z.number() }),
  soilTexture: fieldSoilSchema.shape.texture,
  soilPh: fieldSoilSchema.shape.ph,
  /** The soil provider has not answered, so the null soil values do not mean "no value". */
  isSoilPending: z.boolean(),
  weatherFetchedAt: z.string(),
  isWeatherStale: z.boolean(),
  computedAt: z.string(),
});

export type AnalysisSnapshot = z.infer<typeof analysisSnapshotSchema>;

export const outlookSchema = z.object({
  /** The day on which it was computed, which is the first day of every forecast. */
  date: z.string(),
  /** Each distinct 7-day forecast once, as neighboring fields share theirs. */
  forecasts: z.array(storedWeatherSchema),
  fields: z.array(
    z.object({
      fieldId: z.string(),
      /** An index into `forecasts`, or null when the forecast is unknown. */
      forecastIndex: z.number().nullable(),
      irrigation: irrigationAdviceSchema,
    }),
  ),
});

export type Outlook = z.infer<typeof outlookSchema>;
