export const zoneLabels = {
  title: { en: 'Red zone', tr: 'Kırmızı bölge' },
  cause: {
    irrigation: { en: 'Likely an irrigation problem', tr: 'Sulama sorunu olabilir' },
    wildlife: { en: 'Likely wild animals', tr: 'Yaban hayvanı olabilir' },
  },
  state: {
    open: { en: 'Not visited yet', tr: 'Henüz gidilmedi' },
    visited: { en: 'Visited', tr: 'Gidildi' },
    resolved: { en: 'Resolved', tr: 'Çözüldü' },
    recovered: { en: 'The plants recovered', tr: 'Bitkiler toparlandı' },
    expired: { en: 'Closed outside the season', tr: 'Sezon dışında kaldı' },
  },
  finding: {
    animals: { en: 'Animal damage', tr: 'Hayvan zararı' },
    irrigation: { en: 'Irrigation problem', tr: 'Sulama sorunu' },
    pestOrDisease: { en: 'Pest or disease', tr: 'Zararlı, hastalık' },
    weather: { en: 'Weather damage', tr: 'Hava koşulları' },
    nothing: { en: 'Nothing wrong', tr: 'Sorun yok' },
  },
} as const;
