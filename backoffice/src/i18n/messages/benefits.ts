export const benefitResourceMessages = {
  name: { en: 'Tier benefits', tr: 'Seviye avantajları' },
  action: { create: { en: 'New benefit', tr: 'Yeni avantaj' } },
  page: {
    create: { en: 'New benefit', tr: 'Yeni avantaj' },
    edit: { en: 'Edit benefit', tr: 'Avantajı düzenle' },
  },
};

export const benefitMessages = {
  tier: { en: 'Tier', tr: 'Seviye' },
  benefit: { en: 'Benefit', tr: 'Avantaj' },
  note: {
    en: 'Farmers see this on the Score screen, unlocked from this tier up. To lower a rate, set a discount in the campaign.',
    tr: 'Çiftçiler bunu Puan ekranında görür; bu seviyede ve üstünde açılır. Faizi düşürmek için kampanyaya indirim girin.',
  },
};
