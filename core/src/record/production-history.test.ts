import { describe, expect, test } from 'vitest';

import { computeActivityTotals } from './activity-totals';
import { buildProductionHistory, findEndedSeason } from './production-history';

const TODAY = '2026-06-15';
const wheat = { crop: 'wheat', sowingDate: '2025-10-20', startDate: '2025-10-20', endDate: null };
const maize = { crop: 'maize', sowingDate: '2026-06-10', startDate: '2026-06-10', endDate: null };

function buildActivity(type: string, date: string, overrides = {}) {
  return { type, date, qty: null, unit: null, cost: null, isFinalHarvest: false, ...overrides };
}

describe('totals on 20 dekar', () => {
  const computeTotals = (type: string, ...overrides: object[]) =>
    computeActivityTotals(
      overrides.map((values) => buildActivity(type, TODAY, values)),
      2,
    );

  test('harvests of 6 t and 4,000 kg yield 500 kg a dekar', () => {
    const { harvest } = computeTotals('harvest', { qty: 6, unit: 't' }, { qty: 4000, unit: 'kg' });

    expect(harvest).toEqual({ kg: 10_000, kgPerDekar: 500 });
  });

  test('a harvest with no weight is counted apart from the yield', () => {
    const totals = computeTotals('harvest', { qty: 6, unit: 't' }, { qty: 40, unit: 'çuval' }, {});

    expect(totals).toMatchObject({ harvest: { kg: 6000 }, unweighedHarvestCount: 2 });
  });

  test('a harvest of 0 kg is a yield of 0', () => {
    expect(computeTotals('harvest', { qty: 0, unit: 'kg' }).harvest.kgPerDekar).toBe(0);
  });

  test('the weight of seed is no yield', () => {
    expect(computeTotals('sowing', { qty: 400, unit: 'kg' }).harvest).toBeNull();
  });

  test('costs add up exactly, and the cost a dekar is whole kuruş', () => {
    const { cost } = computeTotals('other', { cost: 0.1 }, { cost: 0.2 }, { cost: 19.99 }, {});

    expect(cost).toEqual({ kurus: 2029, kurusPerDekar: 101 });
  });
});

describe('the history', () => {
  function listPeriods(seasonRecords, activities) {
    const field = { seasonRecords, areaHa: 2, pastAreas: [] };
    return buildProductionHistory(field, activities, TODAY).map((period) => [
      period.season?.crop ?? null,
      period.activities.map(({ type }) => type),
    ]);
  }

  test('lists a season with no activities', () => {
    expect(listPeriods([wheat], [])).toEqual([['wheat', []]]);
  });

  test('keeps the activities before and between seasons', () => {
    const activities = [
      buildActivity('sowing', '2026-06-10'),
      buildActivity('other', '2026-06-05'),
      buildActivity('harvest', '2026-06-01', { isFinalHarvest: true }),
      buildActivity('fertilising', '2025-10-19'),
    ];

    expect(listPeriods([wheat, maize], activities)).toEqual([
      ['maize', ['sowing']],
      [null, ['other']],
      ['wheat', ['harvest']],
      [null, ['fertilising']],
    ]);
  });

  test("gives a harvest on the next crop's sowing day to the previous crop", () => {
    const activities = ['sowing', 'harvest'].map((type) => buildActivity(type, '2026-06-10'));

    expect(listPeriods([wheat, maize], activities)).toEqual([
      ['maize', ['sowing']],
      ['wheat', ['harvest']],
    ]);
  });

  describe('of wheat whose season ends on 15 August 2025', () => {
    const records = [{ ...wheat, sowingDate: '2024-10-20', startDate: '2024-10-20' }];

    test('gives it a harvest 30 days later', () => {
      expect(listPeriods(records, [buildActivity('harvest', '2025-09-14')])).toEqual([
        ['wheat', ['harvest']],
      ]);
    });

    test('lists a harvest 31 days later between seasons', () => {
      expect(listPeriods(records, [buildActivity('harvest', '2025-09-15')])).toEqual([
        [null, ['harvest']],
        ['wheat', []],
      ]);
    });

    test('lists a harvest after the final one between seasons', () => {
      const activities = [
        buildActivity('harvest', '2025-08-20'),
        buildActivity('harvest', '2025-08-01', { isFinalHarvest: true }),
      ];

      expect(listPeriods(records, activities)).toEqual([
        [null, ['harvest']],
        ['wheat', ['harvest']],
      ]);
    });
  });

  test('reopens a season whose final harvest is deleted on the phone', () => {
    const records = [{ ...wheat, finalHarvestDates: ['2026-06-01'] }];

    expect(listPeriods(records, [buildActivity('other', '2026-06-05')])).toEqual([
      ['wheat', ['other']],
    ]);
  });
});

describe('after a redraw from 20 to 40 dekar on 12 June', () => {
  const field = {
    seasonRecords: [wheat, maize],
    areaHa: 4,
    pastAreas: [{ areaHa: 2, replacedOn: '2026-06-12' }],
  };

  test.each([
    ['the time before the first season', '2025-10-01', 500],
    ['an ended season', '2026-06-01', 500],
    ['the running season', '2026-06-11', 250],
  ])('10 t in %s, on %s, yield %i kg a dekar', (_name, date, expected) => {
    const harvest = buildActivity('harvest', date, { qty: 10, unit: 't' });

    const periods = buildProductionHistory(field, [harvest], TODAY);

    expect(periods.flatMap(({ totals }) => totals.harvest?.kgPerDekar ?? [])).toEqual([expected]);
  });
});

test.each([
  ['a growing crop', wheat, TODAY, false],
  ['a planned crop', maize, '2026-06-01', false],
  ['a crop long past its usual length', wheat, '2027-01-01', true],
  ['a crop whose final harvest is today', { ...wheat, finalHarvestDates: [TODAY] }, TODAY, true],
  ['a harvested orchard', { ...wheat, crop: 'apple', finalHarvestDates: [TODAY] }, TODAY, false],
])('whether the season of %s has ended', (_name, record, today, expected) => {
  expect(findEndedSeason([record], today) !== null).toBe(expected);
});
