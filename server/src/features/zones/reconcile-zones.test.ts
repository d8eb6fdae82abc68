import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, it } from 'vitest';

import { createDrawnField } from '../../../../test/support/drawn-field';

const HEALTHY = '888888888888';
const WEST_LOSS = '666668888888';
const VISITED = { isProtected: true };
const RESOLVED = { isProtected: true, closedBy: 'owner', closedOn: '2026-06-12' } as const;

/** One zone of 5 pixels, first seen on 11 June. */
function createDamagedField() {
  const field = createDrawnField({ '2026-06-01': HEALTHY, '2026-06-11': WEST_LOSS });
  return { field, zone: field.getZones()[0] };
}

describe('a later drop', () => {
  it('extends the zone it overlaps, which keeps its id and firstSeen', () => {
    const { field, zone } = createDamagedField();

    field.addScene('2026-06-16', '666646666888');

    expect(field.getZones()).toMatchObject([
      { id: zone.id, firstSeen: '2026-06-11', lastSeen: '2026-06-16', areaHa: 0.09 },
    ]);
  });

  it('raises its own zone when it only borders on one', () => {
    const { field } = createDamagedField();

    field.addScene('2026-06-16', '666666666688');

    expect(field.getZones()).toMatchObject([{ areaHa: 0.05 }, { areaHa: 0.05 }]);
  });

  it('extends the older of two zones that it overlaps', () => {
    const { field } = createDamagedField();
    field.addScene('2026-06-16', '666668866666');

    field.addScene('2026-06-21', '666446644666');

    expect(field.getZones()).toMatchObject([{ areaHa: 0.09 }, { areaHa: 0.05 }]);
  });

  it('raises a new zone where one has recovered', () => {
    const { field } = createDamagedField();
    field.addScene('2026-06-16', HEALTHY);

    field.addScene('2026-06-21', WEST_LOSS);

    expect(field.getZones()).toMatchObject([
      { closedReason: 'recovered' },
      { firstSeen: '2026-06-21', closedOn: null },
    ]);
  });

  it('raises a new zone where the owner resolved one', () => {
    const { field, zone } = createDamagedField();
    field.updateZone(zone.id, RESOLVED);

    field.addScene('2026-06-16', '333338888888');

    expect(field.getZones()).toMatchObject([
      { ...zone, ...RESOLVED },
      { firstSeen: '2026-06-16', closedOn: null },
    ]);
  });

  it('extends a visited zone', () => {
    const { field, zone } = createDamagedField();
    field.updateZone(zone.id, VISITED);

    field.addScene('2026-06-16', '666646666888');

    expect(field.getZones()).toMatchObject([{ id: zone.id, areaHa: 0.09 }]);
  });
});

describe('recovery', () => {
  const LOSS = '666666666688';

  it.each([
    {
      name: 'closes a zone that is 0.05 below its baseline',
      drawing: '888887777788',
      expected: 'recovered',
    },
    {
      name: 'leaves a zone that is 0.06 below its baseline',
      drawing: '888877777788',
      expected: null,
    },
    { name: 'is not judged under partial cloud', drawing: '#99999999999', expected: null },
  ])('$name', ({ drawing, expected }) => {
    const field = createDrawnField({
      '2026-06-01': HEALTHY,
      '2026-06-11': LOSS,
      '2026-06-16': drawing,
    });

    expect(field.getZones()).toMatchObject([{ closedReason: expected }]);
  });

  it('requires every drop of the zone to be made good', () => {
    const { field } = createDamagedField();
    field.addScene('2026-06-16', '444448888888');

    field.addScene('2026-06-21', WEST_LOSS);

    expect(field.getZones()).toMatchObject([{ closedOn: null }]);
  });
});

describe('expiry, with a season from 15 April through 30 September', () => {
  it.each([
    { firstSeen: '2026-04-01', expected: '2026-05-02' },
    { firstSeen: '2026-06-11', expected: '2026-10-01' },
    { firstSeen: '2026-09-20', expected: '2026-10-21' },
  ])('falls on $expected for a zone first seen on $firstSeen', ({ firstSeen, expected }) => {
    const field = createDrawnField({
      '2026-03-01': HEALTHY,
      [firstSeen]: WEST_LOSS,
      '2026-12-01': WEST_LOSS,
    });

    expect(field.getZones()).toMatchObject([
      { closedBy: 'server', closedReason: 'expired', closedOn: expected },
    ]);
  });
});

describe('a late scene', () => {
  it('moves firstSeen back when it already shows the loss, and the id stays', () => {
    const { field, zone } = createDamagedField();

    field.addScene('2026-06-06', WEST_LOSS);

    expect(field.getZones()).toMatchObject([{ id: zone.id, firstSeen: '2026-06-06' }]);
  });

  it('deletes a zone whose drop it splits into two below the threshold', () => {
    const { field } = createDamagedField();

    field.addScene('2026-06-06', '777778888888');

    expect(field.getZones()).toEqual([]);
  });

  it.each([
    { state: 'visited', changes: VISITED },
    { state: 'resolved', changes: RESOLVED },
  ])('does not delete a $state zone', ({ changes }) => {
    const { field, zone } = createDamagedField();
    field.updateZone(zone.id, changes);

    field.addScene('2026-06-06', '777778888888');

    expect(field.getZones()).toEqual([{ ...zone, ...changes }]);
  });

  it('does not raise a resolved zone again', () => {
    const { field, zone } = createDamagedField();
    field.updateZone(zone.id, RESOLVED);

    field.addScene('2026-06-06', WEST_LOSS);

    expect(field.getZones()).toEqual([{ ...zone, ...RESOLVED }]);
  });
});

describe('a history that is read again, newest first', () => {
  it.each([
    { state: 'open', changes: {} },
    { state: 'visited', changes: VISITED },
    { state: 'resolved', changes: RESOLVED },
  ])('leaves an extended $state zone as it was', ({ changes }) => {
    const drawings = {
      '2026-06-01': HEALTHY,
      '2026-06-06': WEST_LOSS,
      '2026-06-11': '666646666888',
    };
    const field = createDrawnField(drawings);
    field.updateZone(field.getZones()[0].id, changes);
    const expected = field.getZones();

    field.deleteScenes();
    for (const [date, drawing] of Object.entries(drawings).reverse()) field.addScene(date, drawing);

    expect(field.getZones()).toEqual(expected);
  });
});

it('puts the centroid of a ring-shaped zone on the ring', () => {
  const field = createDrawnField({
    '2026-06-01': '88888 88888 88888 88888 88888',
    '2026-06-11': '88888 86668 86868 86668 88888',
  });

  const [{ centroid, polygon }] = field.getZones();

  expect(booleanPointInPolygon([centroid.longitude, centroid.latitude], polygon)).toBe(true);
});
