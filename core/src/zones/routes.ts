import { idParamsSchema, pageQuerySchema, type RouteTable } from '../api/route';
import { sceneWithDropsSchema, zoneSchema, zoneUpdateSchema } from './schemas';

export const zoneRoutes = {
  listScenes: {
    method: 'GET',
    path: '/fields/:id/scenes',
    summary: "Lists a field's scenes, each with its red patches and explained drops",
    access: 'producer',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: sceneWithDropsSchema },
  },
  listZones: {
    method: 'GET',
    path: '/fields/:id/zones',
    summary: "Lists a field's lasting zones with their whole outlines, resolved ones included",
    access: 'producer',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: zoneSchema },
  },
  updateZone: {
    method: 'PATCH',
    path: '/zones/:id',
    summary: 'Marks a zone as visited or resolved. Safe to repeat, and never moves it backwards',
    access: 'producer',
    params: idParamsSchema,
    body: zoneUpdateSchema,
    response: { kind: 'json', schema: zoneSchema },
  },
} as const satisfies RouteTable;
