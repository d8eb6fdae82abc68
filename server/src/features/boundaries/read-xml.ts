import { computeDistanceM } from '@farm/core/geometry/geodesic';
import { createPolygon, type Position } from '@farm/core/geometry/polygon';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import type { Geometry } from 'geojson';

import { WGS84 } from './coordinate-system';
import { normalizeGpx, normalizeKml } from './normalize-xml';
import { listShapes, type Shape } from './read-geojson';

/** A walk around a field ends near its start, but never exactly on it. */
const MAX_CLOSING_GAP_M = 25;

/** Null when the XML is neither KML nor GPX. */
export function readXml(text: string): Shape[] | null {
  const parser = new DOMParser({
    // xmldom reports a truncated file as a mere warning, and returns the part that it read.
    errorHandler: (_level: string, message: unknown) => {
      throw new SyntaxError(String(message));
    },
  });
  const document = parser.parseFromString(text, 'text/xml');
  const { tagName } = document.documentElement;
  if (tagName === 'gpx') return readGpx(document);
  return tagName === 'kml' ? readKml(document) : null;
}

function readKml(document: Document): Shape[] {
  normalizeKml(document);
  return kml(document)
    .features.filter(({ properties }) => properties?.['@geometry-type'] !== 'groundoverlay')
    .flatMap((feature) => listShapes(feature));
}

function readGpx(document: Document): Shape[] {
  normalizeGpx(document);
  return gpx(document).features.flatMap(({ geometry, properties }) => {
    const segments = listSegments(geometry);
    // A receiver starts a new segment after each pause in one walk.
    const paths = segments.every(isLoop) ? segments : [segments.flat()];
    return paths.map((path) => ({
      coordinates: isLoop(path) ? createPolygon([path]).coordinates : [path],
      system: WGS84,
      properties: properties ?? {},
    }));
  });
}

function listSegments(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates as Position[]];
  return geometry.type === 'MultiLineString' ? (geometry.coordinates as Position[][]) : [];
}

function isLoop(path: Position[]): boolean {
  const [start, end] = [path.at(0), path.at(-1)];
  return !!start && !!end && computeDistanceM(start, end) <= MAX_CLOSING_GAP_M;
}
