import type { zoneRoutes } from '@farm/core/zones/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { createWriteRunner } from '../fields/write-runner';
import { listScenes } from '../imagery/list-scenes';
import { advanceZone } from './advance-zone';
import { listZones, readOwnedZone } from './list-zones';
import { attachDrops } from './scene-drops';

export function createZoneHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof zoneRoutes> {
  const runWrite = createWriteRunner({ db, clock });

  return {
    listScenes: async ({ caller: { ownerId }, params, query }) => {
      const page = await listScenes(db, ownerId, params.id, query);
      return { ...page, items: await attachDrops(db, ownerId, page.items) };
    },
    listZones: ({ caller: { ownerId }, params, query }) => listZones(db, ownerId, params.id, query),
    updateZone: ({ caller: { ownerId }, params, body }) =>
      runWrite(ownerId, async (context) => {
        await advanceZone(context, params.id, body);
        return readOwnedZone(context.trx, ownerId, params.id);
      }),
  };
}
