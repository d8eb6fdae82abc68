import { addMonths, countDaysBetween, type CalendarDate } from '../calendar/calendar-date';
import { getLatestUsualStart, isPerennial } from '../crops/crop-figures';
import { getCurrentRecord, getCurrentSeason, type SeasonRecord } from './season';

/** A sowing date more days than this after the current start opens a new season. */
const MAX_CORRECTION_DAYS = 90;
const MAX_PLANNING_MONTHS = 12;

type SeasonInput = Pick<SeasonRecord, 'crop' | 'sowingDate'>;

export type SeasonColumns = Omit<SeasonRecord, 'finalHarvestDates'>;

export type SeasonEdit =
  | { action: 'correct'; record: SeasonColumns }
  | { action: 'open'; record: SeasonColumns; previousEndDate?: CalendarDate }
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

  const { start } = getCurrentSeason(records, today);
  if (sowingDate !== null && countDaysBetween(start, sowingDate) > MAX_CORRECTION_DAYS) {
    return planNewSeason(records, { crop, sowingDate }, today);
  }

  const previous = records[records.length - 2];
  if (previous && startDate <= previous.startDate) {
    return sowingDate === null
      ? {
          action: 'correct',
          record: { ...record, startDate: current.startDate, endDate: current.endDate },
        }
      : { action: 'reject', problem: 'beforePreviousSeason' };
  }
  const endDate = current.endDate !== null && current.endDate >= startDate ? current.endDate : null;
  return { action: 'correct', record: { ...record, endDate } };
}

/** Opens a season after the newest of `records`, however soon after it that is. */
export function planNewSeason(
  records: SeasonRecord[],
  { crop, sowingDate }: SeasonInput & { sowingDate: CalendarDate },
  today: CalendarDate,
): SeasonEdit {
  const current = getCurrentRecord(records);
  if (isSowingDateTooLate(sowingDate, today)) {
    return { action: 'reject', problem: 'sowingDateTooLate' };
  }
  if (sowingDate <= current.startDate) return { action: 'reject', problem: 'beforePreviousSeason' };

  const record = { crop, sowingDate, startDate: sowingDate, endDate: null };
  if (current.sowingDate !== null || isPerennial(current.crop)) return { action: 'open', record };
  // Without an end date, an undated annual could recur before a planned season starts.
  // Harvests are left out of that date, because they can still be edited.
  const { end } = getCurrentSeason([{ ...current, finalHarvestDates: [] }], today);
  return { action: 'open', record, previousEndDate: end };
}
