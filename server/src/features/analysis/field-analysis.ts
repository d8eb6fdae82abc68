import type { AnalysisSnapshot } from '@farm/core/analysis/schemas';
import { getSeasonStartLimits } from '@farm/core/analysis/season-start';
import { analyzeSeasonWeather, getAnalysisRange } from '@farm/core/analysis/season-weather';
import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { describeTopsoil } from '@farm/core/soil/describe-topsoil';
import { listSeriesDays } from '@farm/core/weather/daily-weather';

import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { getFieldCenter, type StoredField } from '../fields/field-store';
import { loadReadyTopsoils } from '../soil/ready-topsoils';
import { createMeteredWeather, type MeteredWeatherServices } from '../weather/metered-weather';

export async function analyzeField(
  services: MeteredWeatherServices & Pick<Services, 'soil'>,
  field: StoredField,
  requestedStart: CalendarDate | undefined,
): Promise<AnalysisSnapshot> {
  const today = services.clock.getToday();
  const seasonStart = resolveSeasonStart(field, requestedStart, today);
  const center = getFieldCenter(field);
  const meteredWeather = createMeteredWeather(services, field.ownerId);
  const [weather, [topsoil]] = await Promise.all([
    meteredWeather.requireRange({ ...center, ...getAnalysisRange(seasonStart, today) }),
    loadReadyTopsoils(services, [center]),
  ]);
  const soil = topsoil && describeTopsoil(topsoil);

  return {
    fieldId: field.id,
    seasonStart,
    ...analyzeSeasonWeather(listSeriesDays(weather.daily), seasonStart),
    soilTexture: soil?.texture ?? null,
    soilPh: soil?.ph ?? null,
    isSoilPending: !soil,
    weatherFetchedAt: weather.fetchedAt,
    isWeatherStale: weather.isStale,
    computedAt: services.clock.now().toISOString(),
  };
}

function resolveSeasonStart(
  { seasons }: StoredField,
  requestedStart: CalendarDate | undefined,
  today: CalendarDate,
): CalendarDate {
  const { earliestStart, latestStart, defaultStart } = getSeasonStartLimits(seasons, today);
  const start = requestedStart ?? defaultStart;
  if (start > latestStart) {
    throw new ProblemError('seasonStartInFuture', `seasonStart ${start} is after ${latestStart}`);
  }
  if (start < earliestStart) {
    throw new ProblemError(
      'seasonStartTooEarly',
      `seasonStart ${start} is before ${earliestStart}`,
    );
  }
  return start;
}
