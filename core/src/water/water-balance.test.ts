import { describe, expect, test } from 'vitest';

import { addDays } from '../calendar/calendar-date';
import { getCropCoefficient } from './crop-coefficient';
import { advanceDepletion, computeRootZone, isSoilMoistureLow } from './root-zone';
import { computeWaterBalance } from './water-balance';

describe('the crop coefficient of dry bean (FAO-56 Example 28)', () => {
  const dryBean = {
    stageDays: { initial: 25, development: 25, mid: 30, late: 20 },
    kc: { initial: 0.15, mid: 1.19, end: 0.35 },
  };

  test.each([
    [20, 0.15],
    [40, 0.77],
    [70, 1.19],
    [95, 0.56],
  ])('on day %i is %d', (growthDay, expectedKc) => {
    expect(getCropCoefficient(dryBean, growthDay)).toBeCloseTo(expectedKc, 2);
  });

  test('stays at its end value after the late stage', () => {
    expect(getCropCoefficient(dryBean, 150)).toBeCloseTo(0.35);
  });
});

describe('the root zone', () => {
  test.each([
    ['onion on loamy sand', 15, 6, 0.4, 0.3, 36, 11],
    ['tomato on silt', 32, 15, 0.8, 0.4, 136, 54],
    ['maize on silty clay', 35, 23, 1.2, 0.55, 144, 79],
  ])(
    'of %s holds the water of FAO-56 Example 36',
    (_name, fieldCapacityPct, wiltingPointPct, depthM, fraction, totalMm, readilyAvailableMm) => {
      const rootZone = computeRootZone({ fieldCapacityPct, wiltingPointPct }, depthM, fraction);

      expect(rootZone.totalAvailableMm).toBeCloseTo(totalMm, 0);
      expect(rootZone.readilyAvailableMm).toBeCloseTo(readilyAvailableMm, 0);
    },
  );

  const tomatoRootZone = computeRootZone({ fieldCapacityPct: 32, wiltingPointPct: 12 }, 0.8, 0.4);

  test('dries under stress as in FAO-56 Example 37', () => {
    const expectedDepletionsMm = [61, 67, 72.8, 78.3, 83.4, 88.2, 92.6, 96.9, 100.8, 104.5];
    let depletionMm = 55;
    for (const expectedMm of expectedDepletionsMm) {
      depletionMm = advanceDepletion(tomatoRootZone, depletionMm, {
        cropDemandMm: 1.2 * 5,
        addedWaterMm: 0,
      });
      expect(depletionMm).toBeCloseTo(expectedMm, 1);
    }
  });

  test('never loses more than its total available water', () => {
    expect(advanceDepletion(tomatoRootZone, 60, { cropDemandMm: 200, addedWaterMm: 0 })).toBe(160);
  });

  test('is low only when depletion exceeds the readily available water', () => {
    expect(isSoilMoistureLow(tomatoRootZone, 64)).toBe(false);
    expect(isSoilMoistureLow(tomatoRootZone, 64.1)).toBe(true);
  });
});

describe("a season's balance", () => {
  /** Potato has a Kc of 0.5 in its initial stage, so an ET0 of 4 mm uses 2 mm a day. */
  function computeDepletionsMm(
    precipitationsMm: (number | null)[],
    irrigations: { date: string; amountMm: number | null }[] = [],
  ) {
    const season = { crop: 'potato' as const, start: '2026-05-01', end: '2026-10-01' };
    const weather = precipitationsMm.map((precipitationMm, index) => ({
      date: addDays(season.start, index),
      precipitationMm,
      et0Mm: 4,
    }));
    const waterLimits = { fieldCapacityPct: 25, wiltingPointPct: 12 };
    return computeWaterBalance({ season, waterLimits, weather, irrigations }).depletionsMm;
  }

  test('subtracts rain from the depletion', () => {
    expect(computeDepletionsMm([0, 0, 3])).toEqual([2, 4, 3]);
  });

  test('keeps no water above field capacity', () => {
    expect(computeDepletionsMm([0, 50, 0])).toEqual([2, 0, 2]);
  });

  test('sums the irrigations of one day', () => {
    const irrigations = [1, 2].map((amountMm) => ({ date: '2026-05-03', amountMm }));
    expect(computeDepletionsMm([0, 0, 0], irrigations)).toEqual([2, 4, 3]);
  });

  test('treats an irrigation with no amount as a refill', () => {
    const irrigations = [{ date: '2026-05-03', amountMm: null }];
    expect(computeDepletionsMm([0, 0, 0, 0], irrigations)).toEqual([2, 4, 0, 2]);
  });

  test('is unknown from a missing day until a refill', () => {
    const irrigations = [{ date: '2026-05-04', amountMm: null }];
    expect(computeDepletionsMm([0, null, 0, 0, 0], irrigations)).toEqual([2, null, null, 0, 2]);
  });
});
