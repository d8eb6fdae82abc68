export const metricLabels = {
  precipMm: { en: 'Accumulated precipitation', tr: 'Birikimli yağış' },
  et0Mm: { en: 'Accumulated evapotranspiration', tr: 'Birikimli buharlaşma ve terleme' },
  gdd: { en: 'Accumulated temperature', tr: 'Birikimli sıcaklık' },
  frostDays: { en: 'Frost days', tr: 'Donlu günler' },
  heatDays: { en: 'Scorching days', tr: 'Kavurucu günler' },
} as const;
