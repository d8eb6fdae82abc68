import { countDaysBetween, listDays } from '@farm/core/calendar/calendar-date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@farm/core/calendar/durations';
import { FORECAST_DAY_COUNT } from '@farm/core/weather/forecast-range';
import { hasUnknownHazard } from '@farm/core/weather/hazards';

import type { BankClock } from '../../services';
import type {
  DaySource,
  LocationRange,
  StoredDay,
  StoredDayLookup,
  StoredSources,
} from './stored-days';

const FORECAST_MAX_AGE_MS = 3 * HOUR_MS;
/** The climate check of a location cannot finish until the provider is asked again. */
const INCOMPLETE_FORECAST_MAX_AGE_MS = 10 * MINUTE_MS;
/** The archive's newest days are null or preliminary for up to a week. */
const ARCHIVE_DELAY_MS = 7 * DAY_MS;
/** Covers the archive's delay plus the wait before it is fetched again. */
const MAX_FORECAST_PAST_DAYS = 14;

/** Narrows each range to the days that `source` has to be asked for, and omits those with none. */
export function listDueRanges(
  source: DaySource,
  ranges: LocationRange[],
  findStored: StoredDayLookup,
  clock: BankClock,
): LocationRange[] {
  const isDue = source === 'archive' ? isArchiveDue : isForecastDue;
  const today = clock.getToday();
  const nowMs = clock.now().getTime();
  return ranges.flatMap(({ location, ...range }) => {
    const firstAgeDays = countDaysBetween(range.start, today);
    const dueDates = listDays(range.start, range.end).filter((date, index) =>
      isDue(findStored(location.id, date), firstAgeDays - index, nowMs),
    );
    const start = dueDates.at(0);
    const end = dueDates.at(-1);
    return start && end ? [{ location, start, end }] : [];
  });
}

function isArchiveDue({ archive }: StoredSources, ageDays: number, nowMs: number): boolean {
  if (ageDays < 1) return false;
  if (!archive) return true;
  const fetchedAtMs = archive.fetchedAt.getTime();
  const isFinal = isComplete(archive) && fetchedAtMs - Date.parse(archive.date) >= ARCHIVE_DELAY_MS;
  return !isFinal && nowMs - fetchedAtMs >= ARCHIVE_DELAY_MS;
}

function isForecastDue(
  { archive, forecast }: StoredSources,
  ageDays: number,
  nowMs: number,
): boolean {
  if (ageDays > MAX_FORECAST_PAST_DAYS || ageDays <= -FORECAST_DAY_COUNT) return false;
  if (archive && isComplete(archive)) return false;
  return !forecast || !isForecastCurrent(forecast, nowMs);
}

export function isForecastCurrent(day: StoredDay, nowMs: number): boolean {
  const maxAgeMs = hasUnknownHazard(day) ? INCOMPLETE_FORECAST_MAX_AGE_MS : FORECAST_MAX_AGE_MS;
  return nowMs - day.fetchedAt.getTime() < maxAgeMs;
}

function isComplete(day: StoredDay): boolean {
  return !Object.values(day).includes(null);
}
