import type { profileRoutes } from '@farm/core/profile/routes';

import type { Handlers } from '../../http/handlers';
import { readProfileRow, toProfile } from '../auth/profile-row';
import { deleteAccount, type DeletionServices } from './delete-account';
import { exportAccount, type ExportServices } from './export-account';

export function createProfileHandlers(
  services: DeletionServices & ExportServices,
): Handlers<typeof profileRoutes> {
  const { db } = services;

  return {
    getProfile: async ({ caller }) => toProfile(await readProfileRow(db, caller.ownerId)),
    updateProfile: async ({ caller, body }) => {
      if (Object.keys(body).length > 0) {
        await db.updateTable('profiles').set(body).where('id', '=', caller.ownerId).execute();
      }
      return toProfile(await readProfileRow(db, caller.ownerId));
    },
    exportAccount: ({ caller }) => exportAccount(services, caller.ownerId),
    deleteAccount: ({ caller }) => deleteAccount(services, caller),
  };
}
