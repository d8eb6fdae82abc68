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
const ALPHA_1 = N / 2 - (2 * N ** 2) / 3 + (5 * N ** 3) / 16 + (41 * N ** 4) / 180;
const ALPHA_2 = (13 * N ** 2) / 48 - (3 * N ** 3) / 5 + (557 * N ** 4) / 1440;
const ALPHA_3 = (61 * N ** 3) / 240 - (103 * N ** 4) / 140;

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
  const sinLambda = Math.sin(lambda);
  const cosLambda = Math.cos(lambda);
  const tau = computeConformalTangent(latitude);
  const tanhEta = sinLambda / Math.sqrt(1 + tau * tau);
  const xi = Math.atan2(tau, cosLambda);
  const eta = Math.atanh(tanhEta);

  // The functions of the multiples of ξ and η follow from the double-angle and addition formulas.
  const squaredHypotenuse = tau * tau + cosLambda * cosLambda;
  const sin2 = (2 * tau * cosLambda) / squaredHypotenuse;
  const cos2 = (2 * cosLambda * cosLambda) / squaredHypotenuse - 1;
  const sin4 = 2 * sin2 * cos2;
  const cos4 = 2 * cos2 * cos2 - 1;
  const sin6 = sin4 * cos2 + cos4 * sin2;
  const cos6 = cos4 * cos2 - sin4 * sin2;
  const sinh2 = (2 * tanhEta) / (1 - tanhEta * tanhEta);
  const cosh2 = Math.sqrt(1 + sinh2 * sinh2);
  const sinh4 = 2 * sinh2 * cosh2;
  const cosh4 = 2 * cosh2 * cosh2 - 1;
  const sinh6 = sinh4 * cosh2 + cosh4 * sinh2;
  const cosh6 = cosh4 * cosh2 + sinh4 * sinh2;

  const east = eta + ALPHA_1 * cos2 * sinh2 + ALPHA_2 * cos4 * sinh4 + ALPHA_3 * cos6 * sinh6;
  const north = xi + ALPHA_1 * sin2 * cosh2 + ALPHA_2 * sin4 * cosh4 + ALPHA_3 * sin6 * cosh6;
  return {
    eastingM: FALSE_EASTING_M + SCALED_RADIUS_M * east,
    northingM: (epsg > SOUTH_EPSG_BASE ? SOUTH_FALSE_NORTHING_M : 0) + SCALED_RADIUS_M * north,
  };
}

/** The tangent of the conformal latitude. */
function computeConformalTangent(latitude: number) {
  const sinLatitude = Math.sin((latitude * Math.PI) / 180);
  const sigma = Math.sinh(ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLatitude));
  return (
    (sinLatitude * Math.sqrt(1 + sigma * sigma) - sigma) / Math.sqrt(1 - sinLatitude * sinLatitude)
  );
}

export function unprojectFromUtm(epsg: number, { eastingM, northingM }: UtmPoint) {
  const converter = convertersByEpsg.get(epsg) ?? proj4(`EPSG:${epsg}`);
  convertersByEpsg.set(epsg, converter);
  return converter.inverse<Position>([eastingM, northingM]);
}
