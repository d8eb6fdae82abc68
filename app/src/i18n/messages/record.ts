import type { MessageTree } from '@farm/core/text/message-tree';

export const recordMessages = {
  title: { en: 'Production history', tr: 'Üretim geçmişi' },
  betweenSeasons: { en: 'Between seasons', tr: 'Sezon arası' },
  plannedFor: { en: 'Planned for {{start}}', tr: 'Planlanan ekim: {{start}}' },
  runningSince: { en: '{{start}} – ongoing', tr: '{{start}} – sürüyor' },
  yield: { en: 'Yield (kg/dekar)', tr: 'Verim (kg/dekar)' },
  cost: { en: 'Cost (TL/dekar)', tr: 'Masraf (TL/dekar)' },
  total: { en: 'Total {{amount}}', tr: 'Toplam {{amount}}' },
  notRecorded: { en: 'Not recorded', tr: 'Kayıt yok' },
  noActivities: { en: 'No activities in this season.', tr: 'Bu sezonda işlem yok.' },
  unweighed_one: {
    en: '{{count}} harvest has no weight, so the yield leaves it out.',
    tr: '{{count}} hasadın ağırlığı girilmediği için verime katılmadı.',
  },
  unweighed_other: {
    en: '{{count}} harvests have no weight, so the yield leaves them out.',
    tr: '{{count}} hasadın ağırlığı girilmediği için verime katılmadı.',
  },
  newSeason: {
    action: { en: 'Start new season', tr: 'Yeni sezon başlat' },
    title: { en: 'New season', tr: 'Yeni sezon' },
    ended: { en: '{{crop}} season has ended.', tr: '{{crop}} sezonu bitti.' },
    question: { en: 'What was sown next?', tr: 'Ardından ne ekildi?' },
    sowingDate: { en: 'Sowing date', tr: 'Ekim tarihi' },
    explanation: {
      en: 'Earlier seasons and their activities stay in the production history. If nothing was sown, choose Fallow.',
      tr: 'Önceki sezonlar ve işlemleri üretim geçmişinde kalır. Ekim yapılmadıysa Nadas’ı seçin.',
    },
    submit: { en: 'Start season', tr: 'Sezonu başlat' },
    done: { en: 'New season started', tr: 'Yeni sezon başladı' },
  },
  export: {
    action: { en: 'Share as a spreadsheet', tr: 'Tablo olarak paylaş' },
    field: { en: 'Field', tr: 'Tarla' },
    area: { en: 'Area (dekar)', tr: 'Alan (dekar)' },
    seasonStart: { en: 'Season start', tr: 'Sezon başı' },
    activity: { en: 'Activity', tr: 'İşlem' },
    seasonYield: { en: 'Season yield (kg/dekar)', tr: 'Sezon verimi (kg/dekar)' },
    seasonCost: { en: 'Season cost (TL/dekar)', tr: 'Sezon masrafı (TL/dekar)' },
  },
} as const satisfies MessageTree;
