import { z } from 'zod';

import { addDays, addMonths, type CalendarDate } from '../calendar/calendar-date';
import { cropSchema, type Crop } from '../crops/crop';
import { getLatestUsualStart, getUsualLengthDays, isPerennial } from '../crops/crop-figures';

const DAYS_AFTER_USUAL_LENGTH = 60;

export const seasonRecordSchema = z.object({
  crop: cropSchema,
  sowingDate: z.string().nullable(),
  /** `sowingDate`, or else the crop's latest usual start when the record was written. */
  startDate: z.string(),
  /** Stops a record that a later one follows from recurring. */
  endDate: z.string().nullable(),
  /** The days of the field's final harvests after `startDate`, oldest first. */
  finalHarvestDates: z.array(z.string()).optional(),
});

/** A season as stored. A perennial's record, or one with no sowing date, recurs every year. */
export type SeasonRecord = z.infer<typeof seasonRecordSchema>;

export const seasonSchema = z.object({ crop: cropSchema, start: z.string(), end: z.string() });

/** One growing cycle, from `start` through `end`. */
export type Season = z.infer<typeof seasonSchema>;

/** The season in force on `date`, or null between seasons. `records` are oldest first. */
export function findSeasonOn(records: SeasonRecord[], date: CalendarDate): Season | null {
  const startedRecords = records.filter(
    (record, index) => record.startDate <= date || (index === 0 && isUndatedPerennial(record)),
  );
  const record = startedRecords[startedRecords.length - 1];
  if (!record) return null;

  const season = resolveSeason(record, date);
  if (date > season.end) return null;
  const nextStart = records[startedRecords.length]?.startDate;
  return nextStart && nextStart <= season.end ? { ...season, end: addDays(nextStart, -1) } : season;
}

/** The season of the newest record, which may be planned, running or over. */
export function getCurrentSeason(records: SeasonRecord[], today: CalendarDate): Season {
  const record = getCurrentRecord(records);
  return resolveSeason(record, today < record.startDate ? record.startDate : today);
}

export function getCurrentRecord(records: SeasonRecord[]): SeasonRecord {
  const record = records[records.length - 1];
  if (!record) throw new RangeError('records is empty, but every field has a season');
  return record;
}

// An orchard with no planting date is assumed to predate its record.
function isUndatedPerennial({ crop, sowingDate }: SeasonRecord): boolean {
  return isPerennial(crop) && sowingDate === null;
}

function resolveSeason(record: SeasonRecord, date: CalendarDate): Season {
  const { crop, endDate } = record;
  const start = resolveStart(record, date);
  const usualEnd = computeUsualEnd(crop, start);
  const end = endDate !== null && endDate < usualEnd ? endDate : usualEnd;
  if (isPerennial(crop)) return { crop, start, end };
  // A harvest on the sowing day is that of the previous crop.
  const harvestDate = record.finalHarvestDates?.find((day) => day > start && day <= end);
  return { crop, start, end: harvestDate ?? end };
}

function resolveStart(record: SeasonRecord, date: CalendarDate): CalendarDate {
  const { crop, sowingDate, startDate, endDate } = record;
  if (sowingDate !== null && !isPerennial(crop)) return startDate;
  const usualStart = getLatestUsualStart(crop, endDate !== null && endDate < date ? endDate : date);
  const isFirstYear = usualStart < startDate && startDate <= date;
  return isFirstYear ? startDate : usualStart;
}

function computeUsualEnd(crop: Crop, start: CalendarDate): CalendarDate {
  return isPerennial(crop)
    ? addDays(addMonths(getLatestUsualStart(crop, start), 12), -1)
    : addDays(start, getUsualLengthDays(crop, start) + DAYS_AFTER_USUAL_LENGTH - 1);
}
