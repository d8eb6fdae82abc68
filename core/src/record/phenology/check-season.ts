import type { Activity } from '../../activities/schemas';
import type { CalendarDate } from '../../calendar/calendar-date';
import { isSpecificCrop } from '../../crops/crop';
import { isPerennial } from '../../crops/crop-figures';
import type { Season } from '../../fields/season';
import { isTooSmallToJudge } from '../../imagery/field-size';
import { checkAnnualCrop, checkPerennialCrop } from './check-crop';
import { checkHarvest, findHarvestWindow } from './check-harvest';
import { checkSowing } from './check-sowing';
import { buildCurve, findPeak, sliceCurve, type CurveScene } from './curve';
import { toDate } from './day-range';
import { isCrossingObserved } from './growth-cycles';
import { REASONS, type Reason } from './reasons';
import type { Check, Phenology } from './schemas';
import { collectEvidence, type SeasonEvidence } from './season-evidence';

interface SeasonCheckInput {
  /** All of the field's scenes in any order, those before and after the season included. */
  scenes: CurveScene[];
  /** Null until the field's first scene is read. */
  pixelCount: number | null;
  season: Season;
  /** True if no sowing date was given, so that `season.start` is the crop's usual start. */
  isStartAssumed: boolean;
  activities: Pick<Activity, 'id' | 'type' | 'date'>[];
  today: CalendarDate;
}

interface SeasonCheck {
  phenology: Phenology;
  cropCheck: Check;
  /** By activity id, for sowings and harvests only. */
  activityChecks: Map<string, Check>;
}

/** Compares what was declared for a season with what the scenes show. See docs/crop-check.md. */
export function checkSeason(input: SeasonCheckInput): SeasonCheck {
  const { scenes, season, isStartAssumed, activities, today } = input;
  const evidence = collectEvidence(buildCurve(scenes), season, today);
  const skipReason = findSkipReason(input);
  const cropReason = isPerennial(season.crop)
    ? checkPerennialCrop(evidence)
    : checkAnnualCrop(evidence, isStartAssumed);

  const activityChecks = new Map<string, Check>();
  for (const { id, type, date } of activities) {
    if (type !== 'sowing' && type !== 'harvest') continue;
    const checkActivity = type === 'sowing' ? checkSowing : checkHarvest;
    activityChecks.set(id, createCheck(skipReason ?? checkActivity(evidence, date)));
  }

  return {
    phenology: isTooSmallToJudge(input.pixelCount)
      ? { greenUp: null, peak: null, harvestWindow: null }
      : describePhenology(evidence),
    cropCheck: createCheck(skipReason ?? cropReason),
    activityChecks,
  };
}

function findSkipReason({ season, pixelCount }: SeasonCheckInput): Reason | null {
  if (!isSpecificCrop(season.crop)) return 'noSpecificCrop';
  return isTooSmallToJudge(pixelCount) ? 'fieldTooSmall' : null;
}

function createCheck(reason: Reason): Check {
  return { verdict: REASONS[reason].verdict, reason };
}

function describePhenology(evidence: SeasonEvidence): Phenology {
  const { crop, curve, mainCycle, seasonDays } = evidence;
  // An evergreen has one cycle over all its years, but a peak in each.
  const peak = isPerennial(crop) ? findPeak(sliceCurve(curve, seasonDays)) : mainCycle?.peak;
  const isStillRising = peak === curve[curve.length - 1];
  const harvestWindow = findHarvestWindow(evidence);
  return {
    greenUp:
      mainCycle && isCrossingObserved(mainCycle.greenUp) ? toDate(mainCycle.greenUp.day) : null,
    peak: peak && !isStillRising ? { date: toDate(peak.day), index: peak.index } : null,
    harvestWindow: harvestWindow && {
      start: toDate(harvestWindow.from),
      end: toDate(harvestWindow.to),
    },
  };
}
