import type { Activity } from '../activities/schemas';
import { addDays, type CalendarDate } from '../calendar/calendar-date';
import { isPerennial } from '../crops/crop-figures';
import { listSeasons } from '../fields/list-seasons';
import type { Field } from '../fields/schemas';
import {
  getCurrentRecord,
  getCurrentSeason,
  type Season,
  type SeasonRecord,
} from '../fields/season';
import { type ActivityTotals, computeActivityTotals } from './activity-totals';

/** A cold or wet year delays a harvest beyond the end that the crop calendar gives its season. */
const MAX_HARVEST_DELAY_DAYS = 30;

export interface Period<Item extends Activity = Activity> {
  /** Null for the time before, between or after seasons. */
  season: Season | null;
  activities: Item[];
  /** The field's area on the period's last day. */
  areaHa: number;
  totals: ActivityTotals;
}

/** Every season, and each gap around them that has an activity, newest first. */
export function buildProductionHistory<Item extends Activity>(
  field: Pick<Field, 'seasonRecords' | 'areaHa' | 'pastAreas'>,
  activities: Item[],
  today: CalendarDate,
): Period<Item>[] {
  const periods: Pick<Period<Item>, 'season' | 'activities'>[] = [];
  const finalHarvestDates = listFinalHarvestDates(activities);
  // `activities` may hold edits that the server, and so `seasonRecords`, has not seen yet.
  const records = field.seasonRecords.map((record) => ({ ...record, finalHarvestDates }));
  const seasons = listSeasons(records, today);
  const getDate = ({ type, date }: Activity) =>
    type === 'harvest' ? findDayInHarvestedSeason(date, seasons, finalHarvestDates) : date;

  let remaining = activities;
  for (const season of seasons) {
    const sinceStart = remaining.filter((item) => getDate(item) >= season.start);
    periods.push(
      { season: null, activities: sinceStart.filter((item) => getDate(item) > season.end) },
      { season, activities: sinceStart.filter((item) => getDate(item) <= season.end) },
    );
    remaining = remaining.filter((item) => getDate(item) < season.start);
  }
  periods.push({ season: null, activities: remaining });

  return periods
    .filter((period) => period.season !== null || period.activities.length > 0)
    .map((period) => {
      const { areaHa } =
        field.pastAreas.find(({ replacedOn }) => hasEndedBy(period, replacedOn)) ?? field;
      return { ...period, areaHa, totals: computeActivityTotals(period.activities, areaHa) };
    });
}

/** A period between seasons ends with its last activity. */
function hasEndedBy(
  { season, activities }: Pick<Period, 'season' | 'activities'>,
  date: CalendarDate,
) {
  return season ? season.end <= date : activities.every((activity) => activity.date <= date);
}

/** The newest season if it is over, so that the field has no crop on record. Otherwise null. */
export function findEndedSeason(records: SeasonRecord[], today: CalendarDate): Season | null {
  const season = getCurrentSeason(records, today);
  const isHarvested =
    !isPerennial(season.crop) && getCurrentRecord(records).finalHarvestDates?.includes(season.end);
  return season.end < today || (season.end === today && isHarvested) ? season : null;
}

function listFinalHarvestDates(activities: Activity[]): CalendarDate[] {
  return activities
    .filter(({ type, isFinalHarvest }) => type === 'harvest' && isFinalHarvest)
    .map(({ date }) => date)
    .sort();
}

/** The day under which a harvest on `date` is listed. `seasons` are newest first. */
function findDayInHarvestedSeason(
  date: CalendarDate,
  seasons: Season[],
  finalHarvestDates: CalendarDate[],
): CalendarDate {
  // A harvest on a sowing day is that of the previous crop.
  const day = seasons.some(({ start }) => start === date) ? addDays(date, -1) : date;
  const end = seasons.find(({ start }) => start <= day)?.end;
  if (end === undefined || day <= end || finalHarvestDates.includes(end)) return day;
  return day <= addDays(end, MAX_HARVEST_DELAY_DAYS) ? end : day;
}
