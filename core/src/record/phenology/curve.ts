import type { Scene } from '../../imagery/schemas';
import { isInRange, toDay, type DayRange } from './day-range';

/** Anything lower is snow, water or cloud, and a rise from there is not growth. */
const BARE_SOIL_INDEX = 0.15;
/** A seedbed or stubble reaches this with wet soil, residue and weeds. */
export const MAX_UNCROPPED_INDEX = 0.4;
export const CLOSED_CANOPY_INDEX = 0.6;
const MIN_HAZE_DIP = 0.1;
/** No field is cleared and regrows within this time. */
const MAX_HAZE_SPAN_DAYS = 30;
/** A longer gap can hide a short crop, or a harvest and the regrowth after it. */
export const MAX_GAP_DAYS = 40;

export type CurveScene = Pick<Scene, 'capturedAt' | 'status' | 'meanIndex'>;

export interface Observation {
  day: number;
  index: number;
}

/** Oldest first. */
export type Curve = Observation[];

/** The clear scenes, without the dips of unmasked haze, which only ever lowers the index. */
export function buildCurve(scenes: CurveScene[]): Curve {
  const observations = scenes
    .flatMap(({ capturedAt, status, meanIndex }) =>
      status === 'ready' && meanIndex !== null
        ? [{ day: toDay(capturedAt), index: Math.max(meanIndex, BARE_SOIL_INDEX) }]
        : [],
    )
    .sort((first, second) => first.day - second.day);
  return observations.filter((observation) => !isHazeDip(observation, observations));
}

function isHazeDip({ day, index }: Observation, curve: Curve): boolean {
  const isGreener = (other: Observation) => other.index - index >= MIN_HAZE_DIP;
  const earlier = curve.filter((other) => other.day < day).reverse();
  const later = curve.filter((other) => other.day > day);

  const [previous] = earlier;
  const [next] = later;
  const isUnconfirmedFall = previous && isGreener(previous) && (!next || isGreener(next));
  if (isUnconfirmedFall) return true;

  const dipStart = earlier.find(isGreener)?.day ?? -Infinity;
  const dipEnd = later.find(isGreener)?.day ?? Infinity;
  return dipEnd - dipStart <= MAX_HAZE_SPAN_DAYS;
}

export function sliceCurve(curve: Curve, range: DayRange): Curve {
  return curve.filter(({ day }) => isInRange(day, range));
}

/** Whether the curve reaches both ends of `range` with no gap over `MAX_GAP_DAYS`. */
export function isRangeObserved(curve: Curve, range: DayRange): boolean {
  const days = [-Infinity, ...curve.map(({ day }) => day)];
  return days.every((day, dayIndex) => {
    const nextDay = days[dayIndex + 1] ?? Infinity;
    return nextDay - day <= MAX_GAP_DAYS || nextDay <= range.from || day >= range.to;
  });
}

/** -Infinity for an empty curve. */
export function getMaxIndex(curve: Curve): number {
  return Math.max(...curve.map(({ index }) => index));
}

/** Infinity for an empty curve. */
export function getMinIndex(curve: Curve): number {
  return Math.min(...curve.map(({ index }) => index));
}

export function findPeak(curve: Curve): Observation | undefined {
  const maxIndex = getMaxIndex(curve);
  return curve.find(({ index }) => index === maxIndex);
}
