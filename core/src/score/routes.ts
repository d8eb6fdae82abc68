import { pageQuerySchema, type RouteTable } from '../api/route';
import { scoreEventSchema, scoreSchema } from './schemas';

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
  listScoreEvents: {
    method: 'GET',
    path: '/score/events',
    summary: "The caller's awards and reversals, newest first",
    access: 'producer',
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: scoreEventSchema },
  },
} as const satisfies RouteTable;
