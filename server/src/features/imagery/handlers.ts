import type { imageryRoutes } from '@farm/core/imagery/routes';

import type { Handlers } from '../../http/handlers';
import { createNotFoundError } from '../../http/problem-error';
import { renderOverlayPng } from '../../raster/overlay';
import { decodeSceneGrid } from '../../raster/scene-grid-codec';
import type { Services } from '../../services';

export function createImageryHandlers({
  db,
}: Pick<Services, 'db'>): Handlers<typeof imageryRoutes> {
  return {
    getSceneRaster: async ({ params, caller }) => {
      const scene = await db
        .selectFrom('scenes')
        .select('grid')
        .where('ownerId', '=', caller.ownerId)
        .where('id', '=', params.id)
        .where('version', '=', params.version)
        .executeTakeFirst();
      if (!scene?.grid) throw createNotFoundError('scene raster', params.id);
      return renderOverlayPng(decodeSceneGrid(scene.grid));
    },
  };
}
