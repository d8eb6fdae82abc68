import { countDaysBetween } from '@farm/core/calendar/calendar-date';
import { chunk } from 'es-toolkit';

import { type Deadline, runSingleFlight } from '../../db/single-flight';
import type { Services } from '../../services';
import { listDueRanges } from './freshness';
import { type DaySource, type LocationRange, readStoredDays, saveDays } from './stored-days';
import { MAX_LOCATIONS_PER_REQUEST } from './weather-provider';

export type WeatherServices = Pick<Services, 'db' | 'clock' | 'log' | 'weather'> & Deadline;

/**
 * Fetches and stores `dueRanges`, which hold one range for each location. The first failure is
 * logged and ends the run, so a provider that is down or rate-limiting gets no more requests.
 * Returns false after a failure.
 */
export async function refreshWeather(
  services: WeatherServices,
  source: DaySource,
  dueRanges: LocationRange[],
): Promise<boolean> {
  // A request has one date range for all of its locations, so similar ranges go together.
  const sortedRanges = [...dueRanges].sort((a, b) => a.start.localeCompare(b.start));
  try {
    for (const batch of chunk(sortedRanges, MAX_LOCATIONS_PER_REQUEST)) {
      const rangesByKey = new Map(
        batch.map((range) => [`${source}:${range.location.id}:${range.start}:${range.end}`, range]),
      );
      await runSingleFlight(
        services.db,
        rangesByKey,
        (claimedRanges) => fetchAndStoreDays(services, source, claimedRanges),
        { deadlineMs: services.deadlineMs },
      );
    }
    return true;
  } catch (error) {
    services.log.warn({ err: error, source }, 'Weather refresh failed');
    return false;
  }
}

async function fetchAndStoreDays(
  { db, clock, weather }: WeatherServices,
  source: DaySource,
  claimedRanges: LocationRange[],
): Promise<void> {
  const findStored = await readStoredDays(db, claimedRanges);
  const ranges = listDueRanges(source, claimedRanges, findStored, clock);
  const dates = ranges.flatMap(({ start, end }) => [start, end]).sort();
  const start = dates.at(0);
  const end = dates.at(-1);
  if (!start || !end) return;

  const locations = ranges.map(({ location }) => location);
  const pastDayCount = Math.max(countDaysBetween(start, clock.getToday()), 0);
  const daysByLocation =
    source === 'archive'
      ? await weather.fetchArchive(locations, start, end)
      : await weather.fetchForecast(locations, pastDayCount);
  const days = locations.flatMap(({ id }, index) =>
    (daysByLocation[index] ?? []).map((day) => ({ ...day, locationId: id })),
  );
  await saveDays(db, source, days, clock.now());
}
