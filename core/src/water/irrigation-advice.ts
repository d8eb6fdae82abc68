import type { CalendarDate } from '../calendar/calendar-date';
import { isSpecificCrop } from '../crops/crop';
import { isPerennial } from '../crops/crop-figures';
import { getCropStage } from '../fields/crop-stage';
import { findSeasonOn, type Season, type SeasonRecord } from '../fields/season';
import { roundNumber } from '../numbers/round-number';
import { getWaterLimits } from '../soil/water-limits';
import { type AdviceInput, describeAdviceBasis } from './advice-basis';
import { isSoilMoistureLow } from './root-zone';
import type { IrrigationAdvice, NoAdviceReason } from './schemas';
import { computeWaterBalance } from './water-balance';

const M3_PER_MM_HA = 10;

interface DailyDepletion {
  date: CalendarDate;
  depletionMm: number;
}

/** The season to give advice for, or the reason why the field gets none on `today`. */
export function findAdviceSeason(
  field: { irrigated: boolean; seasons: SeasonRecord[] },
  today: CalendarDate,
): { season: Season } | { reason: NoAdviceReason } {
  if (!field.irrigated) return { reason: 'notIrrigated' };
  const season = findSeasonOn(field.seasons, today);
  // An annual season includes the day of its final harvest.
  const isHarvested = season?.end === today && !isPerennial(season.crop);
  if (!season || isHarvested) return { reason: 'betweenSeasons' };
  // A flooded field does not fit a root-zone balance.
  if (season.crop === 'rice') return { reason: 'rice' };
  if (!isSpecificCrop(season.crop)) return { reason: 'noSpecificCrop' };
  if (!isGrowing(season, today)) return { reason: 'growthFinished' };
  return { season };
}

export function adviseIrrigation(input: AdviceInput): IrrigationAdvice {
  const { today, areaHa, season, topsoil, weather, irrigations } = input;
  const waterLimits = getWaterLimits(topsoil);
  const balance = computeWaterBalance({ season, waterLimits, weather, irrigations });
  const { rootZone } = balance;

  const comingDays: DailyDepletion[] = [];
  for (const [index, { date }] of weather.entries()) {
    if (date < today) continue;
    const depletionMm = balance.depletionsMm[index] ?? null;
    if (depletionMm === null || !isGrowing(season, date)) break;
    comingDays.push({ date, depletionMm });
  }
  const firstDay = comingDays.at(0);
  const lastDay = comingDays.at(-1);
  if (!firstDay || !lastDay) return { status: 'none', reason: 'weatherMissing' };

  const shortDay = comingDays.find(({ depletionMm }) => isSoilMoistureLow(rootZone, depletionMm));
  return {
    status: 'advised',
    remainingMm: roundNumber(rootZone.totalAvailableMm - firstDay.depletionMm, 1),
    capacityMm: roundNumber(rootZone.totalAvailableMm, 1),
    stressThresholdMm: roundNumber(rootZone.totalAvailableMm - rootZone.readilyAvailableMm, 1),
    shortage: shortDay ? computeRefill(shortDay, areaHa) : null,
    throughDate: lastDay.date,
    isProvisional: input.isWeatherStale || topsoil === null,
    basis: describeAdviceBasis(input),
  };
}

function computeRefill({ date, depletionMm }: DailyDepletion, areaHa: number) {
  const amountMm = Math.round(depletionMm);
  return { date, amountMm, amountM3: Math.round(amountMm * areaHa * M3_PER_MM_HA) };
}

function isGrowing(season: Season, date: CalendarDate): boolean {
  const stage = getCropStage(season, date);
  return stage !== null && stage !== 'finished';
}
