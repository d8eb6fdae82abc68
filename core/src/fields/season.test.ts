import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays } from '../calendar/calendar-date';
import { CROPS, type Crop } from '../crops/crop';
import { getCropStage, isBareGroundExpected } from './crop-stage';
import { findSeasonOn, getCurrentSeason, type SeasonRecord } from './season';
import { planSeasonEdit } from './season-edit';

const TODAY = '2026-06-15';

function buildRecord(
  crop: Crop,
  startDate: string,
  overrides: Partial<SeasonRecord> = {},
): SeasonRecord {
  return { crop, sowingDate: startDate, startDate, endDate: null, ...overrides };
}

// Maize has stages of 30, 40, 50 and 30 days.
const maize = buildRecord('maize', '2026-05-01');
const olive = buildRecord('olive', '2010-11-05');

describe('findSeasonOn', () => {
  test.each(['2026-05-01', '2026-11-26'])(
    'an annual season of 150 + 60 days includes %s',
    (date) => {
      expect(findSeasonOn([maize], date)).toEqual({
        crop: 'maize',
        start: '2026-05-01',
        end: '2026-11-26',
      });
    },
  );

  test.each(['2026-04-30', '2026-11-27', '2027-06-01'])(
    'an annual season of 150 + 60 days excludes %s',
    (date) => {
      expect(findSeasonOn([maize], date)).toBeNull();
    },
  );

  test.each([
    ['wheat', '2025-11-01', '2026-08-27'],
    ['barley', '2025-11-01', '2026-08-27'],
    ['wheat', '2026-01-31', '2026-11-26'],
    ['wheat', '2026-02-01', '2026-08-14'],
    ['barley', '2026-02-01', '2026-08-14'],
  ] as const)('%s sown on %s ends on %s', (crop, start, expectedEnd) => {
    expect(findSeasonOn([buildRecord(crop, start)], start)?.end).toBe(expectedEnd);
  });

  test('an explicit end shortens the season', () => {
    expect(findSeasonOn([{ ...maize, endDate: '2026-09-20' }], TODAY)?.end).toBe('2026-09-20');
  });

  test('a season ends the day before the next one starts', () => {
    expect(findSeasonOn([maize, buildRecord('wheat', '2026-10-20')], TODAY)?.end).toBe(
      '2026-10-19',
    );
  });

  test.each([
    ['2026-02-28', '2025-03-01', '2026-02-28'],
    ['2026-03-01', '2026-03-01', '2027-02-28'],
    ['2010-12-01', '2010-11-05', '2011-02-28'],
  ])('on %s a perennial is in the season from %s to %s', (date, start, end) => {
    expect(findSeasonOn([olive], date)).toEqual({ crop: 'olive', start, end });
  });

  test('a perennial stops recurring at its explicit end', () => {
    expect(findSeasonOn([{ ...olive, endDate: '2024-12-01' }], TODAY)).toBeNull();
  });

  test('a perennial with no planting date has seasons before its record', () => {
    const record = buildRecord('olive', '2026-03-01', { sowingDate: null });
    expect(findSeasonOn([record], '2025-08-01')?.start).toBe('2025-03-01');
  });

  test('an annual with no sowing date restarts at its usual start', () => {
    const record = buildRecord('maize', '2026-04-20', { sowingDate: null });
    expect(findSeasonOn([record], '2027-06-01')?.start).toBe('2027-04-20');
  });
});

describe('getCurrentSeason', () => {
  test.each(['2026-01-01', '2028-01-01'])('gives the planned or ended season on %s', (today) => {
    expect(getCurrentSeason([maize], today)).toMatchObject({
      start: '2026-05-01',
      end: '2026-11-26',
    });
  });
});

describe('getCropStage', () => {
  test.each([
    ['2026-04-30', null],
    ['2026-05-30', 'initial'],
    ['2026-05-31', 'development'],
    ['2026-07-09', 'development'],
    ['2026-07-10', 'mid'],
    ['2026-08-28', 'mid'],
    ['2026-08-29', 'late'],
    ['2026-09-27', 'late'],
    ['2026-09-28', 'finished'],
    ['2026-11-27', null],
  ])('on %s maize sown on 1 May has stage %s', (date, expected) => {
    expect(getCropStage({ crop: 'maize', start: '2026-05-01', end: '2026-11-26' }, date)).toBe(
      expected,
    );
  });

  test('an orchard planted in late autumn is dormant in its first winter', () => {
    expect(
      getCropStage({ crop: 'apple', start: '2025-11-20', end: '2026-03-14' }, '2026-02-20'),
    ).toBe('finished');
  });

  test.each(['fallow', 'other'] as const)('%s has no stage', (crop) => {
    expect(getCropStage({ crop, start: '2026-05-01', end: '2026-11-26' }, TODAY)).toBeNull();
  });
});

describe('isBareGroundExpected', () => {
  test.each([
    ['maize', '2026-04-01', true],
    ['maize', '2026-05-30', true],
    ['maize', '2026-05-31', false],
    ['maize', '2026-09-27', false],
    ['maize', '2026-09-28', true],
    ['maize', '2027-01-15', true],
    ['fallow', '2026-08-01', true],
    ['other', '2026-05-02', false],
    ['olive', '2027-03-02', false],
  ] as const)('%s from 1 May, on %s: %s', (crop, date, expected) => {
    expect(isBareGroundExpected([buildRecord(crop, '2026-05-01')], date)).toBe(expected);
  });
});

describe('planSeasonEdit', () => {
  test.each([
    ['2026-10-31', '2025-11-01'],
    ['2026-11-01', '2026-11-01'],
  ])('on %s wheat with no sowing date starts on %s', (today, startDate) => {
    expect(planSeasonEdit([], { crop: 'wheat', sowingDate: null }, today)).toMatchObject({
      record: { startDate },
    });
  });

  test.each([
    ['2025-01-01', 'correct'],
    ['2026-07-30', 'correct'],
    ['2026-07-31', 'open'],
    ['2027-06-15', 'open'],
    ['2027-06-16', 'reject'],
  ])('moving the sowing date from 1 May to %s gives %s', (sowingDate, expected) => {
    expect(planSeasonEdit([maize], { crop: 'maize', sowingDate }, TODAY).action).toBe(expected);
  });

  test('rejects a correction to the start of the previous season', () => {
    const records = [buildRecord('wheat', '2025-11-01'), maize];
    expect(planSeasonEdit(records, { crop: 'maize', sowingDate: '2025-11-01' }, TODAY)).toEqual({
      action: 'reject',
      problem: 'beforePreviousSeason',
    });
  });

  test('any sequence of edits keeps the start dates strictly increasing', () => {
    const dates = fc.integer({ min: -900, max: 400 }).map((days) => addDays(TODAY, days));
    const inputs = fc.record({ crop: fc.constantFrom(...CROPS), sowingDate: fc.option(dates) });
    const property = fc.property(fc.array(inputs), (inputSequence) => {
      const records: SeasonRecord[] = [];
      for (const input of inputSequence) {
        const edit = planSeasonEdit(records, input, TODAY);
        if (edit.action === 'correct') records.pop();
        if (edit.action !== 'reject') records.push(edit.record);
      }
      const startDates = records.map(({ startDate }) => startDate);
      expect(startDates).toEqual([...new Set(startDates)].sort());
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
