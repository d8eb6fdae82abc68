import { getNoise } from '../imagery/landscape/noise';

const SEEDS = { clay: 11, silt: 12, ph: 13 };
const PATCH_SIZE_DEGREES = 0.08;

/** Loams and clays of neutral to alkaline pH, as on most Turkish farmland. */
export function simulateSoil(latitude: number, longitude: number) {
  const sampleNoise = (seed: number) => getNoise(seed, longitude, latitude, PATCH_SIZE_DEGREES);
  const clay = 16 + 30 * sampleNoise(SEEDS.clay);
  const silt = 28 + 16 * sampleNoise(SEEDS.silt);
  return {
    clay,
    silt,
    sand: 100 - clay - silt,
    phh2o: 6.6 + 1.6 * sampleNoise(SEEDS.ph),
    wv0033: 17 + 0.35 * clay + 0.12 * silt,
    wv1500: 5 + 0.4 * clay,
  };
}
