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
  recordDailyOpen: {
    method: 'POST',
    path: '/score/open',
    summary: 'Records that the app was opened, which earns a point once a day',
    access: 'producer',
    response: { kind: 'json', schema: scoreSchema },
  },
} as const satisfies RouteTable;
