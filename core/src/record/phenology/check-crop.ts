import { isGreenThroughSowing } from './check-sowing';
import type { CropCalendar } from './crop-calendar';
import { getMaxIndex, getMinIndex, isRangeObserved, sliceCurve } from './curve';
import { hasOverlap, isInRange, toDate, toDay } from './day-range';
import type { GrowthCycle } from './growth-cycles';
import type { Reason } from './reasons';
import { hasTiming, type SeasonEvidence } from './season-evidence';

/** Soil and stubble stay below this, and even a thin rain-fed crop rises above it. */
const MAX_BARE_INDEX = 0.25;
const MIN_CONTRARY_SCENES = 3;
const MIN_IN_LEAF_INDEX = 0.3;

export function checkAnnualCrop(evidence: SeasonEvidence, isStartAssumed: boolean): Reason {
  const { calendar, cycles, fittingCycle, seasonDays, today } = evidence;
  if (fittingCycle) return findConflictingCycle(evidence) ? 'twoCrops' : 'growthFits';

  if (today <= calendar.canopyPeriod.to) return 'seasonTooYoung';
  if (seasonDays.to < calendar.greenDown.from) return 'seasonTooShort';
  if (isStartAssumed) return 'noSowingDate';

  const mayFit = cycles.some((cycle) => mayFitCalendar(cycle, calendar));
  const contraryReason = mayFit ? null : findContraryReason(evidence);
  return contraryReason ?? (isCanopyPeriodObserved(evidence) ? 'unclearGrowth' : 'tooFewImages');
}

/** Never contrary, because a young or widely spaced orchard looks like bare ground. */
export function checkPerennialCrop({ curve, seasonDays, today }: SeasonEvidence): Reason {
  const year = toDate(seasonDays.from).slice(0, 4);
  const summer = { from: toDay(`${year}-05-01`), to: toDay(`${year}-08-31`) };
  if (today <= summer.to) return 'seasonTooYoung';
  if (!hasOverlap(summer, seasonDays))
    return today <= seasonDays.to ? 'seasonTooYoung' : 'seasonTooShort';
  if (!isRangeObserved(curve, summer)) return 'tooFewImages';

  // An annual crop is bare at one end of the summer, which at least halves its index.
  const summerCurve = sliceCurve(curve, summer);
  const minIndex = Math.max(MIN_IN_LEAF_INDEX, getMaxIndex(summerCurve) / 2);
  return getMinIndex(summerCurve) >= minIndex ? 'inLeafAllSummer' : 'unclearGrowth';
}

function findContraryReason(evidence: SeasonEvidence): Reason | null {
  const { calendar, curve, seasonDays } = evidence;
  if (isConflictCertain(evidence)) return calendar.conflictingCrop.reason;
  if (!isCanopyPeriodObserved(evidence)) return null;
  if (getMaxIndex(sliceCurve(curve, calendar.canopyPeriod)) < MAX_BARE_INDEX) return 'stayedBare';
  return isGreenThroughSowing(curve, seasonDays.from) ? 'greenThroughSowing' : null;
}

function isCanopyPeriodObserved({ calendar: { canopyPeriod }, curve }: SeasonEvidence): boolean {
  return (
    isRangeObserved(curve, canopyPeriod) &&
    sliceCurve(curve, canopyPeriod).length >= MIN_CONTRARY_SCENES
  );
}

function findConflictingCycle({ calendar, cycles, fittingCycle, seasonDays }: SeasonEvidence) {
  return cycles.find(
    (cycle) =>
      cycle !== fittingCycle &&
      cycle.greenUp.day <= seasonDays.to &&
      hasTiming(cycle, calendar.conflictingCrop),
  );
}

/** Whether the conflict rests on scenes, and not on an interpolation between them. */
function isConflictCertain(evidence: SeasonEvidence): boolean {
  const { greenDown, observedPeriod } = evidence.calendar.conflictingCrop;
  const cycle = findConflictingCycle(evidence);
  return (
    cycle !== undefined &&
    isInRange(cycle.greenDown.from, greenDown) &&
    isInRange(cycle.greenDown.to, greenDown) &&
    isRangeObserved(evidence.curve, observedPeriod)
  );
}

/** Whether a late crop would fit, with each crossing on its most favourable day between scenes. */
function mayFitCalendar({ greenUp, greenDown }: GrowthCycle, calendar: CropCalendar): boolean {
  return (
    hasOverlap(greenUp, { from: calendar.greenUp.from, to: calendar.canopyPeriod.to }) &&
    hasOverlap(greenDown, calendar.greenDown) &&
    greenDown.to - greenUp.from >= calendar.minGreenDays
  );
}
