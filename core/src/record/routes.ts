import { z } from 'zod';

import { idParamsSchema, type RouteTable } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { languageSchema } from '../text/language';
import { fieldRecordSchema } from './schemas';

export const recordRoutes = {
  getFieldRecord: {
    method: 'GET',
    path: '/fields/:id/record',
    summary: "What was declared and what was observed in each of a field's seasons",
    access: 'producer',
    params: idParamsSchema,
    response: { kind: 'json', schema: fieldRecordSchema },
  },
  getSeasonPdf: {
    method: 'GET',
    path: '/fields/:id/record/pdf',
    summary: 'The record of the season that starts on seasonStart, as a PDF',
    access: 'producer',
    params: idParamsSchema,
    query: z.object({ seasonStart: calendarDateSchema, language: languageSchema }),
    timeoutMs: 60_000,
    response: { kind: 'file', contentType: 'application/pdf' },
  },
} as const satisfies RouteTable;
