import { expect, test } from 'vitest';

import { listVisibleZones } from './visible-zones';

const LATEST_DATE = '2026-06-14';
const PAST_DATE = '2026-06-09';

const zone = { id: 'a', state: 'open', firstSeen: PAST_DATE, polygon: 'outline', areaHa: 0.3 };
const resolvedZone = { ...zone, state: 'resolved' };
const patch = { id: 'a', polygon: 'patch', areaHa: 0.1 };

function listZonesOn(capturedAt: string, zones: object[], patches: object[] = []) {
  return listVisibleZones(zones, { capturedAt, zones: patches }, LATEST_DATE);
}

test.each(['open', 'visited'])('a zone that is %s stays on later dates', (state) => {
  expect(listZonesOn(LATEST_DATE, [{ ...zone, state }])).toMatchObject([
    { outlines: ['outline'], areaHa: 0.3 },
  ]);
});

test('a zone is hidden before it was first seen', () => {
  expect(listZonesOn('2026-06-08', [zone])).toEqual([]);
});

test("a past date adds the scene's own patch to its zone", () => {
  expect(listZonesOn(PAST_DATE, [zone], [patch])).toMatchObject([
    { outlines: ['outline'], innerPatches: ['patch'] },
  ]);
});

test('a past date shows only the patch of a zone that has been resolved', () => {
  expect(listZonesOn(PAST_DATE, [resolvedZone], [patch])).toMatchObject([
    { outlines: ['patch'], areaHa: 0.1 },
  ]);
});

test('the latest date hides the patch of a resolved zone', () => {
  expect(listZonesOn(LATEST_DATE, [resolvedZone], [patch])).toEqual([]);
});

test('the largest zone comes first', () => {
  const visibleZones = listZonesOn(LATEST_DATE, [zone, { ...zone, id: 'b', areaHa: 0.4 }]);

  expect(visibleZones.map((visibleZone) => visibleZone.zone.id)).toEqual(['b', 'a']);
});
