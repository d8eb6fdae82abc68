import { addDays, addMonths, type CalendarDate, type DateRange } from '../calendar/calendar-date';
import type { DailyWeather } from '../weather/daily-weather';
import { accumulateMetric, listCurveIndexes } from './accumulation';
import { assessDiseaseRisk, DISEASE_WINDOW_DAYS } from './disease-risk';
import type { AccumulatedMetric, AnalysisSnapshot } from './schemas';

type WeatherFigures = Pick<
  AnalysisSnapshot,
  AccumulatedMetric | 'dayCount' | 'curveDates' | 'accumulations' | 'diseaseRisk' | 'diseaseDays'
>;

/** The days that `analyzeSeasonWeather` needs. They end yesterday. */
export function getAnalysisRange(seasonStart: CalendarDate, today: CalendarDate): DateRange {
  const start =
    seasonStart < today ? getLastYearStart(seasonStart) : addDays(today, -DISEASE_WINDOW_DAYS);
  return { start, end: addDays(today, -1) };
}

/** `days` holds every day of `getAnalysisRange`, in order. */
export function analyzeSeasonWeather(
  days: DailyWeather[],
  seasonStart: CalendarDate,
): WeatherFigures {
  const seasonDays = days.filter(({ date }) => date >= seasonStart);
  const dayCount = seasonDays.length;
  const lastYearStart = getLastYearStart(seasonStart);
  // An equal day count keeps the two curves aligned when only one spans a leap day.
  const lastYearDays = days.filter(({ date }) => date >= lastYearStart).slice(0, dayCount);
  const compareYears = (metric: AccumulatedMetric) => ({
    thisYear: accumulateMetric(metric, seasonDays),
    lastYear: accumulateMetric(metric, lastYearDays),
  });
  const accumulations = {
    precipMm: compareYears('precipMm'),
    et0Mm: compareYears('et0Mm'),
    gdd: compareYears('gdd'),
    frostDays: compareYears('frostDays'),
    heatDays: compareYears('heatDays'),
  };
  return {
    dayCount,
    precipMm: accumulations.precipMm.thisYear.total,
    et0Mm: accumulations.et0Mm.thisYear.total,
    gdd: accumulations.gdd.thisYear.total,
    frostDays: accumulations.frostDays.thisYear.total,
    heatDays: accumulations.heatDays.thisYear.total,
    curveDates: listCurveIndexes(dayCount).map((index) => addDays(seasonStart, index)),
    accumulations,
    ...assessDiseaseRisk(days.slice(-DISEASE_WINDOW_DAYS)),
  };
}

function getLastYearStart(seasonStart: CalendarDate): CalendarDate {
  return addMonths(seasonStart, -12);
}
