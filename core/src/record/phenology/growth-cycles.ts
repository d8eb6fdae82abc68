import {
  findPeak,
  getMaxIndex,
  getMinIndex,
  MAX_GAP_DAYS,
  type Curve,
  type Observation,
} from './curve';
import type { DayRange } from './day-range';

/** Soil moisture, sun angle and sparse weeds move the index by less. */
const MIN_AMPLITUDE = 0.2;
const MIN_PEAK_INDEX = 0.35;

/**
 * The `day` on which the curve crosses half of its amplitude, between the scenes `from` and `to`.
 * If the curve starts or ends green, `day` is that end of the curve and the range is open.
 */
export interface Crossing extends DayRange {
  day: number;
}

export interface GrowthCycle {
  greenUp: Crossing;
  peak: Observation;
  greenDown: Crossing;
}

/** Every rise and fall of the curve, oldest first, whatever grew. */
export function findGrowthCycles(curve: Curve): GrowthCycle[] {
  const trough = findLowestTrough(curve);
  if (trough) return splitCurve(curve, trough).flatMap(findGrowthCycles);

  const peak = findPeak(curve);
  if (!peak || peak.index < MIN_PEAK_INDEX) return [];
  const [rise, fall] = splitCurve(curve, peak);
  return [
    {
      greenUp: findCrossing(peak, rise.reverse(), -Infinity),
      peak,
      greenDown: findCrossing(peak, fall, Infinity),
    },
  ];
}

export function isCrossingObserved({ from, to }: Crossing): boolean {
  return to - from <= MAX_GAP_DAYS;
}

/** Both parts include the observation at the split. */
function splitCurve(curve: Curve, observation: Observation): [Curve, Curve] {
  const splitIndex = curve.indexOf(observation);
  return [curve.slice(0, splitIndex + 1), curve.slice(splitIndex)];
}

function findLowestTrough(curve: Curve): Observation | undefined {
  return [...curve]
    .sort((first, second) => first.index - second.index)
    .find((observation) =>
      splitCurve(curve, observation).every(
        (side) => getMaxIndex(side) - observation.index >= MIN_AMPLITUDE,
      ),
    );
}

/** `slope` starts at `peak` and leads away from it in time, towards `openEnd`. */
function findCrossing(peak: Observation, slope: Curve, openEnd: number): Crossing {
  const amplitude = peak.index - getMinIndex(slope);
  const halfIndex = peak.index - amplitude / 2;

  let green = peak;
  for (const next of slope) {
    if (amplitude >= MIN_AMPLITUDE && next.index < halfIndex) {
      const fraction = (green.index - halfIndex) / (green.index - next.index);
      const day = Math.round(green.day + fraction * (next.day - green.day));
      return { day, ...createRange(green.day, next.day) };
    }
    green = next;
  }
  return { day: green.day, ...createRange(green.day, openEnd) };
}

function createRange(firstDay: number, secondDay: number): DayRange {
  return { from: Math.min(firstDay, secondDay), to: Math.max(firstDay, secondDay) };
}
