import type { activityRoutes } from '@farm/core/activities/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { createWriteRunner } from '../fields/write-runner';
import { listActivities, readOwnedActivity, toActivity } from './activity-store';
import { deleteActivity, saveActivity } from './activity-writes';
import { attachPhoto, discardPhotoFile, readPhoto, removePhoto, storePhotoFile } from './photos';

export function createActivityHandlers(
  services: Pick<Services, 'db' | 'clock' | 'settings' | 'fileStore'>,
): Handlers<typeof activityRoutes> {
  const { db, settings } = services;
  const runWrite = createWriteRunner(services);

  return {
    listActivities: ({ caller: { ownerId }, params, query }) =>
      listActivities(db, ownerId, params.id, query),

    saveActivity: ({ caller: { ownerId }, params, body }) =>
      runWrite(ownerId, async (context) =>
        toActivity(await saveActivity(context, params.id, body, settings.TIME_ZONE)),
      ),

    deleteActivity: ({ caller: { ownerId }, params }) =>
      runWrite(ownerId, (context) => deleteActivity(context, params.id)),

    saveActivityPhoto: async ({ caller: { ownerId }, params, body }) => {
      // Fails before the costly decoding, which runs outside the transaction.
      await readOwnedActivity(db, ownerId, params.id);
      const photoKey = await storePhotoFile(services, ownerId, body);
      try {
        return toActivity(
          await runWrite(ownerId, (context) => attachPhoto(context, params, photoKey)),
        );
      } catch (error) {
        // The activity or the whole account may have been deleted during the upload.
        await discardPhotoFile(db, photoKey);
        throw error;
      }
    },

    getActivityPhoto: ({ caller: { ownerId }, params }) => readPhoto(services, ownerId, params),

    deleteActivityPhoto: async ({ caller: { ownerId }, params }) =>
      toActivity(await runWrite(ownerId, (context) => removePhoto(context, params))),
  };
}
