import type { Outlook } from '@farm/core/analysis/schemas';
import { adviseIrrigation, findAdviceSeason } from '@farm/core/water/irrigation-advice';
import type { IrrigationAdvice } from '@farm/core/water/schemas';
import { getForecastRange } from '@farm/core/weather/forecast-range';
import { uniqBy } from 'es-toolkit';

import type { Services } from '../../services';
import { readIrrigations } from '../activities/irrigations';
import { getFieldCenter, selectFields } from '../fields/field-store';
import { loadReadyTopsoils } from '../soil/ready-topsoils';
import {
  createMeteredWeather,
  type MeteredWeatherServices,
  toStoredWeather,
} from '../weather/metered-weather';
import type { Weather } from '../weather/weather-store';

/** The forecast and irrigation advice of all of a person's fields. A provider failure does not throw. */
export async function buildOutlook(
  services: MeteredWeatherServices & Pick<Services, 'soil'>,
  ownerId: string,
): Promise<Outlook> {
  const today = services.clock.getToday();
  const storedFields = await selectFields(services.db)
    .where('fields.ownerId', '=', ownerId)
    .orderBy('fields.id')
    .execute();
  const fields = storedFields.map((field) => ({
    id: field.id,
    areaHa: field.areaHa,
    center: getFieldCenter(field),
    ...findAdviceSeason(field, today),
  }));
  const advisedFields = fields.filter((field) => 'season' in field);

  async function loadFieldWeather() {
    const { loadRanges } = createMeteredWeather(services, ownerId);
    const { start, end } = getForecastRange(today);
    // Forecasts load first, so that a slow archive cannot use up the timeout and hide a hazard.
    const forecasts = await loadRanges(fields.map(({ center }) => ({ ...center, start, end })));
    const seasons = await loadRanges(
      advisedFields.map(({ center, season }) => ({ ...center, start: season.start, end })),
    );
    return { forecasts, seasons };
  }

  const advisedCenters = advisedFields.map(({ center }) => center);
  const advisedIds = advisedFields.map(({ id }) => id);
  const [weather, topsoils, irrigationsByFieldId] = await Promise.all([
    loadFieldWeather(),
    loadReadyTopsoils(services, advisedCenters),
    readIrrigations(services.db, advisedIds),
  ]);

  function adviseField(field: (typeof fields)[number]): IrrigationAdvice {
    if ('reason' in field) return { status: 'none', reason: field.reason };
    const index = advisedFields.indexOf(field);
    return adviseIrrigation({
      today,
      areaHa: field.areaHa,
      season: field.season,
      topsoil: topsoils[index] ?? null,
      weather: weather.seasons[index]?.days ?? [],
      isWeatherStale: weather.seasons[index]?.isStale ?? true,
      irrigations: irrigationsByFieldId[field.id] ?? [],
    });
  }

  const { forecasts, forecastIndexes } = deduplicateForecasts(weather.forecasts);
  return {
    date: today,
    forecasts,
    fields: fields.map((field, index) => ({
      fieldId: field.id,
      forecastIndex: forecastIndexes[index] ?? null,
      irrigation: adviseField(field),
    })),
  };
}

function deduplicateForecasts(fieldForecasts: Weather[]) {
  const storedForecasts = fieldForecasts.map(toStoredWeather);
  const knownForecasts = storedForecasts.filter((forecast) => forecast !== null);
  const forecasts = uniqBy(knownForecasts, (forecast) => JSON.stringify(forecast));
  const indexesByJson = new Map(
    forecasts.map((forecast, index) => [JSON.stringify(forecast), index]),
  );
  const forecastIndexes = storedForecasts.map((forecast) =>
    indexesByJson.get(JSON.stringify(forecast)),
  );
  return { forecasts, forecastIndexes };
}
