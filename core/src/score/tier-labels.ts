export const tierLabels = {
  bronze: { en: 'Bronze', tr: 'Bronz' },
  silver: { en: 'Silver', tr: 'Gümüş' },
  gold: { en: 'Gold', tr: 'Altın' },
} as const;
