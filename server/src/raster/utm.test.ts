import fc from 'fast-check';
import proj4 from 'proj4';
import { expect, test } from 'vitest';

import { isUtmEpsg, projectToUtm } from './utm';

test('agrees with proj4 within 0.1 mm in every zone, also past its seams', () => {
  const zones = fc.integer({ min: 1, max: 60 });
  const offsets = fc.double({ min: -5, max: 5, noNaN: true });
  const latitudes = fc.integer({ min: -80_000, max: 84_000 }).map((value) => value / 1000);
  fc.assert(
    fc.property(zones, offsets, latitudes, (zone, offsetDegrees, latitude) => {
      const epsg = (latitude < 0 ? 32_700 : 32_600) + zone;
      const longitude = ((zone * 6 - 3 + offsetDegrees + 360) % 360) - 180;
      const [x, y] = proj4(`EPSG:${epsg}`).forward([longitude, latitude]);
      const { eastingM, northingM } = projectToUtm(epsg, longitude, latitude);
      expect(Math.hypot(eastingM - x, northingM - y)).toBeLessThan(0.0001);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('only the 120 UTM codes are UTM', () => {
  const codes = [4326, 32_600, 32_601, 32_660, 32_661, 32_700, 32_701, 32_760, 32_761];
  expect(codes.filter(isUtmEpsg)).toEqual([32_601, 32_660, 32_701, 32_760]);
});
