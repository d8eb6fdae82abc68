import type { Position } from '@farm/core/geometry/polygon';
import proj4, { type Converter } from 'proj4';

interface UtmPoint {
  eastingM: number;
  northingM: number;
}

const NORTH_EPSG_BASE = 32_600;
const SOUTH_EPSG_BASE = 32_700;
const ZONE_COUNT = 60;
const FALSE_EASTING_M = 500_000;
const SOUTH_FALSE_NORTHING_M = 10_000_000;

// WGS 84, and Krüger's series in its third flattening N.
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY = Math.sqrt(FLATTENING * (2 - FLATTENING));
const N = FLATTENING / (2 - FLATTENING);
const SCALED_RADIUS_M = ((0.9996 * 6_378_137) / (1 + N)) * (1 + N ** 2 / 4 + N ** 4 / 64);
const SERIES_TERMS = [
  { frequency: 2, weight: N / 2 - (2 * N ** 2) / 3 + (5 * N ** 3) / 16 + (41 * N ** 4) / 180 },
  { frequency: 4, weight: (13 * N ** 2) / 48 - (3 * N ** 3) / 5 + (557 * N ** 4) / 1440 },
  { frequency: 6, weight: (61 * N ** 3) / 240 - (103 * N ** 4) / 140 },
];

const convertersByEpsg = new Map<number, Converter>();

export function isUtmEpsg(epsg: number) {
  return [NORTH_EPSG_BASE, SOUTH_EPSG_BASE].some(
    (base) => epsg > base && epsg <= base + ZONE_COUNT,
  );
}

/**
 * Agrees with proj4 within 0.1 mm. It runs for every vertex of every field in a pass, so it
 * avoids proj4's general datum pipeline.
 */
export function projectToUtm(epsg: number, longitude: number, latitude: number): UtmPoint {
  const centralMeridian = (epsg % 100) * 6 - 183;
  const lambda = ((longitude - centralMeridian) * Math.PI) / 180;
  const sinLatitude = Math.sin((latitude * Math.PI) / 180);
  const tanConformalLatitude = Math.sinh(
    Math.atanh(sinLatitude) - ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLatitude),
  );
  const xi = Math.atan2(tanConformalLatitude, Math.cos(lambda));
  const eta = Math.atanh(
    Math.sin(lambda) / Math.sqrt(1 + tanConformalLatitude * tanConformalLatitude),
  );

  let east = eta;
  let north = xi;
  for (const { frequency, weight } of SERIES_TERMS) {
    east += weight * Math.cos(frequency * xi) * Math.sinh(frequency * eta);
    north += weight * Math.sin(frequency * xi) * Math.cosh(frequency * eta);
  }
  return {
    eastingM: FALSE_EASTING_M + SCALED_RADIUS_M * east,
    northingM: (epsg > SOUTH_EPSG_BASE ? SOUTH_FALSE_NORTHING_M : 0) + SCALED_RADIUS_M * north,
  };
}

export function unprojectFromUtm(epsg: number, { eastingM, northingM }: UtmPoint) {
  const converter = convertersByEpsg.get(epsg) ?? proj4(`EPSG:${epsg}`);
  convertersByEpsg.set(epsg, converter);
  return converter.inverse<Position>([eastingM, northingM]);
}
