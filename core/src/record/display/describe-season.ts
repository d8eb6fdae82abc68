import { compact } from 'es-toolkit';

import { metricLabels } from '../../analysis/metric-labels';
import { type AccumulatedMetric, accumulatedMetricSchema } from '../../analysis/schemas';
import type { CalendarDate } from '../../calendar/calendar-date';
import { cropNames } from '../../crops/crop-names';
import { toLira } from '../../money/money';
import { formatsByLanguage } from '../../text/formats';
import type { Language } from '../../text/language';
import { getCropCheck } from '../crop-check';
import type { RecordedSeason, RecordedWeather } from '../schemas';
import { describeActivity } from './describe-activity';
import { describeCheck } from './describe-check';
import { describeSeasonDates } from './describe-season-dates';
import { describeZone } from './describe-zone';
import type { DisplaySeason, DisplaySection } from './display-types';
import { describeHeading, recordLabels } from './record-labels';

/** A season's record as formatted text, which the app, the back office and the PDF only lay out. */
export function describeSeason(
  season: RecordedSeason,
  asOf: CalendarDate,
  language: Language,
): DisplaySeason {
  const { declared, observed } = season;
  return {
    title: cropNames[season.crop][language],
    period: describeSeasonDates(season, asOf, language),
    cropCheck: describeCheck(getCropCheck(season), language),
    sections: [
      describeProduction(season, language),
      describeSatellite(season, language),
      describeWeather(observed.weather, language),
    ],
    zones: {
      ...describeHeading(recordLabels.zones, 'observed', language),
      emptyText: recordLabels[observed.curve.length > 0 ? 'noZones' : 'noCurve'][language],
      entries: observed.zones.map((zone, index) => describeZone(zone, index + 1, language)),
    },
    activities: {
      ...describeHeading(recordLabels.activities, 'declared', language),
      emptyText: recordLabels.noActivities[language],
      entries: declared.activities.map((activity) => describeActivity(activity, language)),
    },
  };
}

function describeProduction(
  { crop, declared }: RecordedSeason,
  language: Language,
): DisplaySection {
  const { formatArea, formatDate, formatDecimal, formatLira, formatTenths } =
    formatsByLanguage[language];
  const { sowingDate, areaHa } = declared;
  const { harvest, unweighedHarvestCount, cost } = declared.totals;
  const notRecorded = recordLabels.notRecorded[language];
  const total = recordLabels.total[language];

  return {
    ...describeHeading(recordLabels.production, 'declared', language),
    rows: compact([
      { label: recordLabels.crop[language], value: cropNames[crop][language] },
      {
        label: recordLabels.sowingDate[language],
        value: sowingDate ? formatDate(sowingDate) : notRecorded,
      },
      { label: recordLabels.area[language], value: formatArea(areaHa) },
      {
        label: recordLabels.yield[language],
        value: harvest ? `${formatTenths(harvest.kgPerDekar)} kg/dekar` : notRecorded,
        note: harvest ? `${total} ${formatDecimal(harvest.kg)} kg` : undefined,
      },
      unweighedHarvestCount > 0 && {
        label: recordLabels.unweighedHarvests[language],
        value: formatDecimal(unweighedHarvestCount),
        note: recordLabels.excludedFromYield[language],
      },
      {
        label: recordLabels.cost[language],
        value: cost ? `${formatLira(toLira(cost.kurusPerDekar))}/dekar` : notRecorded,
        note: cost ? `${total} ${formatLira(toLira(cost.kurus))}` : undefined,
      },
    ]),
  };
}

function describeSatellite({ observed }: RecordedSeason, language: Language): DisplaySection {
  const { formatDate, formatNumber, formatPeriod } = formatsByLanguage[language];
  const { greenUp, peak, harvestWindow, curve, cloudySceneCount } = observed;
  const notDetermined = recordLabels.notDetermined[language];

  return {
    ...describeHeading(recordLabels.satellite, 'observed', language),
    rows: [
      {
        label: recordLabels.greenUp[language],
        value: greenUp ? formatDate(greenUp) : notDetermined,
      },
      {
        label: recordLabels.peak[language],
        value: peak ? formatDate(peak.date) : notDetermined,
        note: peak ? `${recordLabels.index[language]} ${formatNumber(peak.index, 2)}` : undefined,
      },
      {
        label: recordLabels.harvestWindow[language],
        value: harvestWindow ? formatPeriod(harvestWindow) : notDetermined,
      },
      {
        label: recordLabels.clearImages[language],
        value: `${curve.length} / ${curve.length + cloudySceneCount}`,
      },
    ],
  };
}

function describeWeather(
  { dayCount, totals }: RecordedWeather,
  language: Language,
): DisplaySection {
  const { formatNumber, formatRain } = formatsByLanguage[language];
  const totalFormats: Record<AccumulatedMetric, (total: number) => string> = {
    precipMm: formatRain,
    et0Mm: formatRain,
    gdd: (total) => `${formatNumber(total)} ${recordLabels.degreeDays[language]}`,
    frostDays: formatNumber,
    heatDays: formatNumber,
  };

  return {
    ...describeHeading(recordLabels.weather, 'observed', language),
    rows: accumulatedMetricSchema.options.map((metric) => {
      const { total, coveredDayCount } = totals[metric];
      const isPartial = total !== null && coveredDayCount < dayCount;
      return {
        label: metricLabels[metric][language],
        value: total === null ? recordLabels.notAvailable[language] : totalFormats[metric](total),
        note: isPartial
          ? `${recordLabels.coveredDays[language]}: ${coveredDayCount} / ${dayCount}`
          : undefined,
      };
    }),
  };
}
