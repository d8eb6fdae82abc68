import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';

import { useFieldRecord } from '../field-record-query';
import { useProductionHistory } from '../use-production-history';
import { useUnsentChangeCount } from '../use-unsent-change-count';
import { overlayLocalPeriod } from './overlay-local-period';

/** The stored record of one season, overlaid with the local activities. */
export function useLocalSeason(field: Field, seasonStart: CalendarDate) {
  const query = useFieldRecord(field);
  const history = useProductionHistory(field);
  const unsentChangeCount = useUnsentChangeCount([field.id]);
  const season = query.data?.seasons.find(({ start }) => start === seasonStart);
  const period = history.periods.find((candidate) => candidate.season?.start === seasonStart);

  return {
    query,
    season: season && period && history.query.data ? overlayLocalPeriod(season, period) : season,
    unsentActivityIds: period?.activities
      .filter(({ syncState }) => syncState === 'local')
      .map(({ id }) => id),
    hasUnsentWork: unsentChangeCount > 0,
    refetchSeason: () => Promise.all([query.refetch(), history.query.refetch()]),
  };
}
