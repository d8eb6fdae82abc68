import type { profileRoutes } from '@farm/core/profile/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { toProfile } from '../auth/profile-row';

export function createProfileHandlers({
  db,
}: Pick<Services, 'db'>): Handlers<typeof profileRoutes> {
  async function getProfile(ownerId: string) {
    const query = db.selectFrom('profiles').selectAll().where('id', '=', ownerId);
    return toProfile(await query.executeTakeFirstOrThrow());
  }

  return {
    getProfile: ({ caller }) => getProfile(caller.ownerId),
    updateProfile: async ({ caller, body }) => {
      if (Object.keys(body).length > 0) {
        await db.updateTable('profiles').set(body).where('id', '=', caller.ownerId).execute();
      }
      return getProfile(caller.ownerId);
    },
  };
}
