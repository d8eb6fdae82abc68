import { readFile } from 'node:fs/promises';

import { newFieldSchema } from '@farm/core/fields/schemas';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, test } from 'vitest';

import {
  getReferencePath,
  isReferenceDataMissing,
  readReferenceJson,
} from '../../../../test/support/reference-data';
import { buildFieldInput } from '../../../../test/support/test-fields';
import { readParcels } from './read-parcels';

const CADASTRE_FILES = ['cadastre-download.json', 'cadastre-download.kml', 'cadastre-feature.json'];
const OTHER_FILES = [
  'baden-wuerttemberg.json',
  'balearics.geojson',
  'brandenburg.zip',
  'bulgaria.zip',
  'drawn.kmz',
  'rwanda.geojson',
  'sweden.zip',
  'walk.gpx',
];

interface ExpectedPolygon {
  areaHa: number;
  inside: [number, number];
  valid: boolean;
}

async function readReferenceParcels(name: string) {
  return readParcels({ name, bytes: await readFile(getReferencePath(`boundaries/${name}`)) });
}

function getExpectedProblem({ valid, areaHa }: ExpectedPolygon) {
  if (!valid) return 'selfCrossing';
  if (areaHa > 1000) return 'areaTooLarge';
  return areaHa < 0.1 ? 'areaTooSmall' : undefined;
}

describe.skipIf(isReferenceDataMissing)('reference boundary files', () => {
  describe.each([...CADASTRE_FILES, ...OTHER_FILES])('%s', (name) => {
    const readExpected = (): ExpectedPolygon[] =>
      readReferenceJson('boundaries/expected.json')[name];

    test('lists each polygon, with a problem only where GDAL shows one', async () => {
      const parcels = await readReferenceParcels(name);
      expect(parcels.map(({ problem }) => problem)).toEqual(readExpected().map(getExpectedProblem));
    });

    test("gives valid fields at GDAL's locations, with areas within 0.5%", async () => {
      const parcels = await readReferenceParcels(name);
      for (const [index, expected] of readExpected().entries()) {
        const parcel = parcels[index];
        if (parcel.problem) continue;
        expect(booleanPointInPolygon(expected.inside, parcel.polygon)).toBe(true);
        expect(Math.abs(parcel.areaHa / expected.areaHa - 1)).toBeLessThan(0.005);
        expect(newFieldSchema.safeParse(buildFieldInput(parcel)).error).toBeUndefined();
      }
    });
  });

  test.each(CADASTRE_FILES)('%s gives the name, ada, parsel and registered area', async (name) => {
    expect(await readReferenceParcels(name)).toMatchObject([
      {
        name: expect.stringMatching(/^Örnekköy.* 9001\D+7/),
        ada: '9001',
        parsel: '7',
        registeredAreaHa: 2.871813,
      },
    ]);
  });
});
