import type { MessageTree } from '@farm/core/text/message-tree';

export const overviewMessages = {
  addField: { en: 'Add field', tr: 'Tarla ekle' },
  fieldCount_one: { en: '{{count}} field', tr: '{{count}} tarla' },
  fieldCount_other: { en: '{{count}} fields', tr: '{{count}} tarla' },
  showWholeField: { en: 'Show the whole field', tr: 'Tarlanın tamamını göster' },
  tabs: {
    satellite: { en: 'Satellite', tr: 'Uydu' },
    analysis: { en: 'Analysis', tr: 'Analiz' },
    weather: { en: 'Weather', tr: 'Hava' },
    activities: { en: 'Activities', tr: 'İşlemler' },
    price: { en: 'Price', tr: 'Fiyat' },
  },
  today: {
    title: { en: 'Today', tr: 'Bugün' },
    kinds: {
      zone: { en: 'New red zone', tr: 'Yeni kırmızı bölge' },
      irrigation: { en: 'Irrigation due', tr: 'Sulama zamanı' },
    },
    nothingLeft: { en: 'Nothing is left here', tr: 'Burada bekleyen iş kalmadı' },
    forecastMissing: {
      en: 'The forecast is incomplete, so weather hazards may be missing.',
      tr: 'Hava tahmini eksik. Bazı hava uyarıları görünmeyebilir.',
    },
    zoneCount: { en: '{{count}} new red zones', tr: '{{count}} yeni kırmızı bölge' },
    days: {
      today: { en: 'Today', tr: 'Bugün' },
      tomorrow: { en: 'Tomorrow', tr: 'Yarın' },
    },
  },
  empty: {
    title: { en: 'Add your first field', tr: 'İlk tarlanızı ekleyin' },
    message: {
      en: 'Draw it on the map. Satellite images will show how the crop is doing, and where to go and look.',
      tr: 'Tarlanızı haritada çizin. Ürünün durumunu ve gidip bakmanız gereken yerleri uydudan görün.',
    },
  },
} as const satisfies MessageTree;
