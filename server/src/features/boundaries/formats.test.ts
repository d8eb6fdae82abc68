import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import {
  buildDbf,
  buildGeoJson,
  buildGpxPoints,
  buildGpxTrack,
  buildKml,
  buildShp,
  buildZip,
  createRadialRing,
  createSquareRing,
  WGS84_PRJ,
} from '../../../../test/support/boundary-files';
import { readParcels } from './read-parcels';

const RING = createSquareRing([32.75, 37.5], 0.002);
const OTHER_RING = createSquareRing([32.76, 37.5], 0.002);
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const SHP = buildShp([[RING]]);
const LAYER = { 'a.shp': SHP, 'a.prj': WGS84_PRJ };
const KML = buildKml([RING]);
/** "Aşağı" in Windows-1254 and ISO-8859-9. */
const LEGACY_NAME = 'A\xFEa\xF0\xFD';

function readContent(content: string | Buffer, name = 'farm.dat') {
  return readParcels({ name, bytes: Buffer.from(content) });
}

async function readRingLists(content: string | Buffer) {
  return (await readContent(content)).map(({ polygon }) => polygon.coordinates);
}

test.each([
  ['a bare geometry', JSON.stringify(POLYGON)],
  ['a feature', JSON.stringify({ type: 'Feature', properties: null, geometry: POLYGON })],
  ['a geometry collection', JSON.stringify({ type: 'GeometryCollection', geometries: [POLYGON] })],
  ['a closed line', JSON.stringify({ type: 'LineString', coordinates: RING })],
  [
    'a closed line whose ends differ in altitude',
    JSON.stringify({ type: 'LineString', coordinates: RING.map((xy, index) => [...xy, index]) }),
  ],
  ['positions with altitudes', buildGeoJson([[RING.map((position) => [...position, 1010])]])],
  ['numbers written as text', buildGeoJson([[RING.map((position) => position.map(String))]])],
  ['GeoJSON in UTF-16', Buffer.from(`\uFEFF${JSON.stringify(POLYGON)}`, 'utf16le')],
  ['KML', KML],
  ['KML with spaces after commas', KML.replaceAll(',', ', ')],
  ['KML with a space before a comma', KML.replace(String(RING[2]), RING[2].join(' ,'))],
  ['KMZ', buildZip({ 'doc.kml': KML, 'files/icon.png': 'image' })],
  ['a shapefile in a subdirectory', buildZip({ 'x/a.shp': SHP, 'x/a.prj': WGS84_PRJ })],
  ['a shapefile with upper-case names', buildZip({ 'A.SHP': SHP, 'A.PRJ': WGS84_PRJ })],
  ['a shapefile zipped by macOS', buildZip({ ...LAYER, '__MACOSX/._a.shp': 'metadata' })],
])('reads %s', async (_format, content) => {
  expect(await readRingLists(content)).toEqual([[RING]]);
});

test.each([
  ['a multipolygon', JSON.stringify({ type: 'MultiPolygon', coordinates: [[RING], [OTHER_RING]] })],
  ['a shapefile record', buildZip({ ...LAYER, 'a.shp': buildShp([[RING, OTHER_RING]]) })],
  [
    'a zip of two layers',
    buildZip({ ...LAYER, 'b.shp': buildShp([[OTHER_RING]]), 'b.prj': WGS84_PRJ }),
  ],
  ['a zip of two downloads', buildZip({ '1.kml': KML, '2.json': buildGeoJson([[OTHER_RING]]) })],
])('offers each part of %s', async (_format, content) => {
  expect(await readRingLists(content)).toEqual([[RING], [OTHER_RING]]);
});

test("keeps a shapefile's hole in its own part when another part's bounds contain it", async () => {
  const toRing = (points: string) =>
    points.split(' ').map((point) => point.split(',').map((value) => 30 + Number(value) / 1000));
  const westPart = toRing('1,1 1,9 9,9 1,1');
  const eastPart = toRing('1,0 11,10 11,0 1,0');
  const hole = toRing('7,2 8,2 8,3 7,2');
  const zip = buildZip({ ...LAYER, 'a.shp': buildShp([[westPart, eastPart, hole]]) });
  const ringCounts = (await readRingLists(zip)).map(({ length }) => length);
  expect(ringCounts).toEqual([1, 2]);
});

test.each([
  ['an empty file', 'boundaryFileUnsupported', ''],
  ['a PDF', 'boundaryFileUnsupported', '%PDF-1.7'],
  ['other JSON', 'boundaryFileUnsupported', '{"rows":[]}'],
  ['other XML', 'boundaryFileUnsupported', '<svg></svg>'],
  ['a zip of other files', 'boundaryFileUnsupported', buildZip({ 'deed.pdf': '%PDF-1.7' })],
  ['a point', 'boundaryFileEmpty', '{"type":"Point","coordinates":[32,37]}'],
  ['truncated JSON', 'boundaryFileDamaged', JSON.stringify(POLYGON).slice(0, -2)],
  ['truncated KML', 'boundaryFileDamaged', KML.replace('</Document></kml>', '')],
  ['a truncated zip', 'boundaryFileDamaged', buildZip(LAYER).subarray(0, -30)],
  ['a truncated .shp', 'boundaryFileDamaged', buildZip({ ...LAYER, 'a.shp': SHP.subarray(0, -8) })],
  ['11 MB of zipped GeoJSON', 'boundaryFileTooLarge', buildZip({ 'a.json': Buffer.alloc(11e6) })],
  ['a .shp on its own', 'shapefileNotZipped', SHP],
])('refuses %s with %s', async (_format, code, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

test('refuses a zip whose entry does not match its checksum', async () => {
  const zip = Buffer.from(zipSync({ 'doc.kml': Buffer.from(KML) }, { level: 0 }));
  zip.write('32.74', zip.indexOf('32.75'));

  await expect(readContent(zip)).rejects.toMatchObject({ code: 'boundaryFileDamaged' });
});

test('refuses a file of over two million positions', async () => {
  const ring = `[${'[0,0],'.repeat(2_000_000)}[0,0]]`;
  await expect(readContent(`{"type":"Polygon","coordinates":[${ring}]}`)).rejects.toMatchObject({
    code: 'boundaryFileTooComplex',
  });
});

describe('KML', () => {
  test.each([
    ['a corner that is not a number', 'invalidPolygon', RING.with(2, [NaN, NaN])],
    ['two corners in one tuple', 'invalidPolygon', RING.toSpliced(1, 2, [...RING[1], ...RING[2]])],
    ['no corners', 'invalidPolygon', []],
    ['only two corners', 'tooFewVertices', RING.slice(0, 2)],
  ])('a polygon with %s is listed as %s', async (_fault, problem, ring) => {
    const parcels = await readContent(buildKml([ring, OTHER_RING]));
    expect(parcels).toMatchObject([{ problem }, { problem: undefined }]);
  });

  test('a hole may precede the outer ring', async () => {
    const hole = createSquareRing([32.7505, 37.5005], 0.0005);
    const innerBoundary = `<innerBoundaryIs><LinearRing><coordinates>${hole.join(' ')}</coordinates></LinearRing></innerBoundaryIs>`;
    const kml = KML.replace('<Polygon>', `<Polygon>${innerBoundary}`);
    expect(await readRingLists(kml)).toEqual([[RING, hole]]);
  });
});

describe('GPX', () => {
  const walk = createRadialRing(90);

  test.each([
    ['a closed route', `<gpx><rte>${buildGpxPoints('rtept', walk)}</rte></gpx>`],
    ['a track that ends 14 m from its start', buildGpxTrack([walk.slice(0, -2)])],
    ['a track with a pause', buildGpxTrack([walk.slice(0, 40), walk.slice(40)])],
  ])('%s is a boundary', async (_kind, content) => {
    expect(await readContent(content)).toMatchObject([
      { areaHa: expect.closeTo(3.14, 2), problem: undefined },
    ]);
  });

  test.each([0, 2])('a track whose point %i has no position is invalid', async (index) => {
    const parcels = await readContent(buildGpxTrack([RING.with(index, [NaN, NaN])]));
    expect(parcels).toMatchObject([{ problem: 'invalidPolygon' }]);
  });

  test('an open track is listed as not closed', async () => {
    const parcels = await readContent(buildGpxTrack([walk.slice(0, 45)]));
    expect(parcels).toMatchObject([{ problem: 'ringNotClosed' }]);
  });
});

describe('attributes', () => {
  const dbf = buildDbf(Buffer.from(LEGACY_NAME, 'latin1'));

  test.each(['1254', 'ANSI 1254', 'ISO-8859-9', '88599'])('follows a .cpg of %s', async (cpg) => {
    const zip = buildZip({ ...LAYER, 'a.dbf': dbf, 'a.cpg': cpg });
    expect(await readContent(zip)).toMatchObject([{ name: 'Aşağı' }]);
  });

  test("follows an XML declaration's encoding", async () => {
    const kml = `<?xml version="1.0" encoding="windows-1254"?>${buildKml([RING], LEGACY_NAME)}`;
    expect(await readContent(Buffer.from(kml, 'latin1'))).toMatchObject([{ name: 'Aşağı' }]);
  });

  test('ignores the charset of the HTML in a description', async () => {
    const description = '<description><![CDATA[<meta charset="windows-1254">]]></description>';
    const kml = buildKml([RING], 'Aşağı').replace('</name>', `</name>${description}`);
    expect(await readContent(kml)).toMatchObject([{ name: 'Aşağı' }]);
  });

  test("uses the file's name in place of a name in an undeclared encoding", async () => {
    const parcels = await readContent(buildZip({ ...LAYER, 'a.dbf': dbf }), 'Köy.zip');
    expect(parcels).toMatchObject([{ name: 'Köy 1' }]);
  });

  test.each([
    ['blank', ' ', 'farm 1'],
    ['numeric', 12, '12'],
    ['with control characters', 'Lower\0\nfield', 'Lower field'],
    ['too long, with an emoji at the limit', `${'a'.repeat(59)}🌾`, 'a'.repeat(59)],
  ])('makes a valid name from one that is %s', async (_kind, name, expected) => {
    expect(await readContent(buildGeoJson([[RING]], { name }))).toMatchObject([{ name: expected }]);
  });

  test.each(['28.718,13', '28,718.13', '28718,13', '28.718,13 m²', 28_718.13])(
    'reads the registered area %s',
    async (alan) => {
      const parcels = await readContent(buildGeoJson([[RING]], { ADA_NO: 0, PARSEL_NO: 7, alan }));
      expect(parcels).toMatchObject([{ ada: '0', parsel: '7', registeredAreaHa: 2.871813 }]);
    },
  );
});
