import { expect, test } from 'vitest';

import { recordedSeason, sowing } from '../../../../test/record-responses';
import { overlayLocalPeriod } from './overlay-local-period';

function listOverlaidChecks(activities) {
  const season = overlayLocalPeriod(recordedSeason, { season: recordedSeason, activities });
  return season.declared.activities.map(({ check }) => check?.verdict ?? null);
}

test('an activity keeps its verdict when only its note is edited', () => {
  expect(listOverlaidChecks([{ ...sowing, note: 'Edited' }])).toEqual(['seen']);
});

test.each([{ date: '2026-05-20' }, { type: 'harvest' }])(
  'an activity has no verdict while the edit %j is unsent',
  (edit) => {
    expect(listOverlaidChecks([{ ...sowing, ...edit }])).toEqual([null]);
  },
);

test('an activity that was deleted on the phone is left out', () => {
  expect(listOverlaidChecks([])).toEqual([]);
});
