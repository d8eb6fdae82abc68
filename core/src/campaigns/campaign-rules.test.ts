import { expect, test } from 'vitest';

import { getLoanLimits } from './campaign-limits';
import { getCampaignPhase, getMonthlyRatePct } from './campaign-rules';

const NOW = new Date('2026-06-01T09:00:00Z');

test.each([
  ['draft', '2026-06-15', null],
  ['scheduled', '2026-06-15', new Date('2026-06-01T09:00:01Z')],
  ['comingSoon', '2026-06-09', NOW],
  ['active', '2026-06-10', NOW],
  ['active', '2026-06-20', NOW],
  ['ended', '2026-06-21', NOW],
])(
  'a campaign valid from 10 to 20 June is %s on %s with publishAt %s',
  (expected, today, publishAt) => {
    const campaign = { validFrom: '2026-06-10', validTo: '2026-06-20', publishAt };
    expect(getCampaignPhase(campaign, NOW, today)).toBe(expected);
  },
);

test("a tier's discount is subtracted without a floating-point error", () => {
  const campaign = { monthlyRatePct: 3.3, discountPctByTier: { bronze: 0, silver: 0.1, gold: 1 } };
  expect(getMonthlyRatePct(campaign, 'silver')).toBe(3.2);
});

test('a limit that the campaign leaves null is the global one', () => {
  const campaign = { minAmount: null, maxAmount: 250_000, minTermMonths: 12, maxTermMonths: null };
  expect(getLoanLimits(campaign)).toEqual({
    minAmount: 1000,
    maxAmount: 250_000,
    minTermMonths: 12,
    maxTermMonths: 60,
  });
});
