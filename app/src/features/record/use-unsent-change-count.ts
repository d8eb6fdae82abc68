import { useUnsentWrites } from '../../offline/outbox/outbox-context';
import { activityWriteKind } from '../activities/sync/activity-writes';
import { zoneWriteKind } from '../zones/sync/zone-writes';

/** Counts the unsent writes that would change these fields' records, which hold no photos. */
export function useUnsentChangeCount(fieldIds: string[]): number {
  const writes = useUnsentWrites();
  const activityWrites = activityWriteKind
    .selectWrites(writes)
    .filter(({ payload }) => ['saveActivity', 'deleteActivity'].includes(payload.action));

  return [...activityWrites, ...zoneWriteKind.selectWrites(writes)].filter(({ payload }) =>
    fieldIds.includes(payload.fieldId),
  ).length;
}
