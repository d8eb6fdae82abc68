import { addDays } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import { expect, it } from 'vitest';

import { getCropPhase } from './crop-phase';

function createRecord(crop: Crop) {
  return { crop, sowingDate: '2026-04-15', startDate: '2026-04-15', endDate: null };
}

it.each([
  ['maize', '2026-04-10', 'outsideSeason'],
  ['maize', '2026-05-01', 'tillage'],
  ['maize', '2026-06-01', 'greening'],
  ['maize', '2026-07-15', 'fullCanopy'],
  ['maize', '2026-08-20', 'gradualRipening'],
  ['maize', '2026-09-01', 'ripening'],
  ['maize', '2026-10-15', 'ripening'],
  ['maize', '2026-12-01', 'outsideSeason'],
  ['alfalfa', '2026-07-15', 'cutting'],
  ['fallow', '2026-07-15', 'tillage'],
  ['hazelnut', '2027-08-15', 'fullCanopy'],
  ['hazelnut', '2027-11-15', 'ripening'],
  ['citrus', '2026-12-15', 'fullCanopy'],
  ['other', '2026-11-15', 'fullCanopy'],
] as const)('gives %s from 15 April 2026 on %s the phase %s', (crop, date, expected) => {
  expect(getCropPhase([createRecord(crop)], addDays(date, -5), date)).toBe(expected);
});

it.each([
  { baselineDate: '2026-05-30', expected: 'gradualRipening' },
  { baselineDate: '2026-05-15', expected: 'ripening' },
])(
  'expects $expected in wheat from $baselineDate to 4 June, three weeks into its late stage',
  ({ baselineDate, expected }) => {
    const record = { ...createRecord('wheat'), sowingDate: '2025-10-15', startDate: '2025-10-15' };

    expect(getCropPhase([record], baselineDate, '2026-06-04')).toBe(expected);
  },
);

it('expects tillage when the baseline is older than the sowing', () => {
  expect(getCropPhase([createRecord('maize')], '2026-04-10', '2026-06-01')).toBe('tillage');
});

it('expects a harvest on the day of a final harvest in mid-growth', () => {
  const record = { ...createRecord('maize'), finalHarvestDates: ['2026-07-15'] };

  expect(getCropPhase([record], '2026-07-10', '2026-07-15')).toBe('ripening');
});
