import type { Activity } from '@farm/core/activities/schemas';
import type { Period } from '@farm/core/record/production-history';
import type { RecordedSeason } from '@farm/core/record/schemas';

/** `season` with the activities and totals of the phone's `period`, which may hold unsent work. */
export function overlayLocalPeriod(season: RecordedSeason, period: Period): RecordedSeason {
  const checksByKey = new Map(
    season.declared.activities.map((activity) => [getCheckKey(activity), activity.check]),
  );
  const activities = period.activities.map((activity) => ({
    ...activity,
    check: checksByKey.get(getCheckKey(activity)) ?? null,
  }));

  return {
    ...season,
    end: period.season?.end ?? season.end,
    declared: { ...season.declared, activities, totals: period.totals },
  };
}

/** A check holds only for the values that the server checked. */
function getCheckKey({
  id,
  type,
  date,
  isFinalHarvest,
}: Pick<Activity, 'id' | 'type' | 'date' | 'isFinalHarvest'>) {
  return [id, type, date, isFinalHarvest].join();
}
