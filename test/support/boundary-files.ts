import type { Position, Ring } from '@farm/core/geometry/polygon';
import { mapValues, range, sumBy } from 'es-toolkit';
import { zipSync } from 'fflate';

const SHP_HEADER_BYTES = 100;
const SHP_FILE_CODE = 9994;
const SHP_POLYGON_TYPE = 5;
const DBF_HEADER_BYTES = 65;
const DBF_NAME_BYTES = 40;

export const WGS84_PRJ = buildGeographicPrj('D_WGS_1984', '"WGS_1984",6378137.0,298.257223563');

export function buildGeographicPrj(datum: string, spheroid: string) {
  return `GEOGCS["GCS",DATUM["${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]`;
}

/** Clockwise, as a shapefile's outer ring is. */
export function createSquareRing([x, y]: Position, side: number): Ring {
  return [
    [x, y],
    [x, y + side],
    [x + side, y + side],
    [x + side, y],
    [x, y],
  ];
}

/** A clockwise ring near Çumra, Konya. By default it is a circle of 3.1416 ha. */
export function createRadialRing(
  vertexCount: number,
  getRadiusM: (index: number) => number = () => 100,
): Ring {
  return [...range(vertexCount), 0].map((index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radiusM = getRadiusM(index);
    return [
      32.8 + (radiusM * Math.sin(angle)) / 88_308,
      37.6 + (radiusM * Math.cos(angle)) / 110_989,
    ];
  });
}

export function buildGeoJson(polygons: unknown[], properties = {}, crsName?: string) {
  const features = polygons.map((coordinates) => ({
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates },
  }));
  const crs = crsName && { type: 'name', properties: { name: crsName } };
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', crs, features }));
}

export function buildKml(rings: Ring[], name = 'Parcel') {
  const placemarks = rings.map(
    (ring) =>
      `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`,
  );
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('')}</Document></kml>`;
}

export function buildGpxPoints(tagName: 'trkpt' | 'rtept', positions: Position[]) {
  return positions
    .map(([lon, lat]) => `<${tagName} lat="${lat.toFixed(9)}" lon="${lon.toFixed(9)}"/>`)
    .join('');
}

export function buildGpxTrack(segments: Position[][]) {
  const elements = segments.map(
    (segment) => `<trkseg>${buildGpxPoints('trkpt', segment)}</trkseg>`,
  );
  return `<gpx><trk>${elements.join('')}</trk></gpx>`;
}

export function buildZip(files: Record<string, string | Buffer>) {
  const contents = mapValues(files, (content) => Buffer.from(content));
  return Buffer.from(zipSync(contents, { level: 1 }));
}

/** A .shp file with one polygon record for each list of rings. Bounding boxes are left at 0. */
export function buildShp(ringLists: Ring[][]) {
  const shp = Buffer.concat([Buffer.alloc(SHP_HEADER_BYTES), ...ringLists.map(buildShpRecord)]);
  shp.writeInt32BE(SHP_FILE_CODE, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(SHP_POLYGON_TYPE, 32);
  return shp;
}

function buildShpRecord(rings: Ring[], recordIndex: number) {
  const positions = rings.flat();
  const ringStarts = rings.map((_ring, index) =>
    sumBy(rings.slice(0, index), ({ length }) => length),
  );
  const record = Buffer.concat([
    Buffer.alloc(44),
    Buffer.from(Int32Array.from([rings.length, positions.length, ...ringStarts]).buffer),
    Buffer.from(Float64Array.from(positions.flat()).buffer),
  ]);
  record.writeInt32BE(recordIndex + 1, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  record.writeInt32LE(SHP_POLYGON_TYPE, 8);
  return record;
}

/** A .dbf file with one row and one text column, NAME. */
export function buildDbf(encodedName: Buffer) {
  const rowBytes = 1 + DBF_NAME_BYTES;
  const dbf = Buffer.concat([Buffer.alloc(DBF_HEADER_BYTES), Buffer.alloc(rowBytes, ' ')]);
  dbf.writeUInt32LE(1, 4);
  dbf.writeUInt16LE(DBF_HEADER_BYTES, 8);
  dbf.writeUInt16LE(rowBytes, 10);
  dbf.write('NAME', 32);
  dbf.write('C', 43);
  dbf.writeUInt8(DBF_NAME_BYTES, 48);
  dbf.write('\r', DBF_HEADER_BYTES - 1);
  encodedName.copy(dbf, DBF_HEADER_BYTES + 1);
  return dbf;
}
