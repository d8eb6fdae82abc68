import type { CalendarDate } from '../../calendar/calendar-date';
import { isPerennial } from '../../crops/crop-figures';
import { getCropCalendar, SOWING_TOLERANCE_DAYS } from './crop-calendar';
import {
  CLOSED_CANOPY_INDEX,
  getMinIndex,
  isRangeObserved,
  MAX_UNCROPPED_INDEX,
  sliceCurve,
  type Curve,
} from './curve';
import { isInRange, toDay } from './day-range';
import type { Reason } from './reasons';
import type { SeasonEvidence } from './season-evidence';

const GREEN_AFTER_SOWING_DAYS = 30;
/** A field's history may start on its sowing date, so its first scene may be this much later. */
const REVISIT_DAYS = 5;

export function checkSowing(
  { crop, curve, mainCycle, today }: SeasonEvidence,
  date: CalendarDate,
): Reason {
  if (isPerennial(crop)) return 'plantingDoesNotShow';
  const day = toDay(date);
  if (isGreenThroughSowing(curve, day)) return 'greenThroughSowing';

  const { greenUp } = getCropCalendar(crop, date);
  const aroundSowing = sliceCurve(curve, {
    from: day - SOWING_TOLERANCE_DAYS,
    to: day + SOWING_TOLERANCE_DAYS,
  });
  const wasBare = getMinIndex(aroundSowing) <= MAX_UNCROPPED_INDEX;
  const hasEmerged =
    mainCycle &&
    Number.isFinite(mainCycle.greenUp.from) &&
    isInRange(mainCycle.greenUp.day, greenUp);
  if (wasBare && hasEmerged) return 'bareThenGreen';
  if (today <= greenUp.to) return 'tooRecent';
  return aroundSowing.length > 0 && isRangeObserved(curve, greenUp)
    ? 'unclearDate'
    : 'tooFewImages';
}

export function isGreenThroughSowing(curve: Curve, sowingDay: number): boolean {
  const monthLater = curve.find(({ day }) => day >= sowingDay + GREEN_AFTER_SOWING_DAYS);
  if (!monthLater) return false;
  const aroundSowing = sliceCurve(curve, {
    from: sowingDay - SOWING_TOLERANCE_DAYS,
    to: monthLater.day,
  });
  return (
    isRangeObserved(aroundSowing, { from: sowingDay + REVISIT_DAYS, to: monthLater.day }) &&
    getMinIndex(aroundSowing) >= CLOSED_CANOPY_INDEX
  );
}
