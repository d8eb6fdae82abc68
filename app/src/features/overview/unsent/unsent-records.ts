import type { ActivityInput } from '@farm/core/activities/schemas';

import type { Write } from '../../../offline/outbox/write';
import { type ActivityChange, activityWriteKind } from '../../activities/sync/activity-writes';
import { zoneWriteKind } from '../../zones/sync/zone-writes';

/** A summary of the unsent writes of one zone, or of one activity and its photo. */
export interface UnsentRecord {
  /** The activity's or the zone's id. */
  id: string;
  fieldId: string;
  action: ActivityChange['action'] | 'visitZone' | 'resolveZone';
  /** The activity's newest unsent text. */
  input?: ActivityInput;
  /** The activity's newest unsent photo. */
  photoId?: string;
  refusedWrite?: Write;
}

/** Refused records come first. */
export function listUnsentRecords(writes: Write[]): UnsentRecord[] {
  const recordsById = new Map<string, UnsentRecord>();

  function mergeWrite(write: Write, summary: UnsentRecord) {
    const earlier = recordsById.get(summary.id);
    const refusedWrite = earlier?.refusedWrite ?? (write.refusalCode ? write : undefined);
    recordsById.set(summary.id, { ...earlier, ...summary, refusedWrite });
  }

  for (const write of activityWriteKind.selectWrites(writes)) {
    mergeWrite(write, summarizeActivityWrite(write));
  }
  for (const write of zoneWriteKind.selectWrites(writes)) {
    const { zoneId, fieldId, update } = write.payload;
    const action = update.state === 'visited' ? 'visitZone' : 'resolveZone';
    mergeWrite(write, { id: zoneId, fieldId, action });
  }

  const records = [...recordsById.values()];
  return [
    ...records.filter(({ refusedWrite }) => refusedWrite),
    ...records.filter(({ refusedWrite }) => !refusedWrite),
  ];
}

function summarizeActivityWrite({ id: writeId, payload }: Write<ActivityChange>): UnsentRecord {
  const summary = { id: payload.activityId, fieldId: payload.fieldId, action: payload.action };
  switch (payload.action) {
    case 'saveActivity':
      return { ...summary, input: payload.input };
    case 'deleteActivity':
      return { ...summary, input: undefined };
    case 'savePhoto':
      return { ...summary, photoId: writeId };
    case 'deletePhoto':
      return { ...summary, photoId: undefined };
  }
}
