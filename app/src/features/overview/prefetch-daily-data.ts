import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { hashKey } from '@tanstack/react-query';

import { buildDailyOptions, type DailyQuery } from '../../offline/daily-query';
import type { WeatherSource } from '../../services/weather-source';
import { buildAnalysisQuery } from '../analysis/analysis-query';
import { getFieldKey } from '../fields/field-queries';
import { buildWeatherQueries } from '../weather/weather-queries';
import type { PrefetchContext } from './prefetch-fields';
import { runPrefetchPool } from './prefetch-pool';

interface DailyPrefetchContext extends PrefetchContext {
  weatherSource: WeatherSource;
  today: CalendarDate;
}

/** Stores each field's forecast, weather history and analysis, unless their versions are current. */
export async function prefetchDailyData(context: DailyPrefetchContext, fields: FieldOverview[]) {
  const { cache, signal } = context;
  const entries = await cache.listEntries();
  const storedVersions = new Map(entries.map((entry) => [hashKey(entry.queryKey), entry.version]));

  await runPrefetchPool(fields, signal, async (field) => {
    for (const dailyQuery of listDailyQueries(context, field)) {
      const isCurrent = storedVersions.get(hashKey(dailyQuery.queryKey)) === dailyQuery.version;
      if (!isCurrent) await cache.prefetchQuery(buildDailyOptions(dailyQuery));
    }
  });
}

function listDailyQueries(
  { api, weatherSource, today }: DailyPrefetchContext,
  field: FieldOverview,
): DailyQuery<object>[] {
  const inputs = { keyPrefix: getFieldKey(field.id), center: field.center, today };
  const { forecast, history } = buildWeatherQueries(weatherSource, inputs);
  return [forecast, history, buildAnalysisQuery(api, { field, today })];
}
