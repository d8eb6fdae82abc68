import { addMonths, countDaysBetween, type CalendarDate } from '../calendar/calendar-date';
import { getLatestUsualStart, isPerennial } from '../crops/crop-figures';
import { getCurrentRecord, getCurrentSeason, type SeasonRecord } from './season';

/** A sowing date more days than this after the current start opens a new season. */
const MAX_CORRECTION_DAYS = 90;
const MAX_PLANNING_MONTHS = 12;

export type SeasonInput = Pick<SeasonRecord, 'crop' | 'sowingDate'>;

type SeasonEdit =
  | { action: 'correct'; record: SeasonRecord }
  | { action: 'open'; record: SeasonRecord; previousEndDate?: CalendarDate }
  | { action: 'reject'; problem: 'sowingDateTooLate' | 'beforePreviousSeason' };

export function isSowingDateTooLate(sowingDate: CalendarDate, today: CalendarDate): boolean {
  return sowingDate > addMonths(today, MAX_PLANNING_MONTHS);
}

/** What saving `input` does to a field's `records`, which are oldest first and empty for a new field. */
export function planSeasonEdit(
  records: SeasonRecord[],
  { crop, sowingDate }: SeasonInput,
  today: CalendarDate,
): SeasonEdit {
  if (sowingDate !== null && isSowingDateTooLate(sowingDate, today)) {
    return { action: 'reject', problem: 'sowingDateTooLate' };
  }
  const startDate = sowingDate ?? getLatestUsualStart(crop, today);
  const record = { crop, sowingDate, startDate, endDate: null };
  if (records.length === 0) return { action: 'open', record };

  const current = getCurrentRecord(records);

  const { start, end } = getCurrentSeason(records, today);
  if (sowingDate !== null && countDaysBetween(start, sowingDate) > MAX_CORRECTION_DAYS) {
    // Without an end date, an undated annual could recur before a planned season starts.
    const isUndatedAnnual = current.sowingDate === null && !isPerennial(current.crop);
    return { action: 'open', record, previousEndDate: isUndatedAnnual ? end : undefined };
  }

  const previous = records[records.length - 2];
  if (previous && startDate <= previous.startDate) {
    return sowingDate === null
      ? { action: 'correct', record: { ...current, crop, sowingDate } }
      : { action: 'reject', problem: 'beforePreviousSeason' };
  }
  const endDate = current.endDate !== null && current.endDate >= startDate ? current.endDate : null;
  return { action: 'correct', record: { ...record, endDate } };
}
