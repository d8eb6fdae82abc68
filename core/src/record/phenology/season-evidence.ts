import type { CalendarDate } from '../../calendar/calendar-date';
import type { Crop } from '../../crops/crop';
import type { Season } from '../../fields/season';
import { getCropCalendar, type CropCalendar, type CycleTiming } from './crop-calendar';
import { sliceCurve, type Curve } from './curve';
import { isInRange, toDay, type DayRange } from './day-range';
import { findGrowthCycles, type GrowthCycle } from './growth-cycles';

const MIN_GREEN_SCENES = 3;

export interface SeasonEvidence {
  crop: Crop;
  seasonDays: DayRange;
  today: number;
  calendar: CropCalendar;
  curve: Curve;
  cycles: GrowthCycle[];
  /** The cycle with the timing of the declared crop. */
  fittingCycle: GrowthCycle | undefined;
  /** `fittingCycle`, or else the greenest cycle that peaks in the season. */
  mainCycle: GrowthCycle | undefined;
}

export function collectEvidence(
  curve: Curve,
  { crop, start, end }: Season,
  today: CalendarDate,
): SeasonEvidence {
  const seasonDays = { from: toDay(start), to: toDay(end) };
  const calendar = getCropCalendar(crop, start);
  const cycles = findGrowthCycles(curve);
  const greenestFirst = [...cycles].sort((first, second) => second.peak.index - first.peak.index);
  // A logged harvest ends the season and may be wrong, so the cycle may outlast the season.
  const fittingCycle = greenestFirst.find(
    (cycle) => cycle.greenUp.day <= seasonDays.to && fitsCalendar(cycle, calendar, curve),
  );
  const mainCycle =
    fittingCycle ?? greenestFirst.find(({ peak }) => isInRange(peak.day, seasonDays));
  return {
    crop,
    seasonDays,
    today: toDay(today),
    calendar,
    curve,
    cycles,
    fittingCycle,
    mainCycle,
  };
}

export function hasTiming({ greenUp, greenDown }: GrowthCycle, timing: CycleTiming): boolean {
  return isInRange(greenUp.day, timing.greenUp) && isInRange(greenDown.day, timing.greenDown);
}

function fitsCalendar(cycle: GrowthCycle, calendar: CropCalendar, curve: Curve): boolean {
  const greenDays = { from: cycle.greenUp.day, to: cycle.greenDown.day };
  return (
    Number.isFinite(cycle.greenUp.from) &&
    hasTiming(cycle, calendar) &&
    greenDays.to - greenDays.from >= calendar.minGreenDays &&
    sliceCurve(curve, greenDays).length >= MIN_GREEN_SCENES
  );
}
