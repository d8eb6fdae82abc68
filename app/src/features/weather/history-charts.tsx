import type { CalendarDate, DateRange } from '@farm/core/calendar/calendar-date';
import type { DailyWeather } from '@farm/core/weather/daily-weather';
import { sum } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { Chart } from '../../ui/chart/chart';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';

/** Keeps drizzle from filling the chart in a dry period. */
const MIN_RAIN_AXIS_MM = 8;

export function HistoryCharts({ days, range }: { days: DailyWeather[]; range: DateRange }) {
  const { t } = useTranslation();
  const { formatDecimal, formatTemperature, formatRain } = useFormats();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const sharedProps = {
    period: range,
    formatTick: formatDecimal,
    selectedDate,
    onSelectDate: setSelectedDate,
  };
  const listPoints = (variable: Exclude<keyof DailyWeather, 'date'>) =>
    days.map((day) => ({ date: day.date, value: day[variable] }));
  const knownRainMm = days.map((day) => day.precipitationMm).filter((value) => value !== null);
  const missingDayCount = days.length - knownRainMm.length;

  return (
    <>
      <Text variant="panelTitle" role="heading">
        {t('weather.history.temperatureTitle')}
      </Text>
      <Chart
        {...sharedProps}
        series={[
          {
            label: t('weather.history.low'),
            color: 'water',
            shape: 'dashedLine',
            points: listPoints('minTemperatureC'),
          },
          {
            label: t('weather.history.high'),
            color: 'text',
            points: listPoints('maxTemperatureC'),
          },
        ]}
        formatValue={formatTemperature}
      />
      <Text variant="panelTitle" role="heading">
        {t('weather.history.rainTitle')}
      </Text>
      <Chart
        {...sharedProps}
        series={[
          {
            label: t('weather.history.rain'),
            color: 'water',
            shape: 'bars',
            points: listPoints('precipitationMm'),
          },
        ]}
        includedValues={[0, MIN_RAIN_AXIS_MM]}
        formatValue={formatRain}
      />
      {knownRainMm.length > 0 && (
        <Text>
          {t('weather.history.rainTotal', {
            total: formatRain(sum(knownRainMm)),
            count: knownRainMm.length,
          })}
        </Text>
      )}
      {missingDayCount > 0 && (
        <Note
          icon="help-circle-outline"
          text={t('weather.history.missingDays', { count: missingDayCount })}
        />
      )}
      <Note icon="gesture-tap" text={t('weather.history.touchHint')} />
    </>
  );
}
