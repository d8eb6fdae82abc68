export const activityLabels = {
  type: {
    sowing: { en: 'Sowing', tr: 'Ekim' },
    irrigation: { en: 'Irrigation', tr: 'Sulama' },
    fertilising: { en: 'Fertilising', tr: 'Gübreleme' },
    spraying: { en: 'Spraying', tr: 'İlaçlama' },
    harvest: { en: 'Harvest', tr: 'Hasat' },
    other: { en: 'Other', tr: 'Diğer' },
  },
  finalHarvest: { en: 'Final harvest', tr: 'Son hasat' },
  unit: {
    kg: { en: 'kg', tr: 'kg' },
    t: { en: 't', tr: 'ton' },
    g: { en: 'g', tr: 'g' },
    l: { en: 'L', tr: 'litre' },
    ml: { en: 'mL', tr: 'ml' },
    m3: { en: 'm³', tr: 'm³' },
    mm: { en: 'mm', tr: 'mm' },
    h: { en: 'h', tr: 'saat' },
    pcs: { en: 'pcs', tr: 'adet' },
  },
} as const;
