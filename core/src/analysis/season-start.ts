import { addMonths, type CalendarDate } from '../calendar/calendar-date';
import { findSeasonOn, getCurrentSeason, type SeasonRecord } from '../fields/season';

const MAX_ANALYSIS_MONTHS = 36;

/**
 * The days on which an analysis may start. The default is the start of the running season, else
 * that of the planned or the last one.
 */
export function getSeasonStartLimits(
  records: SeasonRecord[],
  today: CalendarDate,
): Record<'earliestStart' | 'latestStart' | 'defaultStart', CalendarDate> {
  const earliestStart = addMonths(today, -MAX_ANALYSIS_MONTHS);
  const newestSeason = getCurrentSeason(records, today);
  const { start } = findSeasonOn(records, today) ?? newestSeason;
  return {
    earliestStart,
    latestStart: newestSeason.start > today ? newestSeason.start : today,
    defaultStart: start < earliestStart ? earliestStart : start,
  };
}
