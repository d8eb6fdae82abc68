import { addMonths, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Coordinates } from '@farm/core/geometry/polygon';
import type { WeatherReport } from '@farm/core/weather/schemas';
import type { QueryKey } from '@tanstack/react-query';

import type { DailyQuery } from '../../offline/daily-query';
import type { WeatherSource } from '../../services/weather-source';

type WeatherQueries = Record<'forecast' | 'history', DailyQuery<WeatherReport>>;

interface WeatherQueryInputs {
  keyPrefix: QueryKey;
  center: Coordinates;
  today: CalendarDate;
}

export function getHistoryStart(today: CalendarDate): CalendarDate {
  return addMonths(today, -12);
}

export function buildWeatherQueries(
  source: WeatherSource,
  { keyPrefix, center, today }: WeatherQueryInputs,
): WeatherQueries {
  const buildQuery = (name: string, fetchReport: () => Promise<WeatherReport>) => ({
    queryKey: [...keyPrefix, name],
    version: [today, center.latitude, center.longitude].join(),
    fetchData: async () => {
      const report = await fetchReport();
      return { ...report, isPartial: report.isStale };
    },
  });

  return {
    forecast: buildQuery('forecast', () => source.getForecast(center)),
    // The whole year, so that every range can be charted offline.
    history: buildQuery('weatherHistory', () =>
      source.getHistory(center, { start: getHistoryStart(today), end: today }),
    ),
  };
}
