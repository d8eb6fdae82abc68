import { recordLabels } from '@farm/core/record/display/record-labels';
import type { MessageTree } from '@farm/core/text/message-tree';

export const recordMessages = {
  labels: recordLabels,
  title: { en: 'Production history', tr: 'Üretim geçmişi' },
  betweenSeasons: { en: 'Between seasons', tr: 'Sezon arası' },
  yield: { en: 'Yield (kg/dekar)', tr: 'Verim (kg/dekar)' },
  cost: { en: 'Cost (TL/dekar)', tr: 'Masraf (TL/dekar)' },
  total: { en: 'Total {{amount}}', tr: 'Toplam {{amount}}' },
  unweighed_one: {
    en: '{{count}} harvest has no weight, so the yield leaves it out.',
    tr: '{{count}} hasat, ağırlığı girilmediği için verime katılmadı.',
  },
  unweighed_other: {
    en: '{{count}} harvests have no weight, so the yield leaves them out.',
    tr: '{{count}} hasat, ağırlığı girilmediği için verime katılmadı.',
  },
  season: {
    summary: { en: 'Satellite, weather and PDF', tr: 'Uydu, hava ve PDF' },
    origins: {
      observed: {
        en: 'From satellite images and weather data',
        tr: 'Uydu görüntüleri ve hava verileri',
      },
      declared: { en: 'What you entered in the app', tr: 'Uygulamaya sizin girdiğiniz bilgiler' },
    },
    asOf: { en: 'As of {{date}}.', tr: '{{date}} itibarıyla.' },
    unsentWork: {
      en: 'Some changes are still on this phone. They are checked and added to the PDF once they are sent.',
      tr: 'Telefonda bekleyen kayıtlarınız var. Gönderildikten sonra kontrol edilir ve PDF’e eklenirler.',
    },
    missing: {
      title: { en: 'No record of this season', tr: 'Bu sezonun kaydı yok' },
      message: {
        en: 'A record needs a satellite image or a sent activity. You can add past activities in the Activities tab.',
        tr: 'Kayıt için bir uydu görüntüsü ya da gönderilmiş bir işlem gerekir. Geçmiş işlemleri İşlemler sekmesinden ekleyebilirsiniz.',
      },
    },
    sharePdf: { en: 'Share PDF', tr: 'PDF paylaş' },
  },
  newSeason: {
    action: { en: 'Start new season', tr: 'Yeni sezon başlat' },
    title: { en: 'New season', tr: 'Yeni sezon' },
    ended: { en: '{{crop}} season has ended.', tr: '{{crop}} sezonu bitti.' },
    question: { en: 'What was sown next?', tr: 'Yerine ne ektiniz?' },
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
    seasonStart: { en: 'Season start', tr: 'Sezon başlangıcı' },
    activity: { en: 'Activity', tr: 'İşlem' },
    seasonYield: { en: 'Season yield (kg/dekar)', tr: 'Sezon verimi (kg/dekar)' },
    seasonCost: { en: 'Season cost (TL/dekar)', tr: 'Sezon masrafı (TL/dekar)' },
  },
} as const satisfies MessageTree;
