import type { CalendarDate } from '../../calendar/calendar-date';
import { isSpecificCrop } from '../../crops/crop';
import { isPerennial } from '../../crops/crop-figures';
import { CLOSED_CANOPY_INDEX, isRangeObserved, MAX_UNCROPPED_INDEX, sliceCurve } from './curve';
import { isInRange, toDay, type DayRange } from './day-range';
import { isCrossingObserved } from './growth-cycles';
import type { Reason } from './reasons';
import type { SeasonEvidence } from './season-evidence';

/** A yellowed crop dries in the field for weeks, and has the index of its own stubble. */
const MAX_DRYING_DAYS = 45;
/** Beet is lifted green, so only the rest of the lifting can follow the fall of the index. */
const MAX_LIFTING_DAYS = 10;
const GREEN_AFTER_HARVEST_DAYS = 30;
/** A crop too thin to close its canopy is still standing at this share of its peak. */
const STANDING_SHARE_OF_PEAK = 0.75;

export function findHarvestWindow({
  crop,
  cycles,
  mainCycle,
  today,
}: SeasonEvidence): DayRange | null {
  if (!isSpecificCrop(crop) || isPerennial(crop)) return null;
  if (!mainCycle || !isCrossingObserved(mainCycle.greenDown)) return null;

  const { from, to } = mainCycle.greenDown;
  const delayDays = crop === 'sugarBeet' ? MAX_LIFTING_DAYS : MAX_DRYING_DAYS;
  const nextGreenUpDay = cycles[cycles.indexOf(mainCycle) + 1]?.greenUp.day ?? Infinity;
  return { from, to: Math.min(to + delayDays, nextGreenUpDay, today) };
}

export function checkHarvest(evidence: SeasonEvidence, date: CalendarDate): Reason {
  const { crop, curve, today } = evidence;
  const day = toDay(date);
  const harvestWindow = findHarvestWindow(evidence);
  if (harvestWindow && isInRange(day, harvestWindow)) return 'inHarvestWindow';
  // Tomatoes are picked for months from green plants.
  if (isPerennial(crop) || crop === 'tomato') return 'harvestDoesNotShow';

  const nextMonth = { from: day, to: day + GREEN_AFTER_HARVEST_DAYS };
  if (isGreenThroughout(evidence, nextMonth)) return 'greenAfterHarvest';
  if (today <= nextMonth.to) return 'tooRecent';
  return isRangeObserved(curve, nextMonth) ? 'unclearDate' : 'tooFewImages';
}

function isGreenThroughout({ curve, cycles }: SeasonEvidence, { from, to }: DayRange): boolean {
  const cycle = cycles.find(({ greenUp, greenDown }) => greenUp.day <= from && to <= greenDown.day);
  if (!cycle) return false;
  // Weedy stubble can stay above half of the amplitude, so the crossing alone is no evidence.
  const minIndex = Math.min(CLOSED_CANOPY_INDEX, cycle.peak.index * STANDING_SHARE_OF_PEAK);
  const stillGreen = sliceCurve(curve, { from: to, to: cycle.greenDown.day }).find(
    ({ index }) => index >= minIndex && index > MAX_UNCROPPED_INDEX,
  );
  return stillGreen !== undefined && isRangeObserved(curve, { from, to: stillGreen.day });
}
