import { randomUUID } from 'node:crypto';

import { buildCampaignInput } from '../../support/test-campaigns';
import { buildCsv, SHEET_MAPPING } from '../../support/test-sheets';
import { createStaffClient } from '../../support/test-staff';
import type { AccessCases, StaffAccessCase, StaffAccessCases } from './access-case';

const SHEET = buildCsv('2026-06-01;Wheat;kg;9.35');
const IMPORT_REQUEST = { market: 'Market A', mapping: SHEET_MAPPING, acceptedKeys: [] };

export const contentCases: AccessCases = {
  listCampaigns: { scope: 'public' },
  listPrices: { scope: 'public', buildInput: () => ({ query: { crop: 'wheat' } }) },
  listScoreEvents: { scope: 'signedIn' },
};

export const contentStaffCases: StaffAccessCases = {
  ...buildEditorCases('Campaign', () => buildCampaignInput({ publishAt: null })),
  listAllCampaigns: { scope: 'staff' },
  ...buildEditorCases('Benefit', () => ({ tier: 'gold', text: { en: 'No fee', tr: 'Ücretsiz' } })),
  ...buildEditorCases('Price', () => ({
    crop: 'wheat',
    market: randomUUID(),
    grade: '',
    date: '2026-06-01',
    pricePerKg: 9.35,
  })),
  listPriceMarkets: { scope: 'editor' },
  uploadPriceSheet: { scope: 'editor', buildInput: () => ({ body: SHEET }) },
  inspectPriceSheet: buildSheetCase({ encoding: 'utf-8' }),
  previewPriceImport: buildSheetCase(IMPORT_REQUEST),
  importPrices: buildSheetCase(IMPORT_REQUEST),
};

/** A caller who may not upload is given the admin's sheet. */
function buildSheetCase(body: object): StaffAccessCase {
  return {
    scope: 'editor',
    buildInput: async ({ admin }, server, callerToken) => {
      const params = await createStaffClient(server, callerToken)
        .uploadPriceSheet({ body: SHEET })
        .catch(() => admin.api.uploadPriceSheet({ body: SHEET }));
      return { params, body };
    },
  };
}

function buildEditorCases(
  recordType: 'Campaign' | 'Benefit' | 'Price',
  buildBody: () => object,
): StaffAccessCases {
  const recordCase: StaffAccessCase = {
    scope: 'editor',
    buildInput: async ({ admin }) => {
      const record = await admin.api[`create${recordType}`]({ body: buildBody() as never });
      return { params: { id: record.id }, body: record };
    },
  };
  return {
    [`listAll${recordType}s`]: { scope: 'editor' },
    [`create${recordType}`]: { scope: 'editor', buildInput: () => ({ body: buildBody() }) },
    [`get${recordType}`]: recordCase,
    [`update${recordType}`]: recordCase,
    [`delete${recordType}`]: recordCase,
  };
}
