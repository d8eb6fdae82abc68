import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { DailyWeather } from '@farm/core/weather/daily-weather';
import { FORECAST_DAY_COUNT } from '@farm/core/weather/forecast-range';
import {
  getHazardValue,
  hasHazard,
  hasUnknownHazard,
  hazardSchema,
} from '@farm/core/weather/hazards';

import type { ClimateContent } from '../notifications/notification-content';
import { loadCurrentForecasts, type LocationForecast } from '../weather/current-forecasts';
import type { WeatherServices } from '../weather/refresh-weather';
import { listUncheckedLocations, locateFields, markLocationsChecked } from './field-locations';
import { storeAlerts } from './store-alerts';

/**
 * Alerts the fields of every location that has not been checked today. A location with an
 * incomplete forecast gets the alerts that are known, and stays unchecked for the next run.
 */
export async function checkClimate(services: WeatherServices): Promise<void> {
  const { db, clock, log } = services;
  const day = clock.getToday();
  const areAllFieldsLocated = await locateFields(services);
  const locations = await listUncheckedLocations(db, day);
  const forecasts = await loadCurrentForecasts(services, locations, day);

  const alertsByLocationId = new Map<number, ClimateContent[]>();
  for (const { locationId, days } of forecasts) {
    const alerts = listAlerts(days, day);
    if (alerts.length > 0) alertsByLocationId.set(locationId, alerts);
  }
  await storeAlerts(services, alertsByLocationId, day);

  const checkedIds = forecasts.filter(isComplete).map(({ locationId }) => locationId);
  await markLocationsChecked(db, checkedIds, day);
  const uncheckedLocationCount = locations.length - checkedIds.length;
  if (uncheckedLocationCount > 0 || !areAllFieldsLocated) {
    log.warn({ day, uncheckedLocationCount, areAllFieldsLocated }, 'Climate check is incomplete');
    return;
  }
  await db
    .insertInto('checkedDays')
    .values({ day })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function listAlerts(forecastDays: DailyWeather[], day: CalendarDate): ClimateContent[] {
  return hazardSchema.options.flatMap((hazard) => {
    const hazardDays = forecastDays.filter((weather) => hasHazard(weather, hazard));
    if (hazardDays.length === 0) return [];
    const values = hazardDays.flatMap((weather) => getHazardValue(weather, hazard) ?? []);
    const peakValue = hazard === 'frost' ? Math.min(...values) : Math.max(...values);
    const hazardDates = hazardDays.map(({ date }) => date);
    return [{ kind: 'climate', day, hazard, hazardDates, peakValue }];
  });
}

function isComplete({ days }: LocationForecast): boolean {
  return days.length === FORECAST_DAY_COUNT && !days.some(hasUnknownHazard);
}
