import { addDays } from '@farm/core/calendar/calendar-date';
import { CROPS } from '@farm/core/crops/crop';
import { getLatestUsualStart } from '@farm/core/crops/crop-figures';
import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createCrop,
  explainScene,
  lowerNir,
  type Rectangle,
} from '../../../../../test/support/test-drops';
import { getCropPhase } from './crop-phase';

const FIELD_SIZE = { widthPx: 8, heightPx: 6 };

// The rules see a crop and a date only as a phase, so each distinct phase is run once.
const PHASES_OF_EVERY_CROP_AND_WEEK = uniq(
  CROPS.flatMap((crop) => {
    const startDate = getLatestUsualStart(crop, '2026-01-01');
    const seasons = [{ crop, sowingDate: null, startDate, endDate: null }];
    const dates = range(53).map((week) => addDays('2026-01-01', 7 * week));
    return dates.map((date) => getCropPhase(seasons, addDays(date, -5), date));
  }),
);

function listPlacements(width: number, height: number): Rectangle[] {
  return range(FIELD_SIZE.heightPx - height + 1).flatMap((row) =>
    range(FIELD_SIZE.widthPx - width + 1).map((column): Rectangle => [column, row, width, height]),
  );
}

const CASES = PHASES_OF_EVERY_CROP_AND_WEEK.flatMap((phase) =>
  [...listPlacements(5, 2), ...listPlacements(2, 5)].map((rectangle) => ({ phase, rectangle })),
);

describe.each([0.2, 0.35, 0.5, 0.7, 0.9])(
  'a drop of 0.2 over 0.1 ha, from an index of %d',
  (ndvi) => {
    const crop = createCrop(ndvi);

    it.each([
      { bands: 'every band', loss: createCrop(ndvi - 0.2) },
      { bands: 'near-infrared alone', loss: lowerNir(crop, ndvi - 0.2) },
    ])('in $bands is red for every crop, week and position in the field', ({ loss }) => {
      const actual = CASES.map(({ phase, rectangle }) => ({
        phase,
        rectangle,
        drops: explainScene([crop, [rectangle, loss]], { before: [crop], phase, ...FIELD_SIZE }),
      }));

      expect(actual).toEqual(CASES.map((testCase) => ({ ...testCase, drops: ['red'] })));
    });
  },
);

it('leaves a loss of 0.1 ha red when it is exactly half of the field', () => {
  const actual = explainScene([createCrop(0.8), [[0, 1, 5, 2], createCrop(0.6)]], {
    widthPx: 5,
    heightPx: 4,
  });

  expect(actual).toEqual(['red']);
});
