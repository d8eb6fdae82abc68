import { expect, test } from 'vitest';

import { describeChange } from './describe-change';

const FROZEN_AREA_HA = 2;
const SPRAYING = {
  type: 'spraying',
  date: '2026-06-10',
  qty: null,
  unit: null,
  cost: 1500,
  note: null,
  isFinalHarvest: false,
};

test.each([
  [{ kind: 'redrawn', areaHa: 3 }, '2,00 ha (20,0 dekar) → 3,00 ha (30,0 dekar)'],
  [{ kind: 'cropChanged', before: 'maize', after: 'wheat' }, 'Mısır → Buğday'],
  [{ kind: 'sowingDateChanged', before: null, after: '2026-04-15' }, 'Kayıt yok → 15 Nis 2026'],
  [{ kind: 'seasonStarted', crop: 'wheat', start: '2026-10-25' }, 'Buğday · 25 Eki 2026'],
  [
    { kind: 'zoneAdded', zone: { firstSeen: '2026-06-20', areaHa: 0.1 } },
    '20 Haz 2026 · 0,10 ha (1,0 dekar)',
  ],
])('the change %j reads "%s" in Turkish', (change, expectedText) => {
  expect(describeChange(change, FROZEN_AREA_HA, 'tr')).toBe(expectedText);
});

test('an edited activity shows the submitted version and then the present one', () => {
  const change = {
    kind: 'activityEdited',
    before: SPRAYING,
    after: { ...SPRAYING, cost: null, note: 'Free trial' },
  };
  expect(describeChange(change, FROZEN_AREA_HA, 'en')).toBe(
    'Spraying · 10 Jun 2026 · 1,500.00 TL\n→ Spraying · 10 Jun 2026 · Free trial',
  );
});
