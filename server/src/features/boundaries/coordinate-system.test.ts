import { computeDistanceM } from '@farm/core/geometry/geodesic';
import type { Position } from '@farm/core/geometry/polygon';
import { expect, test } from 'vitest';

import {
  buildGeographicPrj,
  buildGeoJson,
  buildShp,
  buildZip,
  createSquareRing,
} from '../../../../test/support/boundary-files';
import { readParcels } from './read-parcels';

/** Every corner in this file is this position, transformed by PROJ. */
const WGS84_CORNER: Position = [32.78, 37.58];
const ED50_CORNER: Position = [480_595.137, 4_161_086.694];
const TUREF_CORNER: Position = [480_567.163, 4_160_903.919];

const INTERNATIONAL = '"International_1924",6378388.0,297.0';
const GRS80 = '"GRS_1980",6378137.0,298.257222101';

function createRing(corner: Position) {
  return createSquareRing(corner, corner[0] > 180 ? 100 : 0.001);
}

function buildNamedCrsFile(corner: Position, crsName?: string) {
  return buildGeoJson([[createRing(corner)]], {}, crsName);
}

/** On the 33° E grid, in Esri's dialect, which states no datum shift. */
function buildShapefile(corner: Position, datum: string, spheroid: string) {
  const prj = `PROJCS["TM33",${buildGeographicPrj(datum, spheroid)},PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",33.0],PARAMETER["Scale_Factor",1.0],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]`;
  return buildZip({ 'a.shp': buildShp([[createRing(corner)]]), 'a.prj': prj });
}

test.each([
  ['ED50 / TM33', buildNamedCrsFile(ED50_CORNER, 'EPSG:2321')],
  [
    'ED50 / UTM 36N',
    buildNamedCrsFile([480_602.899, 4_159_422.259], 'urn:ogc:def:crs:EPSG::23036'),
  ],
  ['ED50 / zone 11', buildNamedCrsFile([11_480_595.137, 4_161_086.694], 'epsg:2208')],
  ['ED50 degrees', buildNamedCrsFile([32.78032346, 37.58102998], 'EPSG:4230')],
  ['TUREF / TM33', buildNamedCrsFile(TUREF_CORNER, 'urn:ogc:def:crs:EPSG:9.8:5255')],
  ['TUREF degrees', buildNamedCrsFile(WGS84_CORNER, 'EPSG:5252')],
  ['an ED50 .prj', buildShapefile(ED50_CORNER, 'D_European_1950', INTERNATIONAL)],
  ['a TUREF .prj', buildShapefile(TUREF_CORNER, 'D_Turkish_National_Reference_Frame', GRS80)],
  ['an ITRF96 .prj', buildShapefile(TUREF_CORNER, 'D_ITRF_1996', GRS80)],
])('converts %s to within 10 cm of PROJ', async (name, bytes) => {
  const [{ polygon }] = await readParcels({ name, bytes });
  expect(computeDistanceM(polygon.coordinates[0][0], WGS84_CORNER)).toBeLessThan(0.1);
});

const shp = buildShp([[createRing(WGS84_CORNER)]]);

test.each([
  ['a shapefile with no .prj', 'projectionFileMissing', buildZip({ 'a.shp': shp })],
  ['an unreadable .prj', 'coordinateSystemUnknown', buildZip({ 'a.shp': shp, 'a.prj': 'local' })],
  ['an unknown code', 'coordinateSystemUnknown', buildNamedCrsFile(WGS84_CORNER, 'EPSG:999999')],
  ['projected numbers with no crs', 'coordinateSystemMissing', buildNamedCrsFile(TUREF_CORNER)],
  ['degrees in a grid', 'coordinateSystemMismatch', buildNamedCrsFile(WGS84_CORNER, 'EPSG:5255')],
  [
    'swapped axes',
    'coordinateSystemMismatch',
    buildNamedCrsFile(TUREF_CORNER.toReversed(), 'EPSG:5255'),
  ],
  [
    'swapped axes in a UTM zone',
    'coordinateSystemMismatch',
    buildNamedCrsFile(TUREF_CORNER.toReversed(), 'EPSG:32636'),
  ],
  [
    'swapped axes in a shapefile',
    'coordinateSystemMismatch',
    buildShapefile(TUREF_CORNER.toReversed(), 'D_ITRF_1996', GRS80),
  ],
  ['an unknown datum', 'datumShiftUnknown', buildShapefile(ED50_CORNER, 'D_Local', INTERNATIONAL)],
  [
    'a datum that needs a grid file',
    'datumShiftUnknown',
    buildNamedCrsFile([-100, 50], 'EPSG:4267'),
  ],
])('refuses %s with %s', async (name, code, bytes) => {
  await expect(readParcels({ name, bytes })).rejects.toMatchObject({ code });
});

test('lists a polygon whose easting overflows a number as invalid', async () => {
  const ring = createRing(TUREF_CORNER).with(1, ['9'.repeat(400), 0]);
  const bytes = buildGeoJson([[ring]], {}, 'EPSG:5255');
  expect(await readParcels({ name: '', bytes })).toMatchObject([{ problem: 'invalidPolygon' }]);
});
