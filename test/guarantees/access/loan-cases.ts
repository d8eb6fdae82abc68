import {
  buildApplicationInput,
  listTestApplications,
  saveTestDraft,
  submitTestApplication,
} from '../../support/test-applications';
import type { TestServer } from '../../support/test-server';
import type { AccessCase, AccessCases, StaffAccessCases } from './access-case';
import type { OwnedRecords } from './owned-records';

/** The owner's one draft, which is saved on first use and joins the ids that must not leak. */
async function prepareDraft({ owner, field, ids }: OwnedRecords) {
  const [savedDraft] = await listTestApplications(owner);
  const { id } = savedDraft ?? (await saveTestDraft(owner, { fieldIds: [field.id] }));
  ids.push(id);
  return { id };
}

const draftCase: AccessCase = {
  scope: 'owned',
  buildInput: async (records) => ({ params: await prepareDraft(records) }),
};

async function buildSubmittedInput(_records: unknown, server: TestServer) {
  const { id } = await submitTestApplication(await server.signUp());
  return { params: { id } };
}

export const loanCases: AccessCases = {
  getLoanConfig: { scope: 'signedIn' },
  listApplications: {
    scope: 'signedIn',
    buildInput: async (records) => {
      await prepareDraft(records);
      return { query: {} };
    },
  },
  saveApplication: {
    scope: 'owned',
    buildInput: async (records) => ({
      params: await prepareDraft(records),
      body: await buildApplicationInput(records.owner, { fieldIds: [records.field.id] }),
    }),
  },
  previewSubmission: {
    scope: 'owned',
    notFoundCode: 'linkedFieldNotFound',
    buildInput: ({ field }) => ({ body: { fieldIds: [field.id] } }),
  },
  getSubmission: {
    scope: 'owned',
    buildInput: async (records) => ({
      params: await records.owner.api.submitApplication({ params: await prepareDraft(records) }),
    }),
  },
  submitApplication: draftCase,
  withdrawApplication: draftCase,
};

export const loanStaffCases: StaffAccessCases = {
  searchApplications: { scope: 'creditOfficer', buildInput: () => ({ query: {}, body: {} }) },
  getApplication: { scope: 'creditOfficer', buildInput: buildSubmittedInput },
  getApplicationReview: { scope: 'creditOfficer', buildInput: buildSubmittedInput },
  exportApplication: {
    scope: 'creditOfficer',
    buildInput: async (records, server) => ({
      ...(await buildSubmittedInput(records, server)),
      body: { language: 'en' },
    }),
  },
  moveApplication: {
    scope: 'creditOfficer',
    buildInput: async (records, server) => ({
      ...(await buildSubmittedInput(records, server)),
      body: { status: 'approved' },
    }),
  },
  revealNationalId: { scope: 'creditOfficer', buildInput: buildSubmittedInput },
};
