import { idParamsSchema, type RouteTable } from '../api/route';
import { fieldSoilSchema } from './schemas';

export const soilRoutes = {
  getFieldSoil: {
    method: 'GET',
    path: '/fields/:id/soil',
    summary:
      "Texture and pH of the top 30 cm at the field's center, or null where there is no value",
    access: 'producer',
    params: idParamsSchema,
    response: { kind: 'json', schema: fieldSoilSchema },
  },
} as const satisfies RouteTable;
