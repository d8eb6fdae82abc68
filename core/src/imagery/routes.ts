import { z } from 'zod';

import { idParamsSchema, type RouteTable } from '../api/route';

export const imageryRoutes = {
  getSceneRaster: {
    method: 'GET',
    path: '/scenes/:id/rasters/:version',
    summary: "A scene's health image, to be laid on its raster corners",
    access: 'producer',
    params: idParamsSchema.extend({ version: z.coerce.number<number>().pipe(z.int32()) }),
    response: { kind: 'file', contentType: 'image/png' },
  },
} as const satisfies RouteTable;
