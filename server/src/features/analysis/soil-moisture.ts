import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { findSeasonOn, type Season } from '@farm/core/fields/season';
import type { Topsoil } from '@farm/core/soil/topsoil';
import { getWaterLimits } from '@farm/core/soil/water-limits';
import { isSoilMoistureLow } from '@farm/core/water/root-zone';
import { computeWaterBalance, type Irrigation } from '@farm/core/water/water-balance';

import type { Services } from '../../services';
import { readIrrigations } from '../activities/irrigations';
import type { StoredField } from '../fields/field-store';
import { loadTopsoils } from '../soil/soil-store';
import { loadWeather, type Weather } from '../weather/weather-store';

interface SoilMoistureRequest {
  field: Pick<StoredField, 'id' | 'centerLatitude' | 'centerLongitude' | 'seasons'>;
  date: CalendarDate;
}

export type SoilMoisture =
  | {
      status: 'known';
      depletionMm: number;
      readilyAvailableMm: number;
      isLow: boolean;
      /** A provider failed, so loam or outdated weather was used. A later call may differ. */
      isProvisional: boolean;
    }
  | { status: 'weatherMissing' }
  /** The date is between seasons. */
  | { status: 'notApplicable' };

/**
 * The root zone's state at the end of each request's date, in order. A provider failure does not
 * throw. Call it outside any transaction.
 */
export async function assessSoilMoisture(
  services: Pick<Services, 'db' | 'clock' | 'log' | 'weather' | 'soil'>,
  requests: SoilMoistureRequest[],
): Promise<SoilMoisture[]> {
  const results = requests.map((): SoilMoisture => ({ status: 'notApplicable' }));
  const seasonRequests = requests.flatMap(({ field, date }, requestIndex) => {
    const { id: fieldId, centerLatitude: latitude, centerLongitude: longitude, seasons } = field;
    const season = findSeasonOn(seasons, date);
    if (!season) return [];
    return [{ requestIndex, fieldId, season, latitude, longitude, start: season.start, end: date }];
  });
  if (seasonRequests.length === 0) return results;

  const [weatherResults, topsoils, irrigationsByFieldId] = await Promise.all([
    loadWeather(services, seasonRequests),
    loadTopsoils(services, seasonRequests),
    readIrrigations(
      services.db,
      seasonRequests.map(({ fieldId }) => fieldId),
    ),
  ]);
  seasonRequests.forEach(({ requestIndex, fieldId, season }, index) => {
    results[requestIndex] = assessLastDay(
      season,
      weatherResults[index],
      topsoils[index] ?? null,
      irrigationsByFieldId[fieldId] ?? [],
    );
  });
  return results;
}

function assessLastDay(
  season: Season,
  weather: Weather | undefined,
  topsoil: Topsoil | null,
  irrigations: Irrigation[],
): SoilMoisture {
  const { rootZone, depletionsMm } = computeWaterBalance({
    season,
    waterLimits: getWaterLimits(topsoil),
    weather: weather?.days ?? [],
    irrigations,
  });
  const depletionMm = depletionsMm.at(-1) ?? null;
  if (!weather || depletionMm === null) return { status: 'weatherMissing' };
  return {
    status: 'known',
    depletionMm,
    readilyAvailableMm: rootZone.readilyAvailableMm,
    isLow: isSoilMoistureLow(rootZone, depletionMm),
    isProvisional: weather.isStale || topsoil === null,
  };
}
