import type { Activity } from '@farm/core/activities/schemas';
import type { ProducerApi } from '@farm/core/api/route-table';

import type { OfflineCache } from '../../../offline/offline-cache';
import type { Write } from '../../../offline/outbox/write';
import { sendFieldWrite } from '../../fields/send-field-write';
import { activitiesQuery } from './activities-query';
import { type ActivityChange, activityWriteKind } from './activity-writes';

/** Maps the cached activity to its new value. Undefined means no activity. */
type ActivityUpdate = (cached: Activity | undefined) => Activity | undefined;

export function createActivitySenders(api: ProducerApi, cache: OfflineCache) {
  return activityWriteKind.createSenders((write, bytes) =>
    sendFieldWrite(cache, {
      fieldId: write.payload.fieldId,
      fieldQuery: activitiesQuery,
      emptyData: { activities: [] },
      send: async () => {
        const update = await sendChange(api, write, bytes);
        return ({ activities }) => ({
          activities: updateActivity(activities, write.payload.activityId, update),
        });
      },
    }),
  );
}

// Text and photo are sent in parallel, so each response updates only its own part of the activity.
async function sendChange(
  api: ProducerApi,
  { id: writeId, payload }: Write<ActivityChange>,
  bytes: Uint8Array | null,
): Promise<ActivityUpdate> {
  const id = payload.activityId;
  switch (payload.action) {
    case 'saveActivity': {
      const body = { ...payload.input, enteredAt: payload.enteredAt, writeId };
      const saved = await api.saveActivity({ params: { id }, body });
      return (cached) => ({ ...saved, ...pickPhoto(cached ?? saved) });
    }
    case 'deleteActivity':
      await api.deleteActivity({ params: { id } });
      return () => undefined;
    case 'savePhoto': {
      if (!bytes) throw new Error(`Photo write ${writeId} has no bytes`);
      const saved = await api.saveActivityPhoto({ params: { id, photoId: writeId }, body: bytes });
      return (cached) => cached && { ...cached, ...pickPhoto(saved) };
    }
    case 'deletePhoto':
      await api.deleteActivityPhoto({ params: { id, photoId: payload.photoId } });
      return (cached) =>
        cached?.photoId === payload.photoId ? { ...cached, photoId: null, photoUri: null } : cached;
  }
}

function pickPhoto({ photoId, photoUri }: Activity) {
  return { photoId, photoUri };
}

function updateActivity(activities: Activity[], activityId: string, update: ActivityUpdate) {
  const updated = update(activities.find(({ id }) => id === activityId));
  const others = activities.filter(({ id }) => id !== activityId);
  return updated ? [...others, updated] : others;
}
