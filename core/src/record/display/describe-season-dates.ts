import type { CalendarDate, DateRange } from '../../calendar/calendar-date';
import { formatsByLanguage } from '../../text/formats';
import type { Language } from '../../text/language';
import { recordLabels } from './record-labels';

/** An end after `asOf` is only the crop calendar's estimate, so it is not shown. */
export function describeSeasonDates(
  season: DateRange,
  asOf: CalendarDate,
  language: Language,
): string {
  const { formatDate, formatPeriod } = formatsByLanguage[language];
  const start = formatDate(season.start);
  if (season.start > asOf) return `${recordLabels.plannedFor[language]} ${start}`;
  if (season.end > asOf) return `${start} – ${recordLabels.ongoing[language]}`;
  return formatPeriod(season);
}
