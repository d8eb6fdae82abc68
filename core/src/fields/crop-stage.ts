import { countDaysBetween, type CalendarDate } from '../calendar/calendar-date';
import { isSpecificCrop } from '../crops/crop';
import { getCropFigures, getLatestUsualStart, isPerennial } from '../crops/crop-figures';
import { findSeasonOn, getCurrentRecord, type Season, type SeasonRecord } from './season';

const GROWTH_STAGES = ['initial', 'development', 'mid', 'late'] as const;

/** FAO-56's four stages, then `finished`: an annual is ripe or harvested, a perennial dormant. */
type CropStage = (typeof GROWTH_STAGES)[number] | 'finished';

/** The sowing day is day 1. A perennial counts from its usual start, also in the year of planting. */
export function getGrowthDay({ crop, start }: Season, date: CalendarDate): number {
  const firstDay = isPerennial(crop) ? getLatestUsualStart(crop, start) : start;
  return countDaysBetween(firstDay, date) + 1;
}

/** Null when `date` is outside `season`, and for `fallow` and `other`. */
export function getCropStage(season: Season, date: CalendarDate): CropStage | null {
  if (!isSpecificCrop(season.crop) || date < season.start || date > season.end) return null;
  const { stageDays } = getCropFigures(season.crop, season.start);
  const growthDay = getGrowthDay(season, date);
  let lastDayOfStage = 0;
  for (const stage of GROWTH_STAGES) {
    lastDayOfStage += stageDays[stage];
    if (growthDay <= lastDayOfStage) return stage;
  }
  return 'finished';
}

/** Whether the field is fallow, not yet sown, just sown or harvested on `date`. */
export function isBareGroundExpected(records: SeasonRecord[], date: CalendarDate): boolean {
  const season = findSeasonOn(records, date);
  if (!season) return getCurrentRecord(records).crop !== 'other';
  if (season.crop === 'fallow') return true;
  if (isPerennial(season.crop)) return false;
  const stage = getCropStage(season, date);
  return stage === 'initial' || stage === 'finished';
}
