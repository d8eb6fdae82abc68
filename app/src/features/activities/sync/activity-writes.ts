import type { Activity, ActivityInput } from '@farm/core/activities/schemas';
import type { Clock } from '@farm/core/calendar/clock';

import type { Outbox } from '../../../offline/outbox/outbox';
import { defineWriteKind } from '../../../offline/outbox/write';

type Action =
  | { action: 'saveActivity'; input: ActivityInput; enteredAt: string }
  | { action: 'deleteActivity' }
  /** The photo's id is the id of this write. */
  | { action: 'savePhoto' }
  | { action: 'deletePhoto'; photoId: string };

export type ActivityChange = Action & { fieldId: string; activityId: string };

interface ActivityEdit {
  id: string;
  input: ActivityInput;
  /** The activity when the form opened. Absent for a new one. */
  original?: Activity;
  /** Null removes the photo of `original`, and undefined keeps it. */
  photo?: Uint8Array | null;
}

export const activityWriteKind = defineWriteKind<ActivityChange>('activity');

const getActivityKey = (activityId: string) => `activity:${activityId}`;
// A photo is a record of its own, so that an edit of the text never waits for an upload.
const getPhotoKey = (activityId: string) => `photo:${activityId}`;

/** Each function resolves once its writes are stored on the phone. */
export function createActivityWrites(outbox: Outbox, clock: Clock) {
  return {
    saveActivity: ({ id, input, original, photo }: ActivityEdit) => {
      const target = { fieldId: input.fieldId, activityId: id };
      const enteredAt = original?.enteredAt ?? clock.now().toISOString();
      const writes = [buildTextWrite({ ...target, action: 'saveActivity', input, enteredAt })];
      if (photo) writes.push(buildPhotoWrite({ ...target, action: 'savePhoto' }, photo));
      if (photo === null && original?.photoId) {
        writes.push(
          buildPhotoWrite({ ...target, action: 'deletePhoto', photoId: original.photoId }),
        );
      }
      return outbox.addWrites(writes);
    },

    deleteActivity: ({ id, fieldId }: Activity) => {
      const write = buildTextWrite({ fieldId, activityId: id, action: 'deleteActivity' });
      const obsoleteRecordKeys = [getPhotoKey(id)];
      return outbox.addWrites([write], obsoleteRecordKeys);
    },
  };
}

function buildTextWrite(payload: ActivityChange) {
  return activityWriteKind.buildWrite({ recordKey: getActivityKey(payload.activityId), payload });
}

function buildPhotoWrite(payload: ActivityChange, bytes?: Uint8Array) {
  return activityWriteKind.buildWrite({
    recordKey: getPhotoKey(payload.activityId),
    parentKey: getActivityKey(payload.activityId),
    payload,
    bytes,
  });
}
