import type {
  AccumulatedMetric,
  Accumulation,
  AnalysisSnapshot,
} from '@farm/core/analysis/schemas';
import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { FROST_BELOW_C, HEAT_FROM_C } from '@farm/core/weather/hazards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { Chart } from '../../ui/chart/chart';
import { Note } from '../../ui/note';
import { MetricCard } from './metric-card';

/** A shorter value axis would have ticks between whole days. */
const MIN_AXIS_VALUE = 4;

interface AccumulationCardProps {
  metric: AccumulatedMetric;
  snapshot: AnalysisSnapshot;
}

export function AccumulationCard({ metric, snapshot }: AccumulationCardProps) {
  const { t } = useTranslation();
  const { formatTenths } = useFormats();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const { seasonStart, curveDates, dayCount } = snapshot;
  const { thisYear, lastYear } = snapshot.accumulations[metric];
  const { total } = thisYear;
  const endDate = curveDates.at(-1);
  const listPoints = ({ curve }: Accumulation) =>
    curveDates.map((date, index) => ({ date, value: curve[index] ?? null }));

  return (
    <MetricCard
      title={t(`analysis.metrics.${metric}.title`)}
      valueText={
        total === null
          ? null
          : t(`analysis.metrics.${metric}.value`, { count: total, total: formatTenths(total) })
      }
      explanation={t(`analysis.metrics.${metric}.explanation`, {
        frostC: FROST_BELOW_C,
        heatC: HEAT_FROM_C,
      })}
    >
      {endDate !== undefined && (
        <>
          {total === 0 && lastYear.total === 0 ? (
            <Note icon="history" text={t('analysis.noneLastYear')} />
          ) : (
            <Chart
              series={[
                {
                  label: t('analysis.lastYear'),
                  color: 'outline',
                  shape: 'dashedLine',
                  points: listPoints(lastYear),
                },
                {
                  label: t('analysis.thisYear'),
                  color: metric === 'precipMm' ? 'water' : 'text',
                  points: listPoints(thisYear),
                },
              ]}
              period={{ start: seasonStart, end: endDate }}
              includedValues={[0, MIN_AXIS_VALUE]}
              formatValue={formatTenths}
              selectedDate={selectedDate}
              onSelectDate={setSelectedDate}
            />
          )}
          <Note
            icon={thisYear.coveredDayCount < dayCount ? 'calendar-alert' : 'calendar-check-outline'}
            text={t('analysis.coverage', { covered: thisYear.coveredDayCount, count: dayCount })}
          />
          {lastYear.coveredDayCount < dayCount && (
            <Note
              icon="calendar-alert"
              text={t('analysis.lastYearCoverage', { covered: lastYear.coveredDayCount, dayCount })}
            />
          )}
        </>
      )}
    </MetricCard>
  );
}
