import { type CalendarDate, countDaysBetween } from '@farm/core/calendar/calendar-date';
import type { Coordinates } from '@farm/core/geometry/polygon';
import type { WeatherPosition } from '@farm/server/features/weather/weather-provider';

import { getNoise } from '../imagery/landscape/noise';
import type { DailyVariable } from './open-meteo-query';

const SEEDS = { relief: 1, temperature: 2, rainOccurrence: 3, rainAmount: 4 };
const WARMEST_DATE = '2000-07-25';
const RELIEF_SCALE_DEGREES = 0.25;
const DAYS_PER_YEAR = 365.25;
const LAPSE_RATE_C_PER_M = 0.0065;

/** A plateau of about 1,000 m over inner Anatolia that falls to the coasts, and lowland elsewhere. */
export function simulateElevationM({ latitude, longitude }: Coordinates): number {
  const inlandDegrees = Math.min(
    latitude - 36.9,
    41 - latitude,
    (longitude - 27.5) / 3,
    46 - longitude,
  );
  const plateauShare = Math.min(Math.max(inlandDegrees, 0), 1);
  const relief = getNoise(SEEDS.relief, longitude, latitude, RELIEF_SCALE_DEGREES);
  return Math.round(plateauShare * (850 + 250 * relief) + 80 * relief);
}

/** Hot dry summers and wet winters, colder and drier on the plateau, and wetter in the north. */
export function simulateDay(
  { latitude, longitude, elevationM }: WeatherPosition,
  date: CalendarDate,
): Record<DailyVariable, number> {
  const dayIndex = countDaysBetween(WARMEST_DATE, date);
  const seasonPhase = Math.cos((2 * Math.PI * dayIndex) / DAYS_PER_YEAR);
  const elevationKm = elevationM / 1000;
  // Weather systems travel east by about 8° a day.
  const sampleWeatherSystem = (seed: number, durationDays: number) =>
    getNoise(seed, dayIndex - longitude / 8, latitude / 3, durationDays);

  const rainThreshold = 0.3 - 0.14 * seasonPhase + 0.02 * Math.min(Math.max(latitude - 39, -2), 3);
  const isWet = sampleWeatherSystem(SEEDS.rainOccurrence, 2) < rainThreshold;
  const precipitationMm = isWet
    ? 0.5 + (36 * sampleWeatherSystem(SEEDS.rainAmount, 1) ** 3) / (1 + elevationKm)
    : 0;

  const meanTemperatureC =
    19 -
    0.8 * (Math.abs(latitude) - 37) -
    LAPSE_RATE_C_PER_M * elevationM +
    (9.5 + 2.5 * elevationKm) * seasonPhase +
    12 * (sampleWeatherSystem(SEEDS.temperature, 5) - 0.5);
  const rangeC = (10.5 + 2.5 * seasonPhase + 2.5 * elevationKm) * (isWet ? 0.6 : 1);

  // Hargreaves' equation (FAO-56 equation 52). Radiation peaks a month before temperature.
  const radiationMm = 11.5 + 5.5 * Math.cos((2 * Math.PI * (dayIndex + 33)) / DAYS_PER_YEAR);
  const et0Mm = 0.0023 * Math.max(meanTemperatureC + 17.8, 0) * Math.sqrt(rangeC) * radiationMm;

  return {
    temperature_2m_max: Number((meanTemperatureC + rangeC / 2).toFixed(1)),
    temperature_2m_min: Number((meanTemperatureC - rangeC / 2).toFixed(1)),
    precipitation_sum: Number(precipitationMm.toFixed(1)),
    et0_fao_evapotranspiration: Number(et0Mm.toFixed(2)),
  };
}
