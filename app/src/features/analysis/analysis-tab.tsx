import type { AccumulatedMetric } from '@farm/core/analysis/schemas';
import { getSeasonStartLimits } from '@farm/core/analysis/season-start';
import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import { useToday } from '../../api/use-today';
import { useDailyQuery } from '../../offline/daily-query';
import { DateButton } from '../../ui/form/date-button';
import { Note } from '../../ui/note';
import { QueryView } from '../../ui/query-view';
import { RetryBanner } from '../../ui/retry-banner';
import { ScrollContent } from '../../ui/scroll-content';
import { StaleWeatherBanner } from '../weather/stale-weather-banner';
import { WeatherCredit } from '../weather/weather-credit';
import { AccumulationCard } from './accumulation-card';
import { buildAnalysisQuery } from './analysis-query';
import { DiseaseCard } from './disease-card';
import { IrrigationPanel } from './irrigation-panel';
import { SoilCards } from './soil-cards';

const METRICS: AccumulatedMetric[] = ['precipMm', 'et0Mm', 'gdd', 'frostDays', 'heatDays'];

export function AnalysisTab({ field }: { field: Field }) {
  const { t } = useTranslation();
  const today = useToday();
  const [customStart, setCustomStart] = useState<CalendarDate>();
  const query = useDailyQuery(buildAnalysisQuery(useApi(), { field, today, customStart }));
  const { earliestStart, latestStart, defaultStart } = getSeasonStartLimits(
    field.seasonRecords,
    today,
  );
  const start = customStart ?? defaultStart;

  return (
    <ScrollContent>
      {field.irrigated && <IrrigationPanel fieldId={field.id} />}
      <DateButton
        label={t('analysis.seasonStart.label')}
        hint={t(start < today ? 'analysis.seasonStart.hint' : 'analysis.seasonStart.notStarted')}
        // Stored figures may be those of an earlier season.
        value={query.data?.seasonStart ?? start}
        minDate={earliestStart}
        maxDate={latestStart}
        onChange={(date) => setCustomStart(date === defaultStart ? undefined : date)}
        onClear={customStart === undefined ? undefined : () => setCustomStart(undefined)}
      />
      <QueryView query={query}>
        {(snapshot) => (
          <>
            {snapshot.isWeatherStale && (
              <StaleWeatherBanner fetchedAt={snapshot.weatherFetchedAt} query={query} />
            )}
            {METRICS.map((metric) => (
              <AccumulationCard key={metric} metric={metric} snapshot={snapshot} />
            ))}
            <DiseaseCard snapshot={snapshot} />
            {snapshot.isSoilPending && (
              <RetryBanner message={t('analysis.soil.providerFailed')} query={query} />
            )}
            <SoilCards snapshot={snapshot} />
          </>
        )}
      </QueryView>
      {!field.irrigated && (
        <Note icon="water-off-outline" text={t('analysis.irrigation.reasons.notIrrigated')} />
      )}
      <WeatherCredit />
    </ScrollContent>
  );
}
