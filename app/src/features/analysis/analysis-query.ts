import type { AnalysisSnapshot } from '@farm/core/analysis/schemas';
import { getSeasonStartLimits } from '@farm/core/analysis/season-start';
import type { ProducerApi } from '@farm/core/api/route-table';
import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';

import type { DailyQuery } from '../../offline/daily-query';
import { MEMORY_ONLY } from '../../offline/offline-cache';
import { getFieldKey } from '../fields/field-queries';

interface AnalysisInputs {
  field: Field;
  today: CalendarDate;
  /** Replaces the season's own start. Such an analysis is not stored. */
  customStart?: CalendarDate;
}

export function buildAnalysisQuery(
  api: ProducerApi,
  { field, today, customStart }: AnalysisInputs,
): DailyQuery<AnalysisSnapshot> {
  const { id, center, seasonRecords } = field;
  const start = customStart ?? getSeasonStartLimits(seasonRecords, today).defaultStart;
  return {
    queryKey: [...getFieldKey(id), 'analysis', customStart ?? 'season'],
    version: [today, center.latitude, center.longitude, start].join(),
    fetchData: async () => {
      const snapshot = await api.getFieldAnalysis({
        params: { id },
        query: { seasonStart: customStart },
      });
      return { ...snapshot, isPartial: snapshot.isWeatherStale || snapshot.isSoilPending };
    },
    meta: customStart === undefined ? undefined : MEMORY_ONLY,
  };
}
