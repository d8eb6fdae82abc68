import { z } from 'zod';

import { idParamsSchema, pageQuerySchema, type RouteTable } from '../api/route';
import { languageSchema } from '../text/language';
import { applicationReviewSchema } from './review-schemas';
import { RECORDS_TIMEOUT_MS } from './routes';
import {
  queueEntrySchema,
  queueFilterSchema,
  staffApplicationSchema,
  statusMoveSchema,
} from './staff-schemas';

/** The PDF has pages for each season of each linked field. */
const EXPORT_TIMEOUT_MS = 300_000;

export const loanStaffRoutes = {
  // A POST, because the search text can be a national ID, which must stay out of URLs.
  searchApplications: {
    method: 'POST',
    path: '/staff/api/applications/search',
    summary: 'Lists the applications that were submitted and match the filter',
    access: 'creditOfficer',
    query: pageQuerySchema,
    body: queueFilterSchema,
    response: { kind: 'page', itemSchema: queueEntrySchema },
  },
  getApplication: {
    method: 'GET',
    path: '/staff/api/applications/:id',
    summary: 'An application with its applicant and how their points were earned',
    access: 'creditOfficer',
    params: idParamsSchema,
    response: { kind: 'json', schema: staffApplicationSchema },
  },
  getApplicationReview: {
    method: 'GET',
    path: '/staff/api/applications/:id/review',
    summary: "An application's frozen records, what has changed since, and its flags",
    access: 'creditOfficer',
    params: idParamsSchema,
    timeoutMs: RECORDS_TIMEOUT_MS,
    response: { kind: 'json', schema: applicationReviewSchema },
  },
  exportApplication: {
    method: 'POST',
    path: '/staff/api/applications/:id/export',
    summary: 'A ZIP file of the application and the PDF of its records. Each call is audited',
    access: 'creditOfficer',
    params: idParamsSchema,
    body: z.object({ language: languageSchema }),
    timeoutMs: EXPORT_TIMEOUT_MS,
    response: { kind: 'file', contentType: 'application/zip' },
  },
  moveApplication: {
    method: 'POST',
    path: '/staff/api/applications/:id/status',
    summary: 'Moves an application to a later status and notifies its owner',
    access: 'creditOfficer',
    params: idParamsSchema,
    body: statusMoveSchema,
    response: { kind: 'json', schema: staffApplicationSchema },
  },
  revealNationalId: {
    method: 'POST',
    path: '/staff/api/applications/:id/reveal',
    summary: "An application's national ID in clear. Each call is audited",
    access: 'creditOfficer',
    params: idParamsSchema,
    response: { kind: 'json', schema: z.object({ nationalId: z.string() }) },
  },
} as const satisfies RouteTable;
