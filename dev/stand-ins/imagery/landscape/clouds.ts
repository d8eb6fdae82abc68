import { DAYS_PER_YEAR } from './crop-cover';
import { getFraction, getNoise, hashIntegers, interpolate, SEEDS } from './noise';

// Cloud lies where the noise exceeds the threshold: 40% of the land in winter, 5% in summer.
const WINTER_THRESHOLD = 0.54;
const SUMMER_THRESHOLD = 0.74;
const CLOUDIEST_DAY_OF_YEAR = 20;
const OPAQUE_EXCESS = 0.06;

/** Returns the cloud's opacity, from 0 to 1, over any point on one day. */
export function createCloudSampler(epochDay: number) {
  const seed = hashIntegers(SEEDS.cloud, epochDay);
  const yearAngle = (2 * Math.PI * (epochDay - CLOUDIEST_DAY_OF_YEAR)) / DAYS_PER_YEAR;
  const threshold = interpolate(SUMMER_THRESHOLD, WINTER_THRESHOLD, (1 + Math.cos(yearAngle)) / 2);

  return (xM: number, yM: number) => {
    const density =
      0.6 * getNoise(seed, xM, yM, 40_000) +
      0.3 * getNoise(seed, xM, yM, 1100) +
      0.1 * getNoise(seed, xM, yM, 270);
    return getFraction(threshold, threshold + OPAQUE_EXCESS, density);
  };
}
