import { randomUUID } from 'node:crypto';

import { buildCampaignInput } from '../../support/test-campaigns';
import type { AccessCases, StaffAccessCase, StaffAccessCases } from './access-case';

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
};

function buildEditorCases(
  recordType: 'Campaign' | 'Benefit' | 'Price',
  buildBody: () => object,
): StaffAccessCases {
  const recordCase: StaffAccessCase = {
    scope: 'editor',
    buildInput: async ({ admin }) => {
      const record = await admin.api[`create${recordType}`]({ body: buildBody() });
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
