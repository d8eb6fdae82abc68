import { type DailyWeather, getMeanTemperatureC } from '../weather/daily-weather';
import type { AnalysisSnapshot } from './schemas';

export const DISEASE_WINDOW_DAYS = 7;

const WET_FROM_MM = 1;
const FAVORABLE_MEAN_C = { min: 15, max: 25 };
const HIGH_RISK_FROM_DAYS = 3;

/** With unknown days, `medium` is a lower bound, and the risk is null instead of `low`. */
export function assessDiseaseRisk(
  days: DailyWeather[],
): Pick<AnalysisSnapshot, 'diseaseRisk' | 'diseaseDays'> {
  const results = days.map(isFavorableToDisease);
  const favorableCount = results.filter((result) => result === true).length;
  const unknownCount = results.filter((result) => result === null).length;
  const diseaseDays = { favorableCount, unknownCount };

  if (favorableCount >= HIGH_RISK_FROM_DAYS) return { diseaseRisk: 'high', diseaseDays };
  if (favorableCount > 0) return { diseaseRisk: 'medium', diseaseDays };
  return { diseaseRisk: unknownCount > 0 ? null : 'low', diseaseDays };
}

/** Null when a missing value could change the answer. */
function isFavorableToDisease(day: DailyWeather): boolean | null {
  const { precipitationMm } = day;
  const meanC = getMeanTemperatureC(day);
  if (precipitationMm !== null && precipitationMm < WET_FROM_MM) return false;
  if (meanC !== null && (meanC < FAVORABLE_MEAN_C.min || meanC > FAVORABLE_MEAN_C.max))
    return false;
  return precipitationMm === null || meanC === null ? null : true;
}
