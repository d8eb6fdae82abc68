import type { Activity } from '@farm/core/activities/schemas';
import { descending } from 'd3-array';

import type { Write } from '../../../offline/outbox/write';
import { type ActivityChange, activityWriteKind } from './activity-writes';

/** `syncState` and `refusalCode` describe the text, and `photoState` the photo. */
export interface LocalActivity extends Activity {
  refusalCode: string | null;
  photoState: 'none' | 'waiting' | 'refused' | 'synced';
}

/** The field's `activities` as they will be once the server has `writes`, newest first. */
export function overlayActivityWrites(
  fieldId: string,
  activities: Activity[],
  writes: Write[],
): LocalActivity[] {
  const activitiesById = new Map(activities.map((item) => [item.id, toLocalActivity(item)]));
  for (const write of activityWriteKind.selectWrites(writes)) {
    if (write.payload.fieldId !== fieldId) continue;
    const { activityId } = write.payload;
    const activity = applyWrite(activitiesById.get(activityId), write);
    if (activity) activitiesById.set(activityId, activity);
    else activitiesById.delete(activityId);
  }
  return [...activitiesById.values()].sort(compareNewestFirst);
}

function toLocalActivity(activity: Activity): LocalActivity {
  return { ...activity, refusalCode: null, photoState: activity.photoId ? 'synced' : 'none' };
}

const NO_PHOTO = { photoId: null, photoUri: null, photoState: 'none' } as const;

function applyWrite(
  activity: LocalActivity | undefined,
  { id: writeId, payload, refusalCode }: Write<ActivityChange>,
): LocalActivity | undefined {
  switch (payload.action) {
    case 'saveActivity': {
      const base = activity ?? {
        id: payload.activityId,
        enteredAt: payload.enteredAt,
        ...NO_PHOTO,
      };
      return { ...base, ...payload.input, syncState: 'local', refusalCode };
    }
    case 'deleteActivity':
      return undefined;
    case 'savePhoto': {
      const photoState = refusalCode ? 'refused' : 'waiting';
      return activity && { ...activity, photoId: writeId, photoUri: null, photoState };
    }
    case 'deletePhoto':
      return activity?.photoId === payload.photoId ? { ...activity, ...NO_PHOTO } : activity;
  }
}

function compareNewestFirst(a: Activity, b: Activity): number {
  return (
    descending(a.date, b.date) || descending(a.enteredAt, b.enteredAt) || descending(a.id, b.id)
  );
}
