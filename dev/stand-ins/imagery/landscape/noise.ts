/** One seed for each random property of the landscape, so that none follows another. */
export const SEEDS = {
  districtWarp: 1,
  districtAngle: 2,
  stripWidth: 3,
  parcelLength: 4,
  parcel: 5,
  crop: 6,
  sowingDelay: 7,
  vigor: 8,
  soil: 9,
  damagePhase: 10,
  damageRadius: 11,
  damageX: 12,
  damageY: 13,
  damageOutline: 14,
  cloud: 15,
  terrain: 16,
  grain: 17,
};

/** A 32-bit hash of three integers. */
export function hashIntegers(seed: number, first: number, second = 0) {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(first, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) ^ Math.imul(second, 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 13), 0x297a2d39);
  return hash ^ (hash >>> 16);
}

/** From 0 up to 1, and always the same for the same integers. */
export function getRandom(seed: number, first: number, second = 0) {
  return (hashIntegers(seed, first, second) >>> 0) / 2 ** 32;
}

export function interpolate(from: number, to: number, fraction: number) {
  return from + (to - from) * fraction;
}

/** Where `value` lies between `from` (0) and `to` (1), clamped to that range. */
export function getFraction(from: number, to: number, value: number) {
  return Math.min(Math.max((value - from) / (to - from), 0), 1);
}

function smoothFraction(fraction: number) {
  return fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from 0 to 1, whose features are about `scaleM` wide. */
export function getNoise(seed: number, xM: number, yM: number, scaleM: number) {
  const column = Math.floor(xM / scaleM);
  const row = Math.floor(yM / scaleM);
  const xFraction = smoothFraction(xM / scaleM - column);
  return interpolate(
    interpolate(getRandom(seed, column, row), getRandom(seed, column + 1, row), xFraction),
    interpolate(getRandom(seed, column, row + 1), getRandom(seed, column + 1, row + 1), xFraction),
    smoothFraction(yM / scaleM - row),
  );
}
