import { readFileSync } from 'node:fs';

import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { startSoilStandIn } from '../../../../dev/stand-ins/soil/soil-stand-in';
import { getReferencePath, isReferenceDataMissing } from '../../../../test/support/reference-data';
import { decodeCoverage, resampleCoverage } from './coverage';
import { createSoilGridsProvider } from './soilgrids-provider';

const GRID = { west: 32.8, south: 37.6, east: 32.9, north: 37.7, cellsPerSide: 1 };

const standIn = await startSoilStandIn();
const settings = { SOIL_WCS_URL: `${standIn.url}/mapserv` };
const provider = createSoilGridsProvider(settings);

afterEach(() => standIn.setFault(undefined));
afterAll(() => standIn.stop());

describe.skipIf(isReferenceDataMissing)('the recorded coverage', () => {
  const readGeoTiff = () =>
    new Uint8Array(readFileSync(getReferencePath('replies/soilgrids/wcs-bdod-native.tif'))).buffer;

  test('decodes to its one pixel', async () => {
    expect((await decodeCoverage(readGeoTiff())).values).toEqual([107]);
  });

  test('is an error when its pixel data is truncated', async () => {
    await expect(decodeCoverage(readGeoTiff().slice(0, -8))).rejects.toBeDefined();
  });

  test('is rejected for a WGS 84 grid, because it is in Homolosine metres', async () => {
    const coverage = await decodeCoverage(readGeoTiff());
    expect(() => resampleCoverage(coverage, GRID)).toThrow('outside the requested subset');
  });
});

test('cells run from the south-west corner, whereas pixels run from the north-west', () => {
  const coverage = {
    boundingBox: [32.8, 37.6, 32.9, 37.7],
    widthPx: 2,
    heightPx: 2,
    values: [1, 2, 3, 4],
  };
  expect(resampleCoverage(coverage, { ...GRID, cellsPerSide: 2 })).toEqual([3, 4, 1, 2]);
});

test('the three depths are weighted 5:10:15', async () => {
  standIn.setValues({ clay: [12, 24, 36] });
  expect((await provider.fetchLayers(GRID)).clayPct).toEqual([28]);
});

test('a cell that is 0 at any depth has no value', async () => {
  standIn.setValues({ clay: [12, 0, 36] });
  expect((await provider.fetchLayers(GRID)).clayPct).toEqual([null]);
});

test('an XML exception under status 200 is an error', async () => {
  standIn.setFault({ kind: 'status', status: 200, body: '<ows:ExceptionReport/>' });
  await expect(provider.fetchLayers(GRID)).rejects.toThrow();
});

test('a request with no answer times out', async () => {
  standIn.setFault({ kind: 'hang' });
  await expect(createSoilGridsProvider(settings, 20).fetchLayers(GRID)).rejects.toThrow('timeout');
});
