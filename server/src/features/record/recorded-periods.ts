import type { CalendarDate, DateRange } from '@farm/core/calendar/calendar-date';
import type { Season } from '@farm/core/fields/season';
import { buildProductionHistory, type Period } from '@farm/core/record/production-history';

import type { RecordSource } from './record-sources';

export type SeasonPeriod = Period & { season: Season };

/** Newest first. An old orchard's years before its first scene or activity would all be empty. */
export function listRecordedPeriods(
  { field, activities, scenes }: RecordSource,
  today: CalendarDate,
): SeasonPeriod[] {
  return buildProductionHistory(field, activities, today)
    .filter((period): period is SeasonPeriod => period.season !== null)
    .filter((period, index) => {
      const isCurrent = index === 0 || period.season.end >= today;
      const hasScene = scenes.some(({ capturedAt }) => isInRange(capturedAt, period.season));
      return isCurrent || hasScene || period.activities.length > 0;
    });
}

export function isInRange(date: CalendarDate, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}
