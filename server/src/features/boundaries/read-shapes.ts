import { MAX_BOUNDARY_FILE_BYTES } from '@farm/core/boundaries/schemas';
import { decodeBuffer } from 'encoding-sniffer';
import { isNotNil, sumBy } from 'es-toolkit';

import { ProblemError } from '../../http/problem-error';
import { readGeoJson, type Shape } from './read-geojson';
import { readShapefile } from './read-shapefile';
import { readXml } from './read-xml';
import { type Archive, unpackArchive } from './unpack-archive';

const ZIP_SIGNATURE = Buffer.from('PK');
const SHP_SIGNATURE = Buffer.from([0, 0, 0x27, 0x0a]);
const XML_PATH = /\.(kml|gpx)$/;
const JSON_PATH = /\.(geo)?json$/;
const MAX_CAUSE_LENGTH = 200;
/** Covers an XML declaration. The sniffer would also follow a `meta` tag in a description's HTML. */
const MAX_SNIFFED_BYTES = 80;

/** The content decides the format, because phones and chat apps rename files. */
export async function readShapes(bytes: Buffer): Promise<Shape[]> {
  if (hasSignature(bytes, SHP_SIGNATURE)) {
    throw new ProblemError('shapefileNotZipped', 'Send the .shp in a zip with its .prj and .dbf');
  }
  try {
    const shapes = hasSignature(bytes, ZIP_SIGNATURE)
      ? readArchive(await unpackArchive(bytes))
      : readText(decodeText(bytes));
    if (shapes) return shapes;
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    const cause = String(error).slice(0, MAX_CAUSE_LENGTH);
    throw new ProblemError('boundaryFileDamaged', `The file cannot be parsed. ${cause}`);
  }
  throw new ProblemError(
    'boundaryFileUnsupported',
    'The file is not GeoJSON, KML, KMZ, GPX or a zipped shapefile',
  );
}

/** Null when no file in `archive` has a supported format. */
function readArchive(archive: Archive): Shape[] | null {
  // The thread's limits cannot interrupt JSON.parse, so its input must fit the heap.
  const jsonByteCount = sumBy([...archive], ([path, { length }]) =>
    JSON_PATH.test(path) ? length : 0,
  );
  if (jsonByteCount > MAX_BOUNDARY_FILE_BYTES) {
    throw new ProblemError('boundaryFileTooLarge', 'The zipped GeoJSON exceeds the limit of 10 MB');
  }
  const shapeLists = [...archive].map(([path, bytes]) => {
    if (path.endsWith('.shp')) return readShapefile(archive, path, bytes);
    if (XML_PATH.test(path)) return readXml(decodeText(bytes));
    return JSON_PATH.test(path) ? readGeoJson(decodeText(bytes)) : null;
  });
  return shapeLists.some(isNotNil) ? shapeLists.filter(isNotNil).flat() : null;
}

function readText(text: string): Shape[] | null {
  if (text.startsWith('<')) return readXml(text);
  return /^[{[]/.test(text) ? readGeoJson(text) : null;
}

function decodeText(bytes: Buffer): string {
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8', maxBytes: MAX_SNIFFED_BYTES }).trim();
}

function hasSignature(bytes: Buffer, signature: Buffer): boolean {
  return bytes.subarray(0, signature.length).equals(signature);
}
