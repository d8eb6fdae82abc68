import { addDays } from '@farm/core/calendar/calendar-date';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createDrawnField } from '../../../../test/support/drawn-field';
import { areRecordsEqual, type ZoneRecords } from './zone-records';

const SCENE_COUNT = 10;
const RUN_OPTIONS = { seed: 1, numRuns: 200 };

// Blocks of three equal pixels make overlapping patches and recoveries common.
const rowArbitrary = fc
  .array(fc.constantFrom('888', '888', '777', '666', '444', '###'), { minLength: 5, maxLength: 5 })
  .map((blocks) => blocks.join(''));
const drawingArbitrary = fc
  .array(rowArbitrary, { minLength: 3, maxLength: 3 })
  .map((rows) => rows.join(' '));
/** In date order, from within the season until after it. */
const historyArbitrary = fc
  .array(drawingArbitrary, { minLength: SCENE_COUNT, maxLength: SCENE_COUNT })
  .map((drawings) =>
    drawings.map((drawing, index) => [addDays('2026-08-15', 12 * index), drawing] as const),
  );

/** The zones without their random ids, each under the list of its drops. */
function describeZones({ zones, drops }: ZoneRecords) {
  const entries = zones.map(({ id, ...zone }) => {
    const zoneDrops = drops.filter(({ zoneId }) => zoneId === id);
    return [zoneDrops.map((drop) => `${drop.capturedAt}/${drop.patchIndex}`).join(), zone];
  });
  return Object.fromEntries(entries);
}

it('gives the same zones whatever order the scenes arrive in', () => {
  const arrivalsArbitrary = historyArbitrary.chain((history) =>
    fc.tuple(fc.constant(history), fc.shuffledSubarray(history, { minLength: SCENE_COUNT })),
  );

  const property = fc.property(arrivalsArbitrary, ([history, shuffledHistory]) => {
    const expected = createDrawnField(Object.fromEntries(history)).getRecords();

    const actual = createDrawnField(Object.fromEntries(shuffledHistory)).getRecords();

    expect(describeZones(actual)).toEqual(describeZones(expected));
  });

  fc.assert(property, RUN_OPTIONS);
});

it('changes nothing on a replay of the same scenes, whichever zones are protected', () => {
  const property = fc.property(
    historyArbitrary,
    fc.nat(SCENE_COUNT - 1),
    fc.array(fc.boolean()),
    (history, startIndex, protectedFlags) => {
      const field = createDrawnField(Object.fromEntries(history));
      for (const [index, { id }] of field.getZones().entries()) {
        field.updateZone(id, { isProtected: protectedFlags[index] ?? false });
      }
      const expected = field.getRecords();

      field.replayFrom(history[startIndex][0]);

      expect(areRecordsEqual(field.getRecords(), expected)).toBe(true);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});
