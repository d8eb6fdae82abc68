import { sumBy } from 'es-toolkit';

import type { CalendarDate } from '../calendar/calendar-date';
import { getCropFigures } from '../crops/crop-figures';
import { getGrowthDay } from '../fields/crop-stage';
import type { Season } from '../fields/season';
import type { WaterLimits } from '../soil/water-limits';
import type { DailyWeather } from '../weather/daily-weather';
import { getCropCoefficient } from './crop-coefficient';
import { advanceDepletion, computeRootZone, type RootZone } from './root-zone';

export interface Irrigation {
  date: CalendarDate;
  /** An irrigation with no amount refills the root zone. */
  amountMm: number | null;
}

export interface WaterBalanceInput {
  season: Season;
  waterLimits: WaterLimits;
  /** Consecutive days from the season's start. */
  weather: Pick<DailyWeather, 'date' | 'precipitationMm' | 'et0Mm'>[];
  irrigations?: Irrigation[];
}

interface WaterBalance {
  rootZone: RootZone;
  /** The depletion at the end of each day of `weather`, or null where it is unknown. */
  depletionsMm: (number | null)[];
}

/**
 * The FAO-56 daily balance, from a root zone at field capacity. After a day with missing weather,
 * depletion is unknown until an irrigation refills the root zone.
 */
export function computeWaterBalance(input: WaterBalanceInput): WaterBalance {
  const { season, waterLimits, weather, irrigations = [] } = input;
  const figures = getCropFigures(season.crop, season.start);
  // The shallow end of the range errs towards reporting a shortage early.
  const rootZone = computeRootZone(waterLimits, figures.rootDepthM.min, figures.depletionFraction);
  const firstGrowthDay = getGrowthDay(season, season.start);

  const depletionsMm: (number | null)[] = [];
  let depletionMm: number | null = 0;
  for (const [dayIndex, { date, precipitationMm, et0Mm }] of weather.entries()) {
    const dayIrrigations = irrigations.filter((irrigation) => irrigation.date === date);
    const irrigationMm = sumBy(dayIrrigations, ({ amountMm }) => amountMm ?? 0);
    if (dayIrrigations.some(({ amountMm }) => amountMm === null)) {
      depletionMm = 0;
    } else if (depletionMm === null || precipitationMm === null || et0Mm === null) {
      depletionMm = null;
    } else {
      depletionMm = advanceDepletion(rootZone, depletionMm, {
        cropDemandMm: getCropCoefficient(figures, firstGrowthDay + dayIndex) * et0Mm,
        addedWaterMm: precipitationMm + irrigationMm,
      });
    }
    depletionsMm.push(depletionMm);
  }
  return { rootZone, depletionsMm };
}
