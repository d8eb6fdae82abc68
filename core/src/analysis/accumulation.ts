import { roundNumber } from '../numbers/round-number';
import { type DailyWeather, getMeanTemperatureC } from '../weather/daily-weather';
import { hasHazard } from '../weather/hazards';
import type { AccumulatedMetric, Accumulation } from './schemas';

const GDD_BASE_C = 10;
// Enough for a curve as wide as a card, and keeps a compressed analysis near 1 KB.
const MAX_CURVE_POINTS = 32;

/** What a day adds to each total, or null when that is unknown. */
const DAILY_AMOUNTS: Record<AccumulatedMetric, (day: DailyWeather) => number | null> = {
  precipMm: (day) => day.precipitationMm,
  et0Mm: (day) => day.et0Mm,
  gdd: (day) => {
    const meanC = getMeanTemperatureC(day);
    return meanC === null ? null : Math.max(0, meanC - GDD_BASE_C);
  },
  frostDays: (day) => toDayCount(hasHazard(day, 'frost')),
  heatDays: (day) => toDayCount(hasHazard(day, 'heat')),
};

export function accumulateMetric(metric: AccumulatedMetric, days: DailyWeather[]): Accumulation {
  const amounts = days.map(DAILY_AMOUNTS[metric]);
  const curve: Accumulation['curve'] = [];
  let total: number | null = null;
  let coveredDayCount = 0;
  let firstIndex = 0;
  for (const lastIndex of listCurveIndexes(days.length)) {
    const knownAmounts = amounts
      .slice(firstIndex, lastIndex + 1)
      .filter((amount) => amount !== null);
    for (const amount of knownAmounts) total = (total ?? 0) + amount;
    curve.push(total === null || knownAmounts.length === 0 ? null : roundNumber(total, 1));
    coveredDayCount += knownAmounts.length;
    firstIndex = lastIndex + 1;
  }
  return { total: total === null ? null : roundNumber(total, 2), coveredDayCount, curve };
}

/** Evenly spaced indexes into `dayCount` days, the first and the last included. */
export function listCurveIndexes(dayCount: number): number[] {
  const length = Math.min(dayCount, MAX_CURVE_POINTS);
  const stepDays = length > 1 ? (dayCount - 1) / (length - 1) : 0;
  return Array.from({ length }, (_item, index) => Math.round(index * stepDays));
}

function toDayCount(isCounted: boolean | null): number | null {
  return isCounted === null ? null : Number(isCounted);
}
