import { sampleSmoothNoise } from '../smooth-noise';

const SEEDS = { clay: 11, silt: 12, ph: 13 };
const PATCHES_PER_DEGREE = 12;

/** Loams and clays of neutral to alkaline pH, as on most Turkish farmland. */
export function simulateSoil(latitude: number, longitude: number) {
  const sampleNoise = (seed: number) =>
    sampleSmoothNoise(seed, longitude * PATCHES_PER_DEGREE, latitude * PATCHES_PER_DEGREE);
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
