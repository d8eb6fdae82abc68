import { addMonths, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Season } from '@farm/core/fields/season';
import { checkSeason } from '@farm/core/record/phenology/check-season';
import type { Phenology } from '@farm/core/record/phenology/schemas';
import {
  type FieldRecord,
  fieldRecordSchema,
  type RecordedSeason,
} from '@farm/core/record/schemas';
import { uniq } from 'es-toolkit';

import type { Settings } from '../../settings';
import type { RecordSource } from './record-sources';
import { type RecordWeather, summarizeWeather } from './record-weather';
import { isInRange, listRecordedPeriods, type SeasonPeriod } from './recorded-periods';

/** The verdict on a sowing or a harvest also rests on the scenes outside the season. */
const CURVE_MARGIN_MONTHS = 1;

export interface RecordContext {
  settings: Settings;
  today: CalendarDate;
  weather: RecordWeather;
}

export function buildFieldRecord(source: RecordSource, context: RecordContext): FieldRecord {
  const { settings, today } = context;
  const seasons = listRecordedPeriods(source, today).map((period) =>
    buildRecordedSeason(source, period, context),
  );
  const years = formatSceneYears(source.scenes, today);
  // Parsing drops the sources' other properties, which a frozen record must not hold.
  return fieldRecordSchema.parse({
    field: source.field,
    asOf: today,
    isReadingImagery: source.isReadingImagery,
    imageryCredit: {
      en: settings.IMAGERY_CREDIT_EN.replace('{year}', years),
      tr: settings.IMAGERY_CREDIT_TR.replace('{year}', years),
    },
    weatherCreditUrl: settings.WEATHER_CREDIT_URL,
    seasons,
  } satisfies FieldRecord);
}

function buildRecordedSeason(
  { field, scenes, pixelCount, zones }: RecordSource,
  { season, activities, areaHa, totals }: SeasonPeriod,
  { today, weather }: RecordContext,
): RecordedSeason {
  const sowingDate = field.seasonRecords.findLast(
    ({ startDate }) => startDate <= season.start,
  )?.sowingDate;
  const { phenology, cropCheck, activityChecks } = checkSeason({
    scenes,
    pixelCount,
    season,
    isStartAssumed: !sowingDate,
    activities,
    today,
  });
  return {
    ...season,
    cropCheck: cropCheck.verdict,
    cropCheckReason: cropCheck.reason,
    declared: {
      sowingDate: sowingDate === season.start ? sowingDate : null,
      areaHa,
      activities: activities.map((activity) => ({
        ...activity,
        check: activityChecks.get(activity.id) ?? null,
      })),
      totals,
    },
    observed: {
      ...phenology,
      ...buildCurve(scenes, season, phenology),
      weather: summarizeWeather(weather, field, season, today),
      zones: zones.filter(({ firstSeen }) => isInRange(firstSeen, season)),
    },
  };
}

function buildCurve(scenes: RecordSource['scenes'], season: Season, { harvestWindow }: Phenology) {
  // A final harvest that was logged too early ends the season before the observed one.
  const lastDay = harvestWindow && harvestWindow.end > season.end ? harvestWindow.end : season.end;
  const range = {
    start: addMonths(season.start, -CURVE_MARGIN_MONTHS),
    end: addMonths(lastDay, CURVE_MARGIN_MONTHS),
  };
  const scenesInRange = scenes.filter(({ capturedAt }) => isInRange(capturedAt, range));
  const curve = scenesInRange.flatMap(({ capturedAt, meanIndex }) =>
    meanIndex === null ? [] : [{ date: capturedAt, index: meanIndex }],
  );
  return { curve, cloudySceneCount: scenesInRange.length - curve.length };
}

function formatSceneYears(scenes: RecordSource['scenes'], today: CalendarDate): string {
  const dates = [scenes.at(0)?.capturedAt ?? today, scenes.at(-1)?.capturedAt ?? today];
  return uniq(dates.map((date) => date.slice(0, 'YYYY'.length))).join('–');
}
