import { getFraction, getNoise, getRandom, hashIntegers, interpolate, SEEDS } from './noise';

// Far more damage than real land has, so that most fields of 2 ha show a recent zone.
const CELL_SIZE_M = 110;
const CYCLE_DAYS = 34;
const RECOVERY_START_DAYS = 23;
const MIN_RADIUS_M = 18;
const MAX_RADIUS_M = 27;
const OUTLINE_ROUGHNESS_M = 14;
const EDGE_WIDTH_M = 6;
const MAX_COVER_LOSS = 0.85;

/**
 * The share of the crop that is lost at a point. Each cell loses one patch a cycle, all at once,
 * which grows back by the end of that cycle.
 */
export function getCoverLoss(xM: number, yM: number, epochDay: number) {
  const column = Math.floor(xM / CELL_SIZE_M);
  const row = Math.floor(yM / CELL_SIZE_M);
  const cellId = hashIntegers(SEEDS.damagePhase, column, row);
  const cellDay = epochDay + CYCLE_DAYS * getRandom(SEEDS.damagePhase, cellId);
  const cycleIndex = Math.floor(cellDay / CYCLE_DAYS);

  const eastM = xM - getPatchCenter(column, getRandom(SEEDS.damageX, cellId, cycleIndex));
  const northM = yM - getPatchCenter(row, getRandom(SEEDS.damageY, cellId, cycleIndex));
  const distanceM = Math.sqrt(eastM ** 2 + northM ** 2);
  if (distanceM > MAX_RADIUS_M + OUTLINE_ROUGHNESS_M / 2) return 0;

  const radiusM =
    interpolate(MIN_RADIUS_M, MAX_RADIUS_M, getRandom(SEEDS.damageRadius, cellId, cycleIndex)) +
    OUTLINE_ROUGHNESS_M * (getNoise(SEEDS.damageOutline, xM, yM, MIN_RADIUS_M) - 0.5);
  const severity = getFraction(CYCLE_DAYS, RECOVERY_START_DAYS, cellDay - cycleIndex * CYCLE_DAYS);
  return MAX_COVER_LOSS * severity * getFraction(radiusM, radiusM - EDGE_WIDTH_M, distanceM);
}

function getPatchCenter(cellIndex: number, fraction: number) {
  return cellIndex * CELL_SIZE_M + interpolate(MAX_RADIUS_M, CELL_SIZE_M - MAX_RADIUS_M, fraction);
}
