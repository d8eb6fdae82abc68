export const metricLabels = {
  precipMm: { en: 'Accumulated precipitation', tr: 'Toplam yağış' },
  et0Mm: { en: 'Accumulated evapotranspiration', tr: 'Toplam buharlaşma ve terleme' },
  gdd: { en: 'Accumulated temperature', tr: 'Sıcaklık toplamı' },
  frostDays: { en: 'Frost days', tr: 'Donlu günler' },
  heatDays: { en: 'Scorching days', tr: 'Kavurucu günler' },
} as const;
