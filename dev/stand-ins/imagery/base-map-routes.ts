import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { type ImagerySource, MAP_TILE_SIZE_PX } from './imagery-source';

export const MAP_STYLE_PATH = '/map/style.json';

const MAX_TILE_ZOOM = 17;
const BACKGROUND_LAYER = {
  id: 'background',
  type: 'background',
  paint: { 'background-color': '#6f7058' },
};
/** The app's page has another origin, and is cross-origin isolated. */
const CROSS_ORIGIN_HEADERS = {
  'access-control-allow-origin': '*',
  'cross-origin-resource-policy': 'cross-origin',
};

const indexSchema = z.coerce.number().int().nonnegative();
const tileAddressSchema = z.object({ zoom: indexSchema, column: indexSchema, row: indexSchema });

const PLAIN_STYLE = { version: 8, sources: {}, layers: [BACKGROUND_LAYER] };

function createAerialStyle(origin: string) {
  const aerial = {
    type: 'raster',
    tiles: [`${origin}/map/tiles/{z}/{x}/{y}.png`],
    tileSize: MAP_TILE_SIZE_PX,
    maxzoom: MAX_TILE_ZOOM,
  };
  return {
    ...PLAIN_STYLE,
    sources: { aerial },
    layers: [BACKGROUND_LAYER, { id: 'aerial', type: 'raster', source: 'aerial' }],
  };
}

/** Serves a MapLibre style, and its raster tiles when the source can draw them. */
export function addBaseMapRoutes(server: FastifyInstance, { renderMapTile }: ImagerySource) {
  server.get(MAP_STYLE_PATH, (_request, reply) =>
    reply
      .headers(CROSS_ORIGIN_HEADERS)
      .send(renderMapTile ? createAerialStyle(server.listeningOrigin) : PLAIN_STYLE),
  );

  server.get('/map/tiles/:zoom/:column/:row.png', (request, reply) => {
    const address = tileAddressSchema.safeParse(request.params);
    if (!renderMapTile || !address.success) return reply.status(404).send();
    return reply
      .headers({ ...CROSS_ORIGIN_HEADERS, 'cache-control': 'max-age=86400' })
      .type('image/png')
      .send(renderMapTile(address.data));
  });
}
