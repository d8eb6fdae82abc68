import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
} from '@farm/core/calendar/calendar-date';
import { findRangeProblem } from '@farm/core/weather/history-range';
import type { WeatherReport } from '@farm/core/weather/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import { Banner } from '../../ui/banner';
import { ChoiceGroup } from '../../ui/choice-group';
import { DateButton } from '../../ui/form/date-button';
import { HistoryCharts } from './history-charts';
import { listReportDays } from './report-days';
import { getHistoryStart } from './weather-queries';

const PERIODS = ['month', 'quarter', 'year', 'custom'] as const;

type Period = (typeof PERIODS)[number];
type Preset = Exclude<Period, 'custom'>;

/** `report` holds the last year. */
export function WeatherHistory({ report }: { report: WeatherReport }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selection, setSelection] = useState<Preset | DateRange>('month');
  const isPreset = typeof selection === 'string';
  const range = isPreset ? getPresetRange(selection, today) : selection;
  // The second call rejects a short range that starts before the report does.
  const problem =
    findRangeProblem(range, today) ?? findRangeProblem({ ...range, end: today }, today);

  return (
    <>
      <ChoiceGroup<Period>
        label={t('weather.history.period')}
        options={PERIODS.map((value) => ({ value, label: t(`weather.history.periods.${value}`) }))}
        value={isPreset ? selection : 'custom'}
        onChange={(period) => setSelection(period === 'custom' ? range : period)}
      />
      {!isPreset && (
        <>
          <DateButton
            label={t('weather.history.start')}
            value={range.start}
            onChange={(start) => setSelection({ ...range, start })}
          />
          <DateButton
            label={t('weather.history.end')}
            value={range.end}
            onChange={(end) => setSelection({ ...range, end })}
          />
        </>
      )}
      {problem ? (
        <Banner tone="danger" message={t(`errors.${problem}`)} />
      ) : (
        <HistoryCharts days={listReportDays(report, range)} range={range} />
      )}
    </>
  );
}

/** Ends yesterday, as today's values are still a forecast. */
function getPresetRange(preset: Preset, today: CalendarDate): DateRange {
  const starts = {
    month: addDays(today, -30),
    quarter: addMonths(today, -3),
    year: getHistoryStart(today),
  };
  return { start: starts[preset], end: addDays(today, -1) };
}
