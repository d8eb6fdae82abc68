/** The words around a campaign, in the app and in the back office's preview of it. */
export const campaignLabels = {
  kinds: {
    loan: { en: 'Farm loan', tr: 'Tarım kredisi' },
    inputCard: { en: 'Input card', tr: 'Girdi kartı' },
  },
  privilege: { en: "Members' privilege", tr: 'Üyelere özel' },
  comingSoon: { en: 'Coming soon', tr: 'Yakında' },
  monthlyRate: { en: 'Monthly rate', tr: 'Aylık faiz' },
  amount: { en: 'Amount', tr: 'Tutar' },
  term: { en: 'Term', tr: 'Vade' },
  minTier: { en: 'Lowest tier', tr: 'En düşük seviye' },
  ratesByTier: { en: 'Monthly rate by tier', tr: 'Seviyeye göre aylık faiz' },
  terms: { en: 'Terms', tr: 'Koşullar' },
} as const;
