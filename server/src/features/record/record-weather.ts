import { accumulateMetric } from '@farm/core/analysis/accumulation';
import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
} from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';
import type { Season } from '@farm/core/fields/season';
import type { RecordedWeather } from '@farm/core/record/schemas';
import type { DailyWeather } from '@farm/core/weather/daily-weather';
import { memoize } from 'es-toolkit';

import { createMeteredWeather, type MeteredWeatherServices } from '../weather/metered-weather';
import type { RecordSource } from './record-sources';
import { listRecordedPeriods } from './recorded-periods';

/** Leaves most of the app's 10 s timeout for building the records of many fields. */
const PROVIDER_TIMEOUT_MS = 4000;
/** A location's seasons are fetched as one range, which a mistyped year must not stretch. */
const MAX_WEATHER_AGE_MONTHS = 120;

/** Each season's totals, by its serialized request. A season with no entry has unknown weather. */
export type RecordWeather = Map<string, RecordedWeather['totals']>;

/** A provider failure does not throw. Call it outside any transaction. */
export async function loadRecordWeather(
  services: MeteredWeatherServices,
  ownerId: string,
  sources: RecordSource[],
  today: CalendarDate,
): Promise<RecordWeather> {
  const earliestStart = addMonths(today, -MAX_WEATHER_AGE_MONTHS);
  const requests = sources
    .flatMap((source) =>
      listRecordedPeriods(source, today).map(({ season }) =>
        buildRequest(source.field, season, today),
      ),
    )
    .filter(({ start, end }) => start >= earliestStart && start <= end);
  const { loadRanges } = createMeteredWeather(services, ownerId, PROVIDER_TIMEOUT_MS);
  const results = await loadRanges(requests);
  // Neighboring fields with the same season share one array of days.
  const getTotals = memoize(accumulateTotals);
  return new Map(
    requests.map((request, index) => [
      JSON.stringify(request),
      getTotals(results[index]?.days ?? []),
    ]),
  );
}

export function summarizeWeather(
  weather: RecordWeather,
  field: Field,
  season: Season,
  today: CalendarDate,
): RecordedWeather {
  const request = buildRequest(field, season, today);
  return {
    dayCount: Math.max(countDaysBetween(request.start, request.end) + 1, 0),
    totals: weather.get(JSON.stringify(request)) ?? accumulateTotals([]),
  };
}

function accumulateTotals(days: DailyWeather[]): RecordedWeather['totals'] {
  return {
    precipMm: accumulateMetric('precipMm', days),
    et0Mm: accumulateMetric('et0Mm', days),
    gdd: accumulateMetric('gdd', days),
    frostDays: accumulateMetric('frostDays', days),
    heatDays: accumulateMetric('heatDays', days),
  };
}

function buildRequest({ center }: Field, { start, end }: Season, today: CalendarDate) {
  return { ...center, start, end: end < today ? end : addDays(today, -1) };
}
