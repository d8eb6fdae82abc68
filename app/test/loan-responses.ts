import { field } from './field-responses';

export const campaign = {
  id: '00000000-0000-4000-8000-0000000000c1',
  kind: 'loan',
  texts: { en: { title: 'Harvest loan', summary: 'Pay at harvest.', terms: 'For farming only.' } },
  validFrom: '2026-06-01',
  validTo: '2026-12-31',
  appOnly: false,
  monthlyRatePct: 3,
  discountPctByTier: { bronze: 0, silver: 0.25, gold: 0.5 },
  minTier: 'bronze',
  minAmount: null,
  maxAmount: null,
  minTermMonths: null,
  maxTermMonths: null,
};

export const loanConfig = {
  consentText: { en: 'The bank may assess this.' },
  bsmvPct: 5,
  kkdfPct: 0,
};

export const draft = {
  id: '00000000-0000-4000-8000-0000000000a1',
  referenceNumber: 1001,
  campaignId: campaign.id,
  campaignTitle: { en: 'Harvest loan' },
  amount: 100_000,
  purpose: 'Seed',
  termMonths: 12,
  repaymentPlan: 'yearly',
  fieldIds: [field.id],
  nationalId: '*********46',
  consentText: loanConfig.consentText,
  consentAt: '2026-06-10T09:00:00.000Z',
  status: 'draft',
  history: [{ status: 'draft', at: '2026-06-10T09:00:00.000Z', reason: null }],
  submittedAt: null,
  submission: null,
  updatedAt: '2026-06-10T09:00:00.000Z',
};

/** Its field measured 5 ha at submission. */
export function buildSubmittedApplication(status = 'submitted', reason: string | null = null) {
  return {
    ...draft,
    status,
    history: [...draft.history, { status, at: '2026-06-11T09:00:00.000Z', reason }],
    submission: { fields: [{ ...field, areaHa: 5 }], terms: null },
  };
}
