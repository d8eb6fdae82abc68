import { idParamsSchema, pageQuerySchema, type RouteTable } from '../api/route';
import { createApplicationInputSchema } from './application-input';
import { applicationSchema, fullSubmissionSchema, loanConfigSchema } from './schemas';

/** For a route that builds or returns an application's records, which can be several megabytes. */
export const RECORDS_TIMEOUT_MS = 30_000;

const inputSchema = createApplicationInputSchema({ campaign: null, hasStoredNationalId: true });

export const loanRoutes = {
  getLoanConfig: {
    method: 'GET',
    path: '/loan-config',
    summary: 'The consent text and the tax rates for the application form',
    access: 'producer',
    response: { kind: 'json', schema: loanConfigSchema },
  },
  listApplications: {
    method: 'GET',
    path: '/applications',
    summary: "Lists the caller's loan applications, newest first",
    access: 'producer',
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: applicationSchema },
  },
  saveApplication: {
    method: 'PUT',
    path: '/applications/:id',
    summary:
      "Creates or replaces the draft with the client's id. Without nationalId, a draft keeps its own",
    access: 'producer',
    params: idParamsSchema,
    // The handler applies the schema again, once it has read the campaign and the draft.
    body: inputSchema,
    response: { kind: 'json', schema: applicationSchema },
  },
  // A POST, because the ids of 500 fields do not fit in a URL.
  previewSubmission: {
    method: 'POST',
    path: '/applications/preview',
    summary: 'What a submission with these fields would freeze now. Saves nothing',
    access: 'producer',
    body: inputSchema.pick({ campaignId: true, fieldIds: true }),
    timeoutMs: RECORDS_TIMEOUT_MS,
    response: { kind: 'json', schema: fullSubmissionSchema },
  },
  getSubmission: {
    method: 'GET',
    path: '/applications/:id/submission',
    summary: "What an application's submission froze, with the record of each linked field",
    access: 'producer',
    params: idParamsSchema,
    timeoutMs: RECORDS_TIMEOUT_MS,
    response: { kind: 'json', schema: fullSubmissionSchema },
  },
  submitApplication: {
    method: 'POST',
    path: '/applications/:id/submit',
    summary: 'Checks a draft again, freezes it and sends it to the bank. Safe to repeat',
    access: 'producer',
    params: idParamsSchema,
    timeoutMs: RECORDS_TIMEOUT_MS,
    response: { kind: 'json', schema: applicationSchema },
  },
  withdrawApplication: {
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Withdraws a draft. Safe to repeat',
    access: 'producer',
    params: idParamsSchema,
    response: { kind: 'json', schema: applicationSchema },
  },
} as const satisfies RouteTable;
