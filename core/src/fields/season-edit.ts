import { addDays, addMonths, countDaysBetween, type CalendarDate } from '../calendar/calendar-date';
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
  const isBeforePrevious = previous !== undefined && startDate <= previous.startDate;
  const isSamePlanting =
    isPerennial(crop) && isPerennial(current.crop) && start > current.startDate;
  if (sowingDate === null && (isBeforePrevious || isSamePlanting)) {
    return { action: 'correct', record: { ...record, startDate: current.startDate } };
  }
  if (isBeforePrevious) return { action: 'reject', problem: 'beforePreviousSeason' };
  return planCorrection(current, start, record);
}

/** Replaces the season of `current` that starts on `seasonStart`, and keeps its earlier years. */
function planCorrection(
  current: SeasonRecord,
  seasonStart: CalendarDate,
  record: SeasonColumns,
): SeasonEdit {
  const shiftDays = countDaysBetween(seasonStart, record.startDate);
  // The planting date of an earlier year corrects every year since then.
  const isPastPlanting =
    isPerennial(record.crop) && record.sowingDate !== null && shiftDays < -MAX_CORRECTION_DAYS;
  const latestKeptStart = addDays(seasonStart, Math.min(shiftDays - MAX_CORRECTION_DAYS, 0) - 1);
  if (isPastPlanting || latestKeptStart < current.startDate) return { action: 'correct', record };
  return { action: 'open', record, previousEndDate: getUsualEndOn(current, latestKeptStart) };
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
  return { action: 'open', record, previousEndDate: getUsualEndOn(current, today) };
}

/** The end of the latest season of `record` by `date`. It omits harvests, which can still be edited. */
function getUsualEndOn(record: SeasonRecord, date: CalendarDate): CalendarDate {
  return getCurrentSeason([{ ...record, finalHarvestDates: [] }], date).end;
}
