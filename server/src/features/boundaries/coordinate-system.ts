import { createRequire } from 'node:module';

import type { Position, Ring } from '@farm/core/geometry/polygon';

import { ProblemError } from '../../http/problem-error';
import { createConverterSelector } from './datum-shift';

const require = createRequire(import.meta.url);

const WGS84_NAME = /(CRS:?84h?|\D4326|^WGS ?84)$/i;
/** Matches `EPSG:5255`, `urn:ogc:def:crs:EPSG:6.6:5255` and OGC's URL form. */
const EPSG_NAME = /EPSG\W(?:.*\D)?(\d+)$/i;
const DATUM_NAME = /(?:DATUM|ENSEMBLE)\s*\[\s*"([^"]{1,100})/i;
const PROJECTED_WKT = /PROJC(R)?S/i;
const TRANSVERSE_MERCATOR_WKT = /transverse.mercator|gauss.kruger/i;
const FALSE_EASTING = /"false.easting"\s*,\s*(-?\d+)/i;
const MAX_NAME_LENGTH = 100;
/** A grid is often used somewhat outside its official area. Swapped axes land much further away. */
const AREA_OF_USE_MARGIN_DEG = 5;
/** From the central meridian. All of Türkiye fits any of its zones, but a northing does not. */
const MAX_EASTING_OFFSET_M = 2_000_000;

interface EpsgEntry {
  kind: string;
  proj4: string | null;
  wkt: string | null;
  bbox: [north: number, west: number, south: number, east: number] | null;
}

export interface CoordinateSystem {
  /** Null when the numbers cannot be positions in this system. */
  convertToWgs84: (rings: Ring[]) => Ring[] | null;
}

/** What GeoJSON, KML and GPX prescribe for a file that names no system. */
export const WGS84: CoordinateSystem = {
  convertToWgs84: (rings) => (isInDegreeRange(rings) ? rings : null),
};

/** The system that a GeoJSON `crs` member names. */
export function resolveSystemName(fullName: string): CoordinateSystem {
  const name = fullName.trim().slice(0, MAX_NAME_LENGTH);
  if (WGS84_NAME.test(name)) return WGS84;

  // The index is 8 MB, so only a file that needs it loads it.
  const epsgIndex = require('epsg-index/all.json') as Record<string, EpsgEntry>;
  const entry = epsgIndex[EPSG_NAME.exec(name)?.[1] ?? ''];
  if (!entry?.proj4 || !/PROJ|GEOG|COMPOUND/.test(entry.kind)) {
    throw new ProblemError('coordinateSystemUnknown', `Unknown coordinate system (crs) "${name}"`);
  }
  const system = createSystem(entry.proj4, entry.wkt ?? '');
  const [north = 90, , south = -90] = entry.bbox ?? [];
  const isInAreaOfUse = ([, latitude]: Position) =>
    latitude >= south - AREA_OF_USE_MARGIN_DEG && latitude <= north + AREA_OF_USE_MARGIN_DEG;
  return {
    convertToWgs84: (rings) => {
      const convertedRings = system.convertToWgs84(rings);
      return convertedRings?.every((ring) => ring.every(isInAreaOfUse)) ? convertedRings : null;
    },
  };
}

/** The system that a shapefile's .prj describes. */
export function parseProjectionFile(wkt: string): CoordinateSystem {
  return createSystem(wkt.trim(), wkt);
}

function createSystem(definition: string, wkt: string): CoordinateSystem {
  const selectConverter = parseDefinition(definition, DATUM_NAME.exec(wkt)?.[1] ?? 'unnamed');
  const isProjected = PROJECTED_WKT.test(wkt);
  const falseEasting = TRANSVERSE_MERCATOR_WKT.test(wkt) && FALSE_EASTING.exec(wkt)?.[1];
  return {
    convertToWgs84: (rings) => {
      if (isProjected === isInDegreeRange(rings)) return null;
      if (falseEasting && !isNearCentralMeridian(rings, Number(falseEasting))) return null;
      const converter = selectConverter(rings[0]?.[0] ?? [0, 0]);
      const convertedRings = rings.map((ring) =>
        ring.map((position) => converter.forward(position)),
      );
      return WGS84.convertToWgs84(convertedRings);
    },
  };
}

function parseDefinition(definition: string, datumName: string) {
  try {
    return createConverterSelector(definition, datumName);
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError(
      'coordinateSystemUnknown',
      `Unsupported coordinate system: ${definition.slice(0, MAX_NAME_LENGTH)}`,
    );
  }
}

function isInDegreeRange(rings: Ring[]): boolean {
  return rings.every((ring) => ring.every(([x, y]) => Math.abs(x) <= 180 && Math.abs(y) <= 90));
}

function isNearCentralMeridian(rings: Ring[], falseEasting: number): boolean {
  return rings.every((ring) =>
    ring.every(([x]) => Math.abs(x - falseEasting) <= MAX_EASTING_OFFSET_M),
  );
}
