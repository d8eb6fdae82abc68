import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import { isPerennial } from '@farm/core/crops/crop-figures';
import { getCropStage } from '@farm/core/fields/crop-stage';
import { findSeasonOn, type SeasonRecord } from '@farm/core/fields/season';

/** They keep their leaves through harvest and winter, so no stage excuses a fall. */
const EVERGREEN_CROPS: Crop[] = ['olive', 'citrus', 'tea'];

/** Variety and weather move the start of ripening by about this much. */
const CALENDAR_UNCERTAINTY_DAYS = 15;

const PHASE_BY_STAGE = {
  initial: 'tillage',
  development: 'greening',
  mid: 'fullCanopy',
  late: 'ripening',
  finished: 'ripening',
} as const;

/** The last four name the reason for which a whole field may lose its green. */
export type CropPhase =
  | 'greening'
  | 'fullCanopy'
  | 'earlyRipening'
  | 'ripening'
  | 'cutting'
  | 'tillage'
  | 'outsideSeason';

/** What the field's calendar expects between a baseline and the scene of `date`. */
export function getCropPhase(
  seasons: SeasonRecord[],
  baselineDate: CalendarDate,
  date: CalendarDate,
): CropPhase {
  const season = findSeasonOn(seasons, date);
  if (!season) return 'outsideSeason';
  const { crop, start, end } = season;
  if (crop === 'fallow') return 'tillage';
  if (crop === 'alfalfa') return 'cutting';
  if (EVERGREEN_CROPS.includes(crop)) return 'fullCanopy';
  // The day of a final harvest is still within its season.
  if (date === end) return 'ripening';
  // What was green before sowing was not this crop.
  if (!isPerennial(crop) && baselineDate < start) return 'tillage';

  const stage = getCropStage(season, date);
  const recentStage = getCropStage(season, addDays(date, -CALENDAR_UNCERTAINTY_DAYS));
  if (stage === 'late' && recentStage === 'mid') return 'earlyRipening';
  // The crop `other` has no stages, and so no evidence of ripening.
  return PHASE_BY_STAGE[stage ?? 'mid'];
}
