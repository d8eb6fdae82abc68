import type { BenefitInput } from '@farm/core/score/schemas';

export const SAMPLE_BENEFITS: BenefitInput[] = [
  {
    tier: 'bronze',
    text: { en: 'Early notice of campaigns (sample)', tr: 'Kampanyalardan erken haber (örnek)' },
  },
  {
    tier: 'silver',
    text: {
      en: 'A lower monthly rate on the season loan (sample)',
      tr: 'Sezon kredisinde daha düşük aylık faiz (örnek)',
    },
  },
  {
    tier: 'silver',
    text: {
      en: 'Access to the irrigation loan (sample)',
      tr: 'Sulama kredisine başvuru hakkı (örnek)',
    },
  },
  {
    tier: 'gold',
    text: { en: 'The lowest rate on every loan (sample)', tr: 'Her kredide en düşük faiz (örnek)' },
  },
  {
    tier: 'gold',
    text: {
      en: 'No yearly fee for the input card (sample)',
      tr: 'Girdi kartında yıllık ücret yok (örnek)',
    },
  },
];
