import type { zoneRoutes } from '@farm/core/zones/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { listScenes } from '../imagery/list-scenes';
import { listZones } from './list-zones';
import { attachDrops } from './scene-drops';

export function createZoneHandlers({ db }: Pick<Services, 'db'>): Handlers<typeof zoneRoutes> {
  return {
    listScenes: async ({ caller: { ownerId }, params, query }) => {
      const page = await listScenes(db, ownerId, params.id, query);
      return { ...page, items: await attachDrops(db, ownerId, page.items) };
    },
    listZones: ({ caller: { ownerId }, params, query }) => listZones(db, ownerId, params.id, query),
  };
}
