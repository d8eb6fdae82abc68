import type { RouteTable } from '../api/route';
import { scoreSchema } from './schemas';

export const scoreRoutes = {
  getScore: {
    method: 'GET',
    path: '/score',
    summary: "The caller's points, tier and benefits",
    access: 'producer',
    response: { kind: 'json', schema: scoreSchema },
  },
} as const satisfies RouteTable;
