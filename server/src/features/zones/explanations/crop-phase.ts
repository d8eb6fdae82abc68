import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import { isPerennial } from '@farm/core/crops/crop-figures';
import { getCropStage } from '@farm/core/fields/crop-stage';
import { findSeasonOn, type SeasonRecord } from '@farm/core/fields/season';

/** They keep their leaves through harvest and winter, so no stage excuses a fall. */
const EVERGREEN_CROPS: Crop[] = ['olive', 'citrus', 'tea'];

/** Variety and weather move the start of ripening by about this much. */
const CALENDAR_UNCERTAINTY_DAYS = 15;

/** They dry in the field before harvest, unlike roots, vegetables and silage maize. */
const DRY_HARVESTED_CROPS: Crop[] = [
  'wheat',
  'barley',
  'sunflower',
  'chickpea',
  'lentil',
  'rapeseed',
];
/** A green canopy takes about a month to dry, so this interval shows only a part of its fall. */
const MAX_SHORT_INTERVAL_DAYS = 7;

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
  | 'gradualRipening'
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
  const isShortInterval = baselineDate >= addDays(date, -MAX_SHORT_INTERVAL_DAYS);
  const isGradual =
    recentStage === 'mid' || (DRY_HARVESTED_CROPS.includes(crop) && isShortInterval);
  if (stage === 'late' && isGradual) return 'gradualRipening';
  // The crop `other` has no stages, and so no evidence of ripening.
  return PHASE_BY_STAGE[stage ?? 'mid'];
}
