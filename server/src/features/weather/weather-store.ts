import { type CalendarDate, type DateRange, listDays } from '@farm/core/calendar/calendar-date';
import type { Coordinates } from '@farm/core/geometry/polygon';
import type { DailyWeather } from '@farm/core/weather/daily-weather';
import { memoize } from 'es-toolkit';

import type { BankClock } from '../../services';
import { listDueRanges } from './freshness';
import { refreshWeather, type WeatherServices } from './refresh-weather';
import {
  type DaySource,
  type LocationRange,
  readStoredDays,
  type StoredDayLookup,
  type StoredSources,
} from './stored-days';
import { resolveWeatherLocations } from './weather-locations';

// The archive comes first, as the forecast is asked only for the past days that it lacks.
const DAY_SOURCES: DaySource[] = ['archive', 'forecast'];

export type WeatherRequest = Coordinates & DateRange;

export interface Weather {
  /** Every day of the requested range, with null for each unknown value. */
  days: DailyWeather[];
  /** When the provider last answered for a day of the range, or null if it never has. */
  fetchedAt: Date | null;
  /** The provider failed, so some days are outdated or unknown. The next call asks it again. */
  isStale: boolean;
}

/**
 * The weather for each request, in order, after fetching what the store lacks. A provider failure
 * does not throw: it sets `isStale`. Call it outside any transaction.
 */
export async function loadWeather(
  services: WeatherServices,
  requests: WeatherRequest[],
): Promise<Weather[]> {
  const locations = await resolveWeatherLocations(services, requests);
  const ranges = requests.flatMap(({ start, end }, index) => {
    const location = locations[index];
    return location ? [{ location, start, end }] : [];
  });
  const findStored = await loadStoredDays(services, mergeRangesByLocation(ranges));

  // Neighbouring fields share a location, and so a result.
  const getWeather = memoize(
    (range: LocationRange) => buildWeather(range, findStored, services.clock),
    {
      getCacheKey: ({ location, start, end }) => `${location.id}:${start}:${end}`,
    },
  );
  return requests.map(({ start, end }, index) => {
    const location = locations[index];
    if (location) return getWeather({ location, start, end });
    const days = listDays(start, end).map((date) => mergeSources(date, {}));
    return { days, fetchedAt: null, isStale: true };
  });
}

async function loadStoredDays(
  services: WeatherServices,
  ranges: LocationRange[],
): Promise<StoredDayLookup> {
  let findStored = await readStoredDays(services.db, ranges);
  for (const source of DAY_SOURCES) {
    const dueRanges = listDueRanges(source, ranges, findStored, services.clock);
    if (dueRanges.length === 0) continue;
    await refreshWeather(services, source, dueRanges);
    findStored = await readStoredDays(services.db, ranges);
  }
  return findStored;
}

function buildWeather(
  range: LocationRange,
  findStored: StoredDayLookup,
  clock: BankClock,
): Weather {
  const { location, start, end } = range;
  const dates = listDays(start, end);
  const hasDueDays = (source: DaySource) =>
    listDueRanges(source, [range], findStored, clock).length > 0;
  return {
    days: dates.map((date) => mergeSources(date, findStored(location.id, date))),
    fetchedAt: findLatestFetchTime(dates.map((date) => findStored(location.id, date))),
    isStale: DAY_SOURCES.some(hasDueDays),
  };
}

function mergeRangesByLocation(ranges: LocationRange[]): LocationRange[] {
  const rangesByLocationId = new Map<number, LocationRange>();
  for (const { location, start, end } of ranges) {
    const merged = rangesByLocationId.get(location.id) ?? { location, start, end };
    if (start < merged.start) merged.start = start;
    if (end > merged.end) merged.end = end;
    rangesByLocationId.set(location.id, merged);
  }
  return [...rangesByLocationId.values()];
}

function mergeSources(date: CalendarDate, { archive, forecast }: StoredSources): DailyWeather {
  return {
    date,
    maxTemperatureC: archive?.maxTemperatureC ?? forecast?.maxTemperatureC ?? null,
    minTemperatureC: archive?.minTemperatureC ?? forecast?.minTemperatureC ?? null,
    precipitationMm: archive?.precipitationMm ?? forecast?.precipitationMm ?? null,
    et0Mm: archive?.et0Mm ?? forecast?.et0Mm ?? null,
  };
}

function findLatestFetchTime(days: StoredSources[]): Date | null {
  const timesMs = days
    .flatMap((sources) => [sources.archive, sources.forecast])
    .flatMap((day) => (day ? [day.fetchedAt.getTime()] : []));
  return timesMs.length > 0 ? new Date(Math.max(...timesMs)) : null;
}
