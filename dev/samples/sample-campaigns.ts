import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { CampaignInput } from '@farm/core/campaigns/schemas';

const DISCLAIMER = {
  en: 'This is a sample, not an offer by any bank.',
  tr: 'Bu bir örnektir, hiçbir bankanın teklifi değildir.',
};

/** One that is coming soon, one without a rate, and one that is open to every tier. */
export function buildSampleCampaigns(today: CalendarDate): CampaignInput[] {
  return [buildIrrigationLoan(today), buildInputCard(today), buildSeasonLoan(today)];
}

function buildSeasonLoan(today: CalendarDate): CampaignInput {
  return {
    kind: 'loan',
    texts: {
      en: {
        title: 'Season loan (sample)',
        summary: 'Cover the costs of the season now, and repay monthly or at harvest.',
        terms: `The loan is for farming costs only. Repaying early is free.\n\n${DISCLAIMER.en}`,
      },
      tr: {
        title: 'Sezon kredisi (örnek)',
        summary: 'Sezon masraflarını şimdi karşılayın, aylık ya da hasatta ödeyin.',
        terms: `Kredi yalnızca tarım giderleri içindir. Erken ödeme ücretsizdir.\n\n${DISCLAIMER.tr}`,
      },
    },
    validFrom: addDays(today, -14),
    validTo: addDays(today, 120),
    appOnly: true,
    monthlyRatePct: 3.19,
    discountPctByTier: { bronze: 0, silver: 0.1, gold: 0.25 },
    minTier: 'bronze',
    minAmount: null,
    maxAmount: null,
    minTermMonths: null,
    maxTermMonths: null,
    publishAt: 'now',
  };
}

function buildInputCard(today: CalendarDate): CampaignInput {
  return {
    kind: 'inputCard',
    texts: {
      en: {
        title: 'Input card (sample)',
        summary: 'Buy seed, fertiliser and diesel now, and pay after the harvest.',
        terms: `The card is accepted by contracted dealers.\n\n${DISCLAIMER.en}`,
      },
      tr: {
        title: 'Girdi kartı (örnek)',
        summary: 'Tohum, gübre ve mazotu şimdi alın, hasattan sonra ödeyin.',
        terms: `Kart anlaşmalı bayilerde geçerlidir.\n\n${DISCLAIMER.tr}`,
      },
    },
    validFrom: addDays(today, -30),
    validTo: addDays(today, 365),
    appOnly: false,
    monthlyRatePct: null,
    discountPctByTier: { bronze: 0, silver: 0, gold: 0 },
    minTier: 'bronze',
    minAmount: null,
    maxAmount: 500_000,
    minTermMonths: null,
    maxTermMonths: 12,
    publishAt: 'now',
  };
}

function buildIrrigationLoan(today: CalendarDate): CampaignInput {
  return {
    kind: 'loan',
    texts: {
      en: {
        title: 'Irrigation loan (sample)',
        summary: 'A long-term loan for drip and sprinkler systems.',
        terms: `The bank pays the supplier against an invoice.\n\n${DISCLAIMER.en}`,
      },
      tr: {
        title: 'Sulama kredisi (örnek)',
        summary: 'Damla ve yağmurlama sistemleri için uzun vadeli kredi.',
        terms: `Banka, fatura karşılığında satıcıya ödeme yapar.\n\n${DISCLAIMER.tr}`,
      },
    },
    validFrom: addDays(today, 10),
    validTo: addDays(today, 100),
    appOnly: true,
    monthlyRatePct: 2.79,
    discountPctByTier: { bronze: 0, silver: 0, gold: 0.2 },
    minTier: 'silver',
    minAmount: 50_000,
    maxAmount: 2_000_000,
    minTermMonths: 12,
    maxTermMonths: null,
    publishAt: 'now',
  };
}
