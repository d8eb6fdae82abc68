import { describe, expect, test } from 'vitest';

import { listDays } from '../calendar/calendar-date';
import type { DailyWeather } from '../weather/daily-weather';
import { analyzeSeasonWeather, getAnalysisRange } from './season-weather';

const TODAY = '2026-06-15';
const YESTERDAY = '2026-06-14';
const DRY_DAY = { maxTemperatureC: 25, minTemperatureC: 15, precipitationMm: 0, et0Mm: 3 };
const WET_DAY = { precipitationMm: 5 };

/** Days that `valuesByDate` omits are dry, with a mean of 20 °C. */
function analyzeDays(
  seasonStart: string,
  valuesByDate: Record<string, Partial<DailyWeather>> = {},
) {
  const { start, end } = getAnalysisRange(seasonStart, TODAY);
  const days = listDays(start, end).map((date) => ({ date, ...DRY_DAY, ...valuesByDate[date] }));
  return analyzeSeasonWeather(days, seasonStart);
}

function analyzeOneDay(values: Partial<DailyWeather>) {
  return analyzeDays(YESTERDAY, { [YESTERDAY]: values });
}

describe('totals', () => {
  test.each([
    [-0.1, 1],
    [0, 0],
  ])('a minimum of %d °C is %i frost days', (minTemperatureC, expectedCount) => {
    expect(analyzeOneDay({ minTemperatureC }).frostDays).toBe(expectedCount);
  });

  test.each([
    [34.9, 0],
    [35, 1],
  ])('a maximum of %d °C is %i scorching days', (maxTemperatureC, expectedCount) => {
    expect(analyzeOneDay({ maxTemperatureC }).heatDays).toBe(expectedCount);
  });

  test.each([
    [0, 15, 0],
    [5, 15, 0],
    [5, 15.1, 0.05],
    [20, 40, 20],
  ])(
    'a day of %d to %d °C adds %d degree days',
    (minTemperatureC, maxTemperatureC, expectedGdd) => {
      expect(analyzeOneDay({ minTemperatureC, maxTemperatureC }).gdd).toBe(expectedGdd);
    },
  );

  test('a missing day is a gap in the curve and is not covered', () => {
    const { accumulations } = analyzeDays('2026-06-12', { '2026-06-13': { et0Mm: null } });

    expect(accumulations.et0Mm.thisYear).toEqual({
      total: 6,
      coveredDayCount: 2,
      curve: [3, null, 6],
    });
  });

  test('a total that covers no day is null', () => {
    expect(analyzeOneDay({ minTemperatureC: null })).toMatchObject({
      gdd: null,
      frostDays: null,
      heatDays: 0,
    });
  });

  test("last year's curve covers the same days a year earlier", () => {
    const { accumulations } = analyzeDays('2026-06-13', {
      '2025-06-12': WET_DAY,
      '2025-06-14': WET_DAY,
      '2025-06-15': WET_DAY,
    });

    expect(accumulations.precipMm.lastYear).toEqual({
      total: 5,
      coveredDayCount: 2,
      curve: [0, 5],
    });
  });

  test("a long season's curve has 32 points from its first day to yesterday", () => {
    const { curveDates, accumulations } = analyzeDays('2026-01-01');
    const { curve } = accumulations.et0Mm.thisYear;

    expect([curveDates[0], curveDates[31]]).toEqual(['2026-01-01', YESTERDAY]);
    expect([curve[0], curve[31]]).toEqual([3, 165 * 3]);
  });
});

describe('disease risk', () => {
  test.each([
    [0.9, 'low'],
    [1, 'medium'],
  ])('after %d mm of rain is %s', (precipitationMm, expectedRisk) => {
    expect(analyzeOneDay({ precipitationMm }).diseaseRisk).toBe(expectedRisk);
  });

  test.each([
    [10, 19.9, 'low'],
    [10, 20, 'medium'],
    // The mean is 14.999999999999998 in floating point.
    [-2.3, 32.3, 'medium'],
    [20, 30, 'medium'],
    [20, 30.1, 'low'],
  ])('after a wet day of %d to %d °C is %s', (minTemperatureC, maxTemperatureC, expectedRisk) => {
    expect(analyzeOneDay({ ...WET_DAY, minTemperatureC, maxTemperatureC }).diseaseRisk).toBe(
      expectedRisk,
    );
  });

  test.each([
    ['7 days ago', '2026-06-08', 'high'],
    ['8 days ago', '2026-06-07', 'medium'],
  ])('with a third wet day %s (%s) is %s', (_name, date, expectedRisk) => {
    const valuesByDate = { [date]: WET_DAY, '2026-06-13': WET_DAY, [YESTERDAY]: WET_DAY };

    expect(analyzeDays(YESTERDAY, valuesByDate).diseaseRisk).toBe(expectedRisk);
  });

  test("is unknown instead of low when a day's rain is missing", () => {
    expect(analyzeOneDay({ precipitationMm: null })).toMatchObject({
      diseaseRisk: null,
      diseaseDays: { favorableCount: 0, unknownCount: 1 },
    });
  });

  test("is low when only a dry day's temperature is missing", () => {
    expect(analyzeOneDay({ minTemperatureC: null }).diseaseRisk).toBe('low');
  });
});
