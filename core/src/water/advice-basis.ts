import { sumBy } from 'es-toolkit';

import type { CalendarDate } from '../calendar/calendar-date';
import { getCropFigures } from '../crops/crop-figures';
import { getGrowthDay } from '../fields/crop-stage';
import type { Season } from '../fields/season';
import { roundNumber } from '../numbers/round-number';
import { classifyTexture } from '../soil/texture';
import type { Topsoil } from '../soil/topsoil';
import { getCropCoefficient } from './crop-coefficient';
import type { AdviceBasis } from './schemas';
import type { Irrigation, WaterBalanceInput } from './water-balance';

export interface AdviceInput {
  today: CalendarDate;
  areaHa: number;
  season: Season;
  /** Null while the soil provider has not answered. */
  topsoil: Topsoil | null;
  /** Consecutive days from the season's start through the end of the forecast. */
  weather: WaterBalanceInput['weather'];
  isWeatherStale: boolean;
  irrigations: Irrigation[];
}

/** What the balance of `today` rests on. Nothing before the last refill affects it. */
export function describeAdviceBasis(input: AdviceInput): AdviceBasis {
  const { today, season, topsoil, weather } = input;
  const figures = getCropFigures(season.crop, season.start);
  const seasonIrrigations = input.irrigations.filter(
    ({ date }) => date >= season.start && date <= today,
  );
  const refillDate = findLastDate(seasonIrrigations.filter(({ amountMm }) => amountMm === null));
  const sinceDate = refillDate ?? season.start;
  const days = weather.filter(({ date }) => date >= sinceDate && date <= today);
  const irrigations = seasonIrrigations.filter(({ date }) => date >= sinceDate);

  return {
    crop: season.crop,
    cropCoefficient: roundNumber(getCropCoefficient(figures, getGrowthDay(season, today)), 2),
    rootDepthM: figures.rootDepthM.min,
    borrowedFrom: [...new Set(Object.values(figures.borrowedFrom ?? {}))],
    soilTexture: topsoil && classifyTexture(topsoil),
    isSoilPending: topsoil === null,
    sinceDate,
    rainMm: sumKnownMm(days.map((day) => day.precipitationMm)),
    et0Mm: sumKnownMm(days.map((day) => day.et0Mm)),
    irrigationCount: irrigations.length,
    irrigationMm: sumKnownMm(irrigations.map((irrigation) => irrigation.amountMm)),
    lastIrrigationDate: findLastDate(irrigations),
  };
}

function findLastDate(irrigations: Irrigation[]): CalendarDate | null {
  const dates = irrigations.map(({ date }) => date).sort();
  return dates.at(-1) ?? null;
}

function sumKnownMm(amountsMm: (number | null)[]): number {
  const totalMm = sumBy(amountsMm, (amountMm) => amountMm ?? 0);
  return roundNumber(totalMm, 1);
}
