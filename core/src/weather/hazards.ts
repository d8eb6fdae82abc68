import { z } from 'zod';

import type { DailyWeather } from './daily-weather';

export const FROST_BELOW_C = 0;
export const HEAT_FROM_C = 35;
export const HEAVY_RAIN_FROM_MM = 30;

export const hazardSchema = z.enum(['frost', 'heat', 'heavyRain']);

export type Hazard = z.infer<typeof hazardSchema>;

interface HazardRule {
  variable: Exclude<keyof DailyWeather, 'date'>;
  isReached: (value: number) => boolean;
}

const HAZARD_RULES: Record<Hazard, HazardRule> = {
  frost: { variable: 'minTemperatureC', isReached: (valueC) => valueC < FROST_BELOW_C },
  heat: { variable: 'maxTemperatureC', isReached: (valueC) => valueC >= HEAT_FROM_C },
  heavyRain: { variable: 'precipitationMm', isReached: (valueMm) => valueMm >= HEAVY_RAIN_FROM_MM },
};

/** The value that decides `hazard`: °C for frost and heat, mm for heavy rain. */
export function getHazardValue(day: DailyWeather, hazard: Hazard): number | null {
  return day[HAZARD_RULES[hazard].variable];
}

/** Null when the deciding value is unknown, which does not mean that the day is safe. */
export function hasHazard(day: DailyWeather, hazard: Hazard): boolean | null {
  const value = getHazardValue(day, hazard);
  return value === null ? null : HAZARD_RULES[hazard].isReached(value);
}

/** The hazards that `day` is known to have. */
export function listHazards(day: DailyWeather): Hazard[] {
  return hazardSchema.options.filter((hazard) => hasHazard(day, hazard));
}

export function hasUnknownHazard(day: DailyWeather): boolean {
  return hazardSchema.options.some((hazard) => hasHazard(day, hazard) === null);
}
