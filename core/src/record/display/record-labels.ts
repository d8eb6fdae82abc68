import type { Language } from '../../text/language';
import type { Message, MessageTree } from '../../text/message-tree';
import type { DisplayHeading, Origin } from './display-types';

/** The words of a season's record, which the app, the back office and the PDF show alike. */
export const recordLabels = {
  title: { en: 'Season record', tr: 'Sezon kaydı' },
  disclaimer: {
    en: 'This record is evidence for a person to read. It makes no credit decision.',
    tr: 'Bu kayıt, incelenmek üzere sunulan bir kanıttır. Kredi kararı değildir.',
  },
  readingImagery: {
    en: 'Past images were still being read, so this record may lack some.',
    tr: 'Geçmiş görüntülerin okunması sürüyordu; bu kayıtta eksik görüntü olabilir.',
  },
  origin: {
    declared: { en: 'Declared', tr: 'Beyan' },
    observed: { en: 'Observed', tr: 'Gözlem' },
  },
  plannedFor: { en: 'Planned for', tr: 'Planlanan ekim:' },
  ongoing: { en: 'ongoing', tr: 'sürüyor' },
  cropCheck: { en: 'Crop check', tr: 'Ürün kontrolü' },
  curve: { en: 'Plant health index (NDVI)', tr: 'Bitki sağlığı endeksi (NDVI)' },
  noCurve: { en: 'No clear image in this season', tr: 'Bu sezonda net görüntü yok' },
  clearImage: { en: 'Clear image', tr: 'Net görüntü' },
  otherActivity: { en: 'Other activity', tr: 'Diğer işlem' },
  notRecorded: { en: 'Not recorded', tr: 'Kayıt yok' },
  notDetermined: { en: 'Not determined', tr: 'Belirlenemedi' },
  notAvailable: { en: 'Not available', tr: 'Veri yok' },

  production: { en: 'Production', tr: 'Üretim' },
  crop: { en: 'Crop', tr: 'Ürün' },
  sowingDate: { en: 'Sowing date', tr: 'Ekim tarihi' },
  area: { en: 'Area', tr: 'Alan' },
  yield: { en: 'Yield', tr: 'Verim' },
  cost: { en: 'Cost', tr: 'Masraf' },
  total: { en: 'Total', tr: 'Toplam' },
  unweighedHarvests: { en: 'Harvests without a weight', tr: 'Ağırlığı girilmeyen hasat' },
  excludedFromYield: { en: 'Left out of the yield', tr: 'Verime katılmadı' },

  satellite: { en: 'Satellite', tr: 'Uydu' },
  greenUp: { en: 'Green-up', tr: 'Yeşerme' },
  peak: { en: 'Peak', tr: 'En yeşil gün' },
  harvestWindow: { en: 'Harvest window', tr: 'Hasat aralığı' },
  clearImages: { en: 'Clear images', tr: 'Net görüntü sayısı' },
  index: { en: 'Index', tr: 'Endeks' },

  weather: { en: 'Weather', tr: 'Hava' },
  degreeDays: { en: 'degree days', tr: 'gün-derece' },
  coveredDays: { en: 'Days with data', tr: 'Verisi olan gün' },

  zones: { en: 'Red zones', tr: 'Kırmızı bölgeler' },
  noZones: {
    en: 'No red zone was found in this season.',
    tr: 'Bu sezonda kırmızı bölge bulunmadı.',
  },
  firstSeen: { en: 'First seen', tr: 'İlk görülme' },
  lastSeen: { en: 'Last seen', tr: 'Son görülme' },
  position: { en: 'Position', tr: 'Konum' },
  indexBefore: { en: 'Index before', tr: 'Önceki endeks' },
  indexAfter: { en: 'Index after', tr: 'Sonraki endeks' },
  cause: { en: 'Cause', tr: 'Neden' },
  state: { en: 'State', tr: 'Durum' },
  finding: { en: 'Found in the field', tr: 'Tarlada görülen' },

  activities: { en: 'Activities', tr: 'İşlemler' },
  noActivities: { en: 'No activities in this season.', tr: 'Bu sezonda işlem yok.' },
  date: { en: 'Date', tr: 'Tarih' },
  activity: { en: 'Activity', tr: 'İşlem' },
  quantity: { en: 'Quantity', tr: 'Miktar' },
  satelliteCheck: { en: 'Satellite check', tr: 'Uydu kontrolü' },
} as const satisfies MessageTree;

export function describeHeading(
  title: Message,
  origin: Origin,
  language: Language,
): DisplayHeading {
  return { title: title[language], origin, originLabel: recordLabels.origin[origin][language] };
}
