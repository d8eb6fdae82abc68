import { z } from 'zod';

import { idParamsSchema, type RouteTable } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { analysisSnapshotSchema, outlookSchema } from './schemas';

export const analysisRoutes = {
  getFieldAnalysis: {
    method: 'GET',
    path: '/fields/:id/analysis',
    summary: "Weather figures from the season's start through yesterday, and the field's soil",
    access: 'producer',
    params: idParamsSchema,
    query: z.object({ seasonStart: calendarDateSchema.optional() }),
    response: { kind: 'json', schema: analysisSnapshotSchema },
  },
  getOutlook: {
    method: 'GET',
    path: '/outlook',
    summary: "The 7-day forecast and the irrigation advice of each of the caller's fields",
    access: 'producer',
    response: { kind: 'json', schema: outlookSchema },
  },
} as const satisfies RouteTable;
